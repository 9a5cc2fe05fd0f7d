import {ApiError} from '../api/errors';

const VIDEO_DIRECTORY = 'videos';
// Videos never take the space that sessions need.
const MIN_FREE_SPACE_BYTES = 20 * 1024 * 1024;

const getFilePath = videoPath =>
  `${VIDEO_DIRECTORY}/${videoPath.split('/').at(-1)}`;

const throwUnreachable = detail => {
  throw new ApiError({code: 'unreachable', detail});
};

/**
 * Keeps instruction videos on the device. A file gets its final name only once
 * it is verified, so every file under a final name is complete.
 */
export const createVideoCache = ({files, baseUrl, connection}) => {
  const sendRequest = (videoPath, path) =>
    files
      .downloadFile({
        url: `${baseUrl}/media/${videoPath}`,
        path,
        headers: {
          Authorization: `Bearer ${connection.getAccessToken()}`,
          // Compression would make Content-Length differ from the file's size.
          'Accept-Encoding': 'identity',
        },
      })
      .catch(error => throwUnreachable(error.message));

  const downloadVideo = async (videoPath, path) => {
    let response = await sendRequest(videoPath, path);
    if (response.status === 401) {
      await connection.refreshTokens();
      response = await sendRequest(videoPath, path);
    }
    const {status, headers} = response;
    if (status !== 200) {
      throw new Error(`Downloading ${videoPath} returned status ${status}.`);
    }
    // A captive portal answers 200 with its own page.
    if (headers.get('Content-Type') !== 'video/mp4') {
      throwUnreachable(`The response for ${videoPath} is not video/mp4.`);
    }
    if (
      (await files.getFileSize(path)) !== Number(headers.get('Content-Length'))
    ) {
      throwUnreachable(`The size of ${videoPath} differs from Content-Length.`);
    }
  };

  const storeVideo = async videoPath => {
    if ((await files.getFreeSpace()) < MIN_FREE_SPACE_BYTES) {
      throw new Error(`Less than ${MIN_FREE_SPACE_BYTES} bytes are free.`);
    }
    const temporaryPath = `${getFilePath(videoPath)}.partial`;
    await files.createDirectory(VIDEO_DIRECTORY);
    try {
      await downloadVideo(videoPath, temporaryPath);
      await files.moveFile(temporaryPath, getFilePath(videoPath));
    } finally {
      await files.removePath(temporaryPath);
    }
  };

  return {
    /** Resolves to the local URI of `videoPath`, which it downloads if necessary. */
    loadVideo: async videoPath => {
      const storedUri = await files.findFileUri(getFilePath(videoPath));
      if (storedUri) {
        return storedUri;
      }
      await storeVideo(videoPath);
      return files.findFileUri(getFilePath(videoPath));
    },
    removeVideo: videoPath => files.removePath(getFilePath(videoPath)),
    removeAllVideos: () => files.removePath(VIDEO_DIRECTORY),
  };
};
