declare module 'jsfxr' {
  interface OutputOptions {
    sound_vol: number;
    sample_rate: number;
    sample_size: 8 | 16;
  }

  interface Wave {
    /** The bytes of a WAV file. */
    wav: number[];
    /** The samples, nominally from -1 to 1. */
    buffer: number[];
  }

  export const sfxr: {
    /** Returns random synthesizer parameters within the ranges of `algorithm`. */
    generate(algorithm: string, options: OutputOptions): object;
    toWave(parameters: object): Wave;
  };
}
