import {Platform} from 'react-native';

// 90% of normal speed, which is 1 on Android and 0.5 on iOS. The library's default is 0.5 on both.
const SPEECH_RATE = Platform.select({android: 0.9, ios: 0.45});
const IDLE_POLL_INTERVAL_MS = 20;
const IDLE_TIMEOUT_MS = 1000;

/** `engine` is the default export of @mhpdev/react-native-speech. */
export const createSpeech = engine => {
  let lastRequestId = 0;

  // Android stays busy for a moment after a stop, and never starts text that is queued meanwhile.
  const waitUntilIdle = async () => {
    const deadlineMs = performance.now() + IDLE_TIMEOUT_MS;
    while ((await engine.isSpeaking()) && performance.now() < deadlineMs) {
      await new Promise(resolve => setTimeout(resolve, IDLE_POLL_INTERVAL_MS));
    }
  };

  return {
    /** Speaks `text` in the BCP 47 `languageTag`, replacing current speech. */
    speak: async (text, languageTag) => {
      const requestId = ++lastRequestId;
      await engine.stop();
      await waitUntilIdle();
      if (requestId === lastRequestId) {
        await engine.speak(text, {
          language: languageTag,
          rate: SPEECH_RATE,
          // A patient with aphasia needs the instructions in iOS's silent mode too.
          silentMode: 'ignore',
        });
      }
    },
    stop: () => {
      lastRequestId += 1;
      return engine.stop();
    },
  };
};
