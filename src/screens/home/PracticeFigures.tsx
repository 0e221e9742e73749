import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureNotes } from '@/components/display/FigureNotes';
import type { MonthSummary } from '@/domain/statistics/monthSummary';
import { useFormatters } from '@/i18n/FormattersContext';

export function PracticeFigures({ summary }: { summary: MonthSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  return (
    <FigureNotes
      figures={[
        { label: t('home.practiceTime'), value: formatHours(summary.practiceMinutes) },
        {
          label: t('home.sessions'),
          value: t('home.sessionCount', { sessionCount: summary.practiceCount }),
        },
      ]}
    />
  );
}
