import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/controls/Touchable';
import { Icon } from '@/components/display/Icon';
import { ErrorMessage } from '@/components/forms/ErrorMessage';
import { SubMatchOutcome, SubMatchSummary } from '@/components/matches/SubMatchSummary';
import { toSubMatch } from '@/domain/matchEntry/matchEdits';
import { hasErrors, validateScoring } from '@/domain/matchEntry/matchValidation';
import { SPACING } from '@/theme';

import { useLiveResults } from '../useLiveResults';
import { SubMatchHeading, type SubMatchRowProps } from './SubMatchHeading';

export function CollapsedSubMatchRow({
  onExpand,
  ...rowProps
}: SubMatchRowProps & { onExpand: () => void }): ReactNode {
  const { t } = useTranslation();
  const { describeOwnMatch } = useLiveResults();
  const { row, index } = rowProps;
  const subMatch = toSubMatch(row, index);
  const isScoreValid = !hasErrors(validateScoring(row.ownMatch));
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <SubMatchHeading {...rowProps} />
        {isScoreValid && <SubMatchOutcome subMatch={subMatch} />}
      </View>
      <Touchable
        accessibilityHint={t('common.edit')}
        onPress={onExpand}
        style={[styles.line, styles.summary]}
      >
        <SubMatchSummary subMatch={isScoreValid ? subMatch : { ...subMatch, games: [] }} />
        <Icon source={Pencil} color="primary" size={18} />
      </Touchable>
      {!isScoreValid && <ErrorMessage message={describeOwnMatch(row.ownMatch).text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  summary: { marginTop: -SPACING.sm, paddingRight: SPACING.xs },
});
