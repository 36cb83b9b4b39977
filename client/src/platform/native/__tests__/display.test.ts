import { display } from '../display';

const mockActiveTags = new Set();

jest.mock('expo-keep-awake', () => {
  globalThis.expo.modules.ExpoKeepAwake = {
    activate: async (tag) => mockActiveTags.add(tag),
    deactivate: async (tag) => mockActiveTags.delete(tag),
  };
  return jest.requireActual('expo-keep-awake');
});

beforeEach(() => mockActiveTags.clear());

it('lets the screen turn off after the lock is released', () => {
  const releaseLock = display.acquireWakeLock();

  releaseLock();

  expect(mockActiveTags.size).toBe(0);
});

it('keeps the screen on while a second lock is held', () => {
  const releaseFirstLock = display.acquireWakeLock();
  display.acquireWakeLock();

  releaseFirstLock();

  expect(mockActiveTags.size).toBe(1);
});
