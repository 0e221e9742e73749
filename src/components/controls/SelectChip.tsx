import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from './Chip';
import type { SelectionProps } from './options';
import { OptionSheet } from '../overlays/OptionSheet';

/** A filter that opens a sheet. It is highlighted unless the first option, "all", is selected. */
export function SelectChip<Value>(selection: SelectionProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedIndex = selection.options.findIndex(({ value }) => value === selection.value);
  const selectedLabel = selection.options[selectedIndex]?.label ?? '';
  return (
    <>
      <Chip
        label={selectedLabel}
        accessibilityLabel={t('format.labeledValue', {
          label: selection.label,
          value: selectedLabel,
        })}
        variant={selectedIndex > 0 ? 'tonal' : 'plain'}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
