import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import {useIsReminderBannerDue} from '../../../src/hooks/reminders';

/** Replaces today's notification when the system denies notifications. */
const ReminderBanner = () => {
  const {t} = useTranslation();
  return (
    useIsReminderBannerDue() && (
      <Banner
        tone="warning"
        icon="alarm"
        title={t('reminders.notification.body')}
      />
    )
  );
};

export default ReminderBanner;
