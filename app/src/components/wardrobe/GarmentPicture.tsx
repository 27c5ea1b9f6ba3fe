import { type Category, COLOR_SWATCHES, type Color, type Offer } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { radius } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Picture } from '../common/Picture';

interface Props {
  garment: { imageUrl?: string | null; category: Category; color: string; offer?: Offer | null };
}

const STAND_INS: Record<Category, IconName> = {
  top: 'tshirt-crew-outline',
  bottom: 'hanger',
  dress: 'hanger',
  outerwear: 'coat-rack',
  shoes: 'shoe-sneaker',
  bag: 'purse-outline',
  accessory: 'sunglasses',
};

/** A shop's white ground vanishes when multiplied with what is behind it. Each view in between needs this too. */
export const blendOf = ({ offer }: Props['garment']): ViewStyle | undefined =>
  offer ? styles.blended : undefined;

/** Any other ground stays, as a card with some room around it. */
function ShopPicture({ uri }: { uri: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(1);
  return (
    <View style={[styles.fill, styles.centred, styles.blended]}>
      <Picture
        uri={uri}
        recyclingKey={uri}
        draggable={false}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={[styles.card, { aspectRatio }]}
      />
    </View>
  );
}

/** Fills its parent. A garment with no picture shows its kind and colour. */
export function GarmentPicture({ garment: { imageUrl, category, color, offer } }: Props): ReactElement {
  if (imageUrl && offer) return <ShopPicture uri={imageUrl} />;
  if (imageUrl)
    return <Picture uri={imageUrl} recyclingKey={imageUrl} draggable={false} style={styles.fill} />;
  return (
    <View style={[styles.fill, styles.centred]}>
      <Icon name={STAND_INS[category]} color="onAccent" />
      <View style={[styles.swatch, { backgroundColor: COLOR_SWATCHES[color as Color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%', pointerEvents: 'none' },
  blended: { mixBlendMode: 'multiply' },
  card: { height: '92%', maxWidth: '92%', borderRadius: radius.small, overflow: 'hidden' },
  centred: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  swatch: { width: 24, height: 6, borderRadius: radius.round },
});
