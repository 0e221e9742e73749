import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { findById } from '@/domain/journal';
import {
  createMatchInput,
  createNextMatchInput,
  toMatchInput,
} from '@/domain/matchEntry/initialInput';
import type { StackScreenProps } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

import { MatchForm } from './MatchForm';
import type { MatchFormStart } from './useMatchForm';

export function MatchFormScreen({ route }: StackScreenProps<'MatchForm'>): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useOverlays();
  const stores = useStores();
  const today = useToday();
  const { matchId, resumesDraft, date = today, ...prefill } = route.params ?? {};
  const [savedCount, setSavedCount] = useState(0);
  // Read once, so that a pulled change never overwrites what the user is entering.
  const [start, setStart] = useState<MatchFormStart>(() => {
    const { matches } = stores.journal.getState().journal;
    const editedMatch = findById(matches, matchId);
    return {
      editedMatch,
      initialInput: editedMatch
        ? toMatchInput(editedMatch)
        : createMatchInput(matches, { date, ...prefill }),
      draftInput: resumesDraft ? stores.drafts.getState().matchDraft?.input : undefined,
    };
  });

  useEffect(() => {
    if (resumesDraft) {
      showSnackbar(t('matchForm.draftRestored'));
    }
  }, [resumesDraft, showSnackbar, t]);

  return (
    <MatchForm
      key={savedCount}
      start={start}
      onAddNext={(savedInput) => {
        setStart({ initialInput: createNextMatchInput(savedInput) });
        setSavedCount(savedCount + 1);
      }}
    />
  );
}
