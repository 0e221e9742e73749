import { useState } from 'react';

import type { OwnMatchInput } from '@/domain/matchEntry/matchInput';
import type { OwnMatchErrors } from '@/domain/matchEntry/matchValidation';
import type { EntryResult, ScoreFocus } from '@/domain/matchEntry/scoreEntry';
import { updateSubMatch } from '@/domain/matchEntry/subMatches';
import type { OwnFormat } from '@/domain/records';

import type { MatchFormState } from './useMatchForm';

/** Edits the singles or doubles itself or, in a team match, the expanded sub-match. */
export interface OwnMatchEditor {
  format: OwnFormat;
  ownMatch: OwnMatchInput;
  errors: OwnMatchErrors;
  /** Missing input is reported only after the user has tried to save. */
  reportsMissingInput: boolean;
  updateOwnMatch: (changes: Partial<OwnMatchInput>) => void;
  /** The focused score field. The keypad is open while there is one. */
  focus: ScoreFocus | undefined;
  setFocus: (focus: ScoreFocus) => void;
  applyEntryResult: (result: EntryResult) => void;
  closeKeypad: () => void;
  usesSystemKeyboard: boolean;
  toggleSystemKeyboard: () => void;
}

export function useOwnMatchEditor({
  input,
  setInput,
  errors,
  submission,
  expandedKey,
}: MatchFormState): OwnMatchEditor {
  const [focus, setFocus] = useState<ScoreFocus>();
  const [usesSystemKeyboard, setUsesSystemKeyboard] = useState(false);
  const subMatchIndex =
    input.format === 'team'
      ? input.team.subMatches.findIndex(({ key }) => key === expandedKey)
      : -1;
  const subMatch = input.team.subMatches[subMatchIndex];
  const { format, ownMatch } = subMatch ?? input;

  function updateOwnMatch(changes: Partial<OwnMatchInput>): void {
    const update = { ownMatch: { ...ownMatch, ...changes } };
    setInput((current) => {
      if (!subMatch) {
        return { ...current, ...update };
      }
      const subMatches = updateSubMatch(current.team.subMatches, subMatch.key, update);
      return { ...current, team: { ...current.team, subMatches } };
    });
  }

  function closeKeypad(): void {
    setFocus(undefined);
    setUsesSystemKeyboard(false);
  }

  return {
    format: format === 'doubles' ? 'doubles' : 'singles',
    ownMatch,
    errors: errors.team.subMatches?.[subMatchIndex] ?? errors.ownMatch,
    reportsMissingInput: submission.rejectionCount > 0,
    updateOwnMatch,
    focus,
    setFocus,
    applyEntryResult: ({ scoreRows, position }) => {
      updateOwnMatch({ scoreRows });
      if (position) {
        setFocus(position);
      } else {
        closeKeypad();
      }
    },
    closeKeypad,
    usesSystemKeyboard,
    toggleSystemKeyboard: () => setUsesSystemKeyboard(!usesSystemKeyboard),
  };
}
