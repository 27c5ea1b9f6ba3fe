import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateField } from './DateField';

jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');

test.each([0, 23])(
  "the phone's picker opens on the day, and a pick at %i:30 stays on its own day",
  (hour) => {
    const onChange = jest.fn();
    render(<DateField label="Date" value="2027-03-14" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button'));
    const picker = screen.UNSAFE_getByType(DateTimePicker).props;
    expect(picker.value.toDateString()).toBe('Sun Mar 14 2027');

    act(() => picker.onValueChange({}, new Date(2027, 10, 7, hour, 30)));
    expect(onChange).toHaveBeenCalledWith('2027-11-07');
  },
);
