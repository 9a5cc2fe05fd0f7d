import {useEffect} from 'react';

import {useServices} from '../../src/context/ServicesContext';
import {useSpeech} from '../../src/hooks/useSpeech';

/**
 * Returns `speak(text)`. With aphasia support, `text` is spoken whenever it
 * changes, unless it is null. Such a change, or a pause, stops any speech.
 */
export const useNarration = (text, {profile, isPaused}) => {
  const {speech} = useServices();
  const speak = useSpeech();
  const {aphasiaSupport} = profile;

  useEffect(() => {
    if (isPaused || text === null) {
      return;
    }
    if (aphasiaSupport) {
      speak(text);
    }
    return () => {
      speech.stop();
    };
  }, [text, aphasiaSupport, isPaused, speak, speech]);

  return speak;
};
