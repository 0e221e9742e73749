import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { findOwnPlayer, OWN_PLAYER_ID } from '@/domain/players/players';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal } from '@/stores/hooks';
import { SPACING, useTheme, type ColorName } from '@/theme';

const MAX_OVERSCROLL_HEIGHT = 1000;

/** The header is dark blue in both themes: the dark theme's light `primary` would glare. */
export function useHeaderColors(): Record<'background' | 'foreground', ColorName> {
  return useTheme().dark
    ? { background: 'primaryContainer', foreground: 'onSurface' }
    : { background: 'primary', foreground: 'onPrimary' };
}

export function ProfileHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { background, foreground } = useHeaderColors();
  const profile = findOwnPlayer(useJournal('players'));
  const details = joinDetails(
    profile && profile.style !== 'unknown' && t(`players.style.${profile.style}`),
    profile?.club,
  );
  const backgroundStyle = { backgroundColor: colors[background] };

  return (
    <View style={backgroundStyle}>
      <View style={[styles.overscroll, backgroundStyle]} />
      <Touchable
        onPress={() =>
          navigation.navigate('PlayerForm', { playerId: profile?.id ?? OWN_PLAYER_ID })
        }
        style={styles.header}
      >
        <View style={styles.texts}>
          <Text variant="title" color={foreground}>
            {profile?.name ?? t('more.profile.title')}
          </Text>
          {details !== '' && <Text color={foreground}>{details}</Text>}
          <View style={styles.action}>
            <Text variant="labelBold" color={foreground} style={styles.actionLabel}>
              {t(profile ? 'more.profile.edit' : 'more.profile.create')}
            </Text>
            <Icon source={ChevronRight} color={foreground} size={16} />
          </View>
        </View>
        <View aria-hidden style={styles.drawing}>
          <Svg width={120} height={116}>
            <Path
              d="M4 116C16 52 38 6 64 6c12 0 22 9 30 22"
              fill="none"
              stroke={colors[foreground]}
              strokeOpacity={0.45}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray="2 8"
            />
            <Circle cx={98} cy={34} r={13} fill={colors.secondary} />
          </Svg>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // Continues the header upward when iOS lets the user pull the content down.
  overscroll: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: MAX_OVERSCROLL_HEIGHT,
  },
  header: { minHeight: 128, flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.md },
  texts: { flex: 1, paddingVertical: SPACING.lg, paddingLeft: SPACING.lg + SPACING.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, marginTop: SPACING.sm },
  actionLabel: { flexShrink: 1 },
  drawing: { alignSelf: 'flex-end' },
});
