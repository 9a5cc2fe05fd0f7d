import {
  createPacedSet,
  kneeExtension,
  mirrorTherapy,
  seatedMarching,
  sitToStand,
  tableSlides,
} from '../index.js';
import {
  getCatalogueEntry,
  getRaiseThreshold,
  listLevels,
} from '../testing/catalogue.js';

const MINUTE_MS = 60000;
const WEAK_PLAYER_ENDURANCE_MS = 35000;

const countWeakRepetitions = set =>
  Math.min(
    set.repetitionCount,
    Math.floor(WEAK_PLAYER_ENDURANCE_MS / set.repetitionMs),
  );
const countAllRepetitions = set => set.repetitionCount;

describe.each([
  ['table-slides', tableSlides],
  ['mirror-therapy', mirrorTherapy],
  ['seated-marching', seatedMarching],
  ['knee-extension', kneeExtension],
  ['sit-to-stand', sitToStand],
])('%s', (exerciseId, rules) => {
  const levels = listLevels(exerciseId);
  const raiseThreshold = getRaiseThreshold(exerciseId);

  const simulateTally = ({level, countRepetitions, durationMin = 10}) => {
    const parameters = rules.getLevelParameters(level);
    let tally = rules.createTally();
    let remainingMs = durationMin * MINUTE_MS;
    for (let setIndex = 0; ; setIndex += 1) {
      const set = createPacedSet(parameters, {setIndex, remainingMs});
      if (set.repetitionCount === 0) {
        return tally;
      }
      tally = rules.recordResult(tally, {
        pacedCount: set.repetitionCount,
        confirmedCount: countRepetitions(set),
      });
      remainingMs -= set.durationMs + parameters.restMs;
    }
  };
  const simulateMetrics = options =>
    rules.computeMetrics(simulateTally(options));

  it('lets a patient who tires quickly reach the raise threshold at level 1', () => {
    const {score} = simulateMetrics({
      level: 1,
      countRepetitions: countWeakRepetitions,
    });

    expect(score).toBeGreaterThanOrEqual(raiseThreshold);
  });

  it('scores a patient who tires quickly below the raise threshold at the top level', () => {
    const {score} = simulateMetrics({
      level: levels.at(-1),
      countRepetitions: countWeakRepetitions,
    });

    expect(score).toBeLessThan(raiseThreshold);
  });

  it('scores 100 when the end of the session shortens the only set', () => {
    const {score} = simulateMetrics({
      level: levels.at(-1),
      countRepetitions: countAllRepetitions,
      durationMin: 1,
    });

    expect(score).toBe(100);
  });

  it('scores doing nothing 0', () => {
    expect(rules.computeMetrics(rules.createTally()).score).toBe(0);
  });

  it('records the metrics that the catalogue lists', () => {
    const metrics = simulateMetrics({
      level: 1,
      countRepetitions: countAllRepetitions,
    });

    expect(Object.keys(metrics)).toEqual(getCatalogueEntry(exerciseId).metrics);
  });

  it('keeps the tally small over 60 minutes', () => {
    const tally = simulateTally({
      level: 1,
      countRepetitions: countAllRepetitions,
      durationMin: 60,
    });

    expect(JSON.stringify(tally).length).toBeLessThan(100);
  });

  it.each(levels.slice(1))('changes the parameters at level %i', level => {
    expect(rules.getLevelParameters(level)).not.toEqual(
      rules.getLevelParameters(level - 1),
    );
  });
});

it('counts the repetitions of a corrected set, but not the set', () => {
  const results = [
    {pacedCount: 5, confirmedCount: 5},
    {pacedCount: 5, confirmedCount: 3},
  ];

  const tally = results.reduce(
    tableSlides.recordResult,
    tableSlides.createTally(),
  );

  expect(tableSlides.computeMetrics(tally)).toEqual({
    score: 80,
    repetitionCount: 8,
    completedSetCount: 1,
  });
});
