import type { packTrip, RouteResponse } from '@outfit/contract';
import { useEffect, useState } from 'react';
import { showError } from '../../services/prompts';
import { storage } from '../../services/storage';
import { accountPrefix } from '../../services/storageTypes';
import { selectUserId } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';

export interface Trip extends RouteResponse<typeof packTrip> {
  city: string;
  /** Indexes into `pieces`. */
  packed: number[];
}

/** The latest trip stays on this device, so that its list can be ticked off over days. Undefined while it loads. */
export function useSavedTrip(): [Trip | null | undefined, (trip: Trip | null) => void] {
  const key = `${accountPrefix(useAppSelector(selectUserId) ?? '')}trip`;
  const [trip, setTrip] = useState<Trip | null>();

  useEffect(
    () =>
      void storage.read<Trip | null>(key).then(
        (stored) => setTrip(stored ?? null),
        () => setTrip(null),
      ),
    [key],
  );

  function keep(next: Trip | null): void {
    setTrip(next);
    storage.write({ [key]: next }).catch(showError);
  }
  return [trip, keep];
}
