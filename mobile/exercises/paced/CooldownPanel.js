import {useTranslation} from 'react-i18next';

import SpokenPrompt from './SpokenPrompt';
import {Column} from '../../components/layout';
import PictureTile from '../../components/PictureTile';

const CooldownPanel = ({isSpoken}) => {
  const {t} = useTranslation();
  return (
    <Column isCentered>
      <PictureTile name="herb" tone="motor" size={80} isRound />
      <SpokenPrompt text={t('paced.cooldown')} isSpoken={isSpoken} />
    </Column>
  );
};

export default CooldownPanel;
