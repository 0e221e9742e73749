import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { useCategoryNames } from '@/components/practice/useCategoryNames';
import { findLastPractice } from '@/domain/practice/practices';
import type { Practice } from '@/domain/records';
import { useFormatters } from '@/i18n/FormattersContext';
import { joinDetails } from '@/i18n/textFormatters';
import { useJournal, useToday } from '@/stores/hooks';
import { createThemedStyles, RADIUS, SPACING } from '@/theme';

interface RepeatLastPracticeProps {
  onRepeat: (practice: Practice) => void;
}

/** Renders nothing before the first practice. */
export function RepeatLastPractice({ onRepeat }: RepeatLastPracticeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDuration } = useFormatters();
  const getCategoryName = useCategoryNames();
  const practice = findLastPractice(useJournal('practices'), useToday());
  if (!practice) {
    return null;
  }
  const categoryNames = practice.items.map(({ categoryKey }) => getCategoryName(categoryKey));
  return (
    <Touchable onPress={() => onRepeat(practice)} style={styles.button}>
      <Icon source={Repeat} color="primary" />
      <View style={styles.texts}>
        <Text variant="bodyBold" color="primary">
          {t('practice.form.repeatLast')}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {joinDetails(
            formatDuration(practice.durationMin),
            practice.location,
            categoryNames.join(t('format.listSeparator')),
          )}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
