import {
  CachesDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { BackupFileService } from '../shared/services/BackupFileService';

/** Android lets react-native-share expose files from the cache directory only. */
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/backup-files`;
const COPY_FILE_NAME = 'import.json';

const shareFile: BackupFileService['shareFile'] = async (fileName, text) => {
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await writeFile(path, text);
  const { success } = await Share.open({
    url: encodeURI(`file://${path}`),
    type: 'application/json',
    failOnCancel: false,
  });
  return success;
};

const pickDocument = async (): Promise<DocumentPickerResponse | null> => {
  try {
    // Android providers often label JSON as application/octet-stream.
    const [document] = await pick({ type: types.allFiles });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};

/** Returns the path of the copy. */
const copyToTemporaryDirectory = async (uri: string): Promise<string> => {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for the picked file: ${copy.copyError}`);
  }
  // The picker creates a uniquely named directory, which `removeTemporaryFiles` would not find.
  const sourceDirectory = decodeURIComponent(copy.localUri).replace(`/${COPY_FILE_NAME}`, '');
  const targetDirectory = `${TEMPORARY_DIRECTORY}/${sourceDirectory.split('/').pop()}`;
  await mkdir(TEMPORARY_DIRECTORY);
  await moveFile(sourceDirectory, targetDirectory);
  return `${targetDirectory}/${COPY_FILE_NAME}`;
};

const pickFile: BackupFileService['pickFile'] = async () => {
  const document = await pickDocument();
  if (!document) {
    return null;
  }
  const { size, uri } = document;
  if (typeof size === 'number') {
    // An oversized file is refused without a copy. Android reports copying 0 bytes as an error.
    const readText = async () => (size === 0 ? '' : readFile(await copyToTemporaryDirectory(uri)));
    return { sizeBytes: size, readText };
  }
  const path = await copyToTemporaryDirectory(uri);
  return { sizeBytes: (await stat(path)).size, readText: () => readFile(path) };
};

const removeTemporaryFiles: BackupFileService['removeTemporaryFiles'] = async () => {
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
};

export const backupFiles: BackupFileService = { shareFile, pickFile, removeTemporaryFiles };
