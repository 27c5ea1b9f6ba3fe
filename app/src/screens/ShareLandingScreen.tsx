import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { ResultsPhoto, useResultsPhoto } from '../components/results/ResultsPhoto';
import { ScanCard } from '../components/scan/ScanCard';
import { ScanProgress } from '../components/scan/ScanProgress';
import type { ScreenProps } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { isFinished, isOnServer, selectScan } from '../store/scans/slice';
import { space } from '../styles/theme';

/** A quick scan would otherwise flash its title too briefly to read. */
const LEAST_SHOWN_MS = 700;

export function ShareLandingScreen({ navigation, route }: ScreenProps<'ShareLanding'>): ReactElement {
  const { t } = useTranslation();
  const { scanIds } = route.params;
  const scans = useAppSelector((state) => scanIds.flatMap((id) => selectScan(state, id) ?? []), shallowEqual);
  const pending = scans.find(({ status }) => status !== 'failed' && !isFinished(status));
  const photo = useResultsPhoto(pending ?? scans[0]);
  const [shown, setShown] = useState(false);
  const leaving = useIsFocused() && shown && !pending;

  useEffect(() => {
    const timer = setTimeout(() => setShown(true), LEAST_SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!leaving) return;
    // Behind the first of several results lies the list of them all.
    if (scans.length !== 1) navigation.replace('ScanHistory');
    if (scans[0]) navigation[scans.length === 1 ? 'replace' : 'push']('Results', { scanId: scans[0].id });
  }, [leaving, navigation, scans]);

  return (
    <Screen back scroll title={t('scan.landing')}>
      {scans.length > 1 ? (
        <View style={styles.cards}>
          {scans.map((scan) => (
            <ScanCard key={scan.id} scan={scan} width={104} />
          ))}
        </View>
      ) : (
        <ResultsPhoto photo={photo} />
      )}
      {pending && <ScanProgress scan={pending} />}
      {scans.every(isOnServer) && (
        <Text variant="label" color="muted" centered>
          {t('scan.mayLeave')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.md },
});
