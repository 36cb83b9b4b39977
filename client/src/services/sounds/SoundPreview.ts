import type { Sound } from '@spritefold/core';
import { createStore } from 'zustand/vanilla';

import type { AudioDevice, AudioPlayer } from '../../platform';
import type { TemporaryFiles } from '../files/TemporaryFiles';

type PlaybackSettings = Pick<Sound, 'volume' | 'loop'>;

interface PreviewState {
  /** Identifies what is loading or playing; undefined while idle. */
  activeKey: string | undefined;
  /** Undefined until the sound is audible. */
  startTimeMs: number | undefined;
}

interface Playback {
  player?: AudioPlayer;
  onStop?: () => void;
}

/**
 * Plays one sound at a time for an editor, and holds a player only while it plays. The `play…`
 * methods resolve when playback ends or is stopped, and reject if the audio cannot be loaded.
 */
export class SoundPreview {
  readonly store = createStore<PreviewState>(() => ({
    activeKey: undefined,
    startTimeMs: undefined,
  }));
  private settings: PlaybackSettings = { volume: 1, loop: false };
  private playback: Playback | undefined;

  constructor(
    private readonly device: AudioDevice,
    private readonly temporaryFiles: TemporaryFiles,
  ) {}

  playFile(path: string): Promise<void> {
    return this.runPlayback(path, (playback) => this.playToEnd(playback, path));
  }

  /** Plays a WAV file that `createFile` writes, and removes it afterwards. */
  playTemporaryFile(key: string, createFile: (path: string) => Promise<void>): Promise<void> {
    return this.runPlayback(key, (playback) =>
      this.temporaryFiles.runWithDirectory(async (directory) => {
        const path = `${directory}/preview.wav`;
        await createFile(path);
        await this.playToEnd(playback, path);
      }),
    );
  }

  /** Applies to the current playback and to later ones. */
  setSettings(settings: PlaybackSettings): void {
    this.settings = settings;
    this.playback?.player?.setVolume(settings.volume);
    this.playback?.player?.setLooping(settings.loop);
  }

  /** Also cancels a sound that is still loading. */
  stop(): void {
    this.playback?.player?.release();
    this.playback?.onStop?.();
    this.playback = undefined;
    this.store.setState({ activeKey: undefined, startTimeMs: undefined });
  }

  private async runPlayback(
    key: string,
    task: (playback: Playback) => Promise<void>,
  ): Promise<void> {
    this.stop();
    const playback: Playback = {};
    this.playback = playback;
    this.store.setState({ activeKey: key });
    try {
      await task(playback);
    } finally {
      if (this.playback === playback) this.stop();
    }
  }

  private async playToEnd(playback: Playback, path: string): Promise<void> {
    const player = await this.device.loadPlayer(path);
    if (this.playback !== playback) {
      player.release();
      return;
    }
    playback.player = player;
    this.setSettings(this.settings);
    await new Promise<void>((resolve) => {
      playback.onStop = resolve;
      player.play(() => this.stop());
      this.store.setState({ startTimeMs: Date.now() });
    });
  }
}
