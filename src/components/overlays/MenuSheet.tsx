import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import type { Tone } from '@/theme';

import { Sheet } from './Sheet';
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

interface MenuSheetProps {
  title: string;
  /** A `false` entry is an action that does not apply. */
  actions: readonly (MenuAction | false)[];
  onClose: () => void;
}

export function MenuSheet({ title, actions, onClose }: MenuSheetProps): ReactNode {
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
