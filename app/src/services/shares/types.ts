import type { PickedPhoto } from '../photos';

/** What another app handed over. Its photos count before any link in its text. */
export interface Share {
  photos: PickedPhoto[];
  text?: string | null;
}

export type ShareListener = (share: Share) => void;
