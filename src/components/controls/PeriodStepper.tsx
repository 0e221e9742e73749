import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';

interface PeriodStepperProps extends PropsWithChildren {
  unit: 'month' | 'year';
  onStep: (direction: -1 | 1) => void;
  hasNext?: boolean;
}

/** Previous and next arrows around the name of a month or year. */
export function PeriodStepper({
  unit,
  onStep,
  hasNext = true,
  children,
}: PeriodStepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        color="primary"
        accessibilityLabel={t(`common.previous.${unit}`)}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        icon={ChevronRight}
        color="primary"
        accessibilityLabel={t(`common.next.${unit}`)}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
