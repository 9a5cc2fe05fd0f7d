import {useTranslation} from 'react-i18next';

import SessionRow from './SessionRow';
import EmptyState from '../../../components/EmptyState';
import PagedList from '../../../components/PagedList';
import {useSessions} from '../../../src/hooks/sessions';

const SessionsTab = ({patient}) => {
  const {t} = useTranslation();
  return (
    <PagedList
      query={useSessions(patient.id)}
      renderRow={session => <SessionRow session={session} />}
      emptyState={
        <EmptyState
          picture="stopwatch"
          title={t('patientDetail.sessions.emptyTitle')}
          message={t('patientDetail.sessions.emptyMessage')}
        />
      }
    />
  );
};

export default SessionsTab;
