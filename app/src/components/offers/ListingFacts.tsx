import type { Listing } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatInstant, formatMoney } from '../../i18n/format';
import { radius, space, themedStyles } from '../../styles/theme';
import { Section } from '../common/Section';
import { Text } from '../common/Text';

const CHANGES_SHOWN = 8;

export function Sizes({ sizes }: Pick<Listing, 'sizes'>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (sizes.length === 0) return null;
  return (
    <Section title={t('offers.sizes')}>
      <View style={styles.sizes}>
        {sizes.map((size) => (
          <Text key={size} variant="label" centered style={styles.size}>
            {size}
          </Text>
        ))}
      </View>
    </Section>
  );
}

/** The latest changes of price, newest first, as bars from zero. */
export function PriceHistory({
  history,
  currency,
}: Pick<Listing, 'history' | 'currency'>): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  if (history.length < 2) return null;
  const changes = history.slice(-CHANGES_SHOWN).reverse();
  const highest = Math.max(...changes.map(({ price }) => Number(price)));
  return (
    <Section title={t('offers.history')}>
      {changes.map(({ at, price }, index) => (
        <View key={at} accessible style={styles.change}>
          <Text variant="caption" color="muted" style={styles.date}>
            {formatInstant(at, { dateStyle: 'medium' })}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                index === 0 && styles.current,
                { width: `${(100 * Number(price)) / highest}%` },
              ]}
            />
          </View>
          <Text variant="label" style={styles.price}>
            {formatMoney({ price, currency })}
          </Text>
        </View>
      ))}
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  sizes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  size: {
    minWidth: 40,
    padding: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.small,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  date: { width: 88 },
  track: { flex: 1 },
  bar: { height: 10, borderRadius: radius.round, backgroundColor: colors.hairline },
  current: { backgroundColor: colors.accent },
  price: { minWidth: 72 },
}));
