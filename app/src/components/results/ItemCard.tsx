import type { DetectedItem } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { formatMoney } from '../../i18n/format';
import { selectCurrency } from '../../store/accountSlice';
import { useAppSelector } from '../../store/hooks';
import { garmentName } from '../../store/records';
import { radius, space, themedStyles, useColors } from '../../styles/theme';
import { Badge } from '../common/Badge';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { ProductPicture } from '../offers/ProductPicture';
import { ItemCrop, type ScanPhoto } from '../photo/ItemCrop';
import { cheapestOffer, closestFirst } from './outfits';

interface Props {
  item: DetectedItem;
  photo: ScanPhoto;
  matching: boolean;
  ownedAlike: boolean;
  onPress(): void;
}

const PREVIEWS = 4;

export function ItemCard({ item, photo, matching, ownedAlike, onPress }: Props): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation();
  const currency = useAppSelector(selectCurrency);
  const closest = closestFirst(item.offers, currency).slice(0, PREVIEWS);
  const cheapest = cheapestOffer(item.offers, currency);
  const name = garmentName(item);
  const summary = cheapest
    ? t('results.from', { price: formatMoney(cheapest) })
    : matching
      ? t('results.matching')
      : `${t('offers.none')} · ${t('offers.elsewhere')}`;
  const notes = [
    closest[0]?.matchType === 'exact' && { label: t('offers.exact'), tone: 'inverse' as const },
    closest[0]?.sample && { label: t('offers.sample'), tone: 'quiet' as const },
    ownedAlike && { label: t('results.ownAlike'), tone: 'soft' as const },
  ].filter((note) => !!note);
  return (
    <Touch testID="item" label={null} onPress={onPress} style={styles.card}>
      <View style={styles.head}>
        <ItemCrop photo={photo} box={item.box} />
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <View style={styles.notes}>
            <Text variant="label" color="muted">
              {summary}
            </Text>
            {notes.map((note) => (
              <Badge key={note.label} {...note} />
            ))}
          </View>
        </View>
        {matching ? (
          <ActivityIndicator aria-hidden color={colors.muted} />
        ) : (
          <Icon name="chevron-right" color="muted" />
        )}
      </View>
      {closest.length > 0 && (
        <View style={styles.previews}>
          {closest.map((offer) => (
            <View key={offer.id} style={styles.preview}>
              <ProductPicture uri={offer.imageUrl} />
              <Text variant="caption" centered numberOfLines={1}>
                {formatMoney(offer)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, padding: space.sm, borderRadius: radius.tile, backgroundColor: colors.tile },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: 2 },
  notes: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  previews: { flexDirection: 'row', gap: space.sm },
  preview: { flex: 1, maxWidth: '23.3%', gap: 2 },
}));
