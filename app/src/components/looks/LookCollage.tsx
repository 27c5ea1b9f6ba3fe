import type { Piece, Placement } from '@outfit/contract';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { radius, themedStyles } from '../../styles/theme';
import { DirectionView } from '../common/DirectionView';
import { blendOf, GarmentPicture } from '../wardrobe/GarmentPicture';
import { CANVAS_RATIO } from './layout';
import { useShownPieces } from './shownPieces';

interface Props {
  pieces: readonly Piece[] | undefined;
  /** Give it a width; its height follows. */
  style?: StyleProp<ViewStyle>;
}

const frameOf = ({ x, y, size, rotation }: Placement): ViewStyle => ({
  position: 'absolute',
  left: `${100 * (x - size / 2)}%`,
  top: `${100 * (y - (size * CANVAS_RATIO) / 2)}%`,
  width: `${100 * size}%`,
  height: `${100 * size * CANVAS_RATIO}%`,
  transform: [{ rotate: `${rotation}rad` }],
});

/** A look's picture. It is decoration: whatever holds it names it. */
export function LookCollage({ pieces, style }: Props): ReactElement {
  const styles = useStyles();
  const shown = useShownPieces(pieces);
  return (
    <View aria-hidden style={[styles.collage, style]}>
      <DirectionView leftToRight style={styles.fill}>
        {shown.map((piece, index) => (
          <View key={index} style={[frameOf(piece.placement), blendOf(piece)]}>
            <GarmentPicture garment={piece} />
          </View>
        ))}
      </DirectionView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  collage: { aspectRatio: CANVAS_RATIO, borderRadius: radius.tile, overflow: 'hidden' },
  fill: { flex: 1, backgroundColor: colors.backdrop },
}));
