import { StackActions, useNavigation } from '@react-navigation/native';
import { pickPhotos, type PhotoOrigin } from '../../services/photos';
import { showError } from '../../services/prompts';
import { useAppDispatch } from '../../store/hooks';
import { MOST_PHOTOS_AT_ONCE, startScans } from '../../store/scans/starting';

/** Takes or chooses photos and scans them. One photo opens its results; several are followed in the list. */
export function useScanStart(opening: 'push' | 'replace'): (origin: PhotoOrigin) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  async function start(origin: PhotoOrigin): Promise<void> {
    const photos = await pickPhotos(origin, { limit: MOST_PHOTOS_AT_ONCE });
    const ids = dispatch(
      startScans(
        photos.map((picked) => ({ picked })),
        origin,
      ),
    );
    if (ids.length === 1) navigation.dispatch(StackActions[opening]('Results', { scanId: ids[0] }));
    else if (ids.length > 1 && opening === 'replace') navigation.goBack();
  }

  return (origin) => void start(origin).catch(showError);
}
