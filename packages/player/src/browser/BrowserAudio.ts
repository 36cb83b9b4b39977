import type { AudioOutput, SoundDefinition } from '@spritefold/engine/runtime';

const MAX_EFFECT_PLAYBACK_COUNT = 64;

interface EffectPlayback {
  soundIndex: number;
  source: AudioBufferSourceNode;
  gain: GainNode;
}

/** Plays effects through Web Audio, and streams the one music track through an audio element. */
export class BrowserAudio implements AudioOutput {
  private readonly context = new AudioContext();
  private readonly effectBuffers = new Map<number, AudioBuffer>();
  private readonly effectPlaybacks = new Set<EffectPlayback>();
  private readonly musicElement = new Audio();
  private musicIndex: number | undefined;

  constructor(
    private readonly sounds: readonly SoundDefinition[],
    private readonly getMediaUrl: (fileUri: string) => string,
  ) {}

  /** Decodes the effects. One that this browser cannot decode stays silent. */
  async loadEffects(): Promise<void> {
    const loadEffect = async ({ kind, fileUri, name }: SoundDefinition, soundIndex: number) => {
      if (kind !== 'effect') return;
      try {
        const response = await fetch(this.getMediaUrl(fileUri));
        const buffer = await this.context.decodeAudioData(await response.arrayBuffer());
        this.effectBuffers.set(soundIndex, buffer);
      } catch (error) {
        console.warn(`Loading the sound ${name} failed`, error);
      }
    };
    await Promise.all(this.sounds.map(loadEffect));
  }

  /** Must run during a tap or click, since browsers allow no sound before one. */
  unlockPlayback(): void {
    void this.context.resume();
    this.musicElement.load();
  }

  playSound(soundIndex: number, volume: number, isLooping: boolean): void {
    const { kind, fileUri } = this.sounds[soundIndex];
    if (kind === 'effect') {
      this.playEffect(soundIndex, volume, isLooping);
      return;
    }
    this.musicIndex = soundIndex;
    Object.assign(this.musicElement, { src: this.getMediaUrl(fileUri), volume, loop: isLooping });
    this.playMusicElement();
  }

  stopSound(soundIndex: number): void {
    this.findEffectPlaybacks(soundIndex).forEach(({ source }) => source.stop());
    if (soundIndex !== this.musicIndex) return;
    this.musicIndex = undefined;
    this.musicElement.pause();
  }

  setSoundVolume(soundIndex: number, volume: number): void {
    for (const { gain } of this.findEffectPlaybacks(soundIndex)) gain.gain.value = volume;
    if (soundIndex === this.musicIndex) this.musicElement.volume = volume;
  }

  pause(): void {
    void this.context.suspend();
    this.musicElement.pause();
  }

  resume(): void {
    void this.context.resume();
    if (this.musicIndex !== undefined && !this.musicElement.ended) this.playMusicElement();
  }

  private playEffect(soundIndex: number, volume: number, isLooping: boolean): void {
    const buffer = this.effectBuffers.get(soundIndex);
    if (!buffer || this.effectPlaybacks.size >= MAX_EFFECT_PLAYBACK_COUNT) return;
    const source = new AudioBufferSourceNode(this.context, { buffer, loop: isLooping });
    const gain = new GainNode(this.context, { gain: volume });
    const playback = { soundIndex, source, gain };
    source.connect(gain).connect(this.context.destination);
    source.addEventListener('ended', () => this.effectPlaybacks.delete(playback));
    this.effectPlaybacks.add(playback);
    source.start();
  }

  private playMusicElement(): void {
    this.musicElement.play().catch((error: DOMException) => {
      // Stopping or changing the track while it loads aborts it.
      if (error.name !== 'AbortError') console.warn('Playing the music failed', error);
    });
  }

  private findEffectPlaybacks(soundIndex: number): EffectPlayback[] {
    return [...this.effectPlaybacks].filter((playback) => playback.soundIndex === soundIndex);
  }
}
