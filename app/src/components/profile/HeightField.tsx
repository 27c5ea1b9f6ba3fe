import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { Field } from '../common/Field';
import { Text } from '../common/Text';
import { feetAndInches, readCentimetres, readFeetAndInches } from './height';

interface Props {
  centimetres: number | null | undefined;
  imperial: boolean;
  invalid: boolean;
  onChange(centimetres: number | null): void;
}

function Centimetres({ centimetres, invalid, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(centimetres ? String(centimetres) : '');
  return (
    <Field
      label={t('profile.height.cm')}
      value={typed}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readCentimetres(text));
      }}
      error={invalid ? t('profile.height.range', { least: 100, most: 230 }) : undefined}
      inputMode="decimal"
      maxLength={6}
    />
  );
}

function FeetAndInches({ centimetres, invalid, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [[feet, inches], setTyped] = useState(centimetres ? feetAndInches(centimetres) : ['', '']);
  function type(...typed: [string, string]): void {
    setTyped(typed);
    onChange(readFeetAndInches(...typed));
  }
  return (
    <View style={styles.group}>
      <View style={styles.pair}>
        <View style={styles.half}>
          <Field
            label={t('profile.height.feet')}
            value={feet}
            onChangeText={(text) => type(text, inches)}
            inputMode="numeric"
            maxLength={1}
          />
        </View>
        <View style={styles.half}>
          <Field
            label={t('profile.height.inches')}
            value={inches}
            onChangeText={(text) => type(feet, text)}
            inputMode="decimal"
            maxLength={4}
          />
        </View>
      </View>
      {invalid && (
        <Text variant="label" color="danger" role="alert">
          {t('profile.height.range', { least: '3′4″', most: '7′6″' })}
        </Text>
      )}
    </View>
  );
}

export const HeightField = (props: Props): ReactElement =>
  props.imperial ? <FeetAndInches {...props} /> : <Centimetres {...props} />;

const styles = StyleSheet.create({
  group: { gap: 6 },
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
