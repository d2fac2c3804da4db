import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

export interface OutgoingFile {
  fileName: string;
  mimeType: string;
  content: string;
  encoding: 'utf8' | 'base64';
}

export interface FileSharing {
  /** Writes the file to the cache directory and resolves with its URI. */
  writeCacheFile(file: OutgoingFile): Promise<string>;
  /** Resolves when the share sheet closes, also on cancel. Rejects when sharing is unavailable. */
  openShareSheet(fileUri: string, mimeType: string): Promise<void>;
}

export interface ViewCapture {
  /** Resolves with a base64 PNG of the whole view, including parts outside the viewport. */
  capturePng(viewRef: RefObject<HostInstance | null>): Promise<string>;
}

export interface PickedFile {
  sizeBytes: number;
  /** Reads the file as UTF-8. A leading BOM is not removed. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Resolves with null when the picker is canceled. */
  pickFile(): Promise<PickedFile | null>;
}
