import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { filterSuggestions } from '@/domain/suggestions';
import { SPACING } from '@/theme';

import { TextField, type TextFieldProps } from './TextField';
import { Chip, ChipRow } from '../controls/Chip';

const MAX_CHIP_COUNT = 3;

interface SuggestionFieldProps extends TextFieldProps {
  /** Earlier entries, the most likely first. */
  suggestions: readonly string[];
}

/** A text field with earlier entries as chips, which narrow as the user types. */
export function SuggestionField({ suggestions, ...fieldProps }: SuggestionFieldProps): ReactNode {
  const chipLabels = filterSuggestions(suggestions, fieldProps.value).slice(0, MAX_CHIP_COUNT);
  return (
    <View style={styles.field}>
      <TextField enterKeyHint="done" {...fieldProps} />
      {chipLabels.length > 0 && (
        <ChipRow>
          {chipLabels.map((label) => (
            <Chip
              key={label}
              icon={Clock}
              label={label}
              onPress={() => fieldProps.onChangeText(label)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
