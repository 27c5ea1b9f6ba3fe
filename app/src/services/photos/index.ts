import { showError } from '../prompts';
import { pickPhotos } from './pick';
import { preparePhoto } from './prepare';
import type { Photo, PhotoOrigin, PickOptions } from './types';

export { dropPhoto, dropPhotosUnder, keepPhoto, loadPhoto } from './files';
export type { Photo, PhotoOrigin, PickedPhoto } from './types';
export { pickPhotos, preparePhoto };

/** One photo, ready to upload. Undefined when the user cancels, or has been told why the file was refused. */
export async function choosePhoto(
  origin: PhotoOrigin,
  options?: Pick<PickOptions, 'selfie'>,
): Promise<Photo | undefined> {
  try {
    const [picked] = await pickPhotos(origin, options);
    return picked ? await preparePhoto(picked) : undefined;
  } catch (error) {
    showError(error);
    return undefined;
  }
}
