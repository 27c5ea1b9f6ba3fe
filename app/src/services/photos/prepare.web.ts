import { photoOf } from './files.web';
import { checkPhoto, JPEG_QUALITY, refusal, uploadSize } from './limits';
import type { Photo, PickedPhoto } from './types';

const damaged = (): Promise<never> => Promise.reject(refusal('photo_damaged'));

/** Only Safari reads HEIC by itself. The decoder is 3 MB, so others fetch it when they first need it. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap | undefined> {
  const decoder = await import('heic-to/csp').catch(() => undefined);
  return decoder?.heicTo({ blob, type: 'bitmap' }).catch(damaged);
}

function encode(bitmap: ImageBitmap): Promise<Blob> {
  const { width, height } = uploadSize(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d')!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export async function preparePhoto(picked: PickedPhoto): Promise<Photo> {
  const file = picked as Blob;
  const format = await checkPhoto(file.size, () => file.arrayBuffer());
  const bitmap = await createImageBitmap(file).catch(() =>
    format === 'heic' ? decodeHeic(file) : damaged(),
  );
  // Offline and without the decoder, the HEIC goes as it is: the server reads it too.
  return photoOf(bitmap ? await encode(bitmap) : file);
}
