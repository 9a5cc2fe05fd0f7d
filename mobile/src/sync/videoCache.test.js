import {createVideoCache} from './videoCache';
import {buildVideoResponse, createFakeFiles} from '../../testing/fakeFiles';

const VIDEO_PATH = 'videos/target-tapping.mp4';
const VIDEO_URI = 'file:///videos/target-tapping.mp4';

const createCache = files => {
  let accessToken = 'old-token';
  const connection = {
    getAccessToken: () => accessToken,
    refreshTokens: async () => {
      accessToken = 'new-token';
    },
  };
  return createVideoCache({
    files,
    baseUrl: 'https://mendway.example',
    connection,
  });
};

it('downloads a video once across restarts', async () => {
  const files = createFakeFiles(() => buildVideoResponse());
  await createCache(files).loadVideo(VIDEO_PATH);

  expect(await createCache(files).loadVideo(VIDEO_PATH)).toBe(VIDEO_URI);
  expect(files.downloadFile).toHaveBeenCalledTimes(1);
});

it('refreshes an expired token', async () => {
  const files = createFakeFiles(({headers}) =>
    headers.Authorization === 'Bearer new-token'
      ? buildVideoResponse()
      : {status: 401},
  );

  expect(await createCache(files).loadVideo(VIDEO_PATH)).toBe(VIDEO_URI);
});

it.each([
  ['a truncated body', {body: 'vid'}, 'Content-Length'],
  [
    'a lost connection',
    {body: 'vid', error: new Error('Connection reset')},
    'Connection reset',
  ],
  [
    "a captive portal's page",
    {headers: {'Content-Type': 'text/html', 'Content-Length': '5'}},
    'not video/mp4',
  ],
  ['a second 401', {status: 401}, 'status 401'],
  ['a 404', {status: 404}, 'status 404'],
])('keeps no file after %s', async (_, overrides, expectedMessage) => {
  const files = createFakeFiles(() => buildVideoResponse(overrides));

  await expect(createCache(files).loadVideo(VIDEO_PATH)).rejects.toThrow(
    expectedMessage,
  );

  expect(files.listPaths()).toEqual([]);
});

it('replaces the partial file of a crashed download', async () => {
  const handleDownload = jest
    .fn(() => buildVideoResponse())
    .mockReturnValueOnce(buildVideoResponse({body: 'vid'}));
  const files = createFakeFiles(handleDownload);
  await files.downloadFile({path: `${VIDEO_PATH}.partial`});

  await createCache(files).loadVideo(VIDEO_PATH);

  expect(files.listPaths()).toEqual([VIDEO_PATH]);
  expect(await files.getFileSize(VIDEO_PATH)).toBe(5);
});

it('downloads nothing to a nearly full disk', async () => {
  const files = {...createFakeFiles(), getFreeSpace: async () => 1000000};

  await expect(createCache(files).loadVideo(VIDEO_PATH)).rejects.toThrow(
    'bytes are free',
  );

  expect(files.downloadFile).not.toHaveBeenCalled();
});
