import notifee, { AuthorizationStatus, type NotificationSettings } from '@notifee/react-native';
import storage from '@react-native-async-storage/async-storage/jest/async-storage-mock';
import { Linking, Platform } from 'react-native';

import { getPermission, openSettings, requestPermission } from '@/native/notifications/permission';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

function setDevice(platform: 'ios' | 'android', status: keyof typeof AuthorizationStatus): void {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(notifee.getNotificationSettings).mockResolvedValue({
    authorizationStatus: AuthorizationStatus[status],
  } as NotificationSettings);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await storage.clear();
});

it.each([
  ['ios', 'NOT_DETERMINED', 'undetermined'],
  ['ios', 'DENIED', 'denied'],
  ['ios', 'AUTHORIZED', 'granted'],
  ['ios', 'PROVISIONAL', 'granted'],
  ['android', 'DENIED', 'undetermined'],
  ['android', 'AUTHORIZED', 'granted'],
] as const)('before any request on %s, reports %s as %s', async (platform, status, expected) => {
  setDevice(platform, status);

  expect(await getPermission(storage)).toBe(expected);
});

it('remembers a refusal on Android', async () => {
  setDevice('android', 'DENIED');

  expect(await requestPermission(storage)).toBe('denied');
  expect(notifee.requestPermission).toHaveBeenCalledTimes(1);
  expect(await getPermission(storage)).toBe('denied');
});

it('reports a blocked Android channel as denied', async () => {
  setDevice('android', 'AUTHORIZED');
  jest.mocked(notifee.isChannelBlocked).mockResolvedValueOnce(true);

  expect(await getPermission(storage)).toBe('denied');
});

it("opens the app's settings on iOS", async () => {
  setDevice('ios', 'DENIED');

  await openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it('opens the notification settings on Android', async () => {
  setDevice('android', 'DENIED');

  await openSettings();

  expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
});
