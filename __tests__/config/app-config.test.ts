import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import packageJson from '@/package.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

const RELEASE_VARIABLES = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_CATALOG_URL: 'https://feed.example.com',
  EXPO_PUBLIC_GUIDE_HOST: 'guide.example.com',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
};

interface NativeConfig {
  config: ExpoConfig;
  infoPlist: InfoPlist;
  entitlements: Record<string, unknown>;
  manifest: AndroidManifest['manifest'];
}

/** Runs the Expo CLI with only `variables`, ignoring the developer's shell and .env. */
function runExpo(args: string[], variables: object): SpawnSyncReturns<string> {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...variables };
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    env: env as unknown as NodeJS.ProcessEnv,
  });
}

function resolveNativeConfig(variables: object): NativeConfig {
  const { stdout } = runExpo(['config', '--type', 'introspect', '--json'], variables);
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, ...ios, manifest: android.manifest.manifest };
}

function getLinkFilters({ manifest }: NativeConfig) {
  const filters = manifest.application?.[0]?.activity?.[0]?.['intent-filter'] ?? [];
  return filters.filter((filter) => filter.$?.['android:autoVerify']);
}

describe('a release build', () => {
  let release: NativeConfig;

  function getAndroidPermissions(mergeRule: 'remove' | undefined): string[] {
    return (release.manifest['uses-permission'] ?? [])
      .filter((permission) => permission.$['tools:node'] === mergeRule)
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
      .sort();
  }

  beforeAll(() => {
    release = resolveNativeConfig(RELEASE_VARIABLES);
  });

  test("has package.json's version", () => {
    expect(release.infoPlist.CFBundleShortVersionString).toBe(packageJson.version);
  });

  test('follows the system color scheme', () => {
    expect(release.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  test('has foreground location as its only Android runtime permission', () => {
    expect(getAndroidPermissions(undefined)).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test("removes the template's other Android permissions", () => {
    expect(getAndroidPermissions('remove')).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('describes only foreground location and the linked motion framework on iOS', () => {
    const keys = Object.keys(release.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual([
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  test('turns Android backup off', () => {
    expect(release.manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  test('registers the zwara scheme', () => {
    expect(release.infoPlist.CFBundleURLTypes?.[0]?.CFBundleURLSchemes).toContain('zwara');
  });

  test('associates the guide host on iOS', () => {
    expect(release.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:guide.example.com',
    ]);
  });

  test("claims only the guide host's place links on Android", () => {
    expect(getLinkFilters(release)[0]?.data).toEqual(
      ['/place/', '/ar/place/', '/en/place/'].map((pathPrefix) => ({
        $: {
          'android:scheme': 'https',
          'android:host': 'guide.example.com',
          'android:pathPrefix': pathPrefix,
        },
      })),
    );
  });

  test('may query WhatsApp on iOS', () => {
    expect(release.infoPlist.LSApplicationQueriesSchemes).toEqual(['whatsapp']);
  });

  test('may query WhatsApp on Android', () => {
    expect(release.manifest.queries.flatMap((query) => query.intent)).toContainEqual({
      action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
      data: [{ $: { 'android:scheme': 'whatsapp' } }],
    });
  });

  test('declares English and Arabic', () => {
    expect(release.infoPlist.CFBundleLocalizations).toEqual(['en', 'ar']);
  });

  test('has its name and permission texts in Arabic', () => {
    expect(release.config.locales?.ar).toEqual({
      android: { app_name: 'زوارة' },
      ios: {
        CFBundleDisplayName: 'زوارة',
        NSLocationWhenInUseUsageDescription: expect.stringContaining('زوارة'),
        NSMotionUsageDescription: expect.stringContaining('زوارة'),
      },
    });
  });

  test('leaves the layout direction to the app', () => {
    expect(JSON.stringify(release)).not.toMatch(/supportsRTL|forcesRTL/);
  });

  test('gives each platform its Google Maps key', () => {
    expect(release.infoPlist.GMSApiKey).toBe('ios-key');
    expect(release.manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key' },
    });
    expect(release.config.extra?.hasGoogleMapsKey).toEqual({ ios: true, android: true });
  });

  test('refers only to images that exist', () => {
    const imagePaths = new Set(JSON.stringify(release.config).match(/\.\/assets\/[\w/-]+\.png/g));

    const existingPaths = [...imagePaths].filter((imagePath) =>
      existsSync(path.join(PROJECT_DIRECTORY, imagePath)),
    );

    expect(existingPaths).toEqual([...imagePaths]);
    expect(existingPaths).toHaveLength(8);
  });
});

describe('a development build with no variables', () => {
  let development: NativeConfig;

  beforeAll(() => {
    development = resolveNativeConfig({});
  });

  test('claims no website', () => {
    expect(development.entitlements).toEqual({});
    expect(getLinkFilters(development)).toEqual([]);
  });

  test('tells the app that it has no Google Maps key', () => {
    expect(development.config.extra?.hasGoogleMapsKey).toEqual({ ios: false, android: false });
  });
});

describe('invalid variables', () => {
  const outputPath = path.join(tmpdir(), `zwara-rejected-build-${process.pid}`);
  const exportArgs = ['export', '--platform', 'ios', '--output-dir', outputPath];
  const embedArgs = [
    ...['export:embed', '--platform', 'android', '--dev', 'false'],
    ...['--entry-file', 'index.tsx', '--bundle-output', outputPath],
  ];

  test.each([
    ['export', '', exportArgs],
    ['export', 'http://feed.example.com', exportArgs],
    ['export:embed', '', embedArgs],
  ])('expo %s fails when the feed URL is %p', (_command, catalogUrl, args) => {
    const { status, stderr } = runExpo(args, { EXPO_PUBLIC_CATALOG_URL: catalogUrl });

    expect(status).toBe(1);
    expect(stderr).toContain('EXPO_PUBLIC_CATALOG_URL must be an https URL');
  });

  test('a guide host with a scheme is rejected', () => {
    const { stderr } = runExpo(['config'], { EXPO_PUBLIC_GUIDE_HOST: 'https://guide.example.com' });

    expect(stderr).toContain('EXPO_PUBLIC_GUIDE_HOST must be a lowercase host name');
  });
});
