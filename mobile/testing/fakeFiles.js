/** Returns a complete response with a video, for createFakeFiles. */
export const buildVideoResponse = overrides => ({
  status: 200,
  headers: {'Content-Type': 'video/mp4', 'Content-Length': '5'},
  body: 'video',
  ...overrides,
});

const rejectDownload = () => Promise.reject(new Error('Network error'));

/**
 * Returns an in-memory `files` service. `handleDownload(request)` returns
 * {status, headers, body, error?}; `error` is thrown once `body` is written.
 */
export const createFakeFiles = (handleDownload = rejectDownload) => {
  const contents = new Map();
  const listPaths = () => [...contents.keys()];

  return {
    listPaths,
    downloadFile: jest.fn(async request => {
      const {status, headers, body, error} = await handleDownload(request);
      if (status === 200) {
        contents.set(request.path, body);
      }
      if (error) {
        throw error;
      }
      return {status, headers: new Headers(headers)};
    }),
    createDirectory: async () => {},
    findFileUri: async path => (contents.has(path) ? `file:///${path}` : null),
    getFileSize: async path => contents.get(path).length,
    getFreeSpace: async () => Infinity,
    moveFile: async (sourcePath, destinationPath) => {
      contents.set(destinationPath, contents.get(sourcePath));
      contents.delete(sourcePath);
    },
    removePath: async removedPath =>
      listPaths()
        .filter(path => `${path}/`.startsWith(`${removedPath}/`))
        .forEach(path => contents.delete(path)),
  };
};
