import {useTranslation} from 'react-i18next';

import SummaryView from './summary/SummaryView';
import UploadStatus from './summary/UploadStatus';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import {useTherapyRecord, useToday} from '../../src/hooks/therapyRecord';
import {
  convertToMinutes,
  findPreviousSession,
} from '../../src/therapy/sessions';

const SummaryScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {session} = route.params;
  const {sessions} = useTherapyRecord();
  const {doneSec, remainingSec} = useToday();
  const totalSec = doneSec + remainingSec;
  const minutesText = t('player.summary.minutes', {
    done: convertToMinutes(doneSec),
    count: convertToMinutes(totalSec),
  });

  return (
    <SummaryView
      session={session}
      previousSession={findPreviousSession(sessions, session)}
      footer={
        <Button
          icon="sunny"
          label={t('player.summary.close')}
          onPress={() => navigation.popToTop()}
        />
      }>
      <Card>
        <ListRow title={t('common.tabs.today')} subtitle={minutesText} />
        <ProgressBar progress={totalSec && doneSec / totalSec} />
      </Card>
      <UploadStatus sessionId={session.id} />
    </SummaryView>
  );
};

export default SummaryScreen;
