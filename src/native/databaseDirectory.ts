import { DocumentDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';

const DATABASE_DIRECTORY = `${DocumentDirectoryPath}/database`;

/**
 * The journal leaves the phone only through sync or an export, so iCloud backup skips this
 * directory, SQLite's WAL file included. `allowBackup` in app.config.ts covers Android.
 */
export async function prepareDatabaseDirectory(): Promise<string> {
  await mkdir(DATABASE_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  return DATABASE_DIRECTORY;
}
