import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { SelectionBar, useSelection } from '../components/common/Selection';
import { Strip } from '../components/common/Strip';
import { Text } from '../components/common/Text';
import { ScanCard } from '../components/scan/ScanCard';
import { ScanInvitation } from '../components/scan/ScanInvitation';
import { useScanDeletion } from '../components/scan/useScanDeletion';
import { TrendsStrip } from '../components/trends/TrendsStrip';
import { errorKey } from '../services/api';
import { selectOnline } from '../store/deviceSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { loadScans } from '../store/scans/requests';
import { selectScanCursor, selectScans } from '../store/scans/slice';
import { keepFresh } from '../store/watch';
import { space } from '../styles/theme';

const RECENT = 10;
const CARD_WIDTH = 132;

export function ScanScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const scans = useAppSelector(selectScans);
  const listed = useAppSelector(selectScanCursor) !== undefined;
  const online = useAppSelector(selectOnline);
  const [error, setError] = useState<unknown>();
  const selection = useSelection();
  const remove = useScanDeletion(selection.end);

  useFocusEffect(
    useCallback(
      () =>
        keepFresh(store, () => void store.dispatch(loadScans()).then(() => setError(undefined), setError)),
      [store],
    ),
  );

  return (
    <Screen
      title={t('tabs.scan')}
      footer={
        selection.active && <SelectionBar selection={selection} onDelete={() => remove(selection.ids)} />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.inset}>
          {!online && <Notice icon="cloud-off-outline" message={t('common.offline')} />}
          {online && Boolean(error) && <Notice icon="alert-circle-outline" message={t(errorKey(error))} />}
          <ScanInvitation first={scans.length === 0 && (listed || Boolean(error))} />
        </View>
        {scans.length > 0 && (
          <View>
            <View style={styles.heading}>
              <Text variant="strong" role="heading" aria-level={2} style={styles.fill}>
                {t('scan.recent')}
              </Text>
              <Button
                kind="plain"
                label={t('common.all')}
                onPress={() => navigation.navigate('ScanHistory')}
              />
            </View>
            <Strip key={scans[0]?.id}>
              {scans.slice(0, RECENT).map((scan) => (
                <ScanCard key={scan.id} scan={scan} width={CARD_WIDTH} selection={selection} />
              ))}
            </Strip>
          </View>
        )}
        <TrendsStrip />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.edge, paddingTop: space.sm, paddingBottom: space.edge },
  inset: { gap: space.md, paddingHorizontal: space.edge },
  heading: { flexDirection: 'row', alignItems: 'center', paddingStart: space.edge },
  fill: { flex: 1 },
});
