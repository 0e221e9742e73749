import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, RADIUS, SPACING } from '@/theme';

import { Overlay } from './Overlay';
import { IconButton } from '../controls/IconButton';
import { Text } from '../display/Text';
import { useAnimatedFraction } from '../display/useAnimatedFraction';

const SLIDE_DISTANCE = 120;

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Fills the screen's height, for `children` that hold a virtualized list. */
  hasOwnScroll?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet. Its content renders outside the navigator, so it cannot use navigation hooks. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay label={props.title} position="flex-end" onDismiss={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

function SheetPanel({ title, onClose, hasOwnScroll, footer, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const progress = useAnimatedFraction(1);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <Animated.View
      style={[
        styles.panel,
        hasOwnScroll && styles.fullHeight,
        { paddingBottom: bottom },
        slideStyle,
      ]}
    >
      <View style={styles.header}>
        <Text variant="header" role="heading" style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
      </View>
      {hasOwnScroll ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={[styles.content, styles.footer]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  footer: { paddingTop: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));
