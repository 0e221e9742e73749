import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureNotes } from '@/components/display/FigureNotes';
import type { LocalDate } from '@/domain/dates';
import type { MonthSummary } from '@/domain/statistics/monthSummary';
import { useFormatters } from '@/i18n/FormattersContext';

interface MonthFiguresProps {
  month: LocalDate;
  summary: MonthSummary;
}

/** The practice time and the wins and losses of the shown month, if it has any. */
export function MonthFigures({ month, summary }: MonthFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHours, formatRecord } = useFormatters();
  const { practiceMinutes, results } = summary;
  if (practiceMinutes + results.wins + results.losses === 0) {
    return null;
  }
  const monthName = formatDate(month, 'month', 'never');
  return (
    <FigureNotes
      isOnTintedBackground
      figures={[
        {
          label: t('calendar.monthPractice', { month: monthName }),
          value: formatHours(practiceMinutes),
        },
        { label: t('calendar.monthRecord', { month: monthName }), value: formatRecord(results) },
      ]}
    />
  );
}
