import type { DocumentPicker, PickedFile } from '@fivebar/shared-services';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { File } from 'expo-file-system';

const LOCAL_FILE_NAME = 'picked-file';

// expo-file-system decodes natively. react-native-fs does it in JavaScript, which is too slow
// for a large backup.
async function copyToCache(uri: string): Promise<File> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: copyError=${copy.copyError}`);
  }
  return new File(copy.localUri);
}

async function createPickedFile({
  uri,
  size,
}: DocumentPickerResponse): Promise<PickedFile> {
  if (size !== null) {
    return {
      sizeBytes: size,
      readText: async () => (await copyToCache(uri)).text(),
    };
  }
  // An Android document provider may omit size. Only a local copy can then be measured.
  const localFile = await copyToCache(uri);
  return { sizeBytes: localFile.size, readText: () => localFile.text() };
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
