import { readFileSync } from 'node:fs';

import { TextInput, View } from 'react-native';

import { FakeAudioDevice } from './FakeAudioDevice';
import { createFakeDatabase } from './FakeDatabase';
import { FakeFileSystem } from './FakeFileSystem';
import { FakePicker } from './FakePicker';
import { FaultInjector } from './FaultInjector';

function createFakeBackButton() {
  const listeners = new Set();
  return {
    addPressListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    pressButton: () => [...listeners].reverse().some((listener) => listener()),
  };
}

function createFakeKeyboard() {
  const listeners = new Set();
  return {
    addHeightListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setHeight: (height) => listeners.forEach((listener) => listener(height)),
  };
}

function createFakeDisplay() {
  const wakeLocks = new Set();
  return {
    wakeLocks,
    acquireWakeLock() {
      const wakeLock = {};
      wakeLocks.add(wakeLock);
      return () => wakeLocks.delete(wakeLock);
    },
  };
}

/** Returns one fake phone. Starting the app's services on it a second time is a restart. */
export async function createFakePlatform({ databaseBytes } = {}) {
  const faults = new FaultInjector();
  const database = await createFakeDatabase(faults, databaseBytes);
  const fileSystem = new FakeFileSystem(faults);
  const settings = new Map();

  return {
    faults,
    database,
    openDatabase: async () => database,
    fileSystem,
    // Under Jest, an asset module is the path of its file.
    bundledAssets: { copyAsset: (asset, path) => fileSystem.writeFile(path, readFileSync(asset)) },
    settingsStorage: {
      getItem: async (key) => settings.get(key) ?? null,
      setItem: async (key, value) => void settings.set(key, value),
    },
    imagePicker: new FakePicker(fileSystem),
    documentPicker: new FakePicker(fileSystem),
    audioDevice: new FakeAudioDevice(fileSystem),
    shareSheet: { shareFile: jest.fn(async () => undefined) },
    display: createFakeDisplay(),
    keyboard: createFakeKeyboard(),
    backButton: createFakeBackButton(),
    BrowserView: (props) => <View testID="browser-view" {...props} />,
    HighlightedTextInput: ({ spans, ...props }) => (
      <TextInput multiline {...props} value={spans.map((span) => span.text).join('')} />
    ),
    getDeviceDetails: () => ({
      appVersion: '1.0.0',
      buildNumber: '1',
      systemName: 'Android',
      systemVersion: '15',
      model: 'Test phone',
    }),
    openSystemSettings: jest.fn(async () => undefined),
    contentUrl: 'http://127.0.0.1:3000',
  };
}
