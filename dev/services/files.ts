import type {
  DocumentPicker,
  FileSharing,
  ViewCapture,
} from '@fivebar/shared-services';
import html2canvas from 'html2canvas-pro';

const fileNamesByUri = new Map<string, string>();

/** Shares a file by downloading it. */
export const fileSharing: FileSharing = {
  async writeCacheFile({ fileName, mimeType, content, encoding }) {
    const data =
      encoding === 'base64'
        ? Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0))
        : content;
    const fileUri = URL.createObjectURL(new Blob([data], { type: mimeType }));
    fileNamesByUri.set(fileUri, fileName);
    return fileUri;
  },
  async openShareSheet(fileUri) {
    const fileName = fileNamesByUri.get(fileUri);
    if (fileName === undefined) {
      throw new Error(`File not found: fileUri=${fileUri}`);
    }
    const link = document.createElement('a');
    link.href = fileUri;
    link.download = fileName;
    link.click();
  },
};

/** A canvas cannot draw tabular digits, so scores laid out with them would be truncated. */
function disableTabularDigits(root: HTMLElement): void {
  for (const element of root.querySelectorAll('div')) {
    element.style.fontVariant = 'normal';
  }
}

export const viewCapture: ViewCapture = {
  async capturePng(viewRef) {
    const element: unknown = viewRef.current;
    if (!(element instanceof HTMLElement)) {
      throw new Error('Cannot capture an unmounted view: viewRef.current=null');
    }
    const canvas = await html2canvas(element, {
      backgroundColor: null,
      logging: false,
      onclone: (_document, clone) => disableTabularDigits(clone),
      scale: 2,
    });
    return canvas.toDataURL('image/png').replace('data:image/png;base64,', '');
  },
};

export const documentPicker: DocumentPicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    input.hidden = true;
    document.body.append(input);
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) {
      return null;
    }
    return {
      sizeBytes: file.size,
      // File.text() would remove a leading BOM, which the phone keeps.
      readText: async () =>
        new TextDecoder('utf-8', { ignoreBOM: true }).decode(
          await file.arrayBuffer(),
        ),
    };
  },
};
