import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import type { MatchResult } from '@/domain/records';
import { SPACING } from '@/theme';

import { ResultChips } from '../ResultChips';
import { SubMatchHeading, type SubMatchRowProps } from './SubMatchHeading';

interface TeammateRowProps extends SubMatchRowProps {
  onResultChange: (result: MatchResult) => void;
  onPlayed: () => void;
}

/** Pressing the selected result again clears it. */
export function TeammateRow({
  onResultChange,
  onPlayed,
  ...rowProps
}: TeammateRowProps): ReactNode {
  const { t } = useTranslation();
  const { teammateResult } = rowProps.row;
  return (
    <View style={styles.row}>
      <SubMatchHeading {...rowProps} />
      <ResultChips
        label={t('matchForm.team.subMatch', { number: rowProps.index + 1 })}
        optionLabels={t('matchForm.team.teammateResult', { returnObjects: true })}
        value={teammateResult}
        onChange={(result) => onResultChange(result === teammateResult ? 'incomplete' : result)}
      >
        <Chip label={t('matchForm.team.played')} onPress={onPlayed} />
      </ResultChips>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
  },
});
