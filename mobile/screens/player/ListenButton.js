import {useTranslation} from 'react-i18next';

import IconButton from '../../components/IconButton';
import {useAutomaticSpeech, useSpeech} from '../../src/hooks/useSpeech';

/** Reads `text` aloud on a tap. With `isAutomatic` it also does so whenever `text` changes. */
const ListenButton = ({text, isAutomatic = false}) => {
  const {t} = useTranslation();
  const speak = useSpeech();
  useAutomaticSpeech(text, isAutomatic);

  return (
    <IconButton
      variant="tonal"
      icon="volume-high"
      label={t('player.listen')}
      onPress={() => speak(text)}
    />
  );
};

export default ListenButton;
