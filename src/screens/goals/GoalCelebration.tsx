import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Text } from '@/components/display/Text';
import { useAnimatedFraction } from '@/components/display/useAnimatedFraction';
import { countDaysBetween, type LocalDate } from '@/domain/dates';
import { useFormatters } from '@/i18n/FormattersContext';
import { createThemedStyles, ILLUSTRATION_COLORS, RADIUS, SPACING, useTheme } from '@/theme';

interface GoalCelebrationProps {
  achievedDate: LocalDate;
  endDate: LocalDate;
}

export function GoalCelebration({ achievedDate, endDate }: GoalCelebrationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const scale = useAnimatedFraction(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const date = formatDate(achievedDate, 'long');
  const count = countDaysBetween(achievedDate, endDate);
  return (
    <View accessible style={styles.banner}>
      <Animated.View aria-hidden style={scaleStyle}>
        <MedalDrawing />
      </Animated.View>
      <View style={styles.texts}>
        <Text variant="scriptHeading" color="success">
          {t('goals.celebration.title')}
        </Text>
        <Text variant="label">
          {count === 0
            ? t('goals.celebration.onLastDay', { date })
            : t('goals.celebration.early', { date, count })}
        </Text>
      </View>
    </View>
  );
}

function MedalDrawing(): ReactNode {
  const { colors } = useTheme();
  const { outline, line, redRubber, gold, page } = ILLUSTRATION_COLORS;
  return (
    <Svg width={88} height={80} viewBox="0 0 88 80">
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M7 18l5 4M78 62l5 4M15 72h.1" stroke={colors.secondary} />
        <Path d="M81 20l-5 5M5 58l6-3M73 7h.1" stroke={colors.tertiary} />
        <Path d="M6 38h6M77 42h6M14 6h.1M70 74h.1" stroke={colors.success} />
        <G stroke={outline}>
          <Path d="M64 6H48L35 34h16Z" fill={line} />
          <Path d="M24 6h16l13 28H37Z" fill={redRubber} />
          <Circle cx={44} cy={52} r={22} fill={gold} />
          <Path
            d="M44 40l3.8 7.6l8.2 1.2l-6 5.8l1.4 8.4l-7.4-4l-7.4 4l1.4-8.4l-6-5.8l8.2-1.2Z"
            fill={page}
            strokeWidth={2}
          />
        </G>
      </G>
    </Svg>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.card,
    backgroundColor: colors.successContainer,
  },
  texts: { flex: 1 },
}));
