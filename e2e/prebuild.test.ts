import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readdir, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { APP_SCHEME, LANGUAGES } from '@outfit/contract';
import { AndroidConfig } from 'expo/config-plugins.js';
import plist from '@expo/plist';
import { afterAll, beforeAll, expect, test } from 'vitest';

let root: string;

const read = (path: string) => readFile(join(root, 'app', path), 'utf8');
const readPlist = async (path: string) =>
  (((plist as any).default ?? plist) as typeof plist).parse(await read(path));

// In a copy, since prebuild also rewrites package.json.
beforeAll(async () => {
  root = await mkdtemp(join(tmpdir(), 'outfit-prebuild-'));
  const cwd = join(root, 'app');
  await mkdir(cwd);
  for (const name of ['node_modules', 'contract']) await symlink(resolve(name), join(root, name));
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'assets'])
    await cp(join('app', name), join(cwd, name), { recursive: true });
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  await promisify(execFile)(resolve('node_modules/.bin/expo'), ['prebuild', '--no-install'], { cwd, env });
});
afterAll(() => rm(root, { recursive: true }));

test('the iOS share extension takes images and links, and reaches the app through its group and scheme', async () => {
  const extension = await readPlist('ios/ShareExtension/ShareExtension-Info.plist');
  expect(extension.NSExtension).toMatchObject({
    NSExtensionPointIdentifier: 'com.apple.share-services',
    NSExtensionAttributes: {
      NSExtensionActivationRule: {
        NSExtensionActivationSupportsImageWithMaxCount: 20,
        NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      },
    },
  });
  for (const entitlements of ['ShareExtension/ShareExtension', 'OutfitFinder/OutfitFinder'])
    expect(await readPlist(`ios/${entitlements}.entitlements`)).toMatchObject({
      'com.apple.security.application-groups': ['group.app.outfitfinder'],
    });
  expect(await read('ios/ShareExtension/ShareViewController.swift')).toContain(`"${APP_SCHEME}"`);
  expect(await read('ios/OutfitFinder.xcodeproj/project.pbxproj')).toContain(
    'com.apple.product-type.app-extension',
  );
});

test('the iOS app declares its languages, and asks in each for no more than it uses', async () => {
  const info = await readPlist('ios/OutfitFinder/Info.plist');
  expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  expect(JSON.stringify(info.CFBundleURLTypes)).toContain(`"${APP_SCHEME}"`);
  expect(
    Object.keys(info)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(
    ['Camera', 'LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'].map((use) => `NS${use}UsageDescription`),
  );
  expect(info.NSCameraUsageDescription).toContain('photograph clothes');
  expect(await readdir(join(root, 'app/ios/OutfitFinder/Supporting'))).toEqual(
    expect.arrayContaining(LANGUAGES.map((language) => `${language}.lproj`)),
  );
  expect(await read('ios/OutfitFinder/Supporting/ar.lproj/InfoPlist.strings')).toContain('لتصوير');
});

test('the Android app receives one image, several, or a link, and mirrors', async () => {
  const { Manifest } = AndroidConfig;
  const manifest = await Manifest.readAndroidManifestAsync(
    join(root, 'app/android/app/src/main/AndroidManifest.xml'),
  );
  const activity = Manifest.getMainActivityOrThrow(manifest);
  const typesFor = (action: string) =>
    activity['intent-filter']!.filter(
      (filter) => filter.action?.[0]?.$['android:name'] === `android.intent.action.${action}`,
    )
      .flatMap((filter) => filter.data ?? [])
      .map((data) => data.$['android:mimeType']);
  expect(typesFor('SEND')).toEqual(['image/*', 'text/*']);
  expect(typesFor('SEND_MULTIPLE')).toEqual(['image/*']);
  expect(activity.$['android:launchMode']).toBe('singleTask');
  expect(Manifest.getMainApplicationOrThrow(manifest).$).toMatchObject({
    'android:supportsRtl': 'true',
    'android:usesCleartextTraffic': 'true',
  });
  expect(await read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
});

test('Android drops a replayed share before the share module can read it', async () => {
  const activity = await read('android/app/src/main/java/app/outfitfinder/MainActivity.kt');
  expect(activity).toMatch(
    /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*super\.onCreate/s,
  );
});
