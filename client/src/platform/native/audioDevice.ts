import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { AudioDevice, AudioPlayer } from '../audio';

const INFINITE_LOOP_COUNT = -1;

function createPlayer(sound: Sound): AudioPlayer {
  // A completion event can already be on its way when `stop` or `release` is called.
  let stopCount = 0;

  return {
    durationMs: Math.round(sound.getDuration() * 1000),
    play(onEnd) {
      const stopCountAtStart = stopCount;
      sound.play(() => {
        if (stopCount === stopCountAtStart) {
          onEnd?.();
        }
      });
    },
    pause() {
      sound.pause();
    },
    stop() {
      stopCount++;
      sound.stop();
      // On Android, stop does not rewind a paused player.
      sound.setCurrentTime(0);
    },
    setVolume(volume) {
      sound.setVolume(volume);
    },
    setLooping(isLooping) {
      sound.setNumberOfLoops(isLooping ? INFINITE_LOOP_COUNT : 0);
    },
    release() {
      stopCount++;
      sound.release();
    },
  };
}

export function createAudioDevice(): AudioDevice {
  // Makes a sound preview audible in silent mode. Android uses the media stream by default, and
  // this call would make its players pause on a change of audio focus.
  if (Platform.OS === 'ios') {
    Sound.setCategory('Playback');
  }

  return {
    loadPlayer: (path) =>
      new Promise((resolve, reject) => {
        // The library prepends its second argument to `path`, even if that is the callback.
        const sound = new Sound(path, '', (error: unknown) => {
          if (error) {
            reject(new Error(`Cannot load audio file ${path}: ${JSON.stringify(error)}`));
          } else {
            resolve(createPlayer(sound));
          }
        });
      }),
  };
}
