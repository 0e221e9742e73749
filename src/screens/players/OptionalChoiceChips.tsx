import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/controls/Chip';
import type { SelectionProps } from '@/components/controls/options';

/** Selects at most one option. Pressing the selected chip sets the value to `unknown`. */
export function OptionalChoiceChips<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value | 'unknown'>): ReactNode {
  return (
    <ChipRow radioGroupLabel={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            accessibilityLabel={option.accessibilityLabel}
            icon={isSelected ? Check : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? 'unknown' : option.value)}
          />
        );
      })}
    </ChipRow>
  );
}
