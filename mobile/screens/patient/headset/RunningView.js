import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import StatusScreen from './StatusScreen';
import SymbolCard from './SymbolCard';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';

/** Back leaves the job running. Only the confirmed cancellation ends it. */
const RunningView = ({job, cancelJob, onClose, ...screenProps}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <StatusScreen
      {...screenProps}
      tone="success"
      title={t('headsets.job.running.title')}
      message={t('headsets.job.running.message')}
      onBack={onClose}>
      <Badge tone="success" icon="checkmark-circle" label={job.headsetLabel} />
      <SymbolCard symbol={job.symbol} />
      <Button
        variant="text"
        label={t('headsets.job.stop.label')}
        onPress={() => {
          cancelJob.reset();
          setIsConfirming(true);
        }}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('headsets.job.stop.title')}
          message={t('headsets.job.stop.message')}
          confirmLabel={t('headsets.job.stop.confirm')}
          cancelLabel={t('headsets.job.stop.dismiss')}
          mutation={cancelJob}
          onConfirm={() => cancelJob.mutate(job, {onSuccess: () => onClose()})}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </StatusScreen>
  );
};

export default RunningView;
