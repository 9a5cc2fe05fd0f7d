import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import {useIsOnline} from '../../../src/context/SyncContext';
import {useTherapyRecordQuery} from '../../../src/hooks/therapyRecord';
import {useUploadStatus} from '../../../src/hooks/useUploadStatus';

/** Says when the device is offline or holds sessions that the server lacks. */
const SyncBanner = () => {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {isError} = useTherapyRecordQuery();
  const {pendingCount, rejectedCount, retryUploads} = useUploadStatus();

  if (rejectedCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="alert-circle-outline"
        message={t('today.sync.rejected', {count: rejectedCount})}
        onPress={retryUploads}
      />
    );
  }
  if (!isOnline || isError) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t(isOnline ? 'today.sync.unreachable' : 'today.sync.offline')}
      />
    );
  }
  return (
    pendingCount > 0 && (
      <Banner
        icon="cloud-upload-outline"
        message={t('today.sync.pending', {count: pendingCount})}
      />
    )
  );
};

export default SyncBanner;
