import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Icon } from '@/components/display/Icon';
import { IconTile } from '@/components/display/IconTile';
import { PickerField, type PickerAppearance } from '@/components/forms/PickerField';
import { RecordPickerSheet } from '@/components/forms/RecordPickerSheet';
import { ListRow } from '@/components/lists/ListRow';
import type { LocalDate } from '@/domain/dates';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import { listTournamentsNearDate, searchTournaments } from '@/domain/tournaments/tournamentChoices';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';

type TournamentLink = Pick<MatchInput, 'tournamentId' | 'newTournamentName'>;

interface TournamentSelection {
  value: TournamentLink;
  /** Orders the list. */
  date: LocalDate;
  onChange: (link: TournamentLink) => void;
}

export function TournamentField({
  style,
  ...selection
}: TournamentSelection & Pick<PickerAppearance, 'style'>): ReactNode {
  const { t } = useTranslation();
  const tournament = useJournal('tournaments').get(selection.value.tournamentId ?? '');
  return (
    <PickerField
      label={t('matches.tournament')}
      isLabelHidden
      placeholder={t('matches.tournamentPlaceholder')}
      valueText={tournament?.name ?? selection.value.newTournamentName}
      leading={<Icon source={Trophy} color="tertiary" size={18} />}
      hasChevron
      style={style}
      renderSheet={(closeSheet) => <TournamentPickerSheet {...selection} onClose={closeSheet} />}
    />
  );
}

function TournamentPickerSheet({
  value,
  date,
  onChange,
  onClose,
}: TournamentSelection & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const tournaments = useJournal('tournaments');
  const choices = useMemo(() => listTournamentsNearDate(tournaments, date), [tournaments, date]);

  function selectTournament(tournamentId: string | undefined): void {
    onChange({ tournamentId, newTournamentName: undefined });
  }

  function clearSelection(): void {
    onClose();
    selectTournament(undefined);
  }

  return (
    <RecordPickerSheet
      title={t('matches.tournament')}
      emptyMessage={t('matches.tournamentPickerEmpty')}
      selectedId={value.tournamentId}
      firstRow={
        value.tournamentId ? (
          <ListRow title={t('matches.noTournament')} isSelected={false} onPress={clearSelection} />
        ) : undefined
      }
      searchRecords={(query) => searchTournaments(choices, query)}
      describeRecord={({ startDate, endDate, location }) => ({
        leading: <IconTile icon={Trophy} tone="tertiary" />,
        subtitle: joinDetails(formatDateRange({ start: startDate, end: endDate }), location),
      })}
      onCreate={async (newTournamentName) =>
        onChange({ tournamentId: createUuid(), newTournamentName })
      }
      onSelect={selectTournament}
      onClose={onClose}
    />
  );
}
