import { CATEGORIES } from '@outfit/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/theme';
import { GarmentPicture } from '../wardrobe/GarmentPicture';
import type { ShownPiece } from './shownPieces';

const PLACES = 4;

/** A look's pieces side by side, from the top down, for a wide and low card. */
export function PieceRow({ pieces }: { pieces: ShownPiece[] }): ReactElement {
  const ordered = [...pieces].sort((a, b) => CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category));
  const width = `${100 / Math.max(PLACES, pieces.length)}%` as const;
  return (
    <View aria-hidden style={styles.row}>
      {ordered.map((piece, index) => (
        <View key={index} style={[styles.piece, { width }]}>
          <GarmentPicture garment={piece} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: 72, flexDirection: 'row' },
  piece: { paddingEnd: space.sm },
});
