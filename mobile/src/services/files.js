import {
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  stat,
  stopDownload,
  unlink,
} from '@dr.pogodin/react-native-fs';

const DOWNLOAD_TIMEOUT_MS = 120000;

const resolvePath = path => `${DocumentDirectoryPath}/${path}`;

/** Resolves to {status, headers} for any HTTP response. A failure can leave a partial file. */
const downloadToPath = ({url, headers, path}) => {
  let timer;
  return new Promise((resolve, reject) => {
    const {jobId, promise} = downloadFile({
      fromUrl: url,
      toFile: resolvePath(path),
      headers,
      cacheable: false,
      // On iOS, an interrupted download calls only this and leaves `promise` pending.
      resumable: () => reject(new Error(`Downloading ${url} was interrupted.`)),
    });
    timer = setTimeout(() => {
      stopDownload(jobId);
      reject(new Error(`Downloading ${url} timed out.`));
    }, DOWNLOAD_TIMEOUT_MS);
    promise.then(
      result =>
        resolve({
          status: result.statusCode,
          headers: new Headers(result.headers),
        }),
      reject,
    );
  }).finally(() => clearTimeout(timer));
};

/** Paths are relative to the app's directory, whose location changes with each iOS update. */
export const files = {
  downloadFile: downloadToPath,
  createDirectory: path =>
    mkdir(resolvePath(path), {NSURLIsExcludedFromBackupKey: true}),
  /** Resolves to null if the file does not exist. */
  findFileUri: async path =>
    (await exists(resolvePath(path))) ? `file://${resolvePath(path)}` : null,
  getFileSize: async path => Number((await stat(resolvePath(path))).size),
  getFreeSpace: async () => (await getFSInfo()).freeSpace,
  moveFile: (sourcePath, destinationPath) =>
    moveFile(resolvePath(sourcePath), resolvePath(destinationPath)),
  /** Removes a file, or a directory with its content, if it exists. */
  removePath: async path => {
    if (await exists(resolvePath(path))) {
      await unlink(resolvePath(path));
    }
  },
};
