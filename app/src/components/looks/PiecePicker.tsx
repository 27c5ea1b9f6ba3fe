import { listSwaps, LOOK_PIECES } from '@outfit/contract';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { call } from '../../services/api';
import { showToast } from '../../services/prompts';
import { useAppSelector } from '../../store/hooks';
import { itemIdsOf, selectItemsById, selectWardrobe } from '../../store/records';
import { space } from '../../styles/theme';
import { useRequest } from '../../utils/useRequest';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { Sheet } from '../common/Sheet';
import { LoadingState } from '../common/States';
import { ItemGrid } from '../wardrobe/ItemGrid';
import { type DraftPiece, pieceKey, withItem, without } from './lookDraft';
import type { ShownPiece } from './shownPieces';
import type { LookContext, LookDraft } from './useLookDraft';

interface Props {
  draft: LookDraft;
  onClose(): void;
}

/** Ticks pieces in and out of the look. */
export function PiecePicker({ draft: { shown, change }, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const items = useAppSelector(selectWardrobe);
  const itemsById = useAppSelector(selectItemsById);
  const [query, setQuery] = useState('');
  const chosen = itemIdsOf({ pieces: shown.map(({ piece }) => piece) });

  function toggle(id: string): void {
    const item = itemsById.get(id);
    if (!item || chosen.includes(id)) return change(without(shown, id));
    const pieces = withItem(shown, item);
    if (itemIdsOf({ pieces }).includes(id)) change(pieces);
    else showToast(t('looks.pieceCount', LOOK_PIECES));
  }

  return (
    <Sheet
      title={t('looks.addPieces')}
      height={0.85}
      scroll={false}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <View style={styles.search}>
        <Field
          hideLabel
          label={t('common.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ItemGrid items={items} query={query} selectedIds={chosen} onPress={toggle} />
    </Sheet>
  );
}

interface SwapProps extends Props {
  leaving: ShownPiece<DraftPiece>;
  context: LookContext;
  onSwapped(key: string): void;
}

const PATIENCE_MS = 3000;

/** Others of the same category: the best with the rest of the look first, or offline the newest. */
export function SwapPicker({
  draft: { shown, change },
  leaving,
  context,
  onSwapped,
  onClose,
}: SwapProps): ReactElement {
  const { t } = useTranslation();
  const wardrobe = useAppSelector(selectWardrobe);
  const [body] = useState(() => ({
    ...context,
    pieces: shown.map(({ piece }) => piece),
    index: shown.indexOf(leaving),
  }));
  const { data, loading } = useRequest(
    useCallback((signal: AbortSignal) => call(listSwaps, { body }, { signal, timeout: PATIENCE_MS }), [body]),
  );

  const items = useMemo(() => {
    const ranks = new Map(data?.wardrobeItemIds.map((id, rank) => [id, rank]));
    const rankOf = ({ id }: { id: string }): number => ranks.get(id) ?? ranks.size;
    const used = itemIdsOf(body);
    return wardrobe
      .filter(({ id, category }) => category === leaving.category && !used.includes(id))
      .sort((a, b) => rankOf(a) - rankOf(b));
  }, [wardrobe, data, body, leaving.category]);

  function swap(id: string): void {
    change(
      withItem(
        shown,
        items.find((item) => item.id === id)!,
        pieceKey(leaving.piece),
      ),
    );
    onSwapped(id);
    onClose();
  }

  return (
    <Sheet title={t('looks.swap')} height={0.6} scroll={false} onClose={onClose}>
      {loading ? <LoadingState /> : <ItemGrid unfiltered items={items} onPress={swap} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.edge, paddingBottom: space.xs } });
