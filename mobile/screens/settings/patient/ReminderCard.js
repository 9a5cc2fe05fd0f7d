import {useTranslation} from 'react-i18next';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import DateField from '../../../components/fields/DateField';
import SwitchField from '../../../components/fields/SwitchField';
import {usePreferences} from '../../../src/context/DeviceContext';
import {useUpdatePreferences} from '../../../src/hooks/preferences';
import {
  useIsReminderBlocked,
  useOpenNotificationSettings,
} from '../../../src/hooks/reminders';

const ReminderCard = () => {
  const {t} = useTranslation();
  const {isReminderEnabled, reminderTime} = usePreferences();
  const {mutate: updatePreferences, error} = useUpdatePreferences();
  const isBlocked = useIsReminderBlocked();
  const openNotificationSettings = useOpenNotificationSettings();

  return (
    <Card>
      <SwitchField
        label={t('reminders.enable')}
        hint={t('reminders.enableHint')}
        value={isReminderEnabled}
        onChange={value => updatePreferences({isReminderEnabled: value})}
      />
      {isReminderEnabled && (
        <DateField
          mode="time"
          label={t('reminders.time')}
          value={reminderTime}
          onChange={value => updatePreferences({reminderTime: value})}
        />
      )}
      {isBlocked && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('reminders.blocked.title')}
          message={t('reminders.blocked.message')}
          onPress={openNotificationSettings}
        />
      )}
      <ErrorBanner error={error} />
    </Card>
  );
};

export default ReminderCard;
