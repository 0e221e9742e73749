import { createI18n } from '@/i18n/createI18n';
import { createDateFormatters } from '@/i18n/dateFormatters';
import { resolveLanguage, type Language } from '@/i18n/languages';
import { createNumberFormatters } from '@/i18n/numberFormatters';

import { TODAY } from '../support/records';

function createFormatters(
  language: Language,
  locale = { regionCode: 'GB', uses24HourClock: true },
) {
  const { t } = createI18n(language);
  return {
    ...createNumberFormatters(t, language),
    ...createDateFormatters(t, language, locale, TODAY),
  };
}

test.each([
  ['en', 'Friday 1 January'],
  ['ja', '1月1日（金）'],
  ['fr', 'Vendredi 1er janvier'],
  ['de', 'Freitag, 1. Januar'],
] as const)('a day heading in %s reads %s', (language, expected) => {
  expect(createFormatters(language).formatDayHeading('2027-01-01')).toBe(expected);
});

test('a date in another year shows the year', () => {
  expect(createFormatters('en').formatDate('2026-12-17', 'long')).toBe('17 December 2026');
});

test('English in the United States puts the month first', () => {
  expect(
    createFormatters('en', { regionCode: 'US', uses24HourClock: false }).formatDate(TODAY, 'short'),
  ).toBe('Jan 21');
});

test('a time follows the phone’s 12-hour clock', () => {
  expect(
    createFormatters('en', { regionCode: 'US', uses24HourClock: false }).formatTime('19:05'),
  ).toBe('7:05 PM');
});

test('a range within a month of another year names that year once', () => {
  expect(createFormatters('ja').formatDateRange({ start: '2026-12-05', end: '2026-12-06' })).toBe(
    '2026年12月5日〜6日',
  );
});

test('a range within one month names the month once', () => {
  expect(createFormatters('de').formatDateRange({ start: '2027-01-30', end: '2027-01-31' })).toBe(
    '30.–31. Jan.',
  );
});

test.each([
  ['en', 45, '45 min'],
  ['en', 100, '1\u00a0h 40\u00a0min'],
  ['de', 90, '1,5 Std.'],
  ['ja', 90, '1.5時間'],
] as const)('in %s, %d minutes read %s', (language, minutes, expected) => {
  expect(createFormatters(language).formatDuration(minutes)).toBe(expected);
});

test('German separates a score with a colon', () => {
  expect(createFormatters('de').formatScore(11, 8)).toBe('11:8');
});

test('Japanese writes a record with 勝 and 敗', () => {
  expect(createFormatters('ja').formatRecord({ wins: 9, losses: 4, draws: 0 })).toBe('9勝4敗');
});

test.each([
  [['es', 'fr', 'en'], 'fr'],
  [['es'], 'en'],
])('the system languages %j resolve to %s', (languageCodes, expected) => {
  expect(resolveLanguage('system', languageCodes)).toBe(expected);
});
