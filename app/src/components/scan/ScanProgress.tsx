import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { selectOnline } from '../../store/deviceSlice';
import { useAppSelector } from '../../store/hooks';
import type { ScanEntry } from '../../store/scans/slice';
import { space, useColors } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** What a scan that has no results yet is doing. */
export function ScanProgress({ scan }: { scan: ScanEntry }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const offline = !useAppSelector(selectOnline);
  // Until its photo is stored, a scan is not safely queued.
  const waiting = offline && !scan.unprepared;
  return (
    <View role="status" aria-live="polite" style={styles.progress}>
      <View style={styles.line}>
        {waiting ? (
          <Icon name="cloud-off-outline" color="muted" />
        ) : (
          <ActivityIndicator aria-hidden color={colors.muted} />
        )}
        <Text variant="strong">{t(scan.unprepared ? 'common.loading' : `scan.status.${scan.status}`)}</Text>
      </View>
      {waiting && (
        <Text variant="label" color="muted" centered>
          {t(scan.status === 'analysing' ? 'errors.offline' : 'scan.waitsOffline')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { alignItems: 'center', gap: space.xs, padding: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
