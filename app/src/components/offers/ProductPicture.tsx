import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, themedStyles } from '../../styles/theme';
import { Picture } from '../common/Picture';

interface Props {
  uri: string;
  label?: string;
  /** A large picture keeps its own shape at this height. Others are 3:4 tiles as wide as their parent. */
  height?: number;
}

const TILE_RATIO = 3 / 4;
/** Shops leave a margin around a product, so this much of a picture can be cut off. */
const SPARE_MARGIN = 0.14;

/** A shop's picture. It fills its tile if it has nearly the same shape, and otherwise lies whole on white. */
export function ProductPicture({ uri, label, height }: Props): ReactElement {
  const styles = useStyles();
  const [ratio, setRatio] = useState<number>();
  const fills = !height && ratio !== undefined && Math.abs(1 - ratio / TILE_RATIO) < SPARE_MARGIN;
  return (
    <View
      style={[
        styles.frame,
        height ? [styles.large, { height, width: height * (ratio ?? TILE_RATIO) }] : styles.tile,
        ratio !== undefined && styles.loaded,
      ]}
    >
      <Picture
        uri={uri}
        label={label}
        contentFit={fills ? 'cover' : 'contain'}
        onLoad={({ source }) => setRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.placeholder },
  tile: { aspectRatio: TILE_RATIO, borderRadius: radius.small },
  large: { maxWidth: '100%', alignSelf: 'center', borderRadius: radius.tile },
  loaded: { backgroundColor: colors.productBackdrop },
}));
