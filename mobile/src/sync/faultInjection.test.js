/**
 * Drives the real queue, connection and HTTP client through seeded random
 * faults. For every seed, each saved session must reach the server.
 */
import {createRandom, pickItem} from 'exercise-core';

import {createUploadQueue} from './uploadQueue';
import {
  buildErrorResponse,
  createFakeHttpOptions,
} from '../../testing/fakeHttp';
import {createFakeStorage} from '../../testing/fakeStorage';
import {createClient} from '../api/client';
import {openConnection} from '../api/connection';
import {uploadSession} from '../api/sessions';
import {openAccountStore} from '../storage/stores';

jest.useFakeTimers();

const USER_IDS = ['rosa', 'henrik'];
const SEEDS = Array.from({length: 25}, (_, index) => index + 1);
const STEP_COUNT = 200;
const FAULT_RATE = 0.2;
const MAX_MICROTASKS_PER_STEP = 120;

const dropConnection = () => Promise.reject(new Error('Network Error'));

const NETWORK_FAULTS = {
  droppedRequest: dropConnection,
  droppedResponse: handleRequest => dropConnection(handleRequest()),
  serverError: () => buildErrorResponse(500, 'server_error'),
  captivePortal: () => [200, '<html>Hotel Wi-Fi</html>'],
};

/** A server whose access token is "<user id> <token generation>". */
const createServer = () => {
  const server = {ownersBySessionId: {}, tokenGeneration: 0};
  server.refreshTokens = ({body: {refreshToken}}) => [
    200,
    {refreshToken, accessToken: `${refreshToken} ${server.tokenGeneration}`},
  ];
  server.storeSession = ({headers, body}) => {
    const [, userId, generation] = headers.Authorization.split(' ');
    if (Number(generation) !== server.tokenGeneration) {
      return buildErrorResponse(401, 'token_expired');
    }
    server.ownersBySessionId[body.id] ??= userId;
    return [201, body];
  };
  return server;
};

/** Starts the app for `userId`. After `kill`, its pending operations never continue. */
const startApp = (simulation, userId) => {
  const {server, storage, random} = simulation;
  let isAlive = true;
  const isFaulty = () => random() < simulation.faultRate;
  const runWhileAlive =
    operation =>
    (...parameters) =>
      isAlive ? operation(...parameters) : new Promise(() => {});
  const injectDiskFault = write =>
    runWhileAlive((...parameters) =>
      isFaulty()
        ? Promise.reject(new Error('SQLITE_FULL'))
        : write(...parameters),
    );
  const injectNetworkFault = handleRequest =>
    runWhileAlive(request =>
      isFaulty()
        ? pickItem(
            random,
            Object.values(NETWORK_FAULTS),
          )(() => handleRequest(request))
        : handleRequest(request),
    );

  const httpOptions = createFakeHttpOptions({
    'POST /auth/refresh': injectNetworkFault(server.refreshTokens),
    'POST /sessions': injectNetworkFault(server.storeSession),
  });
  const {api} = openConnection({
    client: createClient({httpOptions, deviceId: 'device-1'}),
    credentials: {accessToken: `${userId} 0`, refreshToken: userId},
    onRefresh: () => {},
    onUnauthorized: simulation.signOut,
  });
  const faultyStorage = {
    ...storage,
    setItem: injectDiskFault(storage.setItem),
    removeMany: injectDiskFault(storage.removeMany),
  };
  const queue = createUploadQueue({
    store: openAccountStore(faultyStorage, userId, 'uploads'),
    uploadEntry: entry => uploadSession(api, entry.body),
    onUploaded: () => {},
  });
  const kill = () => {
    isAlive = false;
  };
  return {userId, queue, kill};
};

const runMicrotasks = async count => {
  for (let index = 0; index < count; index += 1) {
    await Promise.resolve();
  }
};

const simulateFaults = async seed => {
  const random = createRandom(seed);
  const simulation = {
    random,
    server: createServer(),
    storage: createFakeStorage(),
    faultRate: FAULT_RATE,
    signOut: jest.fn(),
    savedOwnersById: {},
  };
  let app = startApp(simulation, USER_IDS[0]);

  const saveSession = async ({queue, userId}, id) => {
    await queue.enqueueUpload('session', {id});
    simulation.savedOwnersById[id] = userId;
  };
  const flushUploads = ({queue}) => queue.flushUploads();
  const expireTokens = () => (simulation.server.tokenGeneration += 1);
  const restartAsAnyUser = ({kill}) => {
    kill();
    app = startApp(simulation, pickItem(random, USER_IDS));
  };

  for (let step = 0; step < STEP_COUNT; step += 1) {
    const runAction = pickItem(random, [
      saveSession,
      flushUploads,
      expireTokens,
      restartAsAnyUser,
    ]);
    // The action is not awaited, so the next one interrupts it at a random point.
    Promise.allSettled([runAction(app, `session-${step}`)]);
    await runMicrotasks(random() * MAX_MICROTASKS_PER_STEP);
  }

  app.kill();
  simulation.faultRate = 0;
  for (const userId of USER_IDS) {
    await startApp(simulation, userId).queue.flushUploads();
  }
  return simulation;
};

it.each(SEEDS)(
  'stores each saved session under its own account with seed %i',
  async seed => {
    const {server, storage, savedOwnersById, signOut} =
      await simulateFaults(seed);

    expect(Object.keys(savedOwnersById).length).toBeGreaterThan(20);
    expect(server.ownersBySessionId).toMatchObject(savedOwnersById);
    expect(await storage.getAllKeys()).toEqual([]);
    expect(signOut).not.toHaveBeenCalled();
  },
);
