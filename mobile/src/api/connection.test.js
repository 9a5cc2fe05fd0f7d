import {createClient} from './client';
import {openConnection} from './connection';
import {
  buildErrorResponse,
  createFakeHttpOptions,
} from '../../testing/fakeHttp';

const grantRefresh = () => [200, {accessToken: 'new', refreshToken: 'refresh'}];

const requireNewToken = ({headers}) =>
  headers.Authorization === 'Bearer new'
    ? [200, {id: 'user-1'}]
    : buildErrorResponse(401, 'invalid_token');

const openWithExpiredToken = routes => {
  const onUnauthorized = jest.fn();
  const httpOptions = createFakeHttpOptions({
    'GET /me': requireNewToken,
    ...routes,
  });
  const connection = openConnection({
    client: createClient({httpOptions, deviceId: 'device-1'}),
    credentials: {accessToken: 'expired', refreshToken: 'refresh'},
    onRefresh: jest.fn(),
    onUnauthorized,
  });
  return {...connection, onUnauthorized};
};

it('repeats a request after refreshing the tokens', async () => {
  const {api} = openWithExpiredToken({'POST /auth/refresh': grantRefresh});

  expect(await api.get('/me')).toEqual({id: 'user-1'});
});

it('shares one refresh between concurrent requests', async () => {
  const handleRefresh = jest.fn(grantRefresh);
  const {api} = openWithExpiredToken({'POST /auth/refresh': handleRefresh});

  await Promise.all([api.get('/me'), api.get('/me'), api.get('/me')]);

  expect(handleRefresh).toHaveBeenCalledTimes(1);
});

it('reports a 401 from the refresh', async () => {
  const {api, onUnauthorized} = openWithExpiredToken({
    'POST /auth/refresh': () => buildErrorResponse(401, 'account_inactive'),
  });

  await expect(api.get('/me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('account_inactive');
});

it('reports a second 401', async () => {
  const {api, onUnauthorized} = openWithExpiredToken({
    'POST /auth/refresh': grantRefresh,
    'GET /me': () => buildErrorResponse(401, 'invalid_token'),
  });

  await expect(api.get('/me')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('invalid_token');
});

it('keeps the sign-in when the new token expires before the retry', async () => {
  const {api, onUnauthorized} = openWithExpiredToken({
    'POST /auth/refresh': grantRefresh,
    'GET /me': () => buildErrorResponse(401, 'token_expired'),
  });

  await expect(api.get('/me')).rejects.toMatchObject({isPermanent: false});

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it.each([
  ['no response', undefined],
  ['a 500', () => buildErrorResponse(500, 'server_error')],
  ['an HTML 200', () => [200, '<html>Hotel Wi-Fi</html>']],
  ['an HTML 401', () => [401, '<html>Proxy login</html>']],
])('keeps the sign-in when the refresh gets %s', async (_, handleRefresh) => {
  const {api, onUnauthorized} = openWithExpiredToken({
    'POST /auth/refresh': handleRefresh,
  });

  await expect(api.get('/me')).rejects.toMatchObject({isPermanent: false});

  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('sends nothing once it is closed', async () => {
  const handleRequest = jest.fn();
  const {api, close} = openWithExpiredToken({'GET /me': handleRequest});
  close();

  await expect(api.get('/me')).rejects.toThrow('closed');

  expect(handleRequest).not.toHaveBeenCalled();
});
