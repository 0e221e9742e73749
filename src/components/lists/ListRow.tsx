import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ColorName } from '@/theme';

import { useRowActions } from './SwipeToDelete';
import { Touchable } from '../controls/Touchable';
import { Caption } from '../display/Caption';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  /** Replaces the chevron or check mark; null leaves the end of the row empty. */
  trailing?: ReactNode;
  /** Makes the row a radio button. */
  isSelected?: boolean;
  onPress?: () => void;
}

function RowIndicator({ isSelected }: Pick<ListRowProps, 'isSelected'>): ReactNode {
  if (isSelected === undefined) {
    return <Icon source={ChevronRight} color="onSurfaceVariant" size={18} />;
  }
  return isSelected && <Icon source={Check} color="primary" />;
}

export function ListRow({
  title,
  subtitle,
  leading,
  isSelected,
  onPress,
  titleColor = isSelected ? 'primary' : 'onSurface',
  trailing = onPress && <RowIndicator isSelected={isSelected} />,
}: ListRowProps): ReactNode {
  const rowActions = useRowActions();
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant={isSelected === false ? 'body' : 'bodyBold'} color={titleColor}>
          {title}
        </Text>
        <Caption>{subtitle}</Caption>
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.row}
      {...rowActions}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
});
