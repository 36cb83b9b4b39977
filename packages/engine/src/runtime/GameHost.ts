import type { Size, VariableValue } from '@spritefold/core';

import type { MeasureText } from './drawList';

/** Plays the files in `GameDefinition.sounds`. `SoundPlayer` decides which ones play. */
export interface AudioOutput {
  /** Starts one more playback of a sound, which overlaps any that are running. */
  playSound(soundIndex: number, volume: number, isLooping: boolean): void;
  /** Stops every playback of a sound, including one that is still loading. */
  stopSound(soundIndex: number): void;
  /** Changes the volume of a sound's running playbacks. */
  setSoundVolume(soundIndex: number, volume: number): void;
}

/** Values that outlast a run, such as a best score. A `Map` is the simplest implementation. */
export interface SavedValueStore {
  readonly size: number;
  get(name: string): VariableValue | undefined;
  set(name: string, value: VariableValue): void;
}

/** All that a game uses from outside. The same `seed`, saved values and input give the same run. */
export interface GameHost {
  seed: number;
  /** Real time, which is read only to detect an infinite loop. */
  getTimeMs(): number;
  audio: AudioOutput;
  savedValues: SavedValueStore;
  measureText: MeasureText;
  /** Returns the pixel size of the image at `GameDefinition.textureUris[textureIndex]`. */
  getTextureSize(textureIndex: number): Size;
  /** Receives each `show_debug_message` line. */
  logDebugMessage?(message: string): void;
}
