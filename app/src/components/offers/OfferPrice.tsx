import type { Offer } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatInstant, formatMoney } from '../../i18n/format';
import { space } from '../../styles/theme';
import { Text } from '../common/Text';

interface Props {
  offer: Offer;
  large?: boolean;
}

/** The price, what it was before a sale, and when it was read. */
export function OfferPrice({ offer, large }: Props): ReactElement {
  const { t } = useTranslation();
  const was = offer.wasPrice && formatMoney({ price: offer.wasPrice, currency: offer.currency });
  const date = formatInstant(offer.priceReadAt, large ? undefined : { day: 'numeric', month: 'short' });
  return (
    <View style={styles.line}>
      <Text variant={large ? 'heading' : 'strong'}>{formatMoney(offer)}</Text>
      {was ? (
        <Text
          variant="label"
          color="muted"
          accessibilityLabel={t('offers.was', { price: was })}
          style={styles.was}
        >
          {was}
        </Text>
      ) : null}
      <Text variant="caption" color="muted">
        {t('offers.readAt', { date })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  was: { textDecorationLine: 'line-through' },
});
