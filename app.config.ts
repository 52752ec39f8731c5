// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, GRADIENTS, LIGHT_COLORS } from './constants/design-tokens';
import arabicStrings from './locales/native/ar.json';
import englishStrings from './locales/native/en.json';
import packageJson from './package.json';
import { withWhatsAppQuery } from './plugins/with-whatsapp-query';

const APPLICATION_ID = 'app.zwara.guide';
const PLACE_PATH_PREFIXES = ['/place/', '/ar/place/', '/en/place/'];

const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function assertHttpsCatalogUrl(catalogUrl = ''): void {
  if (!catalogUrl.startsWith('https://') || !URL.canParse(catalogUrl)) {
    throw new Error(
      `EXPO_PUBLIC_CATALOG_URL must be an https URL in a production build, but is "${catalogUrl}".`,
    );
  }
}

function parseGuideHost(): string | undefined {
  const guideHost = process.env.EXPO_PUBLIC_GUIDE_HOST || undefined;
  if (guideHost && !/^[a-z\d.-]+$/.test(guideHost)) {
    throw new Error(
      `EXPO_PUBLIC_GUIDE_HOST must be a lowercase host name with no scheme or path, but is "${guideHost}".`,
    );
  }
  return guideHost;
}

/**
 * Builds the configuration without checking the feed URL.
 * `repositoryPath` is the relative path from the Expo project root to this file's directory.
 */
export function createAppConfig(repositoryPath: string): ExpoConfig {
  const assetsPath = `${repositoryPath}/assets/app`;
  const guideHost = parseGuideHost();
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY || undefined;
  const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
  const buildNumber = process.env.BUILD_NUMBER || '1';

  return withWhatsAppQuery({
    name: 'Zwara',
    slug: 'zwara',
    scheme: 'zwara',
    version: packageJson.version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    backgroundColor: LIGHT_COLORS.background,
    primaryColor: LIGHT_COLORS.primary,
    icon: `${assetsPath}/icon.png`,
    locales: { en: englishStrings, ar: arabicStrings },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber,
      icon: {
        light: `${assetsPath}/icon.png`,
        dark: `${assetsPath}/icon-dark.png`,
        tinted: `${assetsPath}/icon-tinted.png`,
      },
      associatedDomains: guideHost ? [`applinks:${guideHost}`] : undefined,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleAllowMixedLocalizations: true },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: Number(buildNumber),
      adaptiveIcon: {
        foregroundImage: `${assetsPath}/adaptive-foreground.png`,
        backgroundImage: `${assetsPath}/adaptive-background.png`,
        monochromeImage: `${assetsPath}/adaptive-monochrome.png`,
        backgroundColor: GRADIENTS.dusk[0],
      },
      // A backup would upload the saved places.
      allowBackup: false,
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      intentFilters: guideHost
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: PLACE_PATH_PREFIXES.map((pathPrefix) => ({
                scheme: 'https',
                host: guideHost,
                pathPrefix,
              })),
            },
          ]
        : undefined,
    },
    plugins: [
      'expo-router',
      'expo-font',
      'expo-image',
      'expo-status-bar',
      'expo-web-browser',
      // supportsRTL and forcesRTL would overwrite the user's layout direction at every launch.
      ['expo-localization', { supportedLocales: ['en', 'ar'] }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: englishStrings.ios.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          // expo-location links CoreMotion, so App Store validation requires this string.
          motionUsagePermission: englishStrings.ios.NSMotionUsageDescription,
        },
      ],
      [
        'expo-splash-screen',
        {
          image: `${assetsPath}/splash.png`,
          imageWidth: 200,
          backgroundColor: LIGHT_COLORS.background,
          dark: { image: `${assetsPath}/splash-dark.png`, backgroundColor: DARK_COLORS.background },
        },
      ],
      ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
      [
        '@sentry/react-native/expo',
        { organization: process.env.SENTRY_ORG ?? '', project: process.env.SENTRY_PROJECT ?? '' },
      ],
    ],
    extra: {
      hasGoogleMapsKey: {
        ios: iosGoogleMapsApiKey !== undefined,
        android: androidGoogleMapsApiKey !== undefined,
      },
    },
  });
}

export default function getAppConfig(): ExpoConfig {
  // `expo export` and `expo export:embed` set NODE_ENV, load .env, read this file, then bundle.
  // A read with no NODE_ENV precedes the loading of .env, and never produces a bundle.
  const mode: string | undefined = process.env.NODE_ENV;
  if (mode !== undefined && mode !== 'development') {
    assertHttpsCatalogUrl(process.env.EXPO_PUBLIC_CATALOG_URL);
  }
  return createAppConfig('.');
}
