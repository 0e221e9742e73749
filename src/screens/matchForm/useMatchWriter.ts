import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useOverlays } from '@/components/overlays/OverlayContext';
import { findById } from '@/domain/journal';
import { buildMatchEdits } from '@/domain/matchEntry/matchEdits';
import type { MatchInput } from '@/domain/matchEntry/matchInput';
import { isTeamMatch, type MatchRecord } from '@/domain/records';
import { getEditedId } from '@/domain/versions';
import { useStores } from '@/stores/stores';

/** Returns a function that writes valid input. It resolves to false if the user declines. */
export function useMatchWriter(
  editedMatch: MatchRecord | undefined,
): (input: MatchInput) => Promise<boolean> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showDialog } = useOverlays();
  const journalStore = useStores().journal;

  function confirmTeamConversion(): Promise<boolean | undefined> {
    return showDialog({
      title: t('matchForm.teamConversion.title'),
      message: t('matchForm.teamConversion.message'),
      actions: [
        { value: true, label: t('matchForm.teamConversion.confirm'), variant: 'destructive' },
      ],
    });
  }

  /** A match that changed between team and another format has a new id. */
  function updateDetailScreen(matchId: string): void {
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (previousRoute?.name === 'MatchDetail') {
      navigation.dispatch({ ...CommonActions.setParams({ matchId }), source: previousRoute.key });
    }
  }

  return async (input) => {
    const dropsTeamResults = editedMatch && isTeamMatch(editedMatch) && input.format !== 'team';
    if (dropsTeamResults && !(await confirmTeamConversion())) {
      return false;
    }
    const { journal, saveEdits } = journalStore.getState();
    const stored = findById(journal.matches, editedMatch?.id) ?? editedMatch;
    const edits = buildMatchEdits(input, {
      stored,
      newId: createUuid(),
      now: new Date().toISOString(),
    });
    await saveEdits(edits);
    updateDetailScreen(getEditedId(edits[0]));
    return true;
  };
}
