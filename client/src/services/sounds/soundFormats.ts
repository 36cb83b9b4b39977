import getAudioType, { isOgg, skipId3 } from 'audio-type';

import type { FileSystem } from '../../platform';

const SIGNATURE_SIZE_BYTES = 64;

/** Every phone decodes these. A format's name is also its file extension. */
export const PORTABLE_FORMATS = ['wav', 'mp3', 'm4a', 'aac'];
/** The formats for which an exported page has a media type. Some phones lack the last two. */
export const EXPORTABLE_FORMATS = [...PORTABLE_FORMATS, 'ogg', 'flac'];

/** Resolves to the format of the content of the non-empty file at `path`, whatever its name. */
export async function detectSoundFormat(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<string> {
  const readSignature = (offset: number) =>
    fileSystem.readFileRange(path, offset, Math.min(SIGNATURE_SIZE_BYTES, sizeBytes - offset));

  const audioOffset = skipId3(await readSignature(0));
  // A copy, because audio-type ignores the offset of a view into a larger buffer.
  const signature = Uint8Array.from(await readSignature(Math.min(audioOffset, sizeBytes - 1)));
  if (isOgg(signature)) return 'ogg';
  // Only MP3 has no mandatory signature: decoders skip any padding before its first frame.
  return getAudioType(signature) ?? 'mp3';
}
