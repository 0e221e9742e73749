import { setImmediate as flushPromises } from 'node:timers/promises';

import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { registerPressHandlers } from '@/native/notifications/presses';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const listener = jest.fn();

async function emitEvent(
  source: 'onForegroundEvent' | 'onBackgroundEvent',
  type = EventType.PRESS,
): Promise<void> {
  const handler = jest.mocked(notifee[source]).mock.lastCall?.[0];
  await handler?.({ type, detail: { notification: { id: 'event-1' } } });
  await flushPromises();
}

function setLaunchPress(platform: 'ios' | 'android'): void {
  jest.replaceProperty(Platform, 'OS', platform);
  jest
    .mocked(notifee.getInitialNotification)
    .mockResolvedValue({ notification: { id: 'event-1' }, pressAction: { id: 'default' } });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'reports a press from %s',
  async (source) => {
    const subscribeToPress = registerPressHandlers();
    subscribeToPress(listener);

    await emitEvent(source);

    expect(listener.mock.calls).toEqual([['event-1']]);
  },
);

it('ignores the delivery of a notification', async () => {
  const subscribeToPress = registerPressHandlers();
  subscribeToPress(listener);

  await emitEvent('onBackgroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

it('keeps a press until there is a subscriber', async () => {
  const subscribeToPress = registerPressHandlers();
  await emitEvent('onBackgroundEvent');

  subscribeToPress(listener);
  await flushPromises();

  expect(listener.mock.calls).toEqual([['event-1']]);
});

it('reports nothing after unsubscribing', async () => {
  const subscribeToPress = registerPressHandlers();
  const unsubscribe = subscribeToPress(listener);

  unsubscribe();
  await emitEvent('onForegroundEvent');

  expect(listener).not.toHaveBeenCalled();
});

describe('the press that launched the app', () => {
  it('is reported on Android without an event', async () => {
    setLaunchPress('android');
    const subscribeToPress = registerPressHandlers();

    subscribeToPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['event-1']]);
  });

  it('is reported once on Android when its event also arrives', async () => {
    setLaunchPress('android');
    const subscribeToPress = registerPressHandlers();
    await emitEvent('onBackgroundEvent');

    subscribeToPress(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([['event-1']]);
  });

  it('is reported once on iOS, where its event arrives late', async () => {
    setLaunchPress('ios');
    const subscribeToPress = registerPressHandlers();
    subscribeToPress(listener);
    await flushPromises();

    await emitEvent('onForegroundEvent');

    expect(listener.mock.calls).toEqual([['event-1']]);
  });

  it('is not repeated to a later subscriber', async () => {
    setLaunchPress('android');
    const subscribeToPress = registerPressHandlers();
    subscribeToPress(jest.fn());
    await flushPromises();

    subscribeToPress(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
