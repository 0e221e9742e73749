import { withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

const RELEASE_SIGNING_CONFIG = `
        // Gradle refuses to package a release while one of these values is missing.
        release {
            def keystorePath = System.getenv('ANDROID_KEYSTORE_PATH')
            storeFile = keystorePath ? file(keystorePath) : null
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = System.getenv('ANDROID_KEY_ALIAS')
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD')
        }`;

/** Throws without a match, so that a changed template cannot leave the debug key in use. */
function replaceRequired(buildScript: string, pattern: RegExp, replacement: string): string {
  if (!pattern.test(buildScript)) {
    throw new Error(`android/app/build.gradle has no match for ${pattern}`);
  }
  return buildScript.replace(pattern, replacement);
}

export function addReleaseSigning(buildScript: string): string {
  const signedScript = replaceRequired(
    buildScript,
    /(release \{\n\s*)[^}]*signingConfig signingConfigs\.debug/,
    '$1signingConfig signingConfigs.release',
  );
  return replaceRequired(signedScript, /signingConfigs \{/, `$&${RELEASE_SIGNING_CONFIG}`);
}

/** Expo's template signs release builds with the public debug key. */
const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (modConfig) => {
    modConfig.modResults.contents = addReleaseSigning(modConfig.modResults.contents);
    return modConfig;
  });

export default withReleaseSigning;
