import Speech from '@mhpdev/react-native-speech';

export const speech = {
  /** Speaks `text` in the BCP 47 `languageTag`, replacing current speech. */
  speak: async (text, languageTag) => {
    await Speech.stop();
    await Speech.speak(text, {language: languageTag});
  },
  stop: () => Speech.stop(),
};
