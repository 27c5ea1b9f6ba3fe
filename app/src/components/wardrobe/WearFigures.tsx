import type { WardrobeItem } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, formatMoney, formatNumber } from '../../i18n/format';
import { useAppSelector } from '../../store/hooks';
import { selectWearDates } from '../../store/records';
import { radius, space, themedStyles } from '../../styles/theme';
import { Text } from '../common/Text';

export function WearFigures({ item: { id, price, currency } }: { item: WardrobeItem }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const dates = useAppSelector(selectWearDates).get(id) ?? [];
  const last = dates.at(-1);
  const figures = {
    timesWorn: formatNumber(dates.length),
    lastWorn: last && formatDay(last, { day: 'numeric', month: 'short' }),
    costPerWear:
      last &&
      price &&
      currency &&
      formatMoney({ price: (Number(price) / dates.length).toFixed(3), currency }),
  };
  return (
    <View style={styles.figures}>
      {Object.entries(figures).map(([name, value]) => (
        <View key={name} accessible testID={name} style={styles.figure}>
          <Text variant="strong" centered>
            {value || '–'}
          </Text>
          <Text variant="caption" color="muted" centered>
            {t(`wardrobe.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  figures: { flexDirection: 'row', gap: space.sm },
  figure: {
    flex: 1,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
}));
