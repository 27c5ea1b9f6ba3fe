import type { TrendId } from '@outfit/contract';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TrendScreen } from '../screens/TrendScreen';
import type { ScreensOf } from './types';

export type AccountParams = {
  Profile: undefined;
  NotificationSettings: undefined;
  Trend: { id: TrendId };
};

export const accountScreens: ScreensOf<AccountParams> = {
  Profile: ProfileScreen,
  NotificationSettings: NotificationSettingsScreen,
  Trend: TrendScreen,
};
