import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay } from '../../i18n/format';
import { space } from '../../styles/theme';
import { Row } from '../common/Row';
import { Text } from '../common/Text';
import { DatePicker } from './DatePicker';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  onChosen?(date: string, before: string): void;
}

export function FormDate<Values extends FieldValues, Output>({
  control,
  name,
  label,
  onChosen,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);

  function choose(date: string): void {
    setOpen(false);
    onChosen?.(date, field.value);
    field.onChange(date);
  }

  return (
    <View style={styles.field}>
      <Row
        icon="calendar-outline"
        title={label}
        detail={formatDay(field.value, { dateStyle: 'full' })}
        onPress={() => setOpen(!open)}
      />
      {open && (
        <DatePicker title={label} chosen={field.value} onChoose={choose} onClose={() => setOpen(false)} />
      )}
      {fieldState.error?.message ? (
        <Text variant="label" color="danger" role="alert">
          {t(fieldState.error.message)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: space.xs } });
