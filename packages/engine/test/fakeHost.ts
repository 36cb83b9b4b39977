const CHARACTER_WIDTH_RATIO = 0.5;

/** Returns a `GameHost` that records its output in `debugMessages` and `audioCalls`. */
export function createFakeHost(overrides = {}) {
  const debugMessages = [];
  const audioCalls = [];
  return {
    debugMessages,
    audioCalls,
    seed: 1,
    getTimeMs: () => Date.now(),
    audio: {
      playSound: (soundIndex, volume, isLooping) =>
        audioCalls.push({ type: 'play', soundIndex, volume, isLooping }),
      stopSound: (soundIndex) => audioCalls.push({ type: 'stop', soundIndex }),
      setSoundVolume: (soundIndex, volume) =>
        audioCalls.push({ type: 'setVolume', soundIndex, volume }),
    },
    savedValues: new Map(),
    measureText: (text, fontSize) => text.length * fontSize * CHARACTER_WIDTH_RATIO,
    getTextureSize: () => ({ width: 64, height: 64 }),
    logDebugMessage: (message) => debugMessages.push(message),
    ...overrides,
  };
}
