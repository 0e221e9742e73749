import { version } from '../../package.json';

// Metro replaces `process.env.EXPO_PUBLIC_*` with its value at build time.
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

export const APP_VERSION: string = version;

/** Only a debug build can use the default: app.config.ts rejects a release without an HTTPS URL. */
export const API_BASE_URL: string = process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000';
