import {
  CameraType,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Linking } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../prompts';
import type { PhotoOrigin, PickedPhoto, PickOptions } from './types';

async function mayUseCamera(): Promise<boolean> {
  const { granted } = await requestCameraPermissionsAsync();
  if (!granted)
    showToast(i18n.t('scan.cameraDenied'), {
      label: i18n.t('tabs.settings'),
      onPress: () => void Linking.openSettings(),
    });
  return granted;
}

/** Empty when the user cancels or refuses the camera. */
export async function pickPhotos(
  origin: PhotoOrigin,
  { limit = 1, selfie }: PickOptions = {},
): Promise<PickedPhoto[]> {
  if (origin === 'camera' && !(await mayUseCamera())) return [];
  const { assets } = await (origin === 'camera'
    ? launchCameraAsync({ cameraType: selfie ? CameraType.front : CameraType.back })
    : launchImageLibraryAsync({ allowsMultipleSelection: limit > 1, selectionLimit: limit }));
  return assets?.map(({ uri }) => uri) ?? [];
}
