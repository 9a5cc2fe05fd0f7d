import {createSpeech} from './speech';

jest.useFakeTimers();

/** Like Android's engine, it is busy for `stopDelayMs` after a stop and drops text meanwhile. */
const createFakeEngine = ({stopDelayMs = 0} = {}) => {
  const spokenTexts = [];
  let idleAtMs = 0;
  const isBusy = () => performance.now() < idleAtMs;
  return {
    spokenTexts,
    isSpeaking: async () => isBusy(),
    stop: async () => {
      idleAtMs = performance.now() + stopDelayMs;
    },
    speak: async text => {
      if (!isBusy()) {
        spokenTexts.push(text);
      }
    },
  };
};

it('speaks once the engine has stopped', async () => {
  const engine = createFakeEngine({stopDelayMs: 100});

  createSpeech(engine).speak('Lift', 'en-GB');
  await jest.runAllTimersAsync();

  expect(engine.spokenTexts).toEqual(['Lift']);
});

it('speaks only the last of two overlapping texts', async () => {
  const engine = createFakeEngine();
  const speech = createSpeech(engine);

  await Promise.all([
    speech.speak('Lift', 'en-GB'),
    speech.speak('Hold', 'en-GB'),
  ]);

  expect(engine.spokenTexts).toEqual(['Hold']);
});

it('discards a text that is stopped before it starts', async () => {
  const engine = createFakeEngine();
  const speech = createSpeech(engine);

  await Promise.all([speech.speak('Lift', 'en-GB'), speech.stop()]);

  expect(engine.spokenTexts).toEqual([]);
});
