import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import Button from '../../../components/Button';
import ConfirmDialog from '../../../components/ConfirmDialog';

/** "Do on headset", if `planItem` allows it. It first asks for any assistance that the item requires. */
const HeadsetButton = ({planItem, onStart}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (planItem.device === 'tablet') {
    return null;
  }
  const isAlternative = planItem.device === 'either';

  const confirmAssistance = () => {
    setIsConfirming(false);
    onStart();
  };

  return (
    <>
      <Button
        variant={isAlternative ? 'tonal' : 'primary'}
        isSecondary={isAlternative}
        icon="glasses-outline"
        label={t('headsets.start')}
        onPress={() =>
          planItem.requiresAssistance ? setIsConfirming(true) : onStart()
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('headsets.assistanceQuestion')}
          message={t('player.instructions.assistance')}
          confirmLabel={t('player.instructions.confirmAssistance')}
          onConfirm={confirmAssistance}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default HeadsetButton;
