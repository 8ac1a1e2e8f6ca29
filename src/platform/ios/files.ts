import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import once from 'lodash-es/once';
import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type { Files, FileType } from '../Files';
import { decodeBase64Text, encodeBase64Text } from './base64Text';

const IMPORT_DIRECTORY = `${FileSystem.TemporaryDirectoryPath}/import`;
const EXPORT_DIRECTORY = `${FileSystem.TemporaryDirectoryPath}/export`;

async function deleteDirectory(directory: string): Promise<void> {
  if (await FileSystem.exists(directory)) {
    await FileSystem.unlink(directory);
  }
}

async function createEmptyDirectory(directory: string): Promise<void> {
  await deleteDirectory(directory);
  await FileSystem.mkdir(directory);
}

/** Resolves the path of the picker's copy of the chosen file, or null when the user cancels. */
async function pickCopy(type: FileType): Promise<string | null> {
  try {
    const [{ uri }] = await pick({ mode: 'import', type: types[type] });
    return decodeURIComponent(uri.replace('file://', ''));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

async function readAndDeleteFile(path: string): Promise<string> {
  try {
    return decodeBase64Text(await FileSystem.readFile(path, 'base64'));
  } finally {
    await FileSystem.unlink(path);
  }
}

/** Deletes a picked file that was never read and an export that app termination interrupted. */
export async function deleteTemporaryFiles(): Promise<void> {
  await deleteDirectory(IMPORT_DIRECTORY);
  await deleteDirectory(EXPORT_DIRECTORY);
}

export const files: Files = {
  async pickFile(type) {
    const copyPath = await pickCopy(type);
    if (copyPath === null) {
      return null;
    }
    const name = copyPath.slice(copyPath.lastIndexOf('/') + 1);
    const path = `${IMPORT_DIRECTORY}/${name}`;
    await createEmptyDirectory(IMPORT_DIRECTORY);
    await FileSystem.moveFile(copyPath, path);
    const { size } = await FileSystem.stat(path);
    return { name, sizeBytes: size, readText: once(() => readAndDeleteFile(path)) };
  },

  async shareFile({ name, text }) {
    // iOS derives the file's type from the extension in `name`.
    const path = `${EXPORT_DIRECTORY}/${name}`;
    try {
      await createEmptyDirectory(EXPORT_DIRECTORY);
      await FileSystem.writeFile(path, encodeBase64Text(text), 'base64');
      const { success } = await Share.open({ url: `file://${encodeURI(path)}`, failOnCancel: false });
      return success ? 'shared' : 'cancelled';
    } finally {
      await deleteDirectory(EXPORT_DIRECTORY);
    }
  },
};
