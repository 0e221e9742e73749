import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/display/Text';
import { RESULT_TONES } from '@/components/matches/ResultBadge';
import type { TeamResult } from '@/domain/records';
import { RADIUS, SPACING, TONES, useTheme } from '@/theme';

/** A longer word, such as "Niederlage", must be smaller to fit between two doubles pairs. */
const MAX_LARGE_LABEL_LENGTH = 5;

export function ResultStamp({ result }: { result: TeamResult }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground } = TONES[RESULT_TONES[result]];
  const label = t(`matches.result.${result}`);
  const isLarge = label.length <= MAX_LARGE_LABEL_LENGTH;
  return (
    <View style={[styles.stamp, { borderColor: colors[foreground] }]}>
      <Text
        variant={isLarge ? 'section' : 'smallBold'}
        color={foreground}
        allowFontScaling={false}
        style={isLarge && styles.largeLabel}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: {
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 2,
    borderRadius: RADIUS.badge,
    transform: [{ rotate: '-5deg' }],
  },
  largeLabel: { paddingHorizontal: SPACING.xs, letterSpacing: 1, textTransform: 'uppercase' },
});
