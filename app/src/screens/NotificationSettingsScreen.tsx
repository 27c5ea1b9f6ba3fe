import { NotificationCategory } from '@outfit/contract';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { CategoryToggle } from '../components/notifications/CategoryToggle';
import { askPermission, checkPermission, permission } from '../services/notifications/permission';
import { system } from '../services/notifications/system';
import { notificationsEdited, selectNotificationPrefs } from '../store/accountSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { space } from '../styles/theme';
import { useSignal } from '../utils/signal';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const prefs = useAppSelector(selectNotificationPrefs);
  const status = useSignal(permission);
  useEffect(() => void checkPermission(), []);

  return (
    <Screen scroll back title={t('notifications.title')}>
      {status === 'denied' && (
        <Notice icon="bell-off-outline" message={t('notifications.denied')}>
          <Button label={t('notifications.openSettings')} onPress={system.openSettings} />
        </Notice>
      )}
      {status === 'undetermined' && (
        <Button icon="bell-outline" label={t('notifications.allow')} onPress={() => void askPermission()} />
      )}
      <View style={styles.rows}>
        {NotificationCategory.options.map((category) => (
          <CategoryToggle
            key={category}
            category={category}
            on={prefs[category]}
            onToggle={() => dispatch(notificationsEdited({ [category]: !prefs[category] }))}
          />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
