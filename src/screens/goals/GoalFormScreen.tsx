import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { Caption } from '@/components/display/Caption';
import { FormLayout } from '@/components/forms/FormLayout';
import { TextField } from '@/components/forms/TextField';
import type { FormField } from '@/components/forms/useFormField';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { goalSchema, type GoalInput, type GoalScope } from '@/domain/goals/goalInput';
import { computeAmount, GOAL_METRICS } from '@/domain/goals/goalMetrics';
import { getPreviousRange } from '@/domain/goals/goalPeriods';
import { computeGoalProgress } from '@/domain/goals/goalProgress';
import type { StackScreenProps } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { METRIC_ICONS } from './goalAppearance';
import { useCountedRecords } from './goalHooks';
import { GoalPeriodFields } from './GoalPeriodFields';
import { GoalSummary } from './GoalSummary';
import { useGoalForm } from './useGoalForm';
import { useGoalTexts } from './useGoalTexts';

export function GoalFormScreen({ route }: StackScreenProps<'GoalForm'>): ReactNode {
  const { t } = useTranslation();
  const goalId = route.params?.goalId;
  const { scope, changeScope, endError, target, submission } = useGoalForm(goalId);
  return (
    <FormLayout
      title={t(goalId ? 'goals.form.editTitle' : 'goals.form.newTitle')}
      submission={submission}
    >
      <Section title={t('goals.form.metric')}>
        <ChipRow radioGroupLabel={t('goals.form.metric')}>
          {GOAL_METRICS.map((metric) => (
            <Chip
              key={metric}
              role="radio"
              icon={METRIC_ICONS[metric]}
              label={t(`goals.metrics.${metric}`)}
              isSelected={metric === scope.metric}
              onPress={() => changeScope({ metric })}
            />
          ))}
        </ChipRow>
      </Section>
      <GoalPeriodFields value={scope} endError={endError} onChange={changeScope} />
      <TargetField scope={scope} field={target} />
      <GoalPreview input={{ ...scope, target: target.value }} />
    </FormLayout>
  );
}

function TargetField({ scope, field }: { scope: GoalScope; field: FormField<string> }): ReactNode {
  const { t } = useTranslation();
  const { describeAmount, describePeriod } = useGoalTexts();
  const previousRange = getPreviousRange(scope);
  const previousAmount = computeAmount(useCountedRecords(), scope.metric, previousRange);
  return (
    <View style={styles.target}>
      <TextField
        label={t('goals.form.target')}
        icon={Target}
        inputMode={scope.metric === 'practiceHours' ? 'decimal' : 'numeric'}
        selectTextOnFocus
        value={field.value}
        onChangeText={field.onChange}
        error={field.error}
      />
      {previousAmount > 0 && (
        <Caption>
          {t('goals.form.previousAmount', {
            period: describePeriod({ ...scope, ...previousRange }),
            amount: describeAmount(scope.metric, previousAmount),
          })}
        </Caption>
      )}
    </View>
  );
}

/** Shows that earlier records of the period already count. Renders nothing for invalid input. */
function GoalPreview({ input }: { input: GoalInput }): ReactNode {
  const records = useCountedRecords();
  const today = useToday();
  const { value: goal, error } = goalSchema.validate(input);
  return (
    !error && (
      <Card hasTape>
        <GoalSummary goal={goal} progress={computeGoalProgress(goal, records, today)} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  target: { gap: SPACING.xs },
});
