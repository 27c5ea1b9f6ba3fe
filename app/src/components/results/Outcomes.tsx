import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch } from '../../store/hooks';
import type { ScanEntry } from '../../store/scans/slice';
import { retryScan } from '../../store/scans/starting';
import { space } from '../../styles/theme';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { useScanStart } from '../scan/useScanStart';

/** These would only fail again; another picture is the way on. */
const NEEDS_ANOTHER_PICTURE =
  /^(photo_|link_needs_login|link_no_picture|not_found|too_large|invalid_request)/;

function Outcome({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactElement;
}): ReactElement {
  return (
    <View style={styles.outcome}>
      <View role="alert" style={styles.words}>
        <Text variant="heading" centered>
          {title}
        </Text>
        <Text color="muted" centered>
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

export function ScanFailure({ scan }: { scan: ScanEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const start = useScanStart('replace');
  const code = scan.errorCode ?? 'internal';
  return (
    <Outcome title={t('scan.status.failed')} message={t(`errors.${code}`)}>
      {scan.unprepared || NEEDS_ANOTHER_PICTURE.test(code) ? (
        <Button icon="image-outline" label={t('common.choosePhoto')} onPress={() => start('library')} />
      ) : (
        <Button icon="refresh" label={t('common.retry')} onPress={() => dispatch(retryScan(scan))} />
      )}
    </Outcome>
  );
}

export function NoClothing({ onDraw }: { onDraw(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Outcome title={t('scan.status.no_items')} message={t('results.noItemsHint')}>
      <Button icon="vector-rectangle" label={t('results.drawBox')} onPress={onDraw} />
    </Outcome>
  );
}

const styles = StyleSheet.create({
  outcome: { flexGrow: 1, justifyContent: 'center', gap: space.edge, paddingVertical: space.sm },
  words: { gap: space.xs },
});
