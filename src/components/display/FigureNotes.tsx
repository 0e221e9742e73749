import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme';

import { StickyNote } from './StickyNote';
import { Text } from './Text';

const SEPARATOR_PATTERN = /([.,:–])/;

interface Figure {
  label: string;
  value: string;
}

interface FigureNotesProps {
  figures: readonly [Figure, Figure];
  /** Makes both notes yellow, because a blue one has the color of the tinted background. */
  isOnTintedBackground?: boolean;
}

/** Spaces the separator in "8.5" or "6:2", which in this font merges with the digit after it. */
function FigureText({ value }: Pick<Figure, 'value'>): ReactNode {
  return (
    <Text variant="scriptFigure">
      {value.split(SEPARATOR_PATTERN).map((part, index) =>
        SEPARATOR_PATTERN.test(part) ? (
          <Text key={index} variant="scriptFigure" style={styles.separator}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
    </Text>
  );
}

/** Two figures on sticky notes side by side, which stack when they do not fit. */
export function FigureNotes({ figures, isOnTintedBackground }: FigureNotesProps): ReactNode {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }, index) => (
        <StickyNote
          key={label}
          color={index === 0 || isOnTintedBackground ? 'noteSurface' : 'primaryContainer'}
          rotationDegrees={index === 0 ? -1.5 : 1.5}
          style={styles.note}
        >
          <Text variant="scriptLabel">{label}</Text>
          <FigureText value={value} />
        </StickyNote>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.lg },
  separator: { letterSpacing: 2 },
  note: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', paddingVertical: SPACING.sm },
});
