import {useCallback, useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {LANGUAGES} from '../locales';

// A screen unmounts after its transition, when the next one may be speaking.
let lastSpeakerId = null;

/** Returns `speak(text)` for the current language. Its speech stops on unmount. */
export const useSpeech = () => {
  const {speech} = useServices();
  const {t, i18n} = useTranslation();
  const showToast = useToast();
  const speakerId = useId();

  useEffect(
    () => () => {
      if (lastSpeakerId === speakerId) {
        speech.stop();
      }
    },
    [speech, speakerId],
  );

  return useCallback(
    text => {
      lastSpeakerId = speakerId;
      return speech
        .speak(text, LANGUAGES[i18n.language].tag)
        .catch(() => showToast(t('errors.speech_unavailable')));
    },
    [speech, speakerId, i18n, showToast, t],
  );
};

/** Speaks `text` on mount and whenever it changes, if `isEnabled`. */
export const useAutomaticSpeech = (text, isEnabled) => {
  const speak = useSpeech();
  useEffect(() => {
    if (isEnabled) {
      speak(text);
    }
  }, [isEnabled, speak, text]);
};
