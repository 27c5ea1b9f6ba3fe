import type { WardrobeItem } from '@outfit/contract';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { SelectionMark } from '../common/Selection';
import { Touch } from '../common/Touch';
import { GarmentPicture } from './GarmentPicture';

interface Props {
  item: WardrobeItem;
  /** Unset while nothing is being selected. */
  selected?: boolean;
  onPress(id: string): void;
  onLongPress?(id: string): void;
}

export const ItemTile = memo(function ItemTile({
  item,
  selected,
  onPress,
  onLongPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const wished = item.status === 'wishlist';
  const state = wished ? t('wardrobe.wishlist') : item.inWash && t('wardrobe.inWash');
  return (
    <Touch
      label={state ? `${item.name}, ${state}` : item.name}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(item.id)}
      onLongPress={onLongPress && (() => onLongPress(item.id))}
      style={[styles.tile, selected && styles.selected]}
    >
      <GarmentPicture garment={item} />
      {state ? (
        <View style={styles.state}>
          <Icon name={wished ? 'heart' : 'washing-machine'} size={16} color="onAccent" />
        </View>
      ) : null}
      {selected !== undefined && <SelectionMark selected={selected} />}
    </Touch>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: {
    aspectRatio: 1,
    padding: space.sm,
    borderRadius: radius.tile,
    borderWidth: 2,
    borderColor: colors.backdrop,
    backgroundColor: colors.backdrop,
  },
  selected: { borderColor: colors.accent },
  state: {
    position: 'absolute',
    bottom: space.xs,
    start: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accentSoft,
  },
}));
