const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30000;
const PING_INTERVAL_MS = 30000;

/**
 * Calls `onEvent({type, id})` for each of the server's events, and reconnects
 * until the returned function is called. Every connection begins with a
 * `connection.ready` event; events from before it are lost.
 */
export const subscribeToLiveEvents = ({baseUrl, connection, onEvent}) => {
  let socket;
  let pingTimer;
  let reconnectTimer;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
  let isSubscribed = true;

  const handleOpen = () => {
    socket.send(connection.getAccessToken());
    // Only a write shows that the server dropped the socket while out of range.
    pingTimer = setInterval(() => socket.send('ping'), PING_INTERVAL_MS);
  };

  const handleMessage = ({data}) => {
    reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
    onEvent(JSON.parse(data));
  };

  const handleClose = async ({code}) => {
    clearInterval(pingTimer);
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      // A 401 signs the user out. After any other failure this runs again.
      await Promise.allSettled([connection.refreshTokens()]);
    }
    if (isSubscribed) {
      reconnectTimer = setTimeout(openSocket, reconnectDelayMs);
      reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
    }
  };

  const openSocket = () => {
    socket = new WebSocket(`${baseUrl.replace(/^http/, 'ws')}/events`);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  };

  openSocket();
  return () => {
    isSubscribed = false;
    clearInterval(pingTimer);
    clearTimeout(reconnectTimer);
    Object.assign(socket, {onopen: null, onmessage: null, onclose: null});
    socket.close();
  };
};
