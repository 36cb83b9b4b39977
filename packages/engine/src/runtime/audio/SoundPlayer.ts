import type { AudioOutput } from '../GameHost';
import { NO_RESOURCE } from '../handles';
import type { Resources } from '../Resources';
import type { Clock } from '../timing/Clock';

/** More would only be louder, and an endless loop would overload the phone's audio system. */
const MAX_STARTS_PER_TICK = 12;

/** Applies the audio rules. It follows playback by game time, so a run is reproducible. */
export class SoundPlayer {
  /** When each started sound ends, by index; `Infinity` while it loops. */
  private readonly endSecondsBySound = new Map<number, number>();
  private readonly volumesBySound = new Map<number, number>();
  private readonly tickStartCountsBySound = new Map<number, number>();
  private readonly soundsWithNewVolume = new Set<number>();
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
    const startCount = this.tickStartCountsBySound.get(soundIndex) ?? 0;
    if (startCount >= MAX_STARTS_PER_TICK) return;
    if (sound.kind === 'music') {
      if (this.isPlaying(soundIndex) && !isLooping) return;
      this.stopSound(this.musicIndex);
      this.musicIndex = soundIndex;
    }
    const durationSeconds = isLooping ? Infinity : sound.durationMs / 1000;
    this.endSecondsBySound.set(soundIndex, this.clock.elapsedSeconds + durationSeconds);
    this.tickStartCountsBySound.set(soundIndex, startCount + 1);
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
    const previousVolume = this.getVolume(soundIndex);
    this.volumesBySound.set(soundIndex, volume);
    if (this.getVolume(soundIndex) !== previousVolume) this.soundsWithNewVolume.add(soundIndex);
  }

  /** `volume`, from 0 to 1, multiplies the volume of every sound. */
  setMasterVolume(volume: number): void {
    if (volume === this.masterVolume) return;
    this.masterVolume = volume;
    for (const soundIndex of this.endSecondsBySound.keys()) {
      this.soundsWithNewVolume.add(soundIndex);
    }
  }

  /** Sends the tick's changes of volume to the output, once for each sound. */
  endTick(): void {
    if (this.tickStartCountsBySound.size > 0) this.tickStartCountsBySound.clear();
    if (this.soundsWithNewVolume.size === 0) return;
    for (const soundIndex of this.soundsWithNewVolume) {
      this.output.setSoundVolume(soundIndex, this.getVolume(soundIndex));
    }
    this.soundsWithNewVolume.clear();
  }

  private getVolume(soundIndex: number): number {
    const sound = this.resources.getSound(soundIndex);
    return (this.volumesBySound.get(soundIndex) ?? sound.volume) * this.masterVolume;
  }
}
