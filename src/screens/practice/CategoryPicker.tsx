import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { TextButton } from '@/components/controls/TextButton';
import { Caption } from '@/components/display/Caption';
import { Card } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import { groupCategoryKeys, listCategoryChoices } from '@/domain/practice/categories';
import { addItem, removeItem, type PracticeItemInput } from '@/domain/practice/practiceInput';
import { useJournal } from '@/stores/hooks';
import { SPACING } from '@/theme';

import { NewCategoryButton } from './NewCategoryButton';

interface CategoryPickerProps {
  items: PracticeItemInput[];
  onChange: (items: PracticeItemInput[]) => void;
}

export function CategoryPicker({ items, onChange }: CategoryPickerProps): ReactNode {
  const { t } = useTranslation();
  const practices = useJournal('practices');
  const categories = useJournal('categories');
  const getCategoryName = useCategoryNames();
  const { activeKeys, suggestedKeys } = useMemo(
    () => listCategoryChoices(practices, categories),
    [practices, categories],
  );
  const [isExpanded, setIsExpanded] = useState(false);
  // A deselected chip stays in its position, so that a mistaken tap can be undone.
  const [retainedKeys, setRetainedKeys] = useState<string[]>([]);
  const selectedKeys = items.map((item) => item.categoryKey);
  const touchedKeys = [...new Set([...retainedKeys, ...selectedKeys])];
  const shownKeys = [...new Set([...(isExpanded ? activeKeys : suggestedKeys), ...touchedKeys])];

  function toggleCategory(key: string): void {
    setRetainedKeys(touchedKeys);
    onChange(selectedKeys.includes(key) ? removeItem(items, key) : addItem(items, key));
  }

  function renderChips(keys: readonly string[]): ReactNode {
    return (
      <ChipRow>
        {keys.map((key) => (
          <Chip
            key={key}
            role="checkbox"
            label={getCategoryName(key)}
            icon={selectedKeys.includes(key) ? Check : undefined}
            isSelected={selectedKeys.includes(key)}
            onPress={() => toggleCategory(key)}
          />
        ))}
      </ChipRow>
    );
  }

  return (
    <Section
      title={t('practice.form.activities')}
      accessory={<NewCategoryButton onAdd={(key) => onChange(addItem(items, key))} />}
    >
      <Card style={styles.card}>
        {isExpanded
          ? groupCategoryKeys(shownKeys).map(({ group, keys }) => (
              <View key={group} style={styles.group}>
                <Caption role="heading">{t(`categories.groups.${group}`)}</Caption>
                {renderChips(keys)}
              </View>
            ))
          : renderChips(shownKeys)}
        <TextButton
          label={t(isExpanded ? 'practice.form.showFewer' : 'practice.form.showAll')}
          icon={isExpanded ? ChevronUp : ChevronDown}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.expandButton}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.md, paddingBottom: 0 },
  group: { marginBottom: SPACING.sm },
  expandButton: { alignSelf: 'flex-start' },
});
