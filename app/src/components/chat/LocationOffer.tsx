import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askForLocation, canAskForLocation } from '../../services/whereabouts';
import { useRequest } from '../../utils/useRequest';
import { Pill } from '../common/Pill';

/** Shown until the user has allowed or refused location. */
export function LocationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { data: canAsk, reload } = useRequest(canAskForLocation);
  if (!canAsk) return null;
  return (
    <Pill
      icon="map-marker-outline"
      label={t('chat.useLocation')}
      onPress={() => void askForLocation().then(reload)}
    />
  );
}
