import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/theme';

import { Touchable } from '../controls/Touchable';
import { Text, type TextProps } from '../display/Text';

/** Names stack closer than a touch target is high, so `hitSlop` makes up the difference. */
const LINK_HEIGHT = 28;
const LINK_SLOP = (MIN_TOUCH_SIZE - LINK_HEIGHT) / 2;

export interface SidePlayer {
  name: string;
  /** Absent for the user, a deleted player and an opponent who is not chosen yet. */
  profileId?: string;
  isUser?: boolean;
}

interface PlayerNameProps extends Pick<TextProps, 'variant' | 'color' | 'align'> {
  player: SidePlayer;
  onPressPlayer?: (playerId: string) => void;
}

export function PlayerName({
  player: { name, profileId },
  onPressPlayer,
  ...textProps
}: PlayerNameProps): ReactNode {
  return onPressPlayer && profileId ? (
    <Touchable
      role="link"
      hitSlop={{ top: LINK_SLOP, bottom: LINK_SLOP }}
      onPress={() => onPressPlayer(profileId)}
      style={styles.link}
    >
      <Text {...textProps} color="primary">
        {name}
      </Text>
    </Touchable>
  ) : (
    <Text {...textProps} style={onPressPlayer && styles.besideLinks}>
      {name}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { minWidth: 0, minHeight: LINK_HEIGHT, maxWidth: '100%' },
  besideLinks: { paddingVertical: 3.5 },
});
