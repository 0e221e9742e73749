import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { FormLayout } from '@/components/forms/FormLayout';
import { FormTextField } from '@/components/forms/FormTextField';
import { useFormField } from '@/components/forms/useFormField';
import { DurationField } from '@/components/practice/DurationField';
import { LocationField } from '@/components/practice/LocationField';
import type { StackScreenProps } from '@/navigation/routes';

import { DateFields } from './form/DateFields';
import { ReminderField } from './form/ReminderField';
import { RepeatFields } from './form/RepeatFields';
import { TitleField } from './form/TitleField';
import { useEventForm } from './form/useEventForm';

const EVENT_TYPES = ['training', 'tournament'] as const;

export function PlannedEventFormScreen({ route }: StackScreenProps<'PlannedEventForm'>): ReactNode {
  const { t } = useTranslation();
  const form = useEventForm(route.params);
  const { control, input, updateInput, submission } = form;
  const durationField = useFormField(control, 'durationMin');
  const locationField = useFormField(control, 'location');
  const { eventId, tournamentId } = route.params ?? {};
  const startsBlank = eventId === undefined && tournamentId === undefined;

  return (
    <FormLayout
      title={t(eventId ? 'calendar.form.editTitle' : 'calendar.form.newTitle')}
      submission={submission}
    >
      {startsBlank && (
        <SegmentedControl
          label={t('calendar.form.type')}
          options={EVENT_TYPES.map((value) => ({ value, label: t(`calendar.eventType.${value}`) }))}
          value={input.type}
          onChange={(type) => updateInput({ type })}
        />
      )}
      <TitleField form={form} showsSuggestions={startsBlank} />
      <DateFields form={form} />
      {input.type === 'training' && (
        <>
          <DurationField {...durationField} />
          <RepeatFields form={form} />
        </>
      )}
      <LocationField {...locationField} />
      <ReminderField form={form} />
      <FormTextField
        control={control}
        name="notes"
        label={t('common.notes')}
        placeholder={t(`calendar.form.notesPlaceholder.${input.type}`)}
        multiline
      />
    </FormLayout>
  );
}
