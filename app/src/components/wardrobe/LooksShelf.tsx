import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../store/hooks';
import { type SavedLook, selectItemsById, selectLooks } from '../../store/records';
import { Button } from '../common/Button';
import { EmptyState } from '../common/States';
import { LookGrid } from '../looks/LookGrid';
import { pieceNames, showPieces } from '../looks/shownPieces';
import type { ShelfProps } from './ClothesShelf';
import { matcherFor } from './filters';

export function LooksShelf({ query, selection: { active, ids, toggle } }: ShelfProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const all = useAppSelector(selectLooks);
  const items = useAppSelector(selectItemsById);
  const looks = useMemo(() => {
    const matches = matcherFor(query);
    // A stylebook shows by its first look.
    return all.filter(
      ({ stylebook, look }) =>
        look === stylebook.looks[0] &&
        (!query ||
          matches([stylebook.title, look.name, pieceNames(showPieces(look.pieces, items))].join(' '))),
    );
  }, [all, items, query]);

  const select = ({ stylebook }: SavedLook): void => toggle(stylebook.id);
  const open = ({ stylebook }: SavedLook): void => navigation.navigate('Stylebook', { id: stylebook.id });
  const empty = query ? (
    <EmptyState icon="magnify" title={t('wardrobe.nothingFound')} />
  ) : (
    <EmptyState icon="view-dashboard-outline" title={t('looks.none')}>
      <Button label={t('looks.new')} onPress={() => navigation.navigate('LookEditor', {})} />
    </EmptyState>
  );
  return (
    <LookGrid
      looks={looks}
      selectedIds={active ? ids : undefined}
      onPress={active ? select : open}
      onLongPress={select}
      empty={empty}
    />
  );
}
