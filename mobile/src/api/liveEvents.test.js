import {subscribeToLiveEvents} from './liveEvents';

jest.useFakeTimers();

const createSubscription = () => {
  const sockets = [];
  global.WebSocket = jest.fn(url => {
    sockets.push({url, send: jest.fn(), close: jest.fn()});
    return sockets.at(-1);
  });
  let accessToken = 'first token';
  const connection = {
    getAccessToken: () => accessToken,
    refreshTokens: jest.fn(async () => {
      accessToken = 'second token';
    }),
  };
  const onEvent = jest.fn();
  const unsubscribe = subscribeToLiveEvents({
    baseUrl: 'https://mendway.example',
    connection,
    onEvent,
  });
  return {sockets, connection, onEvent, unsubscribe};
};

const closeAndWait = async (socket, code, delayMs) => {
  await socket.onclose({code});
  jest.advanceTimersByTime(delayMs);
};

afterEach(() => jest.clearAllTimers());

it('sends the access token as the first message, not in the URL', () => {
  const [socket] = createSubscription().sockets;

  socket.onopen();

  expect(socket.url).toBe('wss://mendway.example/events');
  expect(socket.send.mock.calls).toEqual([['first token']]);
});

it('passes each event on', () => {
  const {sockets, onEvent} = createSubscription();

  sockets[0].onmessage({data: '{"type": "patient.changed", "id": "1"}'});

  expect(onEvent).toHaveBeenCalledWith({type: 'patient.changed', id: '1'});
});

it('pings an idle socket', () => {
  const [socket] = createSubscription().sockets;
  socket.onopen();

  jest.advanceTimersByTime(30000);

  expect(socket.send).toHaveBeenLastCalledWith('ping');
});

it('reconnects with a new token after close code 4401', async () => {
  const {sockets} = createSubscription();

  await closeAndWait(sockets[0], 4401, 1000);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('second token');
});

it('reconnects when the token refresh gets no response', async () => {
  const {sockets, connection} = createSubscription();
  connection.refreshTokens.mockRejectedValue(new Error('Network Error'));

  await closeAndWait(sockets[0], 4401, 1000);

  expect(sockets).toHaveLength(2);
});

it('doubles the delay after a failed attempt', async () => {
  const {sockets} = createSubscription();
  await closeAndWait(sockets[0], 1006, 1000);

  await closeAndWait(sockets[1], 1006, 1999);
  expect(sockets).toHaveLength(2);

  jest.advanceTimersByTime(1);
  expect(sockets).toHaveLength(3);
});

it('does not reconnect when the refresh signs the user out', async () => {
  const {sockets, connection, unsubscribe} = createSubscription();
  connection.refreshTokens.mockImplementation(async () => unsubscribe());

  await closeAndWait(sockets[0], 4401, 60000);

  expect(sockets).toHaveLength(1);
});
