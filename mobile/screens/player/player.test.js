import {act, screen} from '@testing-library/react-native';

import {openAccountStore} from '../../src/storage/stores';
import {
  buildProfile,
  buildPlan,
  buildPlanItem,
  buildTherapyRecord,
} from '../../testing/builders';
import {buildVideoResponse, createFakeFiles} from '../../testing/fakeFiles';
import {
  advanceTime,
  playUntilRatings,
  pressButton,
  pressControl,
  rateSession,
  renderPatientApp,
  startMockExercise,
} from '../../testing/patientApp';

jest.useFakeTimers();

const listStoredValues = (storage, area) =>
  openAccountStore(storage, 'patient-1', area).listValues();

it('counts down and checkpoints without rendering the exercise', async () => {
  await renderPatientApp();
  const component = await startMockExercise();
  component.mockClear();

  await advanceTime(45000);

  expect(screen.getByText('9:15 to go')).toBeOnTheScreen();
  expect(component).not.toHaveBeenCalled();
});

it('keeps the checkpoint of a 60-minute exercise under 64 KB', async () => {
  const plans = [buildPlan('2026-01-01', [buildPlanItem({minutes: 60})])];
  const {storage} = await renderPatientApp({
    record: buildTherapyRecord({plans}),
  });
  const [{onInput, onResult}] = (await startMockExercise()).mock.lastCall;
  const target = {x: 200, y: 200, diameter: 80};

  await act(async () => {
    for (let second = 0; second < 3599; second += 1) {
      onInput();
      onResult({
        target,
        origin: {...target, x: 50},
        touches: [{x: 200 + (second % 9), y: 200, elapsedMs: 900}],
      });
      jest.advanceTimersByTime(1000);
    }
  });

  const [checkpoint] = await listStoredValues(storage, 'checkpoints');
  expect(checkpoint.metrics.repetitionCount).toBe(3590);
  expect(JSON.stringify(checkpoint).length).toBeLessThan(64 * 1024);
});

describe('with a full disk', () => {
  it('frees the videos and saves the session', async () => {
    const files = createFakeFiles(() => buildVideoResponse());
    const {storage} = await renderPatientApp({files});
    await playUntilRatings();
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await rateSession();

    expect(files.listPaths()).toEqual([]);
    expect(await listStoredValues(storage, 'uploads')).toHaveLength(1);
  });

  it('does not claim to have saved if no space can be freed', async () => {
    const {storage} = await renderPatientApp();
    await playUntilRatings();
    jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

    await rateSession();

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });
});

describe('with aphasia support', () => {
  const record = buildTherapyRecord({
    profile: buildProfile({aphasiaSupport: true}),
  });

  it('reads the instructions aloud', async () => {
    const {speech} = await renderPatientApp({record});

    await pressButton('Start');

    expect(speech.speak).toHaveBeenCalledWith(
      expect.stringMatching(/^Use your right hand\. [^<]+$/),
      'en-GB',
    );
  });

  it('reads a question to its end while the player closes', async () => {
    const {speech} = await renderPatientApp({record});

    await playUntilRatings();

    expect(speech.speak.mock.lastCall[0]).toMatch(/^How hard was it\?/);
    expect(speech.stop.mock.invocationCallOrder.at(-1)).toBeLessThan(
      speech.speak.mock.invocationCallOrder.at(-1),
    );
  });

  it('reads the selected answer aloud', async () => {
    const {speech} = await renderPatientApp({record});
    await playUntilRatings();

    await pressControl('radio', '2 Easy');

    expect(speech.speak).toHaveBeenLastCalledWith('2, Easy', 'en-GB');
  });
});

it('is silent without aphasia support', async () => {
  const {speech} = await renderPatientApp();

  await playUntilRatings();

  expect(speech.speak).not.toHaveBeenCalled();
});
