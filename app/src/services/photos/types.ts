import type { UploadFile } from '../api';

/** A photo as the user gave it: a browser's file, or the address of a file on a phone. */
export type PickedPhoto = Blob | string;

/** A photo that is ready to show from `uri` and to upload as `file`. */
export interface Photo {
  uri: string;
  file: UploadFile;
}

export type PhotoOrigin = 'camera' | 'library';

export interface PickOptions {
  /** The most photos that may be chosen from the library. */
  limit?: number;
  selfie?: boolean;
}
