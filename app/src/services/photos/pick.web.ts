import type { PhotoOrigin, PickedPhoto, PickOptions } from './types';

/** Our own input: expo-image-picker refuses HEIC on systems that know no media type for it. */
export function pickPhotos(
  origin: PhotoOrigin,
  { limit = 1, selfie }: PickOptions = {},
): Promise<PickedPhoto[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  if (origin === 'camera') {
    input.accept = 'image/*';
    input.setAttribute('capture', selfie ? 'user' : 'environment');
  } else {
    input.accept = 'image/*,.heic,.heif,.hif,.avif';
    input.multiple = limit > 1;
  }
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.click();
  });
}
