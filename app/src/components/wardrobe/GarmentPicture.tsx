import { type Category, COLOR_SWATCHES, type Color } from '@outfit/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../styles/theme';
import { Icon, type IconName } from '../common/Icon';
import { Picture } from '../common/Picture';

interface Props {
  garment: { imageUrl?: string | null; category: Category; color: string };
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

/** Fills its parent. A garment with no picture shows its kind and colour. */
export function GarmentPicture({ garment: { imageUrl, category, color } }: Props): ReactElement {
  if (imageUrl)
    return <Picture uri={imageUrl} recyclingKey={imageUrl} draggable={false} style={styles.fill} />;
  return (
    <View style={[styles.fill, styles.standIn]}>
      <Icon name={STAND_INS[category]} color="onAccent" />
      <View style={[styles.swatch, { backgroundColor: COLOR_SWATCHES[color as Color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%', pointerEvents: 'none' },
  standIn: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  swatch: { width: 24, height: 6, borderRadius: radius.round },
});
