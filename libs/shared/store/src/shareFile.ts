import type { OutgoingFile } from '@fivebar/shared-services';
import type { StoreContext } from './state';
import { showToast } from './toast';

/** Thrown by createFile when there is no file to share; message is shown to the user. */
export class ShareRefusedError extends Error {}

/**
 * Writes the file from createFile to the cache and opens the share sheet. Failures become toasts.
 * A call during another share is ignored: Android would drop the first share's promise.
 */
export async function shareFile(
  context: StoreContext,
  createFile: () => OutgoingFile | Promise<OutgoingFile>,
  creationFailureMessage = "Couldn't create the file. Check that your phone has free space.",
): Promise<void> {
  const { state, services } = context;
  if (state.getState().isSharing) return;
  state.setState({ isSharing: true });

  let failureMessage = creationFailureMessage;
  try {
    const file = await createFile();
    const fileUri = await services.fileSharing.writeCacheFile(file);
    failureMessage = 'Sharing not available on this device.';
    await services.fileSharing.openShareSheet(fileUri, file.mimeType);
  } catch (error) {
    if (error instanceof ShareRefusedError) {
      showToast(context, 'notice', error.message);
    } else {
      services.logger.logError('File sharing failed', error);
      showToast(context, 'error', failureMessage);
    }
  } finally {
    state.setState({ isSharing: false });
  }
}
