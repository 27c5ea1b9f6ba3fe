import type { Offer } from '@outfit/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { openOffer } from '../../services/openOffer';
import { radius, space, themedStyles } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { OfferBadges, type Marked } from './OfferBadges';
import { OfferPrice } from './OfferPrice';
import { ProductPicture } from './ProductPicture';

interface Props extends Marked {
  onPress(): void;
}

/** Empty for the sample shop, whose badge says as much. */
export const sellerOf = ({ brand, store, sample }: Offer): string =>
  sample ? '' : [...new Set([brand, store])].filter(Boolean).join(' · ');

export function OfferRow({ onPress, ...marked }: Props): ReactElement {
  const { offer } = marked;
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View testID="offer" style={styles.row}>
      <Touch label={null} onPress={onPress} style={styles.body}>
        <View style={styles.picture}>
          <ProductPicture uri={offer.imageUrl} />
        </View>
        <View style={styles.words}>
          <OfferBadges {...marked} />
          <Text variant="label" numberOfLines={2}>
            {offer.title}
          </Text>
          {!offer.sample && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {sellerOf(offer)}
            </Text>
          )}
          <OfferPrice offer={offer} />
        </View>
      </Touch>
      <IconButton
        icon="open-in-new"
        label={t('offers.openAt', { store: offer.store })}
        onPress={() => openOffer(offer)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingEnd: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    paddingEnd: 0,
  },
  picture: { width: 78 },
  words: { flex: 1, gap: 2 },
}));
