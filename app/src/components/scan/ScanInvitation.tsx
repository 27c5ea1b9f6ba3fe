import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { radius, space, themedStyles } from '../../styles/theme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useScanStart } from './useScanStart';

/** The two ways to start a scan, and for a new user what a scan is. */
export function ScanInvitation({ first }: { first: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const start = useScanStart('push');
  return (
    <View style={styles.card}>
      {first && (
        <View style={styles.welcome}>
          <View style={styles.frame}>
            <Icon name="tshirt-crew" size={56} />
          </View>
          <Text variant="heading" centered>
            {t('scan.first')}
          </Text>
          <Text color="muted" centered>
            {t('scan.hint')}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          icon="camera-outline"
          label={t('common.takePhoto')}
          onPress={() => start('camera')}
          style={styles.button}
        />
        <Button
          kind="secondary"
          icon="image-outline"
          label={t('common.choosePhoto')}
          onPress={() => start('library')}
          style={[styles.button, styles.onTile]}
        />
      </View>
      <Text variant="caption" color="muted" centered>
        {t(Platform.OS === 'web' ? 'scan.pasteHint' : 'scan.shareHint')}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md, padding: space.md, borderRadius: radius.sheet, backgroundColor: colors.tile },
  welcome: { alignItems: 'center', gap: space.sm, padding: space.md, paddingTop: space.edge },
  frame: {
    padding: space.md,
    marginBottom: space.sm,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.sheet,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, minHeight: 56, paddingHorizontal: space.md },
  onTile: { backgroundColor: colors.screen },
}));
