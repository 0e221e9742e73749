import MapPin from 'lucide-react-native/icons/map-pin';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { DateRangeFields } from '@/components/forms/DateRangeFields';
import { FormLayout } from '@/components/forms/FormLayout';
import { FormTextField } from '@/components/forms/FormTextField';
import { SuggestionField } from '@/components/forms/SuggestionField';
import { useFormField } from '@/components/forms/useFormField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import type { LocalDate } from '@/domain/dates';
import { listRecentLocations } from '@/domain/practice/practices';
import {
  createTournamentInput,
  getEndForNewStart,
  tournamentSchema,
  type TournamentFields,
  type TournamentInput,
} from '@/domain/tournaments/tournamentInput';
import { listTournaments } from '@/domain/tournaments/tournamentList';
import type { StackScreenProps } from '@/navigation/routes';
import { useJournal, useSaveEdits, useToday } from '@/stores/hooks';

import { LevelField } from './LevelField';

export function TournamentFormScreen({ route }: StackScreenProps<'TournamentForm'>): ReactNode {
  const { t } = useTranslation();
  const saveEdits = useSaveEdits();
  const today = useToday();
  const tournaments = useJournal('tournaments');
  const tournamentId = route.params?.tournamentId;
  const tournament = tournaments.get(tournamentId ?? '');
  const locations = useMemo(
    () => listRecentLocations(listTournaments(tournaments, today)),
    [tournaments, today],
  );

  // The schema omits blank fields, so `location` and `level` are named to clear stored values.
  function saveTournament({ location, level, ...fields }: TournamentFields): Promise<void> {
    const record = { ...tournament, ...fields, location, level, id: tournamentId ?? createUuid() };
    return saveEdits([{ type: 'Tournament', record }]);
  }

  const { form, submission } = useRecordForm<TournamentInput, TournamentFields>({
    defaultValues: createTournamentInput(tournament, today),
    schema: tournamentSchema,
    savedMessage: t('tournaments.form.saved'),
    save: saveTournament,
  });
  const startDate = useFormField(form.control, 'startDate');
  const endDate = useFormField(form.control, 'endDate');
  const locationField = useFormField(form.control, 'location');
  const levelField = useFormField(form.control, 'level');

  function changeStartDate(date: LocalDate): void {
    startDate.onChange(date);
    endDate.onChange(getEndForNewStart({ start: startDate.value, end: endDate.value }, date));
  }

  return (
    <FormLayout
      title={t(tournamentId ? 'tournaments.form.editTitle' : 'tournaments.form.newTitle')}
      submission={submission}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('tournaments.form.name')}
        placeholder={t('matches.tournamentPlaceholder')}
        autoCapitalize="words"
        autoFocus={!tournamentId}
      />
      <DateRangeFields
        start={{
          label: t('tournaments.form.startDate'),
          value: startDate.value,
          onChange: changeStartDate,
        }}
        end={{ label: t('tournaments.form.endDate'), ...endDate }}
      />
      <SuggestionField
        label={t('common.location')}
        placeholder={t('tournaments.form.locationPlaceholder')}
        icon={MapPin}
        suggestions={locations}
        value={locationField.value}
        error={locationField.error}
        onChangeText={locationField.onChange}
      />
      <LevelField {...levelField} />
    </FormLayout>
  );
}
