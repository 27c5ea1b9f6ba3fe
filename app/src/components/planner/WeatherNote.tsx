import { formatTemperature, type Weather } from '@outfit/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../i18n/format';
import { useWording } from '../../i18n/useWording';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface Props {
  weather: Weather;
  /** Only the icon and the temperature. */
  brief?: boolean;
}

const ICONS: Record<string, IconName> = {
  clear: 'weather-sunny',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-rainy',
  snow: 'weather-snowy',
  thunder: 'weather-lightning',
};

export function WeatherNote({ weather: { tempC, condition, rainChance }, brief }: Props): ReactElement {
  const wording = useWording();
  const { t } = wording;
  const temperature = formatTemperature(tempC, wording);
  const rain =
    rainChance > 0 &&
    t('planner.rainChance', { percent: formatNumber(rainChance / 100, { style: 'percent' }) });
  const summary = [temperature, t(`weather.${condition}`, { defaultValue: condition }), rain]
    .filter(Boolean)
    .join(' · ');
  return (
    <View accessible role="img" aria-label={summary} style={styles.note}>
      <Icon name={ICONS[condition] ?? 'thermometer'} size={brief ? 14 : 18} color="muted" />
      <Text variant={brief ? 'caption' : 'label'} color="muted" style={styles.words}>
        {brief ? temperature : summary}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  words: { flexShrink: 1 },
});
