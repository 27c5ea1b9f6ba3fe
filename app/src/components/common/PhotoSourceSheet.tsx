import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choosePhoto, type Photo, type PhotoOrigin } from '../../services/photos';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  hint?: string;
  selfie?: boolean;
  onPhoto(photo: Photo): void;
  onClose(): void;
}

/** Asks for one photo, from the camera or the library. */
export function PhotoSourceSheet({ title, hint, selfie, onPhoto, onClose }: Props): ReactElement {
  const { t } = useTranslation();

  // The sheet stays until the picker is done: iOS cannot present one over a modal that is closing.
  async function choose(origin: PhotoOrigin): Promise<void> {
    const photo = await choosePhoto(origin, { selfie });
    onClose();
    if (photo) onPhoto(photo);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {hint ? <Text color="muted">{hint}</Text> : null}
      <Row icon="camera-outline" title={t('common.takePhoto')} onPress={() => void choose('camera')} />
      <Row icon="image-outline" title={t('common.choosePhoto')} onPress={() => void choose('library')} />
    </Sheet>
  );
}
