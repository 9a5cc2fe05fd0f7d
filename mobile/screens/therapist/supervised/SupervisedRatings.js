import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import NoteView from './NoteView';
import PatientAppearance from './PatientAppearance';
import Button from '../../../components/Button';
import {useBackAction} from '../../../src/hooks/useBackAction';
import {useSupervisedRecord} from '../../../src/hooks/useSupervisedRecord';
import {findPreviousSession, isLongEnough} from '../../../src/therapy/sessions';
import RatingsView from '../../player/ratings/RatingsView';
import SummaryView from '../../player/summary/SummaryView';

const SupervisedSummary = ({session, onClose}) => {
  const {t} = useTranslation();
  const {sessions} = useSupervisedRecord(session.patientId, session.exerciseId);
  useBackAction(onClose);

  return (
    <SummaryView
      session={session}
      previousSession={findPreviousSession(sessions, session)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    />
  );
};

/** Takes the therapist's note and the patient's ratings for `draft`, then shows the Summary. */
const SupervisedRatings = ({profile, draft, isPainful, onClose}) => {
  // Under 30 s there is no session to hold a note.
  const [therapistNote, setTherapistNote] = useState(
    isLongEnough(draft) ? null : '',
  );
  const [session, setSession] = useState(null);

  if (therapistNote === null) {
    return <NoteView draft={draft} onSubmit={setTherapistNote} />;
  }
  return (
    <PatientAppearance profile={profile}>
      {session ? (
        <SupervisedSummary session={session} onClose={onClose} />
      ) : (
        <RatingsView
          draft={{...draft, therapistNote}}
          profile={profile}
          isPainful={isPainful}
          onSaved={isLongEnough(draft) ? setSession : onClose}
        />
      )}
    </PatientAppearance>
  );
};

export default SupervisedRatings;
