import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useFormField, type FormField } from '@/components/forms/useFormField';
import type { FormSubmission } from '@/components/forms/useFormSubmission';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { getMonthRange } from '@/domain/dates';
import {
  goalSchema,
  suggestTarget,
  type GoalInput,
  type GoalScope,
} from '@/domain/goals/goalInput';
import { buildGoalEdit, type GoalFields } from '@/domain/goals/goalProgress';
import type { ValidationCode } from '@/domain/validation';
import { useJournal, useSaveEdits, useToday } from '@/stores/hooks';

import { useCountedRecords } from './goalHooks';

const SCOPE_FIELDS = ['metric', 'period', 'start', 'end'] as const;

interface GoalForm {
  scope: GoalScope;
  /** Also suggests a target for a new goal, until the user has typed one. */
  changeScope: (changes: Partial<GoalScope>) => void;
  endError: ValidationCode | undefined;
  target: FormField<string>;
  submission: FormSubmission;
}

export function useGoalForm(goalId: string | undefined): GoalForm {
  const { t, i18n } = useTranslation();
  const saveEdits = useSaveEdits();
  const records = useCountedRecords();
  const today = useToday();
  const goal = useJournal('goals').get(goalId ?? '');
  const [isTargetSuggested, setIsTargetSuggested] = useState(!goal);

  const [defaultValues] = useState((): GoalInput => {
    if (goal) {
      const { metric, period, start, end } = goal;
      const target = goal.target.toLocaleString(i18n.language, { useGrouping: false });
      return { metric, period, start, end, target };
    }
    const newScope: GoalScope = { metric: 'matches', period: 'month', ...getMonthRange(today) };
    return { ...newScope, target: String(suggestTarget(newScope, records)) };
  });
  const { form, submission } = useRecordForm<GoalInput, GoalFields>({
    defaultValues,
    schema: goalSchema,
    savedMessage: t('goals.form.saved'),
    save: (fields) =>
      saveEdits([
        buildGoalEdit({ ...goal, ...fields, id: goalId ?? createUuid() }, records, today),
      ]),
  });
  const [metric, period, start, end] = useWatch({ control: form.control, name: SCOPE_FIELDS });
  const scope = { metric, period, start, end };
  const targetField = useFormField(form.control, 'target');
  const endError = useFormField(form.control, 'end').error;

  function changeScope(changes: Partial<GoalScope>): void {
    const nextScope = { ...scope, ...changes };
    for (const name of SCOPE_FIELDS) {
      form.setValue(name, nextScope[name], { shouldDirty: true });
    }
    if (isTargetSuggested) {
      targetField.onChange(String(suggestTarget(nextScope, records)));
    }
    // The target's rule depends on the metric, and the end's on the start.
    if (submission.rejectionCount > 0) {
      void form.trigger();
    }
  }

  function changeTarget(text: string): void {
    setIsTargetSuggested(false);
    targetField.onChange(text);
  }

  return {
    scope,
    changeScope,
    endError,
    target: { ...targetField, onChange: changeTarget },
    submission,
  };
}
