import Trash from 'lucide-react-native/icons/trash';
import {
  createContext,
  use,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { View, type PressableProps } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COMPACT_FONT_SCALE, createThemedStyles, SPACING } from '@/theme';

import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

const ACTION_WIDTH = 96;

type RowActions = Pick<
  PressableProps,
  'accessibilityActions' | 'onAccessibilityAction' | 'onPress'
>;

const RowActionsContext = createContext<RowActions>({});

/** The last props of a row's control. They offer the swipe action to screen readers. */
export function useRowActions(): RowActions {
  return use(RowActionsContext);
}

interface SwipeToDeleteProps extends PropsWithChildren {
  /** Must ask for confirmation. The row slides back meanwhile. */
  onDelete: () => void;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const rowActions: RowActions = {
    accessibilityActions: [{ name: 'delete', label: t('common.delete') }],
    onAccessibilityAction: () => onDelete(),
    // Releasing a swipe must not also press the row.
    ...(isSwiped && { onPress: undefined }),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillClose={() => setIsSwiped(false)}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onDelete();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.action}>
          <Icon source={Trash} color="onError" />
          <Text variant="smallBold" color="onError" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('common.delete')}
          </Text>
        </View>
      )}
    >
      <RowActionsContext value={rowActions}>{children}</RowActionsContext>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Extends over the card's padding, so that the action reaches the card's edge.
  container: { marginHorizontal: -SPACING.lg },
  row: { paddingHorizontal: SPACING.lg, backgroundColor: colors.surface },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.error,
  },
}));
