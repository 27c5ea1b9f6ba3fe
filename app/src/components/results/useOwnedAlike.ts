import { listOwnedAlike, type ScanResult } from '@outfit/contract';
import { useCallback } from 'react';
import { call } from '../../services/api';
import { useAppSelector } from '../../store/hooks';
import { selectItemsById } from '../../store/records';
import { useRequest } from '../../utils/useRequest';

/** For each item, the id of an owned piece that is like it. A hint only, so a failure shows nothing. */
export function useOwnedAlike(result: ScanResult | undefined): Map<string, string> {
  const wardrobe = useAppSelector(selectItemsById);
  const id = result?.id;
  const revision = result?.status === 'done' && wardrobe.size > 0 ? result.revision : undefined;
  const { data } = useRequest(
    useCallback(
      async (signal) =>
        id && revision !== undefined ? call(listOwnedAlike, { params: { id } }, { signal }) : undefined,
      [id, revision],
    ),
  );
  const alike = data?.alike.filter(({ wardrobeItemId }) => wardrobe.get(wardrobeItemId)?.status === 'owned');
  return new Map(alike?.map(({ itemId, wardrobeItemId }) => [itemId, wardrobeItemId]));
}
