import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

test.each([0, 23])(
  "the phone's picker opens on the day, and a pick at %i:30 stays on its own day",
  (hour) => {
    const onChoose = jest.fn();
    render(<DatePicker title="Date" chosen="2027-03-14" onChoose={onChoose} onClose={jest.fn()} />);
    const picker = screen.UNSAFE_getByType(DateTimePicker).props;
    expect(picker.value.toDateString()).toBe('Sun Mar 14 2027');

    act(() => picker.onValueChange({}, new Date(2027, 10, 7, hour, 30)));
    expect(onChoose).toHaveBeenCalledWith('2027-11-07');
  },
);
