import {useTranslation} from 'react-i18next';

import Banner from './Banner';
import {useFormat} from '../src/locales/useFormat';

/** Says that `query` shows its cached data because the last refresh failed. */
const StaleDataBanner = ({query}) => {
  const {t} = useTranslation();
  const {formatShortDate, formatTime} = useFormat();
  if (!query.isError || query.data === undefined) {
    return null;
  }
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.stale.title')}
      message={t('common.stale.message', {
        date: formatShortDate(query.dataUpdatedAt),
        time: formatTime(query.dataUpdatedAt),
      })}
      actionLabel={t('common.retry')}
      onPress={() => query.refetch()}
    />
  );
};

export default StaleDataBanner;
