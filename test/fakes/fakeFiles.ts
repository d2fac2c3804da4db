import type { OutgoingFile, PickedFile } from '@fivebar/shared-services';

/** A 1×1 PNG. */
export const CAPTURED_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

export function createFakeFileSharing() {
  const filesByUri = new Map<string, OutgoingFile>();
  const writtenFiles: OutgoingFile[] = [];
  const sharedFiles: OutgoingFile[] = [];

  return {
    writtenFiles,
    sharedFiles,
    async writeCacheFile(file: OutgoingFile) {
      const fileUri = `file:///cache/${file.fileName}`;
      filesByUri.set(fileUri, file);
      writtenFiles.push(file);
      return fileUri;
    },
    async openShareSheet(fileUri: string, mimeType: string) {
      const file = filesByUri.get(fileUri);
      if (!file) {
        throw new Error(`File not found: fileUri=${fileUri}`);
      }
      sharedFiles.push({ ...file, mimeType });
    },
  };
}

export function createFakeViewCapture() {
  const capturedViews: unknown[] = [];

  return {
    capturedViews,
    async capturePng(viewRef) {
      if (!viewRef.current) {
        throw new Error(
          'Cannot capture an unmounted view: viewRef.current=null',
        );
      }
      capturedViews.push(viewRef.current);
      return CAPTURED_PNG_BASE64;
    },
  };
}

export function createFakeDocumentPicker() {
  let pickedFile: PickedFile | null = null;

  return {
    /** Sets the file that pickFile resolves with. Until then, the picker is canceled. */
    setPickedFile(text: string, sizeBytes = Buffer.byteLength(text)) {
      pickedFile = { sizeBytes, readText: async () => text };
    },
    pickFile: async () => pickedFile,
  };
}
