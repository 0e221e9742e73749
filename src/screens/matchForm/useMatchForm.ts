import { useEffect, useMemo, useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormSubmission, type FormSubmission } from '@/components/forms/useFormSubmission';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import {
  hasErrors,
  validateMatchInput,
  type MatchErrors,
} from '@/domain/matchEntry/matchValidation';
import type { MatchRecord } from '@/domain/records';
import { useStores } from '@/stores/stores';

import { useMatchWriter } from './useMatchWriter';

export interface MatchFormStart {
  editedMatch?: MatchRecord;
  initialInput: MatchInput;
  draftInput?: MatchInput;
}

export interface MatchFormState {
  input: MatchInput;
  setInput: Dispatch<SetStateAction<MatchInput>>;
  updateInput: (changes: Partial<MatchInput>) => void;
  errors: MatchErrors;
  submission: FormSubmission;
  /** The key of the sub-match whose players and games are open for editing. */
  expandedKey: number | undefined;
  setExpandedKey: (key: number | undefined) => void;
}

export function useMatchForm({
  editedMatch,
  initialInput,
  draftInput,
}: MatchFormStart): MatchFormState {
  const { t } = useTranslation();
  const { drafts } = useStores();
  const writeMatch = useMatchWriter(editedMatch);
  const [input, setInput] = useState(draftInput ?? initialInput);
  const [expandedKey, setExpandedKey] = useState<number>();
  const errors = useMemo(() => validateMatchInput(input), [input]);
  const isDirty = JSON.stringify(input) !== JSON.stringify(initialInput);

  useEffect(() => {
    drafts.setState({ matchDraft: isDirty ? { matchId: editedMatch?.id, input } : undefined });
  }, [drafts, editedMatch, input, isDirty]);

  function updateInput(changes: Partial<MatchInput>): void {
    setInput((current) => ({ ...current, ...changes }));
  }

  function clearDraft(): void {
    drafts.setState({ matchDraft: undefined });
  }

  async function saveValidInput(): Promise<boolean> {
    if (hasErrors(errors)) {
      const invalidIndex = errors.team.subMatches?.findIndex(hasErrors) ?? -1;
      setExpandedKey(input.team.subMatches[invalidIndex]?.key);
      return false;
    }
    const isWritten = await writeMatch(input);
    if (isWritten) {
      clearDraft();
    }
    return isWritten;
  }

  const submission = useFormSubmission({
    isDirty,
    savedMessage: t('matchForm.saved'),
    save: saveValidInput,
    onDiscard: clearDraft,
  });
  return { input, setInput, updateInput, errors, submission, expandedKey, setExpandedKey };
}
