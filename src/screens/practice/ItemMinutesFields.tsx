import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Caption } from '@/components/display/Caption';
import { Text } from '@/components/display/Text';
import { ValidationMessage } from '@/components/forms/ErrorMessage';
import { TextField } from '@/components/forms/TextField';
import type { FormField } from '@/components/forms/useFormField';
import { ListCard } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import type { PracticeItemInput } from '@/domain/practice/practiceInput';
import { findItemError, sumItemMinutes } from '@/domain/practice/practiceValidation';
import { COMPACT_FONT_SCALE, SPACING } from '@/theme';

interface ItemMinutesFieldsProps extends FormField<PracticeItemInput[]> {
  durationMin: number | undefined;
}

export function ItemMinutesFields({
  value: items,
  onChange,
  error,
  durationMin,
}: ItemMinutesFieldsProps): ReactNode {
  const { t } = useTranslation();
  const getCategoryName = useCategoryNames();
  const enteredMin = sumItemMinutes(items);
  const showsTotal = enteredMin > 0 && durationMin !== undefined;

  function changeMinutes(changedItem: PracticeItemInput, minutesText: string): void {
    onChange(items.map((item) => (item === changedItem ? { ...item, minutesText } : item)));
  }

  return (
    <Section
      title={t('practice.form.itemMinutes')}
      accessory={
        <Caption color={showsTotal && enteredMin > durationMin ? 'error' : 'onSurfaceVariant'}>
          {showsTotal
            ? t('practice.form.itemTotal', { enteredMin, durationMin })
            : t('practice.form.optional')}
        </Caption>
      }
    >
      <ListCard>
        {items.map((item) => {
          const name = getCategoryName(item.categoryKey);
          return (
            <View key={item.categoryKey} style={styles.item}>
              <View style={styles.row}>
                <Text aria-hidden style={styles.name}>
                  {name}
                </Text>
                <TextField
                  label={t('practice.form.minutesOf', { name })}
                  isLabelHidden
                  value={item.minutesText}
                  onChangeText={(text) => changeMinutes(item, text)}
                  inputMode="numeric"
                  selectTextOnFocus
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  trailing={
                    <Caption aria-hidden maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                      {t('practice.minuteUnit')}
                    </Caption>
                  }
                  style={styles.minutes}
                />
              </View>
              <ValidationMessage code={error && findItemError(item)} />
            </View>
          );
        })}
      </ListCard>
      {error === 'itemMinutesAboveDuration' && <ValidationMessage code={error} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flex: 1 },
  minutes: { width: 104 },
});
