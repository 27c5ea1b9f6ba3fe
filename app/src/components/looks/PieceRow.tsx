import { CATEGORIES } from '@outfit/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space, themedStyles } from '../../styles/theme';
import { blendOf, GarmentPicture } from '../wardrobe/GarmentPicture';
import type { ShownPiece } from './shownPieces';

const PLACES = 4;

/** A look's pieces side by side, from the top down, for a wide and low card. */
export function PieceRow({ pieces }: { pieces: ShownPiece[] }): ReactElement {
  const styles = useStyles();
  const ordered = [...pieces].sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
  const width = `${100 / Math.max(PLACES, pieces.length)}%` as const;
  return (
    <View aria-hidden style={styles.row}>
      {ordered.map((piece, index) => (
        <View
          key={index}
          style={[
            styles.piece,
            ['shoes', 'bag', 'accessory'].includes(piece.category) && styles.small,
            { width },
            blendOf(piece),
          ]}
        >
          <GarmentPicture garment={piece} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { height: 64, flexDirection: 'row', marginEnd: space.sm, backgroundColor: colors.backdrop },
  piece: { maxWidth: 88, paddingHorizontal: 2 },
  small: { paddingVertical: space.sm },
}));
