import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateField } from '@/components/forms/DateField';
import { TimeField } from '@/components/forms/TimeField';
import { useFormField } from '@/components/forms/useFormField';
import { getChangesForDate } from '@/domain/plannedEvents/eventInput';
import { SPACING } from '@/theme';

import type { EventForm } from './useEventForm';

/** The date and the start time, and the last day of a tournament. */
export function DateFields({ form }: { form: EventForm }): ReactNode {
  const { t } = useTranslation();
  const { control, input, updateInput } = form;
  const endDateField = useFormField(control, 'endDate');
  const timeField = useFormField(control, 'time');
  const isTournament = input.type === 'tournament';
  return (
    <View style={styles.row}>
      <DateField
        label={t(isTournament ? 'tournaments.form.startDate' : 'common.date')}
        value={input.date}
        onChange={(date) => updateInput(getChangesForDate(input, date))}
        style={styles.field}
      />
      {isTournament && (
        <DateField {...endDateField} label={t('tournaments.form.endDate')} style={styles.field} />
      )}
      <TimeField
        {...timeField}
        label={t('practice.startTime')}
        placeholder={t('common.noTime')}
        style={styles.field}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  field: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
