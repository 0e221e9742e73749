import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';

import type { SelectionProps } from '@/components/controls/options';
import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';
import { OptionSheet } from '@/components/overlays/OptionSheet';

interface SettingRowProps<Value> extends SelectionProps<Value> {
  icon: LucideIcon;
}

/** Shows the selected option, and opens a sheet with all of them. */
export function SettingRow<Value>({ icon, ...selection }: SettingRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={selection.label}
        subtitle={selection.options.find((option) => option.value === selection.value)?.label}
        leading={<IconTile icon={icon} />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
