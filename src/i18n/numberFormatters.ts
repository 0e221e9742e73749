import type { TFunction } from 'i18next';

import { MINUTES_PER_HOUR } from '@/domain/dates';
import type { Score } from '@/domain/scoring/games';
import type { WinLossRecord } from '@/domain/statistics/winLossRecord';

import type { Language } from './languages';

const HALF_HOUR_MIN = 30;

export interface NumberFormatters {
  /** At most one decimal. */
  formatNumber: (value: number) => string;
  /** A dash when `percent` is undefined. */
  formatPercent: (percent: number | undefined) => string;
  /** A total, always in hours: "14.5 h". */
  formatHours: (minutes: number) => string;
  /** One session, without rounding: "45 min", "1.5 h" or "1 h 40 min". */
  formatDuration: (minutes: number) => string;
  formatScore: (my: number, their: number) => string;
  formatGames: (games: readonly Score[]) => string;
  /** Wins and losses: "9–4", "9:4" or "9勝4敗". */
  formatRecord: (record: WinLossRecord) => string;
}

export function createNumberFormatters(t: TFunction, language: Language): NumberFormatters {
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });

  function formatHours(minutes: number): string {
    return t('format.hours', { hours: numberFormat.format(minutes / MINUTES_PER_HOUR) });
  }

  function formatDuration(minutes: number): string {
    if (minutes < MINUTES_PER_HOUR) {
      return t('format.minutes', { minutes });
    }
    if (minutes % HALF_HOUR_MIN === 0) {
      return formatHours(minutes);
    }
    return t('format.hoursAndMinutes', {
      hours: Math.floor(minutes / MINUTES_PER_HOUR),
      minutes: minutes % MINUTES_PER_HOUR,
    });
  }

  function formatScore(my: number, their: number): string {
    return t('format.score', { my, their });
  }

  return {
    formatHours,
    formatDuration,
    formatScore,
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (percent) => (percent === undefined ? '–' : t('format.percent', { percent })),
    formatGames: (games) => games.map(({ my, their }) => formatScore(my, their)).join('  '),
    formatRecord: ({ wins, losses }) => t('format.record', { wins, losses }),
  };
}
