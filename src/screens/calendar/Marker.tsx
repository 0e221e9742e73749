import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MarkerType } from '@/domain/calendar/monthMarkers';
import { createThemedStyles, RADIUS } from '@/theme';

/** A dot, a square, a ring or a diamond, so that the types differ without color too. */
export function Marker({ type }: { type: MarkerType }): ReactNode {
  const styles = useStyles();
  return <View style={styles[type]} />;
}

const useStyles = createThemedStyles((colors) => ({
  practice: { width: 7, height: 7, borderRadius: RADIUS.round, backgroundColor: colors.primary },
  match: { width: 7, height: 7, borderRadius: 1.5, backgroundColor: colors.secondary },
  training: {
    width: 8,
    height: 8,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  tournament: {
    width: 6,
    height: 6,
    marginHorizontal: 1,
    backgroundColor: colors.tertiary,
    transform: [{ rotate: '45deg' }],
  },
}));
