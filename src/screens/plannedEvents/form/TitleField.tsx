import Clock from 'lucide-react-native/icons/clock';
import Trophy from 'lucide-react-native/icons/trophy';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { FormTextField } from '@/components/forms/FormTextField';
import { useUpcomingEvents } from '@/components/plannedEvents/useEventSources';
import {
  listRecentTrainings,
  pickTournamentFields,
  pickTrainingFields,
} from '@/domain/plannedEvents/eventInput';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import type { EventForm } from './useEventForm';

const MAX_SUGGESTION_COUNT = 3;

interface TitleFieldProps {
  form: EventForm;
  showsSuggestions: boolean;
}

export function TitleField({ form, showsSuggestions }: TitleFieldProps): ReactNode {
  const { t } = useTranslation();
  const isTraining = form.input.type === 'training';
  const Suggestions = isTraining ? RecentTrainings : UnplannedTournaments;
  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="title"
        label={t(isTraining ? 'calendar.form.title' : 'common.name')}
        placeholder={isTraining ? t('calendar.eventType.training') : undefined}
        enterKeyHint="done"
      />
      {showsSuggestions && <Suggestions form={form} />}
    </View>
  );
}

/** One tap copies the title, time, duration and location of an earlier training. */
function RecentTrainings({ form }: { form: EventForm }): ReactNode {
  const plannedEvents = useJournal('plannedEvents');
  const plans = useMemo(() => listRecentTrainings(plannedEvents), [plannedEvents]);
  return (
    <ChipRow>
      {plans.slice(0, MAX_SUGGESTION_COUNT).map((plan) => (
        <Chip
          key={plan.id}
          icon={Clock}
          label={plan.title}
          onPress={() => form.updateInput(pickTrainingFields(plan))}
        />
      ))}
    </ChipRow>
  );
}

/** Selecting a chip plans that tournament instead of creating another. */
function UnplannedTournaments({ form: { input, updateInput } }: { form: EventForm }): ReactNode {
  const tournaments = useUpcomingEvents().flatMap(({ tournament, plan }) =>
    tournament && !plan ? tournament : [],
  );
  return (
    <ChipRow>
      {tournaments.slice(0, MAX_SUGGESTION_COUNT).map((tournament) => {
        const isSelected = tournament.id === input.tournamentId;
        return (
          <Chip
            key={tournament.id}
            role="checkbox"
            icon={Trophy}
            label={tournament.name}
            isSelected={isSelected}
            onPress={() =>
              updateInput(
                isSelected ? { tournamentId: '', title: '' } : pickTournamentFields(tournament),
              )
            }
          />
        );
      })}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
