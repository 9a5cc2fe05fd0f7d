import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import DomainCard from './DomainCard';
import Button from '../../../components/Button';
import ErrorBanner from '../../../components/ErrorBanner';
import ProgressBar from '../../../components/ProgressBar';
import Screen from '../../../components/Screen';
import ScreenHeader from '../../../components/ScreenHeader';
import {
  useAssessments,
  useSubmitAssessment,
} from '../../../src/hooks/assessments';
import {useDraftAutosave} from '../../../src/hooks/drafts';
import {findLatestScore, listDomains} from '../../../src/therapy/domains';

const omitEmptyValues = values =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([, value]) => value !== null && value !== '',
    ),
  );

const AssessmentForm = ({patient, draftName, draft, onSaved, onBack}) => {
  const {t} = useTranslation();
  const {data: earlierAssessments = []} = useAssessments(patient.id);
  const submitAssessment = useSubmitAssessment(patient.id);
  const form = useForm({
    defaultValues: draft ?? {patientId: patient.id, scores: {}, notes: {}},
  });
  const {hasSaveFailed, removeDraft} = useDraftAutosave(draftName, form);
  const domains = listDomains(patient.disciplines);
  const [openDomain, setOpenDomain] = useState(domains[0]);
  const {scores, notes} = form.watch();
  const scoredCount = Object.keys(omitEmptyValues(scores)).length;

  // A retry keeps the id. Changed content gets a new one, or the server would ignore the change.
  const changeValue = (name, value) => {
    form.setValue('id', createUuid());
    form.setValue(name, value);
  };

  const submitForm = form.handleSubmit(values =>
    submitAssessment.mutate(
      {
        id: values.id,
        scores: omitEmptyValues(values.scores),
        notes: omitEmptyValues(values.notes),
      },
      {onSuccess: () => removeDraft(onSaved)},
    ),
  );

  const header = (
    <>
      <ScreenHeader
        title={t('assessment.title')}
        subtitle={t('assessment.subtitle', {
          name: patient.displayName,
          scoredCount,
          total: domains.length,
        })}
        onBack={onBack}
      />
      <ProgressBar progress={scoredCount / domains.length} />
    </>
  );
  const footer = (
    <>
      <ErrorBanner
        error={
          submitAssessment.error ?? (hasSaveFailed && {code: 'save_failed'})
        }
      />
      <Button
        label={t('assessment.submit')}
        disabled={scoredCount === 0}
        isLoading={submitAssessment.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      {domains.map(domain => (
        <DomainCard
          key={domain}
          domain={domain}
          score={scores[domain] ?? null}
          note={notes[domain]}
          previous={findLatestScore(earlierAssessments, domain)}
          isOpen={domain === openDomain}
          onOpen={() => setOpenDomain(domain)}
          onScoreChange={score => changeValue(`scores.${domain}`, score)}
          onNoteChange={note => changeValue(`notes.${domain}`, note)}
        />
      ))}
    </Screen>
  );
};

export default AssessmentForm;
