import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';

import DeletionRequest from './DeletionRequest';
import Card from '../../../components/Card';
import ErrorBanner from '../../../components/ErrorBanner';
import SwitchField from '../../../components/fields/SwitchField';
import {usePreferences} from '../../../src/context/DeviceContext';
import {useUpdatePreferences} from '../../../src/hooks/preferences';

const PrivacyCard = () => {
  const {t} = useTranslation();
  const {isPinRequired} = usePreferences();
  const {mutate: updatePreferences, error} = useUpdatePreferences();

  return (
    <Card>
      <SwitchField
        label={t('patientSettings.pin.label')}
        hint={t(
          isPinRequired
            ? 'patientSettings.pin.required'
            : 'patientSettings.pin.notRequired',
        )}
        value={isPinRequired}
        onChange={value => updatePreferences({isPinRequired: value})}
      />
      <ErrorBanner error={error} />
      <Divider />
      <DeletionRequest />
    </Card>
  );
};

export default PrivacyCard;
