import { analyseSelfie, type RetakeReason, type SkinTone, type Undertone } from '@outfit/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { call, errorKey } from '../../services/api';
import type { Photo } from '../../services/photos';
import { useAttempt } from '../../utils/useAttempt';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { PhotoSourceSheet } from '../common/PhotoSourceSheet';

interface Props {
  onResult(result: { skinTone: SkinTone; undertone: Undertone }): void;
}

export function SelfieAnalysis({ onResult }: Props): ReactElement {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const [retake, setRetake] = useState<RetakeReason>();
  const { busy, error, run } = useAttempt();

  async function analyse(photo: Photo): Promise<void> {
    setRetake(undefined);
    const reading = await call(analyseSelfie, { upload: {} }, { image: photo.file });
    if ('retake' in reading) setRetake(reading.retake);
    else onResult(reading);
  }

  const problem = error ? errorKey(error) : retake && `analysis.retake.${retake}`;
  return (
    <>
      <Button
        kind="secondary"
        icon="face-recognition"
        label={t('analysis.selfie')}
        busy={busy}
        onPress={() => setChoosing(true)}
      />
      {problem && <Notice icon="lightbulb-on-outline" message={t(problem)} />}
      {choosing && (
        <PhotoSourceSheet
          selfie
          title={t('analysis.selfie')}
          hint={t('analysis.selfieHint')}
          onPhoto={(photo) => void run(() => analyse(photo))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
