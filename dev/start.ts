import concurrently from 'concurrently';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

// Keeps Expo's tools from sending telemetry, calling its API and downloading the debugger.
const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

console.log(`
  Browser preview    http://localhost:${PREVIEW_PORT}
  Metro for a phone  http://localhost:${METRO_PORT}
  Sync server        http://localhost:${process.env.PORT ?? 3000} (prints each sign-in code here)
`);

// No process stops the others, so the app still runs when PostgreSQL is unreachable.
concurrently(
  [
    { name: 'server', command: 'npm run dev --prefix server' },
    { name: 'metro', command: `expo start --port ${METRO_PORT}`, env },
    { name: 'preview', command: `expo start dev --port ${PREVIEW_PORT} --localhost`, env },
  ],
  { prefixColors: ['auto'] },
).result.catch(() => {
  process.exitCode = 1;
});
