import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Caption } from '@/components/display/Caption';
import { DateField } from '@/components/forms/DateField';
import { DateRangeFields } from '@/components/forms/DateRangeFields';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { Section } from '@/components/layout/Section';
import type { LocalDate } from '@/domain/dates';
import { changeGoalPeriod, changeGoalStart } from '@/domain/goals/goalInput';
import { GOAL_PERIODS, type GoalDates } from '@/domain/goals/goalPeriods';
import type { ValidationCode } from '@/domain/validation';
import { useFormatters } from '@/i18n/FormattersContext';
import { useFirstWeekday, useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

interface GoalPeriodFieldsProps {
  value: GoalDates;
  endError: ValidationCode | undefined;
  onChange: (changes: Partial<GoalDates>) => void;
}

export function GoalPeriodFields({ value, endError, onChange }: GoalPeriodFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const startField = {
    label: t('goals.form.start'),
    value: value.start,
    onChange: (start: LocalDate) => onChange(changeGoalStart(value, start)),
  };
  const endLabel = t('goals.form.end');
  return (
    <>
      <Section title={t('goals.form.period')}>
        <SegmentedControl
          label={t('goals.form.period')}
          options={GOAL_PERIODS.map((period) => ({
            value: period,
            label: t(`goals.form.periods.${period}`),
          }))}
          value={value.period}
          onChange={(period) => onChange(changeGoalPeriod(value, period, today, firstWeekday))}
        />
      </Section>
      {value.period === 'custom' ? (
        <DateRangeFields
          start={startField}
          end={{
            label: endLabel,
            value: value.end,
            onChange: (end) => onChange({ end }),
            error: endError,
          }}
        />
      ) : (
        <View style={styles.range}>
          <DateField {...startField} />
          <Caption>
            {t('format.labeledValue', { label: endLabel, value: formatDate(value.end, 'heading') })}
          </Caption>
          <ValidationMessage code={endError} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  range: { gap: SPACING.xs },
});
