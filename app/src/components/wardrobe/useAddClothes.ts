import { useNavigation } from '@react-navigation/native';
import { type PhotoOrigin, type PickedPhoto, pickPhotos } from '../../services/photos';
import { showError } from '../../services/prompts';

const MOST_PHOTOS = 100;

export const pickClothesPhotos = (origin: PhotoOrigin): Promise<PickedPhoto[]> =>
  pickPhotos(origin, { limit: MOST_PHOTOS }).catch((error: unknown) => {
    showError(error);
    return [];
  });

/** Asks for photos, and opens their review. */
export function useAddClothes(): (origin: PhotoOrigin) => Promise<void> {
  const navigation = useNavigation();
  return async (origin) => {
    const photos = await pickClothesPhotos(origin);
    if (photos.length > 0) navigation.navigate('AddClothes', { photos });
  };
}
