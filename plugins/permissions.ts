import type { Language } from '../src/i18n/languages';

/** Declared by the template or by a library, for features that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  // Expo's template and the file system libraries
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // NetInfo
  'android.permission.ACCESS_WIFI_STATE',
  // react-native-keychain
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  // Notifee
  'android.permission.ACCESS_NOTIFICATION_POLICY',
  'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.SCHEDULE_EXACT_ALARM',
];

/**
 * The share sheet's "Save Image" needs the first key. The App Store requires the second because
 * the share and file system libraries link the Photos API.
 */
function describePhotoUsage(description: string): Record<string, string> {
  return {
    NSPhotoLibraryAddUsageDescription: description,
    NSPhotoLibraryUsageDescription: description,
  };
}

export const IOS_USAGE_DESCRIPTIONS: Record<Language, Record<string, string>> = {
  en: describePhotoUsage('This lets you save the image of a match to your photos.'),
  ja: describePhotoUsage('試合の画像を「写真」に保存するために使用します。'),
  fr: describePhotoUsage('Cet accès sert à enregistrer l’image d’un match dans vos photos.'),
  de: describePhotoUsage('Damit lässt sich das Bild eines Spiels in der Fotomediathek sichern.'),
};
