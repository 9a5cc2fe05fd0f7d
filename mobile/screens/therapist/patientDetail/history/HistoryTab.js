import {useTranslation} from 'react-i18next';

import AppText from '../../../../components/AppText';
import Card from '../../../../components/Card';
import EmptyState from '../../../../components/EmptyState';
import {Column} from '../../../../components/layout';
import ListRow from '../../../../components/ListRow';
import PagedList from '../../../../components/PagedList';
import PictureTile from '../../../../components/PictureTile';
import {usePatientHistory} from '../../../../src/hooks/patientHistory';
import {useFormat} from '../../../../src/locales/useFormat';
import PlanChanges from '../../plan/PlanChanges';
import Note from '../Note';

const EventCard = ({event, picture, tone, title, children}) => {
  const {formatDate, formatTime} = useFormat();
  const {authorName, occurredAt} = event;
  return (
    <Card role="group" aria-label={title}>
      <ListRow
        leading={<PictureTile name={picture} tone={tone} size={44} />}
        title={title}
        titleVariant="heading"
        subtitle={`${authorName} · ${formatDate(occurredAt)}, ${formatTime(occurredAt)}`}
      />
      <Column gap={6}>{children}</Column>
    </Card>
  );
};

const PlanEvent = ({event}) => {
  const {t} = useTranslation();
  const {version, items} = event.plan;
  return (
    <EventCard
      event={event}
      picture="clipboard"
      tone="primary"
      title={t('plan.versionTitle', {version})}>
      <PlanChanges baseItems={event.baseItems} items={items} />
    </EventCard>
  );
};

const AlertEvent = ({event}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const {pain, exerciseId, localDate, note} = event.alert;
  return (
    <EventCard
      event={event}
      picture="adhesive-bandage"
      tone="error"
      title={t('patientDetail.history.alertTitle')}>
      <AppText>
        {t('patientDetail.history.alertMessage', {
          pain,
          exercise: t(`catalogue.titles.${exerciseId}`),
          date: formatShortDate(localDate),
        })}
      </AppText>
      <Note text={note} />
    </EventCard>
  );
};

const HistoryTab = ({patient}) => {
  const {t} = useTranslation();
  return (
    <PagedList
      query={usePatientHistory(patient.id)}
      renderRow={event =>
        event.plan ? <PlanEvent event={event} /> : <AlertEvent event={event} />
      }
      emptyState={
        <EmptyState
          picture="card-index-dividers"
          title={t('patientDetail.history.emptyTitle')}
          message={t('patientDetail.history.emptyMessage')}
        />
      }
    />
  );
};

export default HistoryTab;
