import type { FileSharing } from '@fivebar/shared-services';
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
  async writeCacheFile({ fileName, content, encoding }) {
    // The target app may read a file after the share sheet closes, so the next export deletes it.
    if (await exists(OUTPUT_DIRECTORY)) {
      await unlink(OUTPUT_DIRECTORY);
    }
    await mkdir(OUTPUT_DIRECTORY);
    await writeFile(`${OUTPUT_DIRECTORY}/${fileName}`, content, encoding);
    // Android shares a url without the file:// prefix as plain text.
    return `file://${OUTPUT_DIRECTORY}/${encodeURIComponent(fileName)}`;
  },

  async openShareSheet(fileUri, mimeType) {
    await Share.open({ url: fileUri, type: mimeType, failOnCancel: false });
  },
};
