import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { require as requireTypeScript } from 'tsx/cjs/api';

// Expo compiles only this file, so other TypeScript is loaded through tsx.
const load = <T>(path: string): T => requireTypeScript(path, __filename) as T;
const { APP_SCHEME, LANGUAGES } = load<typeof import('@outfit/contract')>('../contract/src/index.ts');
const { withAndroidFixes } = load<typeof import('./plugins/androidFixes')>('./plugins/androidFixes.ts');

const APP_ID = process.env.APP_ID ?? 'app.outfitfinder';
const ACCENT = '#F4C753';

type Permissions = Record<'camera' | 'photos' | 'location' | 'network', string>;

function permissionReasons(language: string): Permissions {
  const path = join(__dirname, '../contract/locales', `${language}.json`);
  return (JSON.parse(readFileSync(path, 'utf8')) as { scan: { permission: Permissions } }).scan.permission;
}

function permissionPrompts(language: string): Record<string, string> {
  const { camera, photos, location, network } = permissionReasons(language);
  return {
    NSCameraUsageDescription: camera,
    NSPhotoLibraryUsageDescription: photos,
    NSLocationWhenInUseUsageDescription: location,
    NSLocalNetworkUsageDescription: network,
  };
}

const config: ExpoConfig = {
  name: 'Outfit Finder',
  slug: 'outfit-finder',
  version: '0.1.0',
  scheme: APP_SCHEME,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: permissionPrompts(language) }])),
  ios: {
    bundleIdentifier: APP_ID,
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    infoPlist: {
      ...permissionPrompts('en'),
      CFBundleAllowMixedLocalizations: true,
      // A server at home has no certificate.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: ACCENT,
    },
    // A backup would copy one account's photos and queue to the vendor's cloud.
    allowBackup: false,
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION', 'android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single' },
  plugins: [
    [
      'expo-share-intent',
      {
        iosActivationRules: {
          NSExtensionActivationSupportsImageWithMaxCount: 20,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsText: true,
        },
        androidIntentFilters: ['image/*', 'text/*'],
        androidMultiIntentFilters: ['image/*'],
      },
    ],
    // With `supportsRTL` set, this plugin would undo the direction of a language chosen in Settings at each start.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: ACCENT }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#FCFAF7',
        dark: { backgroundColor: '#171512' },
      },
    ],
    'expo-font',
    'expo-image',
    'expo-web-browser',
  ],
};

export default withAndroidFixes(config);
