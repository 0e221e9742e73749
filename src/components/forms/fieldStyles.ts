import { createThemedStyles, RADIUS, SPACING } from '@/theme';

/** The outlined box that text fields and picker fields share. */
export const useFieldStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // A shadow thickens the border without moving the content.
  focused: { borderColor: colors.secondary, boxShadow: `0 0 0 1px ${colors.secondary}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
}));
