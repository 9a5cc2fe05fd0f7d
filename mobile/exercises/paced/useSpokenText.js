import {useEffect} from 'react';

import {useSpeech} from '../../src/hooks/useSpeech';

/** Speaks `text` whenever it changes, while `isSpoken`. */
export const useSpokenText = (text, isSpoken) => {
  const speak = useSpeech();
  useEffect(() => {
    if (isSpoken) {
      speak(text);
    }
  }, [isSpoken, speak, text]);
};
