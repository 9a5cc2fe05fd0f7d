import {useTranslation} from 'react-i18next';

import SpokenPrompt from './SpokenPrompt';
import {Column} from '../../components/layout';
import PictureTile from '../../components/PictureTile';

const CooldownPanel = ({narration}) => {
  const {t} = useTranslation();
  return (
    <Column isCentered>
      <PictureTile name="herb" tone="motor" size={80} isRound />
      <SpokenPrompt text={t('paced.cooldown')} narration={narration} />
    </Column>
  );
};

export default CooldownPanel;
