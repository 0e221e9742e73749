import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE, createThemedStyles, SPACING, useIsNarrowScreen } from '@/theme';

import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { Text } from '../display/Text';

export interface HeaderAction {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

interface StackLayoutProps extends PropsWithChildren {
  title: string;
  /** Forms slide up and close; other screens slide in and go back. */
  dismissal?: 'back' | 'close';
  action?: HeaderAction;
  /** A footer extends under the home indicator and applies the bottom inset itself. */
  footer?: ReactNode;
}

export function StackLayout({
  title,
  dismissal = 'back',
  action,
  footer,
  children,
}: StackLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: footer ? 0 : bottom }]}>
      <View style={styles.header}>
        <View style={styles.side}>
          <IconButton
            icon={dismissal === 'back' ? ChevronLeft : X}
            accessibilityLabel={t(`common.${dismissal}`)}
            onPress={() => navigation.goBack()}
          />
        </View>
        <Text
          variant={isNarrow ? 'section' : 'header'}
          role="heading"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        <View style={[styles.side, styles.endSide]}>
          {action && (
            <Touchable
              aria-label={action.accessibilityLabel ?? action.label}
              onPress={() => action.onPress()}
              style={styles.action}
            >
              <Text variant="bodyBold" color="primary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {children}
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs, minHeight: 56 },
  side: { flexGrow: 1, minWidth: 56, flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: SPACING.md },
}));
