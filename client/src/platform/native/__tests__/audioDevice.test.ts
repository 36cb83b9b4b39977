/** Loads the adapter and the library anew, because the library reads the platform at import. */
function loadAudioDevice(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = platform;
  const nativeSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getDirectories: () => ({}),
    setCategory: jest.fn(),
    prepare: jest.fn((_path, _key, _options, callback) =>
      setImmediate(() => callback(null, { duration: 1.2345 })),
    ),
    play: jest.fn(),
    pause: jest.fn(),
    stop: jest.fn(),
    release: jest.fn(),
    setCurrentTime: jest.fn(),
    setVolume: jest.fn(),
    setLooping: jest.fn(),
    setNumberOfLoops: jest.fn(),
  };
  NativeModules.RNSound = nativeSound;
  const audioDevice = jest.requireActual('../audioDevice').createAudioDevice();
  return { audioDevice, nativeSound };
}

async function loadPlayer(platform = 'android') {
  const { audioDevice, nativeSound } = loadAudioDevice(platform);
  const player = await audioDevice.loadPlayer('/media/Theme.mp3');
  const [path, key] = nativeSound.prepare.mock.lastCall;
  const finishPlayback = () => nativeSound.play.mock.lastCall[1](true);
  return { player, nativeSound, path, key, finishPlayback };
}

it.each(['android', 'ios'])('passes the path unchanged on %s', async (platform) => {
  const { path } = await loadPlayer(platform);

  expect(path).toBe('/media/Theme.mp3');
});

it('reports the duration in whole milliseconds', async () => {
  const { player } = await loadPlayer();

  expect(player.durationMs).toBe(1235);
});

it('rejects a file that the device cannot decode', async () => {
  const { audioDevice, nativeSound } = loadAudioDevice('android');
  nativeSound.prepare = (_path, _key, _options, callback) => callback({ what: 1 }, null);

  await expect(audioDevice.loadPlayer('/media/a.wma')).rejects.toThrow('/media/a.wma');
});

it.each([
  { platform: 'ios', expectedCalls: [['Playback', false]] },
  { platform: 'android', expectedCalls: [] },
])('sets the audio category on iOS only: $platform', ({ platform, expectedCalls }) => {
  const { nativeSound } = loadAudioDevice(platform);

  expect(nativeSound.setCategory.mock.calls).toEqual(expectedCalls);
});

it('calls onEnd when playback finishes', async () => {
  const { player, finishPlayback } = await loadPlayer();
  const onEnd = jest.fn();

  player.play(onEnd);
  finishPlayback();

  expect(onEnd).toHaveBeenCalledTimes(1);
});

it.each(['stop', 'release'])('ignores a completion event that arrives after %s', async (method) => {
  const { player, finishPlayback } = await loadPlayer();
  const onEnd = jest.fn();

  player.play(onEnd);
  player[method]();
  finishPlayback();

  expect(onEnd).not.toHaveBeenCalled();
});

it.each(['pause', 'stop', 'release'])('forwards %s to the native player', async (method) => {
  const { player, nativeSound } = await loadPlayer();

  player[method]();

  expect(nativeSound[method]).toHaveBeenCalledTimes(1);
});

it('rewinds a paused player on stop', async () => {
  const { player, nativeSound, key } = await loadPlayer();

  player.pause();
  player.stop();

  expect(nativeSound.setCurrentTime).toHaveBeenCalledWith(key, 0);
});

it('sets the volume of both channels', async () => {
  const { player, nativeSound, key } = await loadPlayer();

  player.setVolume(0.25);

  expect(nativeSound.setVolume).toHaveBeenCalledWith(key, 0.25, 0.25);
});

it.each([
  ['android', true, 'setLooping', true],
  ['android', false, 'setLooping', false],
  ['ios', true, 'setNumberOfLoops', -1],
  ['ios', false, 'setNumberOfLoops', 0],
])('on %s, setLooping(%s) calls %s with %s', async (platform, isLooping, method, expected) => {
  const { player, nativeSound, key } = await loadPlayer(platform);

  player.setLooping(isLooping);

  expect(nativeSound[method]).toHaveBeenCalledWith(key, expected);
});
