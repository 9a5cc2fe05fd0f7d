import {useTranslation} from 'react-i18next';

import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Dialog from '../../../../components/Dialog';
import {Column} from '../../../../components/layout';
import {useCatalogue} from '../../../../src/hooks/catalogue';
import {useTherapists} from '../../../../src/hooks/therapists';
import {useFormat} from '../../../../src/locales/useFormat';
import {isSelfReportedMetric} from '../../../../src/therapy/metrics';
import DetailRow from '../DetailRow';
import Note from '../Note';

const MAX_RATINGS = {effort: 5, pain: 10, mood: 5};

const Section = ({title, children}) => (
  <Column gap={6}>
    <AppText variant="label" role="heading">
      {title}
    </AppText>
    {children}
  </Column>
);

const SessionFacts = ({session}) => {
  const {t} = useTranslation();
  const {formatClock} = useFormat();
  const {data: therapists = []} = useTherapists();
  const supervisor = therapists.find(({id}) => id === session.supervisedBy);
  const facts = {
    duration: t('common.minutesShort', {
      minutes: formatClock(session.durationSec),
    }),
    level: session.level,
    device: t(`catalogue.devices.${session.device}`),
    supervisor: session.supervised
      ? (supervisor?.displayName ?? t('patientDetail.session.supervised'))
      : t('patientDetail.session.unsupervised'),
  };

  return (
    <Column gap={6}>
      {Object.entries(facts).map(([name, value]) => (
        <DetailRow
          key={name}
          label={t(`patientDetail.session.${name}`)}
          value={value}
        />
      ))}
    </Column>
  );
};

const SessionDialog = ({session, onClose}) => {
  const {t} = useTranslation();
  const {formatDate, formatMetric, formatTime} = useFormat();
  const exercise = useCatalogue()[session.exerciseId];
  const metricNames = exercise.metrics.filter(name => name in session.metrics);
  const reportedNames = metricNames.filter(name =>
    isSelfReportedMetric(exercise, name),
  );
  const measuredNames = metricNames.filter(
    name => !reportedNames.includes(name),
  );

  const renderMetric = name => (
    <DetailRow
      key={name}
      label={t(`catalogue.metrics.${name}`)}
      value={formatMetric(name, session.metrics[name])}
    />
  );
  const renderRating = ([name, max]) => (
    <DetailRow
      key={name}
      label={t(`patientDetail.session.${name}`)}
      value={
        session[name] === null
          ? t('patientDetail.session.skipped')
          : t('patientDetail.session.rating', {value: session[name], max})
      }
    />
  );

  return (
    <Dialog
      title={t(`catalogue.titles.${exercise.id}`)}
      message={`${formatDate(session.startedAt)}, ${formatTime(session.startedAt)}`}
      onClose={onClose}>
      <SessionFacts session={session} />
      {measuredNames.length > 0 && (
        <Section title={t('patientDetail.session.measured')}>
          {measuredNames.map(renderMetric)}
        </Section>
      )}
      <Section title={t('patientDetail.selfReported')}>
        {reportedNames.map(renderMetric)}
        {Object.entries(MAX_RATINGS).map(renderRating)}
      </Section>
      {session.therapistNote !== '' && (
        <Section title={t('patientDetail.session.note')}>
          <Note text={session.therapistNote} />
        </Section>
      )}
      <Button variant="tonal" label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
};

export default SessionDialog;
