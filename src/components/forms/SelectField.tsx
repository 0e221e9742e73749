import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { PickerField, type PickerAppearance } from './PickerField';
import type { SelectionProps } from '../controls/options';
import { Icon } from '../display/Icon';
import { OptionSheet } from '../overlays/OptionSheet';

interface SelectFieldProps<Value> extends SelectionProps<Value>, PickerAppearance {
  icon?: LucideIcon;
}

export function SelectField<Value>({
  options,
  value,
  onChange,
  icon,
  ...appearance
}: SelectFieldProps<Value>): ReactNode {
  return (
    <PickerField
      {...appearance}
      hasChevron
      leading={icon && <Icon source={icon} size={18} />}
      valueText={options.find((option) => option.value === value)?.label}
      renderSheet={(closeSheet) => (
        <OptionSheet
          label={appearance.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
