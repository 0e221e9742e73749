import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { getDeviceLocale } from '@/native/deviceLocale';

jest.mock('expo-localization', () => ({
  ...jest.requireActual<object>('expo-localization'),
  getCalendars: jest.fn(),
  getLocales: jest.fn(),
}));

function setDevice(locales: Partial<Locale>[], calendar: Partial<Calendar>): void {
  jest.mocked(getLocales).mockReturnValue(locales as [Locale]);
  jest.mocked(getCalendars).mockReturnValue([calendar as Calendar]);
}

it('lists known language codes in order, with the first region', () => {
  setDevice(
    [
      { languageCode: 'de', regionCode: 'CH' },
      { languageCode: null },
      { languageCode: 'fr', regionCode: 'FR' },
    ],
    {},
  );

  expect(getDeviceLocale()).toMatchObject({ languageCodes: ['de', 'fr'], regionCode: 'CH' });
});

it.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
])('converts %s from weekday %i to %i', (_name, firstWeekday, expected) => {
  setDevice([{}], { firstWeekday });

  expect(getDeviceLocale().firstWeekday).toBe(expected);
});

it('reports a 12-hour clock', () => {
  setDevice([{}], { uses24hourClock: false });

  expect(getDeviceLocale().uses24HourClock).toBe(false);
});

it('defaults to Monday and a 24-hour clock', () => {
  setDevice([{}], { firstWeekday: null, uses24hourClock: null });

  expect(getDeviceLocale()).toMatchObject({ firstWeekday: 1, uses24HourClock: true });
});
