import { pictureClothes, type PicturedGarment } from '@outfit/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { call } from '../../services/api';
import { type PickedPhoto, preparePhoto } from '../../services/photos';
import { useAppStore } from '../../store/hooks';
import { type Draft, newItem, selectWardrobe } from '../../store/records';

export interface Candidate {
  garment: PicturedGarment;
  item: Draft<'wardrobe'>;
  wanted: boolean;
  /** Why it starts unticked, as a translation key. */
  doubt?: string;
}

export interface ClothesIntake {
  candidates: Candidate[];
  failures: { photo: PickedPhoto; error: unknown }[];
  progress: { done: number; total: number };
  take(photos: PickedPhoto[]): void;
  retry(): void;
  revise(candidate: Candidate): void;
}

/** Two at a time: one photo uploads while the server looks at the other. */
const LANES = 2;

async function candidatesIn(picked: PickedPhoto, signal: AbortSignal): Promise<Candidate[]> {
  const { file } = await preparePhoto(picked);
  const { garments, recognised } = await call(pictureClothes, { upload: {} }, { image: file, signal });
  return garments.map((garment) => ({
    garment,
    item: newItem(garment, recognised ? garment.imageUrl : garment.cropUrl),
    wanted: recognised,
    doubt: recognised ? undefined : 'wardrobe.notRecognised',
  }));
}

/** A picture is named by its content, so a photo that was added before gives the same paths again. */
function withRepeatsUnticked(found: Candidate[], others: Candidate['item'][]): Candidate[] {
  const known = new Set(others.map(({ imageUrl }) => imageUrl));
  return found.map((candidate) =>
    known.has(candidate.garment.cutoutUrl) || known.has(candidate.garment.cropUrl)
      ? { ...candidate, wanted: false, doubt: 'wardrobe.alreadyAdded' }
      : candidate,
  );
}

/** Turns photos into wardrobe items to review. One bad photo does not stop the rest. */
export function useClothesIntake(): ClothesIntake {
  const store = useAppStore();
  const [candidates, setCandidates] = useState<Candidate[]>([]);
  const [failures, setFailures] = useState<ClothesIntake['failures']>([]);
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const work = useRef({ waiting: [] as PickedPhoto[], lanes: 0, leaving: new AbortController() });

  useEffect(() => {
    const { leaving } = work.current;
    return () => leaving.abort();
  }, []);

  const take = useCallback(
    (photos: PickedPhoto[]) => {
      const state = work.current;
      async function runLane(): Promise<void> {
        state.lanes++;
        while (state.waiting.length > 0 && !state.leaving.signal.aborted) {
          const photo = state.waiting.shift()!;
          await candidatesIn(photo, state.leaving.signal).then(
            (found) =>
              setCandidates((known) => [
                ...known,
                ...withRepeatsUnticked(found, [
                  ...selectWardrobe(store.getState()),
                  ...known.map(({ item }) => item),
                ]),
              ]),
            (error: unknown) => setFailures((known) => [...known, { photo, error }]),
          );
          setProgress(({ done, total }) => ({ done: done + 1, total }));
        }
        state.lanes--;
      }
      state.waiting.push(...photos);
      setProgress(({ done, total }) => ({ done, total: total + photos.length }));
      for (let lane = state.lanes; lane < LANES; lane++) void runLane();
    },
    [store],
  );

  const revise = useCallback(
    (revised: Candidate) =>
      setCandidates((known) => known.map((each) => (each.item.id === revised.item.id ? revised : each))),
    [],
  );

  function retry(): void {
    setFailures([]);
    setProgress(({ done, total }) => ({ done: done - failures.length, total: total - failures.length }));
    take(failures.map(({ photo }) => photo));
  }

  return { candidates, failures, progress, take, retry, revise };
}
