export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type HapticEvent = 'scoreChanged' | 'scoreClamped' | 'wheelStopped';

export interface Haptics {
  playHaptic(event: HapticEvent): void;
}

export interface KeepAwake {
  acquireWakeLock(): Promise<void>;
  releaseWakeLock(): Promise<void>;
}

export interface RandomSource {
  createUuid(): string;
  /** Returns a cryptographically secure integer in [0, 2^32). */
  getRandomUint32(): number;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimeMs(): number;
}

export interface SplashScreen {
  hideSplash(): Promise<void>;
}

export interface SystemAppearance {
  /** Sets the color scheme of native UI, such as the keyboard and the share sheet. */
  setColorScheme(colorScheme: 'system' | 'light' | 'dark'): void;
}

export interface ScreenReader {
  announceText(text: string): void;
}

export interface Logger {
  logError(message: string, error: unknown): void;
}
