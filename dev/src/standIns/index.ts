import clientPackage from '@spritefold/client/package.json';
import type { PlatformServices } from '@spritefold/client/src/platform';
import { Asset } from 'expo-asset';

import { getHostWindow } from '../previewWindow';
import { audioDevice } from './audio';
import { createBackButton } from './backButton';
import { BrowserView } from './BrowserView';
import { loadDatabase } from './database';
import { fileSystem, writeBlob } from './fileSystem';
import { HighlightedTextInput } from './HighlightedTextInput';
import { createKeyboard } from './keyboard';
import { documentPicker, imagePicker } from './pickers';

async function downloadFile(path: string): Promise<void> {
  const href = await fileSystem.getFileUrl(path);
  Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
}

/** Returns browser implementations of the phone's services. What they store survives a reload. */
export async function createStandIns(): Promise<PlatformServices> {
  const database = await loadDatabase();
  return {
    openDatabase: async () => database,
    fileSystem,
    bundledAssets: {
      async copyAsset(asset, destinationPath) {
        const response = await fetch(Asset.fromModule(asset).uri);
        await writeBlob(destinationPath, await response.blob());
      },
    },
    settingsStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    imagePicker,
    documentPicker,
    audioDevice,
    shareSheet: { shareFile: downloadFile },
    display: {
      // A development machine's screen may sleep.
      acquireWakeLock: () => () => undefined,
      onOrientationRequest: (orientation) => getHostWindow().onOrientationRequest?.(orientation),
    },
    keyboard: createKeyboard(),
    backButton: createBackButton(),
    BrowserView,
    HighlightedTextInput,
    getDeviceDetails: () => ({
      appVersion: clientPackage.version,
      buildNumber: '0',
      systemName: 'Browser',
      systemVersion: 'preview',
      model: navigator.platform,
    }),
    // Stands for the user allowing photo access in the system's settings.
    openSystemSettings: async () => {
      getHostWindow().isPhotoAccessDenied = false;
    },
    contentUrl: window.contentUrl ?? process.env.EXPO_PUBLIC_CONTENT_URL ?? 'http://localhost:3000',
  };
}
