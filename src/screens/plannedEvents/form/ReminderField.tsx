import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { SelectField } from '@/components/forms/SelectField';
import { useFormField } from '@/components/forms/useFormField';
import { useReminderTexts } from '@/components/plannedEvents/useReminderTexts';
import { DEFAULT_EVENT_TIME } from '@/domain/plannedEvents/reminders';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

import { PermissionCard } from '../PermissionCard';
import type { EventForm } from './useEventForm';

export function ReminderField({ form: { control, input } }: { form: EventForm }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { listOffsetOptions } = useReminderTexts();
  const field = useFormField(control, 'reminderOffsetMin');
  const hasReminder = field.value !== null;
  return (
    <View style={styles.field}>
      <SelectField
        {...field}
        label={t('reminders.label')}
        icon={hasReminder ? Bell : BellOff}
        options={listOffsetOptions(field.value)}
      />
      {hasReminder && input.time === '' && (
        <Caption>{t('reminders.untimedHint', { time: formatTime(DEFAULT_EVENT_TIME) })}</Caption>
      )}
      {hasReminder && <PermissionCard shownStates={['denied']} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
