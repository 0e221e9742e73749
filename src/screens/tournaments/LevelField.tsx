import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '@/components/controls/Chip';
import { TextField } from '@/components/forms/TextField';
import type { FormField } from '@/components/forms/useFormField';
import { hasSameName } from '@/domain/text';
import { SPACING } from '@/theme';

/** Free text, because levels differ between countries. Pressing the selected chip clears it. */
export function LevelField({ value, onChange, error }: FormField<string>): ReactNode {
  const { t } = useTranslation();
  const label = t('tournaments.form.level');
  const levels = Object.values(t('tournaments.form.levels', { returnObjects: true }));
  const selectedLevel = levels.find((level) => hasSameName(level, value));
  return (
    <View style={styles.field}>
      <TextField
        label={label}
        placeholder={t('tournaments.form.levelPlaceholder')}
        icon={Medal}
        enterKeyHint="done"
        value={value}
        error={error}
        onChangeText={onChange}
      />
      <ChipRow radioGroupLabel={label}>
        {levels.map((level) => (
          <Chip
            key={level}
            role="radio"
            label={level}
            isSelected={level === selectedLevel}
            onPress={() => onChange(level === selectedLevel ? '' : level)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
