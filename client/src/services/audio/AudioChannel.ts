import type { AudioDevice, AudioPlayer } from '../../platform';

interface Playback {
  volume: number;
  isLooping: boolean;
  /** How long it played before `resumeTimeMs`. */
  playedMs: number;
  /** Undefined while it is loading or paused. */
  resumeTimeMs?: number;
}

/**
 * Plays one file at a time, and never has more than one player, loading ones included. Every
 * method may be called while a file is still loading.
 */
export class AudioChannel {
  /** The file that is loaded or loading. */
  path: string | undefined;
  private player: AudioPlayer | undefined;
  private playback: Playback | undefined;
  private isLoading = false;
  private isPaused = false;

  constructor(
    private readonly device: AudioDevice,
    private readonly onLoadError: (path: string) => void,
  ) {}

  get isLooping(): boolean {
    return this.playback?.isLooping ?? false;
  }

  /** iOS reports the end of only the most recent playback, so this also checks the clock. */
  get isBusy(): boolean {
    if (!this.playback) return false;
    if (!this.player || this.playback.isLooping) return true;
    return getPlayedMs(this.playback) < this.player.durationMs;
  }

  loadFile(path: string): void {
    if (path === this.path) return;
    this.release();
    this.path = path;
    if (!this.isLoading) void this.loadPlayer(path);
  }

  /** Replaces what is playing. */
  playFile(path: string, volume: number, isLooping: boolean): void {
    this.stop();
    this.loadFile(path);
    this.playback = { volume, isLooping, playedMs: 0 };
    this.continuePlayback();
  }

  stop(): void {
    if (this.playback) this.player?.stop();
    this.playback = undefined;
  }

  setVolume(volume: number): void {
    if (!this.playback) return;
    this.playback.volume = volume;
    this.player?.setVolume(volume);
  }

  pause(): void {
    this.isPaused = true;
    if (!this.isBusy) this.stop();
    if (!this.playback) return;
    this.playback.playedMs = getPlayedMs(this.playback);
    this.playback.resumeTimeMs = undefined;
    this.player?.pause();
  }

  resume(): void {
    if (!this.isPaused) return;
    this.isPaused = false;
    this.continuePlayback();
  }

  /** Frees the player. The channel can load another file afterwards. */
  release(): void {
    this.player?.release();
    this.player = undefined;
    this.playback = undefined;
    this.path = undefined;
  }

  private async loadPlayer(path: string): Promise<void> {
    this.isLoading = true;
    const player = await this.device.loadPlayer(path).catch(() => undefined);
    this.isLoading = false;

    if (path !== this.path) {
      player?.release();
      if (this.path !== undefined) await this.loadPlayer(this.path);
    } else if (player) {
      this.player = player;
      this.continuePlayback();
    } else {
      this.release();
      this.onLoadError(path);
    }
  }

  private continuePlayback(): void {
    const { player, playback } = this;
    if (!player || !playback || this.isPaused) return;
    playback.resumeTimeMs = Date.now();
    player.setVolume(playback.volume);
    player.setLooping(playback.isLooping);
    player.play(() => {
      if (this.playback === playback) this.playback = undefined;
    });
  }
}

function getPlayedMs({ playedMs, resumeTimeMs }: Playback): number {
  return resumeTimeMs === undefined ? playedMs : playedMs + Date.now() - resumeTimeMs;
}
