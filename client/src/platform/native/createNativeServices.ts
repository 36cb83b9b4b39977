import type { PlatformServices } from '../PlatformServices';
import { createAudioDevice } from './audioDevice';
import { backButton } from './backButton';
import { BrowserView } from './BrowserView';
import { createBundledAssets } from './bundledAssets';
import { resolveContentUrl } from './contentUrl';
import { openDatabase } from './database';
import { getDeviceDetails } from './deviceDetails';
import { display } from './display';
import { createDocumentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { HighlightedTextInput } from './HighlightedTextInput';
import { createImagePicker } from './imagePicker';
import { keyboard } from './keyboard';
import { settingsStorage } from './settingsStorage';
import { shareSheet } from './shareSheet';
import { openSystemSettings } from './systemSettings';

export function createNativeServices(configuredContentUrl: string | undefined): PlatformServices {
  return {
    openDatabase,
    fileSystem,
    bundledAssets: createBundledAssets(fileSystem),
    settingsStorage,
    imagePicker: createImagePicker(fileSystem),
    documentPicker: createDocumentPicker(fileSystem),
    audioDevice: createAudioDevice(),
    shareSheet,
    display,
    keyboard,
    backButton,
    BrowserView,
    HighlightedTextInput,
    getDeviceDetails,
    openSystemSettings,
    contentUrl: resolveContentUrl(configuredContentUrl),
  };
}
