import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface ChoiceCardProps {
  title: string;
  description: string;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  description,
  isSelected,
  isDisabled,
  onPress,
}: ChoiceCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Icon
        source={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'primary' : 'outline'}
        size={22}
      />
      <View style={styles.texts}>
        <Text variant="section">{title}</Text>
        <Text variant="label">{description}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  texts: { flex: 1, gap: SPACING.xs },
}));
