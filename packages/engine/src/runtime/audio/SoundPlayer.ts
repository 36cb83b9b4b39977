import type { AudioOutput } from '../GameHost';
import { NO_RESOURCE } from '../handles';
import type { Resources } from '../Resources';
import type { Clock } from '../timing/Clock';

/** Applies the audio rules. It follows playback by game time, so a run is reproducible. */
export class SoundPlayer {
  /** When each started sound ends, by index; `Infinity` while it loops. */
  private readonly endSecondsBySound = new Map<number, number>();
  private readonly volumesBySound = new Map<number, number>();
  private masterVolume = 1;
  private musicIndex = NO_RESOURCE;
  private roomMusicIndex = NO_RESOURCE;

  constructor(
    private readonly output: AudioOutput,
    private readonly resources: Resources,
    private readonly clock: Clock,
  ) {}

  isPlaying(soundIndex: number): boolean {
    return this.clock.elapsedSeconds < (this.endSecondsBySound.get(soundIndex) ?? 0);
  }

  /** Effects overlap. Music replaces other music. A playing track or loop is not started again. */
  playSound(soundIndex: number, forcesLoop = false): void {
    const sound = this.resources.getSound(soundIndex);
    const isLooping = forcesLoop || sound.loop;
    if (this.endSecondsBySound.get(soundIndex) === Infinity) return;
    if (sound.kind === 'music') {
      if (this.isPlaying(soundIndex) && !isLooping) return;
      this.stopSound(this.musicIndex);
      this.musicIndex = soundIndex;
    }
    const durationSeconds = isLooping ? Infinity : sound.durationMs / 1000;
    this.endSecondsBySound.set(soundIndex, this.clock.elapsedSeconds + durationSeconds);
    this.output.playSound(soundIndex, this.getVolume(soundIndex), isLooping);
  }

  /** The previous room's music stops unless this room has the same. Other sounds play on. */
  setRoomMusic(soundIndex: number): void {
    if (soundIndex !== this.roomMusicIndex) this.stopSound(this.roomMusicIndex);
    this.roomMusicIndex = soundIndex;
    if (soundIndex !== NO_RESOURCE && !this.isPlaying(soundIndex)) this.playSound(soundIndex);
  }

  stopSound(soundIndex: number): void {
    if (this.endSecondsBySound.delete(soundIndex)) this.output.stopSound(soundIndex);
  }

  stopAllSounds(): void {
    this.endSecondsBySound.forEach((_endSeconds, soundIndex) => this.stopSound(soundIndex));
  }

  /** Stops the music and every loop, and lets other effects finish. */
  stopContinuousSounds(): void {
    this.endSecondsBySound.forEach((endSeconds, soundIndex) => {
      if (endSeconds === Infinity || soundIndex === this.musicIndex) this.stopSound(soundIndex);
    });
  }

  /** Replaces the sound's own volume setting. `volume` is from 0 to 1. */
  setVolume(soundIndex: number, volume: number): void {
    this.volumesBySound.set(soundIndex, volume);
    this.applyVolume(soundIndex);
  }

  /** `volume`, from 0 to 1, multiplies the volume of every sound. */
  setMasterVolume(volume: number): void {
    this.masterVolume = volume;
    this.endSecondsBySound.forEach((_endSeconds, soundIndex) => this.applyVolume(soundIndex));
  }

  private getVolume(soundIndex: number): number {
    const sound = this.resources.getSound(soundIndex);
    return (this.volumesBySound.get(soundIndex) ?? sound.volume) * this.masterVolume;
  }

  private applyVolume(soundIndex: number): void {
    this.output.setSoundVolume(soundIndex, this.getVolume(soundIndex));
  }
}
