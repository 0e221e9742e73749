import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { ListCard } from '@/components/layout/Card';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { Section } from '@/components/layout/Section';
import { StackLayout } from '@/components/layout/StackLayout';
import { ListRow } from '@/components/lists/ListRow';
import { useReminderTexts } from '@/components/plannedEvents/useReminderTexts';
import { useSetting, useUpdateSettings } from '@/stores/hooks';

import { PermissionCard } from './PermissionCard';

export function ReminderSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { listOffsetOptions } = useReminderTexts();
  const defaultOffsetMin = useSetting('defaultReminderOffsetMin');
  const updateSettings = useUpdateSettings();
  return (
    <StackLayout title={t('reminders.title')}>
      <ScrollContent>
        <PermissionCard shownStates={['granted', 'undetermined', 'denied']} />
        <Section title={t('reminders.defaultOffset')}>
          <Caption>{t('reminders.defaultOffsetHint')}</Caption>
          <View role="radiogroup" aria-label={t('reminders.defaultOffset')}>
            <ListCard>
              {listOffsetOptions(defaultOffsetMin).map(({ value, label }) => (
                <ListRow
                  key={label}
                  title={label}
                  isSelected={value === defaultOffsetMin}
                  onPress={() => updateSettings({ defaultReminderOffsetMin: value })}
                />
              ))}
            </ListCard>
          </View>
        </Section>
      </ScrollContent>
    </StackLayout>
  );
}
