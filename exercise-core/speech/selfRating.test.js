import {
  isPrematureRating,
  pickItem,
  pictureNaming,
  readAloud,
} from '../index.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';
import {
  computeResultMetrics,
  simulateMetrics,
  simulateTally,
} from './testing/simulation.js';

const LANGUAGES = ['en', 'de', 'es'];

const buildResult = fields => ({
  text: 'teapot',
  rating: 'saidIt',
  responseMs: 20000,
  cueCount: 0,
  ...fields,
});

/** Gets each character right 94% of the time, and takes a cue after an error. */
const playHaltingTrial = ({item: {text}, random}) =>
  random() < 0.94 ** text.length
    ? [buildResult({text})]
    : [buildResult({text, rating: 'almost', cueCount: 1})];

const playRandomTrial = ({item: {text}, random}) => [
  buildResult({text, rating: pickItem(random, ['notYet', 'almost', 'saidIt'])}),
];

describe('isPrematureRating', () => {
  it('accepts a short word after 1 s', () => {
    expect(isPrematureRating({text: 'tea', responseMs: 1000})).toBe(false);
  });

  it('rejects a sentence after 1 s', () => {
    expect(
      isPrematureRating({text: 'The bus leaves at ten.', responseMs: 1000}),
    ).toBe(true);
  });
});

describe.each([
  ['read-aloud', readAloud],
  ['picture-naming', pictureNaming],
])('%s', (exerciseId, rules) => {
  const raiseThreshold = getRaiseThreshold(exerciseId);

  it.each(LANGUAGES)(
    'lets a slow, halting speaker reach the raise threshold at level 1 in %s',
    language => {
      const {score} = simulateMetrics(rules, {
        playTrial: playHaltingTrial,
        language,
      });

      expect(score).toBeGreaterThanOrEqual(raiseThreshold);
    },
  );

  it.each(LANGUAGES)(
    'scores a slow, halting speaker below the raise threshold at level 10 in %s',
    language => {
      const {score} = simulateMetrics(rules, {
        playTrial: playHaltingTrial,
        language,
        level: 10,
      });

      expect(score).toBeLessThan(raiseThreshold);
    },
  );

  it('scores slow random ratings below the raise threshold', () => {
    const {score} = simulateMetrics(rules, {playTrial: playRandomTrial});

    expect(score).toBeLessThan(raiseThreshold);
  });

  it('scores below the raise threshold when every item needs a cue', () => {
    const {score} = computeResultMetrics(rules, [buildResult({cueCount: 1})]);

    expect(score).toBeLessThan(raiseThreshold);
  });

  it('counts a premature rating against the score and not as a repetition', () => {
    const results = [buildResult({responseMs: 400}), buildResult()];

    expect(computeResultMetrics(rules, results)).toMatchObject({
      score: 50,
      repetitionCount: 1,
    });
  });

  it('scores doing nothing 0 and omits the other metrics', () => {
    expect(computeResultMetrics(rules, [])).toEqual({
      score: 0,
      repetitionCount: 0,
    });
  });

  it('records the metrics that the catalogue lists', () => {
    const metrics = computeResultMetrics(rules, [buildResult()]);

    expect(Object.keys(metrics)).toEqual(getCatalogueEntry(exerciseId).metrics);
  });

  it.each(listLevels(exerciseId).slice(1))(
    'has another pool at level %i than below',
    level => {
      expect(rules.getPool({language: 'en', level})).not.toEqual(
        rules.getPool({language: 'en', level: level - 1}),
      );
    },
  );

  it('keeps the tally under 200 bytes over 3,600 trials', () => {
    const tally = simulateTally(rules, {
      playTrial: playHaltingTrial,
      trialCount: 3600,
    });

    expect(JSON.stringify(tally).length).toBeLessThan(200);
  });
});

describe('readAloud.computeMetrics', () => {
  it('counts "almost" as half in the self-score', () => {
    const results = [buildResult(), buildResult({rating: 'almost'})];

    expect(computeResultMetrics(readAloud, results).selfScorePercent).toBe(75);
  });

  it('lowers the score but not the self-score for a prompt listened to', () => {
    expect(
      computeResultMetrics(readAloud, [buildResult({cueCount: 1})]),
    ).toMatchObject({
      score: 70,
      selfScorePercent: 100,
      listenedPromptCount: 1,
    });
  });
});

describe('pictureNaming.computeMetrics', () => {
  const results = [
    buildResult(),
    buildResult({rating: 'almost'}),
    buildResult({cueCount: 2}),
    buildResult({cueCount: 3}),
  ];

  it('counts only "said it" without a cue as an uncued naming', () => {
    expect(
      computeResultMetrics(pictureNaming, results).uncuedNamingPercent,
    ).toBe(25);
  });

  it('gives no credit for "almost" after a cue', () => {
    const result = buildResult({rating: 'almost', cueCount: 1});

    expect(computeResultMetrics(pictureNaming, [result]).score).toBe(0);
  });

  it('averages the cues over all pictures', () => {
    expect(computeResultMetrics(pictureNaming, results).meanCueCount).toBe(
      1.25,
    );
  });
});
