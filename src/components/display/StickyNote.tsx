import type { PropsWithChildren, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, SPACING, useTheme } from '@/theme';

import { Text } from './Text';

/** A taller note would lean out of the screen's margin, so it stays straight. */
const MAX_ROTATED_NOTE_LENGTH = 400;

interface StickyNoteProps extends PropsWithChildren {
  color?: 'noteSurface' | 'primaryContainer';
  rotationDegrees?: number;
  style?: StyleProp<ViewStyle>;
}

export function StickyNote({
  color = 'noteSurface',
  rotationDegrees = -1,
  style,
  children,
}: StickyNoteProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const transform = [{ rotate: `${rotationDegrees}deg` }];
  return (
    <View accessible style={[styles.note, { backgroundColor: colors[color], transform }, style]}>
      {children}
    </View>
  );
}

/** The user's own notes on a record. Renders nothing without them. */
export function UserNotes({ notes }: { notes: string | undefined }): ReactNode {
  return notes ? (
    <StickyNote rotationDegrees={notes.length > MAX_ROTATED_NOTE_LENGTH ? 0 : -1}>
      <Text variant="script" selectable>
        {notes}
      </Text>
    </StickyNote>
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    borderRadius: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    boxShadow: `0 2px 6px ${colors.shadow}`,
  },
}));
