// Expo compiles only this file. tsx compiles the TypeScript modules that it imports.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { BLOCKED_ANDROID_PERMISSIONS, IOS_USAGE_DESCRIPTIONS } from './plugins/permissions';
import { PRIVACY_MANIFEST } from './plugins/privacyManifest';
import { assertReleaseApiUrl, computeVersionCode } from './plugins/releaseSettings';
import { LANGUAGES } from './src/i18n/languages';
import { DARK_COLORS, LIGHT_COLORS } from './src/theme/colors';
import { FONT_FAMILIES } from './src/theme/typography';

const ICON_DIRECTORY = './src/assets/icons/generated';

const config: ExpoConfig = {
  name: 'Rallybook',
  slug: 'rallybook',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: LIGHT_COLORS.primary,
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: IOS_USAGE_DESCRIPTIONS[language] }]),
  ),
  ios: {
    bundleIdentifier: 'app.rallybook',
    buildNumber: String(computeVersionCode(version)),
    icon: {
      light: `${ICON_DIRECTORY}/ios-light.png`,
      dark: `${ICON_DIRECTORY}/ios-dark.png`,
      tinted: `${ICON_DIRECTORY}/ios-tinted.png`,
    },
    config: { usesNonExemptEncryption: false },
    infoPlist: IOS_USAGE_DESCRIPTIONS.en,
    privacyManifests: PRIVACY_MANIFEST,
  },
  android: {
    package: 'app.rallybook',
    versionCode: computeVersionCode(version),
    adaptiveIcon: {
      foregroundImage: `${ICON_DIRECTORY}/android-foreground.png`,
      monochromeImage: `${ICON_DIRECTORY}/android-monochrome.png`,
      backgroundColor: LIGHT_COLORS.inversePrimary,
    },
    allowBackup: false,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    [
      'expo-build-properties',
      {
        // Notifee ships its core as a local Maven repository. The path is relative to android/app.
        android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] },
        // An app built with the iOS 27 SDK terminates at launch without the scene lifecycle.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-font',
      // Android names a font by its file name and iOS by its PostScript name, so the two are equal.
      { fonts: Object.values(FONT_FAMILIES).map((family) => `./src/assets/fonts/${family}.ttf`) },
    ],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        // Android masks the image to a circle of 192 dp.
        imageWidth: 184,
        image: `${ICON_DIRECTORY}/splash-light.png`,
        backgroundColor: LIGHT_COLORS.background,
        dark: {
          image: `${ICON_DIRECTORY}/splash-dark.png`,
          backgroundColor: DARK_COLORS.background,
        },
      },
    ],
    ['./plugins/withNotificationIcon.ts', { image: `${ICON_DIRECTORY}/android-notification.png` }],
    './plugins/withReleaseSigning.ts',
  ],
};

/**
 * Expo calls this before it bundles, also inside Gradle and Xcode builds. It may load the module
 * before it sets NODE_ENV and reads .env, so the assertion cannot run at the top level.
 */
export default function getConfig(): ExpoConfig {
  if (process.env.NODE_ENV === 'production') {
    assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);
  }
  return config;
}
