import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { SelectChip } from '@/components/controls/SelectChip';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { GroupedList } from '@/components/lists/GroupedList';
import { NoResults } from '@/components/lists/NoResults';
import { SwipeToDelete } from '@/components/lists/SwipeToDelete';
import { KindFilterChips } from '@/components/matches/KindFilterControls';
import { MatchRow } from '@/components/matches/MatchRow';
import { useMatchDeletion } from '@/components/matches/useMatchDeletion';
import {
  filterMatches,
  FORMAT_FILTERS,
  type FormatFilter,
  type KindFilter,
} from '@/domain/matches/matchFilter';
import { useFormatters } from '@/i18n/FormattersContext';
import { useJournal } from '@/stores/hooks';

import type { LogSegmentProps } from './logSegmentProps';

export function MatchLog({ query, onClearQuery }: LogSegmentProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayHeading } = useFormatters();
  const deleteMatch = useMatchDeletion();
  const matches = useJournal('matches');
  const players = useJournal('players');
  const tournaments = useJournal('tournaments');
  const [kind, setKind] = useState<KindFilter>('all');
  const [format, setFormat] = useState<FormatFilter>('all');
  const shownMatches = useMemo(
    () => filterMatches({ matches, players, tournaments }, { kind, format, query }),
    [matches, players, tournaments, kind, format, query],
  );

  function resetFilters(): void {
    setKind('all');
    setFormat('all');
    onClearQuery();
  }

  if (matches.length === 0) {
    return (
      <ScrollContent>
        <EmptyState
          illustration="rackets"
          title={t('log.noMatches.title')}
          message={t('log.noMatches.message')}
        >
          <Button
            label={t('log.noMatches.action')}
            icon={Plus}
            onPress={() => navigation.navigate('MatchForm')}
          />
        </EmptyState>
      </ScrollContent>
    );
  }

  return (
    <GroupedList
      items={shownMatches}
      getHeading={({ date }) => formatDayHeading(date)}
      renderRow={(match) => (
        <SwipeToDelete onDelete={() => deleteMatch(match)}>
          <MatchRow match={match} />
        </SwipeToDelete>
      )}
      header={
        <KindFilterChips value={kind} onChange={setKind}>
          <SelectChip
            label={t('matches.formatLabel')}
            options={FORMAT_FILTERS.map((value) => ({
              value,
              label: t(`matches.format.${value}`),
            }))}
            value={format}
            onChange={setFormat}
          />
        </KindFilterChips>
      }
      emptyState={<NoResults onReset={resetFilters} />}
    />
  );
}
