import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/display/IconTile';
import { ListCard } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { useOverlays } from '@/components/overlays/OverlayContext';
import { buildRepetition, findRepetition } from '@/domain/goals/goalList';
import { buildGoalEdit, type GoalFields } from '@/domain/goals/goalProgress';
import { useJournal, useSaveEdits, useToday } from '@/stores/hooks';

import { useCountedRecords } from './goalHooks';
import { useGoalTexts } from './useGoalTexts';

interface GoalRepetitionProps {
  goal: GoalFields;
  onOpenGoal: (goalId: string) => void;
}

/** Offers to repeat a finished goal, or links to the goal that already repeats it. */
export function GoalRepetition({ goal, onOpenGoal }: GoalRepetitionProps): ReactNode {
  const { t } = useTranslation();
  const { describeAmount, describePeriod } = useGoalTexts();
  const repetition = findRepetition(useJournal('goals'), goal, useToday());
  if (!repetition) {
    return <RepeatButton goal={goal} />;
  }
  return (
    <ListCard>
      <ListRow
        title={t('goals.repetition.existing', { period: describePeriod(repetition) })}
        subtitle={describeAmount(repetition.metric, repetition.target)}
        leading={<IconTile icon={Repeat} />}
        onPress={() => onOpenGoal(repetition.id)}
      />
    </ListCard>
  );
}

function RepeatButton({ goal }: Pick<GoalRepetitionProps, 'goal'>): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const { describePeriod } = useGoalTexts();
  const saveEdits = useSaveEdits();
  const records = useCountedRecords();
  const today = useToday();
  // One id for the button's lifetime, so that a double tap writes the same record.
  const [id] = useState(() => createUuid());
  const repetition = buildRepetition(goal, today);

  async function saveRepetition(): Promise<void> {
    try {
      await saveEdits([buildGoalEdit({ ...repetition, id }, records, today)]);
      showSnackbar(t('goals.form.saved'));
    } catch (error) {
      console.error('Failed to write a repeated goal', error);
      showSnackbar(t('goals.repetition.failed'));
    }
  }

  return (
    <Button
      label={t('goals.repetition.action', { period: describePeriod(repetition) })}
      icon={Repeat}
      onPress={saveRepetition}
    />
  );
}
