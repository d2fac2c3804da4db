import type { FileSharing } from '@fivebar/shared-services';
import { File } from 'expo-file-system';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from 'react-native-fs';
import Share from 'react-native-share';

// On Android, react-native-share's FileProvider serves the internal cache but not filesDir.
const OUTPUT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const fileSharing: FileSharing = {
  async writeCacheFile({ fileName, mimeType, content, encoding }) {
    // The target app may read a file after the share sheet closes, so the next export deletes it.
    if (await exists(OUTPUT_DIRECTORY)) {
      await unlink(OUTPUT_DIRECTORY);
    }
    await mkdir(OUTPUT_DIRECTORY);

    // Android shares a url without the file:// prefix as plain text.
    const fileUri = `file://${OUTPUT_DIRECTORY}/${encodeURIComponent(fileName)}`;
    if (mimeType === 'application/json') {
      // react-native-fs encodes UTF-8 in JavaScript, which is too slow for a large backup.
      await new File(fileUri).write(content);
    } else {
      await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, content, encoding);
    }
    return fileUri;
  },

  async openShareSheet(fileUri, mimeType) {
    await Share.open({ url: fileUri, type: mimeType, failOnCancel: false });
  },
};
