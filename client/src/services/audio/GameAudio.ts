import type { AudioOutput, SoundDefinition } from '@spritefold/engine/runtime';

import type { AudioDevice } from '../../platform';
import { AudioChannel } from './AudioChannel';

/** With the music channel, this stays below the 13 players at which some phones fail. */
export const EFFECT_CHANNEL_COUNT = 9;

export interface GameAudioOptions {
  device: AudioDevice;
  sounds: readonly SoundDefinition[];
  getPath: (fileUri: string) => string;
  /** Runs once for each sound that fails to load. The game continues without it. */
  onLoadError: (sound: SoundDefinition) => void;
}

/** Plays a game's sounds on a fixed pool of players. Effects never interrupt the music. */
export class GameAudio implements AudioOutput {
  private readonly sounds: readonly SoundDefinition[];
  private readonly paths: string[];
  private readonly musicChannel: AudioChannel;
  /** The sound that each channel holds. The least recently started channel comes first. */
  private readonly soundIndexByChannel = new Map<AudioChannel, number | undefined>();

  constructor({ device, sounds, getPath, onLoadError }: GameAudioOptions) {
    this.sounds = sounds;
    this.paths = sounds.map((sound) => getPath(sound.fileUri));
    const failedPaths = new Set<string>();
    const createChannel = () =>
      new AudioChannel(device, (path) => {
        if (!failedPaths.has(path)) onLoadError(sounds[this.paths.indexOf(path)]);
        failedPaths.add(path);
      });

    this.musicChannel = createChannel();
    const effectChannels = Array.from({ length: EFFECT_CHANNEL_COUNT }, createChannel);
    for (const channel of [this.musicChannel, ...effectChannels]) {
      this.soundIndexByChannel.set(channel, undefined);
    }
  }

  /** Starts loading as many effects as the pool holds, so that their first playback is on time. */
  preloadEffects(): void {
    const effectIndices = this.sounds.flatMap(({ kind }, index) =>
      kind === 'effect' ? index : [],
    );
    for (const soundIndex of effectIndices.slice(0, EFFECT_CHANNEL_COUNT)) {
      this.claimChannel(soundIndex).loadFile(this.paths[soundIndex]);
    }
  }

  playSound(soundIndex: number, volume: number, isLooping: boolean): void {
    this.claimChannel(soundIndex).playFile(this.paths[soundIndex], volume, isLooping);
  }

  stopSound(soundIndex: number): void {
    this.findChannels(soundIndex).forEach((channel) => channel.stop());
  }

  setSoundVolume(soundIndex: number, volume: number): void {
    this.findChannels(soundIndex).forEach((channel) => channel.setVolume(volume));
  }

  pause(): void {
    this.listChannels().forEach((channel) => channel.pause());
  }

  resume(): void {
    this.listChannels().forEach((channel) => channel.resume());
  }

  /** Silences everything, also what is still loading, and frees the players. */
  release(): void {
    this.listChannels().forEach((channel) => channel.release());
  }

  private listChannels(): AudioChannel[] {
    return [...this.soundIndexByChannel.keys()];
  }

  private findChannels(soundIndex: number): AudioChannel[] {
    return this.listChannels().filter(
      (channel) => this.soundIndexByChannel.get(channel) === soundIndex,
    );
  }

  private claimChannel(soundIndex: number): AudioChannel {
    const isMusic = this.sounds[soundIndex].kind === 'music';
    const channel = isMusic ? this.musicChannel : this.selectEffectChannel(soundIndex);
    this.soundIndexByChannel.delete(channel);
    this.soundIndexByChannel.set(channel, soundIndex);
    return channel;
  }

  /** Prefers an idle channel that has the sound loaded. If all are busy, the oldest is cut off. */
  private selectEffectChannel(soundIndex: number): AudioChannel {
    const channels = this.listChannels().filter((channel) => channel !== this.musicChannel);
    return (
      this.findChannels(soundIndex).find((channel) => !channel.isBusy) ??
      channels.find((channel) => !channel.isBusy) ??
      channels.find((channel) => !channel.isLooping) ??
      channels[0]
    );
  }
}
