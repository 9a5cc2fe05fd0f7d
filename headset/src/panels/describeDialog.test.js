import {describeDialog} from './describeDialog';
import {JOB_DIALOGS} from './jobDialogs';
import {buildJob} from '../../testing/jobs';

const UNRESOLVED_TEXT_PATTERN = /"[a-z]\w+\.[\w.-]+"|{{/;
const RESULT = {durationSec: 95, metrics: {score: 80, repetitionCount: 12}};

const describePhase = (phase, {job, result, ...clientState} = {}) =>
  describeDialog({
    delivery: 'pending',
    player: {
      job: buildJob({exerciseId: 'reach-and-drag', ...job}),
      getState: () => ({
        phase,
        elapsedSec: 95,
        roundIndex: 1,
        result: {...RESULT, ...result},
      }),
    },
    ...clientState,
  });

it.each(Object.keys(JOB_DIALOGS))(
  'resolves every text of the %s dialog',
  phase => {
    expect(JSON.stringify(describePhase(phase))).not.toMatch(
      UNRESOLVED_TEXT_PATTERN,
    );
  },
);

it("names the working hand in the patient's language", () => {
  const {steps} = describePhase('instructions', {
    job: {language: 'de', affectedSide: 'right'},
  });

  expect(steps[0]).toContain('der rechten Hand');
});

it('says that an unsent result is saved on the headset', () => {
  const {badges} = describePhase('finished', {isOffline: true});

  expect(badges[0].text).toBe('No connection. Saved on this headset.');
});

it('says that a result under 30 s is not saved', () => {
  const {message} = describePhase('finished', {result: {durationSec: 29}});

  expect(message).toContain('not saved');
});

it('asks for the pain rating after a short, painful exercise', () => {
  const {message} = describePhase('finished', {
    result: {durationSec: 5, isPainful: true},
  });

  expect(message).toContain('how much it hurts');
});
