import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { SavedLook } from '../../store/records';
import { space, typeScale } from '../../styles/theme';
import { TileGrid } from '../common/TileGrid';
import { CANVAS_RATIO } from './layout';
import { LookTile } from './LookTile';

interface Props {
  looks: SavedLook[];
  /** Of stylebooks; unset while nothing is being selected. */
  selectedIds?: string[];
  onPress(saved: SavedLook): void;
  onLongPress?(saved: SavedLook): void;
  empty?: ReactElement;
}

export function LookGrid({ looks, selectedIds, onPress, onLongPress, empty }: Props): ReactElement {
  const captionHeight = space.xs + typeScale.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <TileGrid
      tiles={looks}
      keyOf={({ stylebook, look }) => stylebook.id + look.id}
      tileWidth={170}
      heightAt={(width) => width / CANVAS_RATIO + captionHeight}
      render={(saved) => (
        <LookTile
          saved={saved}
          selected={selectedIds?.includes(saved.stylebook.id)}
          onPress={() => onPress(saved)}
          onLongPress={onLongPress && (() => onLongPress(saved))}
        />
      )}
      empty={empty}
    />
  );
}
