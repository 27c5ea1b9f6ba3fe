import type { ReactElement } from 'react';
import { useColorScheme, View } from 'react-native';
import { radius, typeScale, useColors } from '../../styles/theme';
import type { DateFieldProps } from './DateField';
import { Text } from './Text';

export function DateField({ label, value, onChange, error }: DateFieldProps): ReactElement {
  const colors = useColors();
  const { fontFamily, fontSize } = typeScale.body;
  const style = {
    ...{
      fontFamily,
      fontSize,
      color: colors.text,
      background: colors.tile,
      colorScheme: useColorScheme() ?? undefined,
    },
    ...{
      minHeight: 48,
      padding: '0 14px',
      borderRadius: radius.tile,
      border: `1.5px solid ${error ? colors.danger : colors.tile}`,
    },
  };
  return (
    <View style={{ gap: 6 }}>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <input
        type="date"
        aria-label={label}
        value={value}
        max="9999-12-31"
        onChange={({ target }) => onChange(target.value)}
        style={{ ...style, boxSizing: 'border-box' }}
      />
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
