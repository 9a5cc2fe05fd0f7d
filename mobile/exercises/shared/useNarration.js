import {useEffect} from 'react';

import {useServices} from '../../src/context/ServicesContext';
import {useSpeech} from '../../src/hooks/useSpeech';

/**
 * Returns `speakText(text)`. With aphasia support, `text` is spoken whenever it
 * changes, unless it is null. Such a change, or a pause, stops any speech.
 */
export const useNarration = (text, {profile, isPaused}) => {
  const {speech} = useServices();
  const speakText = useSpeech();
  const {aphasiaSupport} = profile;

  useEffect(() => {
    if (isPaused || text === null) {
      return;
    }
    if (aphasiaSupport) {
      speakText(text);
    }
    return () => {
      speech.stop();
    };
  }, [text, aphasiaSupport, isPaused, speakText, speech]);

  return speakText;
};
