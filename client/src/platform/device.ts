import type { Orientation } from '@spritefold/core';

export type Unsubscribe = () => void;

export interface SettingsStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface DeviceDetails {
  appVersion: string;
  buildNumber: string;
  systemName: string;
  systemVersion: string;
  model: string;
}

export interface ShareSheet {
  /** `path` must be inside `cacheDirectory`. Resolves also when the user closes the sheet. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface Display {
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock(): Unsubscribe;
  /** For a host that the navigator's `orientation` option cannot rotate. */
  onOrientationRequest?(orientation: Orientation): void;
}

export interface SoftKeyboard {
  /** `height` is measured from the bottom edge of the window, and is 0 when hidden. */
  addHeightListener(listener: (height: number) => void): Unsubscribe;
}

export interface BackButton {
  /** Listeners run newest first, until one returns true. */
  addPressListener(listener: () => boolean): Unsubscribe;
}
