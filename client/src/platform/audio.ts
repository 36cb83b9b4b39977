/** Plays one file, once at a time: overlapping playback takes several players. */
export interface AudioPlayer {
  readonly durationMs: number;
  /** Starts or resumes. `onEnd` runs when playback reaches the end, never after `stop`. */
  play(onEnd?: () => void): void;
  pause(): void;
  /** Stops and rewinds. */
  stop(): void;
  /** `volume` is between 0 and 1. */
  setVolume(volume: number): void;
  setLooping(isLooping: boolean): void;
  /** Stops playback and frees the player. It must not be used afterwards. */
  release(): void;
}

export interface AudioDevice {
  /** Rejects if the device cannot decode the file. Devices may refuse a 13th live player. */
  loadPlayer(path: string): Promise<AudioPlayer>;
}
