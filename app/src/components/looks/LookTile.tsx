import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SavedLook } from '../../store/records';
import { space } from '../../styles/theme';
import { SelectionMark } from '../common/Selection';
import { Text } from '../common/Text';
import { Touch } from '../common/Touch';
import { LookCollage } from './LookCollage';
import { useLookName } from './shownPieces';

interface Props {
  saved: SavedLook;
  /** Unset while nothing is being selected. */
  selected?: boolean;
  onPress(): void;
  onLongPress?(): void;
}

export function LookTile({ saved, selected, onPress, onLongPress }: Props): ReactElement {
  const name = useLookName(saved);
  return (
    <Touch
      label={name}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      onLongPress={onLongPress}
      style={styles.tile}
    >
      <LookCollage pieces={saved.look.pieces} />
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
      {selected !== undefined && <SelectionMark selected={selected} />}
    </Touch>
  );
}

const styles = StyleSheet.create({ tile: { gap: space.xs } });
