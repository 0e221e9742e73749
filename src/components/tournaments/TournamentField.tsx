import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import type { LocalDate } from '@/domain/dates';
import { listTournamentsNearDate, searchTournaments } from '@/domain/tournaments/tournamentChoices';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal, useSaveEdits } from '@/stores/hooks';

import { Icon } from '../display/Icon';
import { IconTile } from '../display/IconTile';
import { PickerField, type PickerAppearance } from '../forms/PickerField';
import { RecordPickerSheet } from '../forms/RecordPickerSheet';
import { ListRow } from '../lists/ListRow';

interface TournamentSelection {
  value: string | undefined;
  /** Orders the list, and dates a tournament that is created from it. */
  date: LocalDate;
  onChange: (tournamentId: string | undefined) => void;
}

export function TournamentField({
  style,
  ...selection
}: TournamentSelection & Pick<PickerAppearance, 'style'>): ReactNode {
  const { t } = useTranslation();
  const tournament = useJournal('tournaments').get(selection.value ?? '');
  return (
    <PickerField
      label={t('matches.tournament')}
      isLabelHidden
      placeholder={t('matches.tournamentPlaceholder')}
      valueText={tournament?.name}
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
  const saveEdits = useSaveEdits();
  const tournaments = useJournal('tournaments');
  const choices = useMemo(() => listTournamentsNearDate(tournaments, date), [tournaments, date]);

  async function saveNewTournament(name: string): Promise<string> {
    const record = { id: createUuid(), name, startDate: date, endDate: date };
    await saveEdits([{ type: 'Tournament', record }]);
    return record.id;
  }

  function clearSelection(): void {
    onClose();
    onChange(undefined);
  }

  return (
    <RecordPickerSheet
      title={t('matches.tournament')}
      emptyMessage={t('matches.tournamentPickerEmpty')}
      selectedId={value}
      firstRow={
        value ? (
          <ListRow title={t('matches.noTournament')} isSelected={false} onPress={clearSelection} />
        ) : undefined
      }
      searchRecords={(query) => searchTournaments(choices, query)}
      describeRecord={({ startDate, endDate, location }) => ({
        leading: <IconTile icon={Trophy} tone="tertiary" />,
        subtitle: joinDetails(formatDateRange({ start: startDate, end: endDate }), location),
      })}
      createRecord={saveNewTournament}
      onSelect={onChange}
      onClose={onClose}
    />
  );
}
