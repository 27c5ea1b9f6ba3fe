import type { PushPlatform } from '@outfit/contract';
import { type Environment, readSettings } from '../settings';
import { apnsSender, ApnsSettings } from './apns';
import { fcmSender, FcmSettings } from './fcm';
import type { PushSender } from './types';

export type { Push, PushOutcome } from './types';

export type PushSenders = Partial<Record<PushPlatform, PushSender>>;

export const openPush = (env: Environment): PushSenders => ({
  ...(env.APNS_KEY_FILE && { ios: apnsSender(readSettings(ApnsSettings, env)) }),
  ...(env.FCM_SERVICE_ACCOUNT_FILE && { android: fcmSender(readSettings(FcmSettings, env)) }),
});
