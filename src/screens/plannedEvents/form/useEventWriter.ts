import { CommonActions, useNavigation } from '@react-navigation/native';
import { v4 as createUuid } from 'uuid';

import { findById } from '@/domain/journal';
import type { EventValues } from '@/domain/plannedEvents/eventValidation';
import { listFollowingPlans, type SeriesScope } from '@/domain/plannedEvents/series';
import { buildTournamentPlanEdits } from '@/domain/plannedEvents/tournamentEdits';
import { buildTrainingCreation, buildTrainingUpdate } from '@/domain/plannedEvents/trainingEdits';
import type { Edit, PlannedEvent } from '@/domain/records';
import { useSaveEdits } from '@/stores/hooks';
import { useStores } from '@/stores/stores';

import { useScopeDialog } from '../useScopeDialog';

/** Returns the form's save function, which resolves to false when the user cancels its dialog. */
export function useEventWriter(
  editedPlan: PlannedEvent | undefined,
): (values: EventValues) => Promise<boolean> {
  const navigation = useNavigation();
  const stores = useStores();
  const saveEdits = useSaveEdits();
  const askScope = useScopeDialog();

  async function chooseScope({ repeat }: EventValues): Promise<SeriesScope | undefined> {
    const { journal } = stores.journal.getState();
    const followingCount = editedPlan ? listFollowingPlans(journal, editedPlan).length : 0;
    const operation = repeat === 'unchanged' ? 'edit' : 'changeRepeat';
    return followingCount === 0 ? 'single' : askScope(operation, followingCount);
  }

  function buildEdits(values: EventValues, scope: SeriesScope): Edit[] {
    const { journal } = stores.journal.getState();
    const plan = findById(journal.plannedEvents, editedPlan?.id) ?? editedPlan;
    if (values.type === 'tournament') {
      return buildTournamentPlanEdits(journal, plan, values, createUuid);
    }
    if (!plan) {
      return buildTrainingCreation(values, createUuid);
    }
    return buildTrainingUpdate(journal, { plan, scope }, values, createUuid);
  }

  function removeDetailRoute(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'PlannedEventDetail');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  return async (values) => {
    const scope = await chooseScope(values);
    if (!scope) {
      return false;
    }
    const edits = buildEdits(values, scope);
    await saveEdits(edits);
    // A new rule can exclude the edited occurrence, whose detail screen lies below the form.
    if (edits.some((edit) => 'deletedId' in edit && edit.deletedId === editedPlan?.id)) {
      removeDetailRoute();
    }
    const { permission, requestPermission } = stores.notificationPermission.getState();
    if (values.reminderOffsetMin !== undefined && permission === 'undetermined') {
      // Not awaited: the event is saved whatever the user answers.
      void requestPermission();
    }
    return true;
  };
}
