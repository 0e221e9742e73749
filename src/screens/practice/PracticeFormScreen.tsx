import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLayout } from '@/components/forms/FormLayout';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormField } from '@/components/forms/useFormField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { LocationField } from '@/components/practice/LocationField';
import { findById } from '@/domain/journal';
import {
  createInputFromPlan,
  repeatPractice,
  toPracticeInput,
  type PracticeInput,
} from '@/domain/practice/practiceInput';
import { findPracticeOfPlan } from '@/domain/practice/practices';
import { parseMinutes, type PracticeTimes } from '@/domain/practice/practiceTimes';
import { practiceSchema, type PracticeValues } from '@/domain/practice/practiceValidation';
import type { Practice } from '@/domain/records';
import type { StackScreenProps } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

import { CategoryPicker } from './CategoryPicker';
import { ItemMinutesFields } from './ItemMinutesFields';
import { RepeatLastPractice } from './RepeatLastPractice';
import { TimeFields } from './TimeFields';
import { usePracticeWriter } from './usePracticeWriter';

export function PracticeFormScreen({ route }: StackScreenProps<'PracticeForm'>): ReactNode {
  const { t } = useTranslation();
  const journalStore = useStores().journal;
  const today = useToday();
  const { practiceId, plannedEventId, date = today } = route.params ?? {};
  // Read once, so that a pulled change never overwrites what the user is entering.
  const [{ editedPractice, initialInput }] = useState(() => {
    const { practices, plannedEvents } = journalStore.getState().journal;
    // A plan that is already logged opens its practice.
    const stored = findById(practices, practiceId) ?? findPracticeOfPlan(practices, plannedEventId);
    const plan = stored ? undefined : findById(plannedEvents, plannedEventId);
    return {
      editedPractice: stored,
      initialInput: plan ? createInputFromPlan(plan) : toPracticeInput(stored ?? { date }),
    };
  });
  const { form, submission } = useRecordForm<PracticeInput, PracticeValues>({
    defaultValues: initialInput,
    schema: practiceSchema,
    savedMessage: t('practice.form.saved'),
    save: usePracticeWriter(editedPractice, plannedEventId),
  });
  const dateField = useFormField(form.control, 'date');
  const timesField = useFormField(form.control, 'times');
  const locationField = useFormField(form.control, 'location');
  const itemsField = useFormField(form.control, 'items');

  function changeTimes(times: PracticeTimes): void {
    timesField.onChange(times);
    // A longer duration can resolve the error of the items.
    if (itemsField.error) {
      void form.trigger('items');
    }
  }

  function fillFromPractice(practice: Practice): void {
    form.reset(repeatPractice(form.getValues(), practice), { keepDefaultValues: true });
  }

  return (
    <FormLayout
      title={t(editedPractice ? 'practice.form.editTitle' : 'practice.form.newTitle')}
      submission={submission}
    >
      {!editedPractice && !plannedEventId && <RepeatLastPractice onRepeat={fillFromPractice} />}
      <TimeFields dateField={dateField} timesField={{ ...timesField, onChange: changeTimes }} />
      <LocationField {...locationField} />
      <CategoryPicker items={itemsField.value} onChange={itemsField.onChange} />
      {itemsField.value.length > 0 && (
        <ItemMinutesFields
          {...itemsField}
          durationMin={parseMinutes(timesField.value.durationText)}
        />
      )}
      <FormTextField
        control={form.control}
        name="notes"
        label={t('common.notes')}
        placeholder={t('practice.form.notesPlaceholder')}
        multiline
      />
    </FormLayout>
  );
}
