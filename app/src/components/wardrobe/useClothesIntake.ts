import { pictureClothes, type PicturedGarment } from '@outfit/contract';
import { useCallback, useEffect, useRef, useState } from 'react';
import { call } from '../../services/api';
import { type PickedPhoto, preparePhoto } from '../../services/photos';
import { type Draft, newItem } from '../../store/records';

export interface Candidate {
  garment: PicturedGarment;
  item: Draft<'wardrobe'>;
  wanted: boolean;
  /** The photo had no clothing that we could find, so the tags are a guess. */
  unsure: boolean;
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
    item: newItem(garment, recognised ? garment.cutoutUrl : garment.cropUrl),
    wanted: recognised,
    unsure: !recognised,
  }));
}

/** Turns photos into wardrobe items to review. One bad photo does not stop the rest. */
export function useClothesIntake(): ClothesIntake {
  const [candidates, setCandidates] = useState<Candidate[]>([]);
  const [failures, setFailures] = useState<ClothesIntake['failures']>([]);
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  const work = useRef({ waiting: [] as PickedPhoto[], lanes: 0, leaving: new AbortController() });

  useEffect(() => {
    const { leaving } = work.current;
    return () => leaving.abort();
  }, []);

  const take = useCallback((photos: PickedPhoto[]) => {
    const state = work.current;
    async function runLane(): Promise<void> {
      state.lanes++;
      while (state.waiting.length > 0 && !state.leaving.signal.aborted) {
        const photo = state.waiting.shift()!;
        await candidatesIn(photo, state.leaving.signal).then(
          (found) => setCandidates((known) => [...known, ...found]),
          (error: unknown) => setFailures((known) => [...known, { photo, error }]),
        );
        setProgress(({ done, total }) => ({ done: done + 1, total }));
      }
      state.lanes--;
    }
    state.waiting.push(...photos);
    setProgress(({ done, total }) => ({ done, total: total + photos.length }));
    for (let lane = state.lanes; lane < LANES; lane++) void runLane();
  }, []);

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
