import type { DocumentPicker, PickedFile } from '@fivebar/shared-services';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { readFile, stat } from 'react-native-fs';

// localUri is percent-encoded and react-native-fs does not decode it, so the name is plain ASCII.
const LOCAL_FILE_NAME = 'picked-file';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: copyError=${copy.copyError}`);
  }
  return copy.localUri;
}

async function createPickedFile({
  uri,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  if (size !== null) {
    return {
      sizeBytes: size,
      readText: async () => readFile(await copyToCache(uri), 'utf8'),
    };
  }
  // An Android document provider may omit size. Only a local copy can then be measured.
  const localUri = await copyToCache(uri);
  return {
    sizeBytes: (await stat(localUri)).size,
    readText: () => readFile(localUri, 'utf8'),
  };
}

export const documentPicker: DocumentPicker = {
  async pickFile() {
    try {
      // No type filter: Android providers often report JSON as application/octet-stream.
      const [response] = await pick();
      return await createPickedFile(response);
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};
