const openCache = () => caches.open('files');
const resolvePath = path => `${location.origin}/files/${path}`;

const readBlob = async path =>
  (await (await openCache()).match(resolvePath(path)))?.blob();

const writeBlob = async (path, blob) =>
  (await openCache()).put(resolvePath(path), new Response(blob));

const removePath = async path => {
  const cache = await openCache();
  const requests = (await cache.keys()).filter(({url}) =>
    `${url}/`.startsWith(`${resolvePath(path)}/`),
  );
  await Promise.all(requests.map(request => cache.delete(request)));
};

/** The methods of mobile/src/services/files.js, on the browser's Cache Storage. */
export const files = {
  downloadFile: async ({url, headers, path}) => {
    const response = await fetch(url, {headers, cache: 'no-store'});
    if (response.ok) {
      await writeBlob(path, await response.blob());
    }
    return {status: response.status, headers: response.headers};
  },
  // Cache Storage has no directories.
  createDirectory: async () => {},
  findFileUri: async path => {
    const blob = await readBlob(path);
    return blob ? URL.createObjectURL(blob) : null;
  },
  getFileSize: async path => (await readBlob(path)).size,
  getFreeSpace: async () => {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
  moveFile: async (sourcePath, destinationPath) => {
    await writeBlob(destinationPath, await readBlob(sourcePath));
    await removePath(sourcePath);
  },
  removePath,
};
