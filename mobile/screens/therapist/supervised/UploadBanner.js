import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import {useUploadStatus} from '../../../src/hooks/useUploadStatus';

/** Says how many supervised sessions are still only on this device. */
const UploadBanner = () => {
  const {t} = useTranslation();
  const {pendingCount, rejectedCount, retryUploads} = useUploadStatus();
  const count = pendingCount + rejectedCount;

  return (
    count > 0 && (
      <Banner
        tone={rejectedCount > 0 ? 'warning' : 'information'}
        icon="cloud-upload-outline"
        title={t('supervised.uploads.title', {count})}
        message={t(
          rejectedCount > 0
            ? 'supervised.uploads.rejected'
            : 'supervised.uploads.pending',
        )}
        actionLabel={t('common.retry')}
        onPress={retryUploads}
      />
    )
  );
};

export default UploadBanner;
