import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Sheet } from './Sheet';
import type { SelectionProps } from '../controls/options';
import { DividedRows } from '../lists/DividedRows';
import { ListRow } from '../lists/ListRow';

interface OptionSheetProps<Value> extends SelectionProps<Value> {
  onClose: () => void;
}

export function OptionSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet title={label} onClose={onClose}>
      <View role="radiogroup" aria-label={label}>
        <DividedRows>
          {options.map((option) => (
            <ListRow
              key={option.label}
              title={option.label}
              subtitle={option.description}
              isSelected={option.value === value}
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </DividedRows>
      </View>
    </Sheet>
  );
}
