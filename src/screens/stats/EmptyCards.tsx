import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AddMatchButton, AddPracticeButton } from '@/components/controls/AddButtons';
import { TextButton } from '@/components/controls/TextButton';
import { Card } from '@/components/layout/Card';
import { EmptyState } from '@/components/layout/EmptyState';
import type { KindFilter } from '@/domain/matches/matchFilter';

interface NoMatchesCardProps {
  kind: KindFilter;
  /** Undefined when the journal has no match that other filters would show. */
  onResetFilters?: () => void;
}

export function NoMatchesCard({ kind, onResetFilters }: NoMatchesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card hasTape>
      <EmptyState
        illustration="chart"
        title={t(onResetFilters ? `stats.noMatches.inPeriod.${kind}` : 'stats.noMatches.title')}
        message={t('stats.noMatches.message')}
      >
        <AddMatchButton />
        {onResetFilters && (
          <TextButton label={t('stats.noMatches.showAll')} onPress={onResetFilters} />
        )}
      </EmptyState>
    </Card>
  );
}

export function NoPracticeCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        illustration="notebook"
        title={t('stats.noPractice.title')}
        message={t('stats.noPractice.message')}
      >
        <AddPracticeButton />
      </EmptyState>
    </Card>
  );
}
