import { i18n } from '../../i18n';
import { showToast } from '../prompts';
import type { NotificationSystem } from './systemTypes';

const supported = 'Notification' in globalThis;

export const system: NotificationSystem = {
  async permission() {
    if (!supported) return undefined;
    return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
  },
  ask: () => Notification.requestPermission(),
  // No page may open a browser's settings.
  openSettings: () => showToast(i18n.t('notifications.browserHelp')),

  announce({ key, title, body }, onTap) {
    if (!supported || Notification.permission !== 'granted' || document.hasFocus()) return;
    try {
      new Notification(title, { body, tag: key }).addEventListener('click', () => {
        window.focus();
        onTap();
      });
    } catch {
      // Browsers on phones refuse this; the message still waits in the app.
    }
  },
};
