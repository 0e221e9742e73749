import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { toOwnMatchFields } from '@/domain/matchEntry/matchEdits';
import { SPACING } from '@/theme';

import type { OwnMatchEditor } from '../useOwnMatchEditor';
import { DoublesPlayerFields } from './DoublesPlayerFields';
import { OpponentChips } from './OpponentChips';
import { OpponentSummary } from './OpponentSummary';

export function PlayerFields({ editor }: { editor: OwnMatchEditor }): ReactNode {
  const { format, ownMatch, errors, reportsMissingInput, updateOwnMatch } = editor;
  const shownErrors = reportsMissingInput || errors.opponents === 'duplicatePlayer' ? errors : {};
  const opponentIds = new Set(toOwnMatchFields(ownMatch, format).opponentIds);
  return (
    <View style={styles.fields}>
      {format === 'doubles' ? (
        <DoublesPlayerFields editor={editor} errors={shownErrors} />
      ) : (
        <OpponentChips
          value={ownMatch.firstOpponentId}
          error={shownErrors.opponents}
          onChange={(firstOpponentId) => updateOwnMatch({ firstOpponentId })}
        />
      )}
      {[...opponentIds].map((playerId) => (
        <OpponentSummary key={playerId} playerId={playerId} showsName={format === 'doubles'} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.sm },
});
