import { mkdir } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { flushUpdates } from '../../support/interactions';
import { openMemoryConnection } from '../../support/sqlConnection';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  exists: async () => false,
  mkdir: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
  resetGenericPassword: async () => true,
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));

let RootComponent: ComponentType;

beforeAll(() => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../../index');
  // Both native projects start the component named "main". Expo first registers a fallback.
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main')!;
  RootComponent = getComponent();
});

beforeEach(async () => {
  jest.mocked(SplashScreen.hide).mockClear();
  jest
    .mocked(openDatabaseAsync)
    .mockResolvedValue((await openMemoryConnection()) as SQLiteDatabase);
});

it('shows the empty Home on a fresh install', async () => {
  render(<RootComponent />);
  await flushUpdates();

  expect(screen.getByText('Welcome to Rallybook')).toBeOnTheScreen();
});

it('keeps the splash screen until the journal has loaded', async () => {
  render(<RootComponent />);
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await flushUpdates();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

it('opens the database in a directory that is excluded from backup', async () => {
  render(<RootComponent />);
  await flushUpdates();

  expect(mkdir).toHaveBeenCalledWith('/documents/database', { NSURLIsExcludedFromBackupKey: true });
  expect(openDatabaseAsync).toHaveBeenLastCalledWith('rallybook.db', {}, '/documents/database');
});
