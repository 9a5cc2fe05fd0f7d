import {POLL_INTERVAL_MS, createClient} from './client';
import {ApiError} from '../../../mobile/src/api/errors';
import {
  HIT_RESULT,
  buildJob,
  simulateInput,
  startPlaying,
} from '../../testing/jobs';

const PAIRING = {headsetToken: 'token', label: 'Gym', clinicName: 'Riverside'};
const NETWORK_ERROR = new ApiError({code: 'unreachable'});

let api;
let storage;

const waitForPoll = () => jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

const listSentResults = () =>
  api.updateJob.mock.calls.flatMap(([, , update]) => update.result ?? []);

/** Starts a client on the same storage, as reloading the page does. */
const loadClient = () => {
  jest.clearAllTimers();
  const client = createClient({api, storage});
  client.startPolling();
  return client;
};

const loadWornClient = async () => {
  const client = loadClient();
  await client.pairHeadset('123456');
  client.setWorn(true);
  await waitForPoll();
  return {client, player: client.getState().player};
};

const loadPlayingClient = async () => {
  const {client, player} = await loadWornClient();
  await startPlaying(player);
  return {client, player};
};

beforeEach(() => {
  jest.useFakeTimers();
  const items = new Map();
  storage = {
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
  };
  api = {
    pairHeadset: jest.fn().mockResolvedValue(PAIRING),
    fetchNextJob: jest
      .fn()
      .mockResolvedValueOnce(buildJob())
      .mockResolvedValue(null),
    updateJob: jest.fn().mockResolvedValue(buildJob()),
  };
});

it('stays paired after a reload', async () => {
  await loadClient().pairHeadset('123456');

  expect(loadClient().getState().pairing).toEqual(PAIRING);
});

it('fetches no job while it is not worn', async () => {
  await loadClient().pairHeadset('123456');

  await waitForPoll();

  expect(api.fetchNextJob).not.toHaveBeenCalled();
});

it('sends heartbeats while the symbol awaits confirmation', async () => {
  await loadWornClient();

  await waitForPoll();

  expect(api.updateJob).toHaveBeenCalledWith('token', 'job-1', {
    state: 'running',
  });
});

it('fails a job whose exercise it does not have', async () => {
  api.fetchNextJob
    .mockReset()
    .mockResolvedValue(buildJob({exerciseId: 'juggling'}));
  await loadWornClient();

  await waitForPoll();

  expect(api.updateJob).toHaveBeenCalledWith('token', 'job-1', {
    state: 'failed',
    failureCode: 'headset_error',
  });
});

it('pauses when it is taken off', async () => {
  const {client, player} = await loadPlayingClient();

  client.setWorn(false);

  expect(player.getState().phase).toBe('paused');
});

it.each([
  [{state: 'cancelled'}, 'cancelled'],
  [{state: 'failed', failureCode: 'timeout'}, 'playing'],
])('after a heartbeat returns %j is %s', async (jobFields, expectedPhase) => {
  const {player} = await loadPlayingClient();

  api.updateJob.mockResolvedValue(buildJob(jobFields));
  await waitForPoll();

  expect(player.getState().phase).toBe(expectedPhase);
});

it('sends no checkpoint while the job runs', async () => {
  const {player} = await loadPlayingClient();

  await simulateInput(player, 45);

  expect(listSentResults()).toEqual([]);
});

it('sends the last checkpoint as the result after a crash', async () => {
  const {player} = await loadPlayingClient();
  player.recordResult(HIT_RESULT);
  await simulateInput(player, 45);

  loadClient();
  await waitForPoll();

  expect(listSentResults()).toMatchObject([
    {durationSec: 40, metrics: {repetitionCount: 1}},
  ]);
});

it("sends no checkpoint of another tab's job", async () => {
  const {player} = await loadPlayingClient();
  createClient({api, storage}).startPolling();

  await simulateInput(player, 45);

  expect(listSentResults()).toEqual([]);
});

it('sends the checkpoint of a crashed tab once it is worn', async () => {
  const {player} = await loadPlayingClient();
  const secondClient = createClient({api, storage});
  await simulateInput(player, 45);
  jest.clearAllTimers();

  secondClient.setWorn(true);
  await secondClient.startPolling();

  expect(listSentResults()).toMatchObject([{durationSec: 40}]);
});

it.each([
  ['no response', NETWORK_ERROR],
  ['a server error', new ApiError({code: 'server_error', status: 500})],
])('resends a result after %s, until it is confirmed', async (_, error) => {
  const {player} = await loadPlayingClient();
  api.updateJob.mockRejectedValueOnce(error);

  player.finish();
  await jest.advanceTimersByTimeAsync(5 * POLL_INTERVAL_MS);

  expect(listSentResults()).toHaveLength(2);
});

it('reports a result that the server refuses', async () => {
  const {client, player} = await loadPlayingClient();
  api.updateJob.mockRejectedValue(
    new ApiError({code: 'job_state_changed', status: 409}),
  );

  player.finish();
  await waitForPoll();

  expect(client.getState().delivery).toBe('refused');
});

it('reports a missing network', async () => {
  const {client} = await loadWornClient();

  api.updateJob.mockRejectedValue(NETWORK_ERROR);
  await waitForPoll();

  expect(client.getState().isOffline).toBe(true);
});

it('ends the job and deletes the pairing when it is revoked', async () => {
  const {client} = await loadPlayingClient();

  api.updateJob.mockRejectedValue(
    new ApiError({code: 'headset_revoked', status: 401}),
  );
  await waitForPoll();

  expect(client.getState()).toMatchObject({
    pairing: null,
    player: null,
    isRevoked: true,
  });
});
