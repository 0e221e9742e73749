import { useMemo, useState } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { FormSubmission } from '@/components/forms/useFormSubmission';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { findById } from '@/domain/journal';
import {
  createEventInput,
  pickTournamentFields,
  toEventInput,
  type EventInput,
} from '@/domain/plannedEvents/eventInput';
import { createEventSchema, type EventValues } from '@/domain/plannedEvents/eventValidation';
import type { RootStackParamList } from '@/navigation/routes';
import { useSetting, useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

import { useEventWriter } from './useEventWriter';

export interface EventForm {
  control: Control<EventInput, unknown, EventValues>;
  initialInput: EventInput;
  input: EventInput;
  /** Sets fields that depend on each other, and validates all of them again after a failed save. */
  updateInput: (changes: Partial<EventInput>) => void;
  submission: FormSubmission;
}

export function useEventForm(params: RootStackParamList['PlannedEventForm'] = {}): EventForm {
  const { t } = useTranslation();
  const journalStore = useStores().journal;
  const today = useToday();
  const defaultOffsetMin = useSetting('defaultReminderOffsetMin');
  const [{ editedPlan, initialInput }] = useState(() => {
    const { journal } = journalStore.getState();
    const plan = findById(journal.plannedEvents, params.eventId);
    const tournament = journal.tournaments.get(params.tournamentId ?? '');
    const newInput = {
      ...createEventInput(params.date ?? today, defaultOffsetMin),
      ...(tournament && pickTournamentFields(tournament)),
    };
    return { editedPlan: plan, initialInput: plan ? toEventInput(journal, plan) : newInput };
  });
  const { form, submission } = useRecordForm<EventInput, EventValues>({
    defaultValues: initialInput,
    schema: useMemo(() => createEventSchema(t('calendar.eventType.training')), [t]),
    savedMessage: t('calendar.form.saved'),
    save: useEventWriter(editedPlan),
  });
  const { control } = form;
  const input = { ...initialInput, ...useWatch({ control }) };

  function updateInput(changes: Partial<EventInput>): void {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name as keyof EventInput, value, { shouldDirty: true });
    }
    if (submission.rejectionCount > 0) {
      void form.trigger();
    }
  }

  return { control, initialInput, input, updateInput, submission };
}
