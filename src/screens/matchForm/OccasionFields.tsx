import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { DateField } from '@/components/forms/DateField';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import { MATCH_KINDS } from '@/domain/matches/matchFilter';
import { scaleWithFont, SPACING } from '@/theme';

import { RoundField } from './RoundField';
import { TournamentField } from './TournamentField';
import type { MatchFormState } from './useMatchForm';

/** With less room for a wide field, the narrow one beside it moves below. */
const MIN_WIDE_FIELD_WIDTH = 196;

interface OccasionFieldsProps {
  form: MatchFormState;
  isNewMatch: boolean;
}

/** The kind, date, tournament and round. */
export function OccasionFields({ form, isNewMatch }: OccasionFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { input, updateInput, errors } = form;
  const [hasDefaultKind, setHasDefaultKind] = useState(isNewMatch);
  const wideFieldStyle = [styles.wideField, { flexBasis: scaleWithFont(MIN_WIDE_FIELD_WIDTH) }];

  function changeTournament(link: Partial<MatchInput>): void {
    updateInput(link.tournamentId && hasDefaultKind ? { ...link, kind: 'official' } : link);
  }

  return (
    <>
      <View style={styles.row}>
        <SegmentedControl
          label={t('matches.kindLabel')}
          options={MATCH_KINDS.map((kind) => ({ value: kind, label: t(`matches.kind.${kind}`) }))}
          value={input.kind}
          onChange={(kind) => {
            setHasDefaultKind(false);
            updateInput({ kind });
          }}
          style={wideFieldStyle}
        />
        <DateField
          label={t('common.date')}
          isLabelHidden
          value={input.date}
          onChange={(date) => updateInput({ date })}
          style={styles.narrowField}
        />
      </View>
      <View style={styles.row}>
        <TournamentField
          value={input}
          date={input.date}
          onChange={changeTournament}
          style={wideFieldStyle}
        />
        {(input.tournamentId !== undefined || input.round !== '') && (
          <RoundField
            value={input.round}
            error={errors.round}
            onChange={(round) => updateInput({ round })}
            style={styles.narrowField}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wideField: { flexGrow: 10, maxWidth: '100%' },
  narrowField: { flexGrow: 1, maxWidth: '100%' },
});
