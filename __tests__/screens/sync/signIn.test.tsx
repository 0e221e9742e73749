import { screen } from '@testing-library/react-native';

import { enterText, flushUpdates, pressButton } from '../../support/interactions';
import { createDevice, EMAIL } from '../../support/syncDevice';
import { renderWithServer, requestCode, verifyEmail } from '../../support/syncScreens';

function toFullWidth(digits: string): string {
  return digits.replace(/\d/g, (digit) => '０１２３４５６７８９'[Number(digit)]!);
}

test('the sixth digit signs an empty phone in without a further question', async () => {
  await verifyEmail(await renderWithServer());

  expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
});

test('accepts an address with capitals, full-width characters and a trailing space', async () => {
  const { server } = await renderWithServer();

  await requestCode('Alex＠Example.com ');

  expect(server.mailbox.getState().email).toBe('alex@example.com');
});

test.each([
  { description: 'in full-width digits', formatCode: toFullWidth },
  { description: 'pasted with its sentence', formatCode: (code: string) => `Code: ${code}.` },
])('accepts a code $description', async ({ formatCode }) => {
  const { server } = await renderWithServer();
  await requestCode();

  await enterText('Six-digit code', formatCode(server.mailbox.getState().code!));

  expect(screen.getByRole('heading', { name: 'Up to date' })).toBeOnTheScreen();
});

test('an expired code shows a message and stores no token', async () => {
  const { server, services } = await renderWithServer();
  await requestCode();
  jest.setSystemTime(Date.now() + 10 * 60_000);

  await enterText('Six-digit code', server.mailbox.getState().code!);

  expect(screen.getByRole('alert')).toHaveTextContent(/^This code is wrong or has expired/);
  expect(await services.tokenStorage.loadTokens()).toBeUndefined();
});

test('offers a new code only after 30 seconds', async () => {
  await renderWithServer();
  await requestCode();
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();

  await flushUpdates(30_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('too many requests show the wait time', async () => {
  const { server } = await renderWithServer();
  const otherDevice = await createDevice(server);
  await Promise.all(
    Array.from({ length: 5 }, () => otherDevice.sync.requestCode({ email: EMAIL })),
  );
  jest.setSystemTime(Date.now() + 15 * 60_000);

  await requestCode();

  expect(screen.getByRole('alert')).toHaveTextContent('Too many attempts. Try again in 45 min.');
});

test('a slow server shows a timeout after 10 seconds', async () => {
  const { server } = await renderWithServer();
  server.faults.setState({ delayMs: 60_000 });
  await requestCode();

  await flushUpdates(10_000);

  expect(screen.getByRole('alert')).toHaveTextContent(/^The server took too long/);
});

test('an unreachable server shows a message and leaves sync off', async () => {
  const { server } = await renderWithServer();
  server.faults.setState({ isOffline: true });

  await requestCode();
  expect(screen.getByRole('alert')).toHaveTextContent(/^Can’t reach the server/);
  await pressButton('Close');
  await pressButton('Back');

  expect(screen.getByText('Off · your journal stays on this phone')).toBeOnTheScreen();
  expect(screen.queryByText('Not synced')).toBeNull();
});
