const PORT = Number(process.env.PREVIEW_PORT ?? 8083);

/** Builds the preview in production mode and serves it. */
export const PREVIEW_SERVER = {
  command: `npx expo export dev --platform web && npx expo serve dev/dist --port ${PORT}`,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  url: `http://localhost:${PORT}`,
  timeout: 600_000,
};
