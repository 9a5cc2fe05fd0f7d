import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import ErrorBanner from '../../../components/ErrorBanner';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {useToast} from '../../../src/context/ToastContext';
import {usePublishPlan} from '../../../src/hooks/plans';
import {usePlanDraft} from '../../../src/hooks/usePlanDraft';
import PrecautionsBanner from '../PrecautionsBanner';
import ConflictCard from './ConflictCard';
import DiscardDraftButton from './DiscardDraftButton';
import ExercisePicker from './ExercisePicker';
import PlanItemEditor from './PlanItemEditor';
import PlanItemRow from './PlanItemRow';
import PlanTotals from './PlanTotals';
import PublishButton from './PublishButton';

const PlanEditor = ({patient, activePlan, draftName, storedDraft, onClose}) => {
  const {t} = useTranslation();
  const showToast = useToast();
  const draft = usePlanDraft({
    patientId: patient.id,
    activePlan,
    draftName,
    storedDraft,
  });
  const publication = usePublishPlan(patient.id);
  const [openExerciseId, setOpenExerciseId] = useState(
    draft.items[0]?.exerciseId,
  );
  const [isPicking, setIsPicking] = useState(false);

  const addExercises = exercises => {
    draft.addExercises(exercises);
    setOpenExerciseId(exercises[0].id);
    setIsPicking(false);
  };

  const publishDraft = () =>
    publication.mutate(draft, {
      onSuccess: ({version}) => {
        showToast(t('plan.published', {version}));
        draft.removeDraft(onClose);
      },
    });

  if (isPicking) {
    const excludedIds = draft.items.map(item => item.exerciseId);
    return (
      <ExercisePicker
        patient={patient}
        excludedIds={excludedIds}
        onAdd={addExercises}
        onClose={() => setIsPicking(false)}
      />
    );
  }

  // The editor's own publication also outdates the draft, just before it closes.
  const hasConflict =
    draft.isOutdated && !publication.isPending && !publication.isSuccess;
  const isDraftSaved = draft.hasChanges && !draft.hasSaveFailed;
  const renderAddButton = variant => (
    <Button
      variant={variant}
      icon="add"
      label={t('plan.addFromLibrary')}
      onPress={() => setIsPicking(true)}
    />
  );
  const header = (
    <ScreenHeader
      title={t(activePlan ? 'plan.edit' : 'plan.create')}
      subtitle={
        isDraftSaved
          ? t('plan.draftSaved', {name: patient.displayName})
          : patient.displayName
      }
      onBack={onClose}>
      {draft.hasChanges && (
        <DiscardDraftButton onDiscard={draft.discardChanges} />
      )}
    </ScreenHeader>
  );
  // ConflictCard explains a stale version.
  const publishError =
    publication.error?.code === 'stale_plan' ? null : publication.error;
  const footer = hasConflict ? (
    <Button
      icon="git-merge-outline"
      label={t('plan.conflict.merge')}
      onPress={draft.mergeWithActivePlan}
    />
  ) : (
    <>
      <ErrorBanner
        error={publishError ?? (draft.hasSaveFailed && {code: 'save_failed'})}
      />
      <PublishButton
        patientId={patient.id}
        label={t('plan.publish', {version: draft.baseVersion + 1})}
        disabled={!draft.hasChanges}
        isLoading={publication.isPending}
        onPublish={publishDraft}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {hasConflict && (
        <ConflictCard baseItems={draft.baseItems} activePlan={activePlan} />
      )}
      <PrecautionsBanner patient={patient} />
      {draft.items.length > 0 ? (
        <PlanTotals items={draft.items} baseItems={draft.baseItems} />
      ) : (
        <EmptyState
          picture="clipboard"
          title={t('plan.empty.title')}
          message={t('plan.empty.message')}>
          {renderAddButton('primary')}
        </EmptyState>
      )}
      {draft.items.map(item =>
        item.exerciseId === openExerciseId ? (
          <PlanItemEditor
            key={item.exerciseId}
            item={item}
            onChange={changes => draft.updateItem(item.exerciseId, changes)}
            onRemove={() => draft.removeItem(item.exerciseId)}
          />
        ) : (
          <Card
            key={item.exerciseId}
            aria-expanded={false}
            onPress={() => setOpenExerciseId(item.exerciseId)}>
            <PlanItemRow item={item} />
          </Card>
        ),
      )}
      {draft.items.length > 0 && renderAddButton('tonal')}
    </Screen>
  );
};

export default PlanEditor;
