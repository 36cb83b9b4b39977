declare module 'audio-type' {
  /** Returns the name of the format whose signature starts the buffer of `bytes`. */
  export default function getAudioType(bytes: Uint8Array): string | undefined;
  export function isOgg(bytes: Uint8Array): boolean | undefined;
  /** Returns the offset after a leading ID3v2 tag; 0 if there is none. */
  export function skipId3(bytes: Uint8Array): number;
}
