import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import type { TeamResult } from '@/domain/records';
import { RADIUS, TONES, useTheme, type Tone } from '@/theme';

import { Icon } from '../display/Icon';
import { TILE_SIZE } from '../display/IconTile';
import { Text } from '../display/Text';

export const RESULT_TONES: Readonly<Record<TeamResult, Tone>> = {
  win: 'success',
  loss: 'error',
  draw: 'secondary',
  incomplete: 'neutral',
};

const SIZES = {
  small: { length: 22, borderRadius: 7, textVariant: 'smallBold' },
  medium: { length: 28, borderRadius: RADIUS.badge, textVariant: 'captionBold' },
  large: { length: TILE_SIZE, borderRadius: RADIUS.input, textVariant: 'bodyBold' },
} as const;

interface ResultBadgeProps {
  result: TeamResult;
  size?: keyof typeof SIZES;
}

export function ResultBadge({ result, size = 'large' }: ResultBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[RESULT_TONES[result]];
  const { length, borderRadius, textVariant } = SIZES[size];
  return (
    <View
      // TalkBack leaves an accessible child out of its row's description.
      accessible={Platform.OS !== 'android'}
      role="img"
      aria-label={t(`matches.result.${result}`)}
      style={[
        styles.badge,
        { width: length, height: length, borderRadius, backgroundColor: colors[background] },
      ]}
    >
      {result === 'incomplete' ? (
        <Icon source={Hourglass} color={foreground} size={length / 2} />
      ) : (
        <Text variant={textVariant} color={foreground} allowFontScaling={false}>
          {t(`matches.resultLetter.${result}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
