import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import { getCategoryGroup } from '@/domain/practice/categories';
import type { Practice } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { SPACING } from '@/theme';

export function PracticeItemList({ practice }: { practice: Practice }): ReactNode {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const getCategoryName = useCategoryNames();
  return (
    <Section title={t('practice.detail.activities')}>
      <ListCard>
        {practice.items.map(({ categoryKey, minutes = 0 }) => (
          <View key={categoryKey} style={styles.item}>
            <View accessible style={styles.line}>
              <View style={styles.texts}>
                <Text variant="bodyBold">{getCategoryName(categoryKey)}</Text>
                <Caption>{t(`categories.groups.${getCategoryGroup(categoryKey)}`)}</Caption>
              </View>
              {minutes > 0 && <Text variant="section">{formatDuration(minutes)}</Text>}
            </View>
            {minutes > 0 && (
              <ProgressBar
                fraction={minutes / practice.durationMin}
                accessibilityLabel={t('practice.detail.share')}
              />
            )}
          </View>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.sm, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
