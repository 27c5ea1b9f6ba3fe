import { type Occasion, shuffleLook, wordReason } from '@outfit/contract';
import { useState } from 'react';
import { useWording } from '../../i18n/useWording';
import { call } from '../../services/api';
import { showError, showToast } from '../../services/prompts';
import { knownWhereabouts } from '../../services/whereabouts';
import { syncRecords } from '../../store/records';
import { afterShuffle, type DraftPiece } from './lookDraft';
import { type ShownPiece, useShownPieces } from './shownPieces';

export interface LookContext {
  date: string;
  occasion: Occasion;
}

export interface LookDraft {
  shown: ShownPiece<DraftPiece>[];
  edited: boolean;
  shuffling: boolean;
  change(pieces: DraftPiece[]): void;
  undo(): void;
  shuffle(): Promise<void>;
}

export const randomSeed = (): number => Math.floor(Math.random() * 2 ** 31);

/** A look's pieces while it is being edited, with every step that led there. */
export function useLookDraft(initial: DraftPiece[], context: LookContext): LookDraft {
  const wording = useWording();
  const [history, setHistory] = useState([initial]);
  const [shuffling, setShuffling] = useState(false);
  const shown = useShownPieces(history.at(-1));
  const change = (pieces: DraftPiece[]): void => setHistory((steps) => [...steps, pieces]);

  async function shuffle(): Promise<void> {
    setShuffling(true);
    try {
      const [whereabouts] = await Promise.all([knownWhereabouts(), syncRecords()]);
      const pieces = shown.map(({ piece }) => piece);
      const { look, reasons } = await call(shuffleLook, {
        body: { ...context, ...whereabouts, pieces, seed: randomSeed() },
      });
      if (look) change(afterShuffle(shown, look.pieces));
      else showToast(reasons[0] ? wordReason(reasons[0], wording) : wording.t('looks.noOther'));
    } catch (error) {
      showError(error);
    }
    setShuffling(false);
  }

  return {
    shown,
    edited: history.length > 1,
    shuffling,
    change,
    shuffle,
    undo: () => setHistory((steps) => (steps.length > 1 ? steps.slice(0, -1) : steps)),
  };
}
