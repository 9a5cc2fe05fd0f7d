import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// On Android, react-native-share's FileProvider covers the cache directory.
const SHARED_FILE_DIRECTORY = `${CachesDirectoryPath}/shared`;

const removeSharedFiles = async () => {
  if (await exists(SHARED_FILE_DIRECTORY)) {
    await unlink(SHARED_FILE_DIRECTORY);
  }
};

/**
 * The file stays until the next call or removeSharedFiles, because Android
 * resolves before the receiving app has read it.
 */
const shareFile = async ({fileName, mimeType, base64}) => {
  const path = `${SHARED_FILE_DIRECTORY}/${fileName}`;
  await removeSharedFiles();
  await mkdir(SHARED_FILE_DIRECTORY);
  await writeFile(path, base64, 'base64');
  await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
};

export const sharing = {
  shareText: message => Share.open({message, failOnCancel: false}),
  shareFile,
  removeSharedFiles,
};
