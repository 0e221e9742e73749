import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState, type ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Sheet } from './Sheet';
import { IconButton } from '../controls/IconButton';
import { IconTile } from '../display/IconTile';
import { DividedRows } from '../lists/DividedRows';
import { ListRow } from '../lists/ListRow';

export interface MenuAction {
  label: string;
  description?: string;
  icon: LucideIcon;
  tone?: Tone;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** A `false` entry is an action that does not apply. */
  actions: readonly (MenuAction | false)[];
}

export function MenuSheet({
  title,
  actions,
  onClose,
}: MenuProps & { onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <DividedRows>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.description}
                leading={<IconTile icon={action.icon} tone={action.tone} />}
                trailing={null}
                onPress={() => {
                  onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </DividedRows>
    </Sheet>
  );
}

export function MenuButton(menu: MenuProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={EllipsisVertical}
        size={20}
        color="onSurfaceVariant"
        accessibilityLabel={menu.title}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MenuSheet {...menu} onClose={() => setIsOpen(false)} />}
    </>
  );
}
