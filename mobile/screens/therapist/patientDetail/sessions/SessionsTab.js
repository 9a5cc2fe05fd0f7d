import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import SessionDialog from './SessionDialog';
import SessionRow from './SessionRow';
import EmptyState from '../../../../components/EmptyState';
import PagedList from '../../../../components/PagedList';
import {useSessions} from '../../../../src/hooks/sessions';

const SessionsTab = ({patient, columnCount}) => {
  const {t} = useTranslation();
  const [openSession, setOpenSession] = useState(null);

  return (
    <>
      <PagedList
        query={useSessions(patient.id)}
        extraData={columnCount}
        renderRow={session => (
          <SessionRow
            session={session}
            isSingleLine={columnCount > 1}
            onPress={() => setOpenSession(session)}
          />
        )}
        emptyState={
          <EmptyState
            picture="stopwatch"
            title={t('patientDetail.sessions.emptyTitle')}
            message={t('patientDetail.sessions.emptyMessage')}
          />
        }
      />
      {openSession && (
        <SessionDialog
          session={openSession}
          onClose={() => setOpenSession(null)}
        />
      )}
    </>
  );
};

export default SessionsTab;
