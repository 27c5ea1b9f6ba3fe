import DateTimePicker from '@react-native-community/datetimepicker';
import { localDate } from '@outfit/contract';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '../../i18n';
import type { DateChoice } from './CalendarSheet';

export function DatePicker({ chosen, onChoose, onClose }: DateChoice): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      locale={useLanguage()}
      // Local noon is on the same day whatever the zone or clock change.
      value={new Date(`${chosen}T12:00:00`)}
      onValueChange={(_, picked) => onChoose(localDate(picked))}
      onDismiss={onClose}
    />
  );
}
