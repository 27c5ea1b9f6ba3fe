import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { ErrorState, LoadingState } from '../components/common/States';
import { NoticeBar } from '../components/notifications/NoticeBar';
import { HomeTabs } from '../navigation/HomeTabs';
import { preferencesFailure, syncPreferences } from '../services/account/preferences';
import { selectProfile, selectProfileKnown } from '../store/accountSlice';
import { useAppSelector } from '../store/hooks';
import { useSignal } from '../utils/signal';
import { OnboardingScreen } from './OnboardingScreen';

function WaitingForProfile(): ReactElement {
  const failure = useSignal(preferencesFailure);
  return (
    <Screen>
      {failure ? <ErrorState error={failure} onRetry={() => void syncPreferences()} /> : <LoadingState />}
    </Screen>
  );
}

/** Onboarding stands in for the tabs, not before the whole stack, so that a waiting share can open above it. */
export function HomeScreen(): ReactElement {
  const known = useAppSelector(selectProfileKnown);
  const hasProfile = useAppSelector((state) => selectProfile(state) !== null);
  if (!known) return <WaitingForProfile />;
  return hasProfile ? (
    <NoticeBar>
      <HomeTabs />
    </NoticeBar>
  ) : (
    <OnboardingScreen />
  );
}
