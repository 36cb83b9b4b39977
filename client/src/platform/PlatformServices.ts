import type { ComponentType } from 'react';

import type { AudioDevice } from './audio';
import type { Database } from './database';
import type {
  BackButton,
  DeviceDetails,
  Display,
  SettingsStorage,
  ShareSheet,
  SoftKeyboard,
} from './device';
import type { BundledAssets, FileSystem } from './fileSystem';
import type { DocumentPicker, ImagePicker } from './pickers';
import type { BrowserViewProps, HighlightedTextInputProps } from './views';

/** Everything that the app needs from its host. An entry point passes it to `App`. */
export interface PlatformServices {
  /** Opens the app's database, creating it if it does not exist. */
  openDatabase(): Promise<Database>;
  fileSystem: FileSystem;
  bundledAssets: BundledAssets;
  settingsStorage: SettingsStorage;
  imagePicker: ImagePicker;
  documentPicker: DocumentPicker;
  audioDevice: AudioDevice;
  shareSheet: ShareSheet;
  display: Display;
  keyboard: SoftKeyboard;
  backButton: BackButton;
  BrowserView: ComponentType<BrowserViewProps>;
  HighlightedTextInput: ComponentType<HighlightedTextInputProps>;
  getDeviceDetails(): DeviceDetails;
  openSystemSettings(): Promise<void>;
  /** Base URL of the content server, without a trailing slash. */
  contentUrl: string;
}
