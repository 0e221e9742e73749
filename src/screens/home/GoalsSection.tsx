import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/controls/TextButton';
import { IconTile } from '@/components/display/IconTile';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { useJournal, useToday } from '@/stores/hooks';

import { useCountedRecords, useCurrentGoals } from '../goals/goalHooks';
import { GoalRow } from '../goals/GoalRow';

const MAX_GOAL_COUNT = 8;

/** The goals of a running period. Goals that start later appear only while none is running. */
export function GoalsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { matches, practices } = useCountedRecords();
  const hasGoals = useJournal('goals').size > 0;
  const entries = useCurrentGoals();
  const hasActivity = matches.length + practices.length > 0;
  if (!hasActivity && entries.length === 0) {
    return null;
  }

  const runningEntries = entries.filter(({ goal }) => goal.start <= today);
  const shownEntries = runningEntries.length > 0 ? runningEntries : entries;
  return (
    <Section
      title={t('goals.title')}
      accessory={
        hasGoals && (
          <TextButton
            label={t('common.seeAll')}
            accessibilityLabel={t('goals.seeAll')}
            onPress={() => navigation.navigate('Goals')}
          />
        )
      }
    >
      <ListCard>
        {shownEntries.slice(0, MAX_GOAL_COUNT).map((entry) => (
          <GoalRow key={entry.id} entry={entry} />
        ))}
        {entries.length === 0 && (
          <ListRow
            title={t('goals.invitation.title')}
            subtitle={t('goals.invitation.message')}
            leading={<IconTile icon={Target} tone="success" />}
            onPress={() => navigation.navigate('GoalForm')}
          />
        )}
      </ListCard>
    </Section>
  );
}
