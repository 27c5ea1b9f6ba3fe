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
  const sky = t(`weather.${condition}`, { defaultValue: condition });
  const percent = formatNumber(rainChance / 100, { style: 'percent' });
  const variant = brief ? 'caption' : 'label';
  // Each part is a text of its own, so that their order follows the layout's direction.
  return (
    <View
      accessible
      role="img"
      aria-label={[temperature, sky, t('planner.rainChance', { percent })].join(', ')}
      style={[styles.note, brief && styles.brief]}
    >
      <Icon name={ICONS[condition] ?? 'thermometer'} size={brief ? 14 : 18} color="muted" />
      <Text variant={variant} color="muted">
        {temperature}
      </Text>
      {!brief && (
        <Text variant={variant} color="muted">
          {sky}
        </Text>
      )}
      {!brief && rainChance > 0 && (
        <View style={styles.brief}>
          <Icon name="umbrella-outline" size={16} color="muted" />
          <Text variant={variant} color="muted">
            {percent}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  brief: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', columnGap: 2 },
});
