import { StackActions } from '@react-navigation/native';
import { i18n } from '../../i18n';
import { navigationRef } from '../../navigation/navigationRef';
import type { AppStore } from '../../store';
import { selectUserId } from '../../store/deviceSlice';
import { startScans, type ScanInput } from '../../store/scans/starting';
import { onChange } from '../../store/watch';
import { inTurns } from '../../utils/inTurns';
import { showError, showToast } from '../prompts';
import { claimKeptShares, keepForSignIn } from './inbox';
import { linkIn } from './links';
import { listenForShares } from './source';
import type { Share } from './types';

function inputsOf({ photos, text }: Share): ScanInput[] {
  const url = linkIn(text ?? '');
  return photos.length === 0 && url ? [{ url }] : photos.map((picked) => ({ picked }));
}

/** Makes scans of what other apps share. It listens from the first moment, and acts once the app has `started`. */
export function receiveShares(store: AppStore, started: Promise<unknown>): () => void {
  let awaitingLanding: string[] = [];

  // At a cold start or a sign-in, the scans exist before their screen does.
  function land(scanIds: string[] = []): void {
    awaitingLanding.push(...scanIds);
    if (awaitingLanding.length === 0 || !navigationRef.isReady()) return;
    if (!navigationRef.getRootState()?.routeNames.includes('ShareLanding')) return;
    const params = { scanIds: awaitingLanding };
    awaitingLanding = [];
    navigationRef.dispatch(StackActions.push('ShareLanding', params));
  }

  const claim = inTurns(() => store.dispatch(claimKeptShares()).then(land, showError));

  async function receive(share: Share): Promise<void> {
    await started;
    const inputs = inputsOf(share);
    if (inputs.length === 0) showToast(i18n.t('scan.nothingShared'));
    else if (selectUserId(store.getState())) land(store.dispatch(startScans(inputs, 'share')));
    else await keepForSignIn(inputs).then(claim);
  }

  const stops = [
    listenForShares((share) => void receive(share)),
    onChange(store, selectUserId, () => void claim()),
    navigationRef.addListener('ready', () => land()),
    navigationRef.addListener('state', () => land()),
  ];
  void claim();
  return () => stops.forEach((stop) => stop());
}
