import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import type { KeyValueStorage, NotificationPermission } from '@/services/types';

import { CHANNEL_ID } from './scheduler';

/** Android reports DENIED before the first request too, so the app records that it has asked. */
const HAS_REQUESTED_KEY = 'hasRequestedNotificationPermission';

export async function getPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  if (authorizationStatus === AuthorizationStatus.DENIED) {
    const hasRequested = Platform.OS === 'ios' || (await storage.getItem(HAS_REQUESTED_KEY));
    return hasRequested ? 'denied' : 'undetermined';
  }
  return (await notifee.isChannelBlocked(CHANNEL_ID)) ? 'denied' : 'granted';
}

export async function requestPermission(storage: KeyValueStorage): Promise<NotificationPermission> {
  await notifee.requestPermission();
  await storage.setItem(HAS_REQUESTED_KEY, 'true');
  return getPermission(storage);
}

export function openSettings(): Promise<void> {
  // `openNotificationSettings` does nothing on iOS.
  return Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings();
}
