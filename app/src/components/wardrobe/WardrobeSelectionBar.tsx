import { LOOK_PIECES } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  deleteWithUndo,
  editWithUndo,
  removalOfItems,
  removalOfStylebooks,
  selectItemsById,
} from '../../store/records';
import { IconButton } from '../common/IconButton';
import { type Selection, SelectionBar } from '../common/Selection';
import { pieceOfItem } from '../looks/shownPieces';

interface Props {
  shelf: 'clothes' | 'looks';
  selection: Selection;
}

export function WardrobeSelectionBar({ shelf, selection }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const itemsById = useAppSelector(selectItemsById);
  const items = selection.ids.flatMap((id) => itemsById.get(id) ?? []);
  const inWash = items.length === 0 || !items.every((item) => item.inWash);
  const washing = t(inWash ? 'wardrobe.inWash' : 'wardrobe.clean');

  async function remove(): Promise<void> {
    const removal = shelf === 'clothes' ? removalOfItems : removalOfStylebooks;
    if (await dispatch(deleteWithUndo((state) => removal(state, selection.ids)))) selection.end();
  }

  function wash(): void {
    dispatch(editWithUndo({ wardrobe: items.map((item) => ({ ...item, inWash })) }, washing));
    selection.end();
  }

  function combine(): void {
    navigation.navigate('LookEditor', { pieces: items.map(pieceOfItem) });
    selection.end();
  }

  return (
    <SelectionBar selection={selection} onDelete={remove}>
      {shelf === 'clothes' && (
        <>
          <IconButton
            icon="view-dashboard-outline"
            label={t('looks.new')}
            disabled={items.length === 0 || items.length > LOOK_PIECES.max}
            onPress={combine}
          />
          <IconButton
            icon={inWash ? 'washing-machine' : 'hanger'}
            label={washing}
            disabled={items.length === 0}
            onPress={wash}
          />
        </>
      )}
    </SelectionBar>
  );
}
