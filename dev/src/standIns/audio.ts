import type { AudioDevice, AudioPlayer } from '@spritefold/client/src/platform';

import { fileSystem } from './fileSystem';

function createPlayer(element: HTMLAudioElement): AudioPlayer {
  // Live players are part of the document, where browser tests can observe them.
  document.body.append(element);
  return {
    durationMs: Math.round(element.duration * 1000),
    play: (onEnd) => {
      element.onended = () => onEnd?.();
      element.play().catch((error: DOMException) => {
        // Pausing before playback has started rejects with AbortError.
        if (error.name !== 'AbortError') throw error;
      });
    },
    pause: () => element.pause(),
    stop: () => {
      element.pause();
      element.currentTime = 0;
    },
    setVolume: (volume) => {
      element.volume = volume;
    },
    setLooping: (isLooping) => {
      element.loop = isLooping;
    },
    release: () => {
      const url = element.src;
      element.removeAttribute('src');
      element.load();
      element.remove();
      URL.revokeObjectURL(url);
    },
  };
}

export const audioDevice: AudioDevice = {
  async loadPlayer(path) {
    const element = new Audio(await fileSystem.getFileUrl(path));
    await new Promise((resolve, reject) => {
      element.oncanplaythrough = resolve;
      element.onerror = () => reject(new Error(`cannot decode audio file ${path}`));
    });
    return createPlayer(element);
  },
};
