import {useForm} from 'react-hook-form';

import {useDraftAutosave} from './drafts';
import {
  createPlanItem,
  listPlanChanges,
  mergePlanItems,
} from '../therapy/planItems';

const createDraft = (patientId, plan) => ({
  patientId,
  baseVersion: plan?.version ?? 0,
  baseItems: plan?.items ?? [],
  items: plan?.items ?? [],
});

/**
 * Holds the editor's unpublished copy of a plan and stores it on each change.
 * The draft remembers the version that it started from, so that it can be
 * merged with one that a colleague publishes meanwhile.
 */
export const usePlanDraft = ({
  patientId,
  activePlan,
  draftName,
  storedDraft,
}) => {
  const unchangedDraft = createDraft(patientId, activePlan);
  const form = useForm({defaultValues: storedDraft ?? unchangedDraft});
  const autosave = useDraftAutosave(draftName, form);

  const values = form.watch();
  const hasChanges = listPlanChanges(values.baseItems, values.items).length > 0;
  // A draft without changes follows the active plan.
  const draft = hasChanges ? values : unchangedDraft;
  const {baseVersion, baseItems, items} = draft;
  const setItems = nextItems => form.reset({...draft, items: nextItems});

  return {
    ...draft,
    ...autosave,
    hasChanges,
    isOutdated: baseVersion !== unchangedDraft.baseVersion,
    addExercises: exercises =>
      setItems([...items, ...exercises.map(createPlanItem)]),
    removeItem: exerciseId =>
      setItems(items.filter(item => item.exerciseId !== exerciseId)),
    updateItem: (exerciseId, changes) =>
      setItems(
        items.map(item =>
          item.exerciseId === exerciseId ? {...item, ...changes} : item,
        ),
      ),
    discardChanges: () => form.reset(unchangedDraft),
    mergeWithActivePlan: () =>
      form.reset({
        ...unchangedDraft,
        items: mergePlanItems({
          baseItems,
          draftItems: items,
          latestItems: unchangedDraft.items,
        }),
      }),
  };
};
