import { useEffect, useEffectEvent, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, MOTION_MS, SPACING } from '@/theme';

import { useOverlays } from './OverlayContext';
import { useBackHandler } from './useBackHandler';

interface OverlayProps extends PropsWithChildren {
  label: string;
  position: 'center' | 'flex-end';
  onDismiss: () => void;
}

/** The modal layer under a sheet or dialog. It is open for as long as it is mounted. */
export function Overlay({ label, position, onDismiss, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { registerOverlay } = useOverlays();

  useBackHandler(onDismiss);
  const dismissOverlay = useEffectEvent(onDismiss);
  useEffect(() => registerOverlay(() => dismissOverlay()), [registerOverlay]);
  // Runs before the portal mounts its content, so a field in the overlay can take the focus.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onDismiss}
        entering={FadeIn.duration(MOTION_MS.short)}
        exiting={FadeOut.duration(MOTION_MS.short)}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={[styles.fill, { justifyContent: position, paddingTop: top + SPACING.lg }]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={onDismiss}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop, overflow: 'hidden' },
  fill: { flex: 1 },
}));
