import DateTimePicker from '@react-native-community/datetimepicker';
import { localDate } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';
import { useLanguage } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { Row } from './Row';
import { Text } from './Text';

export interface DateFieldProps {
  label: string;
  /** A calendar date. */
  value: string;
  onChange(date: string): void;
  error?: string;
}

export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Row
        icon="calendar-outline"
        title={label}
        detail={formatDay(value, { dateStyle: 'full' })}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          locale={language}
          // Local noon is on the same day whatever the zone or clock change.
          value={new Date(`${value}T12:00:00`)}
          onValueChange={(_, picked) => {
            setOpen(false);
            onChange(localDate(picked));
          }}
          onDismiss={() => setOpen(false)}
        />
      )}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
