import { totalsByCurrency, type DetectedItem } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../i18n/format';
import { selectCurrency } from '../../store/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { garmentName } from '../../store/records';
import { space } from '../../styles/theme';
import { Segments } from '../common/Choices';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { OfferRow } from '../offers/OfferRow';
import { cheapestOffer, closestFirst } from './outfits';

const WAYS = ['results.closest', 'offers.lowest'] as const;
type Way = (typeof WAYS)[number];

/** One offer for each piece of an outfit, and what they cost together. */
export function WholeLookSheet({ items, onClose }: { items: DetectedItem[]; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currency = useAppSelector(selectCurrency);
  const [way, setWay] = useState<Way>(WAYS[0]);
  const picks = items.map((item) => ({
    item,
    offer:
      way === 'offers.lowest' ? cheapestOffer(item.offers, currency) : closestFirst(item.offers, currency)[0],
  }));
  const totals = totalsByCurrency(picks.flatMap(({ offer }) => offer ?? []));
  return (
    <Sheet
      title={t('results.wholeLook')}
      onClose={onClose}
      footer={
        <View style={styles.total}>
          <Text variant="strong">{t('results.total')}</Text>
          <Text testID="total" variant="heading" aria-live="polite" style={styles.sum}>
            {totals.map(formatMoney).join(' + ')}
          </Text>
        </View>
      }
    >
      <Segments<Way>
        label={t('results.wholeLook')}
        options={WAYS}
        value={way}
        nameOf={(key) => t(key)}
        onChange={setWay}
      />
      {picks.map(({ item, offer }) => (
        <View key={item.id} style={styles.piece}>
          <Text variant="label" color="muted">
            {garmentName(item)}
          </Text>
          {offer ? (
            <OfferRow
              offer={offer}
              onPress={() => navigation.navigate('ItemDetail', { offer, category: item.category, item })}
            />
          ) : (
            <Text>{t('offers.none')}</Text>
          )}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  piece: { gap: space.xs },
  total: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md },
  sum: { flexShrink: 1 },
});
