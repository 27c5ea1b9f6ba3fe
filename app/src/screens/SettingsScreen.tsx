import { exportAccount, localDate } from '@outfit/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { RegionRows } from '../components/account/RegionRows';
import { Row } from '../components/common/Row';
import { Screen } from '../components/common/Screen';
import { Section } from '../components/common/Section';
import { closeAccount, signOut } from '../services/account/leaving';
import { showError, showToast } from '../services/prompts';
import { saveDownload } from '../services/saveFile';
import { BLANK_PROFILE, profileEdited, selectEmail, selectProfile } from '../store/accountSlice';
import { useAppSelector, useAppStore } from '../store/hooks';
import { space, useColors } from '../styles/theme';

function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [busy, setBusy] = useState(false);

  async function exportData(): Promise<void> {
    if (busy) return;
    setBusy(true);
    const saved = await saveDownload(`outfit-finder-${localDate()}.zip`, exportAccount.path).catch(showError);
    if (saved) showToast(t('settings.exported'));
    setBusy(false);
  }

  return (
    <Row
      icon="tray-arrow-down"
      title={t('settings.export')}
      end={busy && <ActivityIndicator aria-label={t('common.loading')} color={colors.muted} />}
      onPress={() => void exportData()}
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useAppStore();
  const email = useAppSelector(selectEmail);
  const profile = useAppSelector(selectProfile) ?? BLANK_PROFILE;
  return (
    <Screen scroll title={t('tabs.settings')}>
      <View style={styles.rows}>
        <Row
          icon="account-outline"
          title={t('profile.title')}
          detail={email ?? undefined}
          onPress={() => navigation.navigate('Profile')}
        />
        <Row
          icon="bell-outline"
          title={t('notifications.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      </View>
      <View style={styles.rows}>
        <RegionRows region={profile} onChange={(changes) => store.dispatch(profileEdited(changes))} />
      </View>
      <Section title={t('settings.account')}>
        <ExportRow />
        <Row
          icon="logout"
          title={t('settings.signOut')}
          end={null}
          onPress={() => void signOut(store).catch(showError)}
        />
        <Row
          danger
          icon="trash-can-outline"
          title={t('settings.deleteAccount')}
          end={null}
          onPress={() => void closeAccount().catch(showError)}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
