const FORMAT_ADVICE = 'MP3, WAV and M4A files work on every phone.';

const CAUSES = {
  emptyFile: 'is empty. If it is still downloading, wait and try again.',
  damagedFile: `is damaged, or isn’t a sound that this phone can play. ${FORMAT_ADVICE}`,
  unsupportedFormat: `is in a format that games can’t play on this phone. ${FORMAT_ADVICE}`,
};

/** A picked file cannot become a sound. `message` is technical; see `describeSoundFileError`. */
export class SoundFileError extends Error {
  constructor(
    readonly code: keyof typeof CAUSES,
    readonly fileName: string,
  ) {
    super(`cannot import "${fileName}": ${code}`);
    this.name = 'SoundFileError';
  }
}

export function describeSoundFileError({ code, fileName }: SoundFileError): string {
  return `“${fileName}” ${CAUSES[code]}`;
}
