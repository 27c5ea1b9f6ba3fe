import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { photoAt } from './files';
import { checkPhoto, JPEG_QUALITY, refusal, uploadSize } from './limits';
import type { Photo, PickedPhoto } from './types';

/** An upright picture of at most 2048 px without metadata. Rejects with the reason for a file it cannot take. */
export async function preparePhoto(picked: PickedPhoto): Promise<Photo> {
  const file = new File(picked as string);
  const original = await checkPhoto(file.size, () => file.arrayBuffer());
  // Android would turn a transparent ground black; the server makes it white.
  const keepTransparency = Platform.OS === 'android' && (original === 'png' || original === 'webp');
  const context = ImageManipulator.manipulate(file.uri);
  try {
    const upright = await context.renderAsync().catch(() => Promise.reject(refusal('photo_damaged')));
    const scaled = await context.resize(uploadSize(upright)).renderAsync();
    const format = keepTransparency ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
    upright.release();
    scaled.release();
    return photoAt(uri);
  } finally {
    context.release();
  }
}
