import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import ConfirmDialog from '../../../components/ConfirmDialog';
import IconButton from '../../../components/IconButton';

const DiscardDraftButton = ({onDiscard}) => {
  const {t} = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label={t('plan.discard.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('common.discard.title')}
          message={t('plan.discard.message')}
          confirmLabel={t('common.discard.action')}
          cancelLabel={t('common.discard.keep')}
          isDestructive
          onConfirm={onDiscard}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

export default DiscardDraftButton;
