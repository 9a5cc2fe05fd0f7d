import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';
import {LANGUAGES} from '../locales';

/** Returns `speak(text)` for the current language. Speech stops on unmount. */
export const useSpeech = () => {
  const {speech} = useServices();
  const {t, i18n} = useTranslation();
  const showToast = useToast();

  useEffect(
    () => () => {
      speech.stop();
    },
    [speech],
  );

  return useCallback(
    text =>
      speech
        .speak(text, LANGUAGES[i18n.language].tag)
        .catch(() => showToast(t('errors.speech_unavailable'))),
    [speech, i18n, showToast, t],
  );
};
