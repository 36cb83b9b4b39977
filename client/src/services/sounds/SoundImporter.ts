import type { StarterSound } from '@spritefold/content/starter';
import { assertSoundFileSize, type Sound } from '@spritefold/core';

import type { PickedFile, PlatformServices } from '../../platform';
import type { TemporaryFiles } from '../files/TemporaryFiles';
import { suggestResourceName } from '../images/fileNames';
import type { ProjectFiles } from '../projects/ProjectFiles';
import { SoundFileError } from './SoundFileError';
import { detectSoundFormat, EXPORTABLE_FORMATS, PORTABLE_FORMATS } from './soundFormats';
import type { SynthesizedEffect } from './synthesizeEffect';

/** A file of at least this duration starts as looping music. */
export const MIN_MUSIC_DURATION_MS = 10_000;

/** A stored file with the settings that suit it. `name` may be taken, or not a valid name. */
export type ImportedSound = Omit<Sound, 'id' | 'volume'>;

/** Stores audio in a project's directory. A method that rejects leaves no file behind. */
export class SoundImporter {
  constructor(
    private readonly platform: PlatformServices,
    private readonly temporaryFiles: TemporaryFiles,
    private readonly files: ProjectFiles,
  ) {}

  /**
   * Resolves to undefined if the user cancels. Rejects with a `SoundFileError` for a file that
   * cannot be played, and with a `ValidationError` for one that is too large.
   */
  pickFile(): Promise<ImportedSound | undefined> {
    return this.temporaryFiles.runWithDirectory(async (directory) => {
      const file = await this.platform.documentPicker.pickDocument({
        kind: 'audio',
        destinationDirectory: directory,
      });
      return file && this.importFile(file, directory);
    });
  }

  async importStarterSound(sound: StarterSound): Promise<ImportedSound> {
    const { name, kind, loop, durationMs, audio } = sound;
    const fileUri = await this.files.addBundledAsset(audio, 'wav');
    return { name, fileUri, durationMs, kind, loop };
  }

  async importEffect({ preset, bytes, durationMs }: SynthesizedEffect): Promise<ImportedSound> {
    const fileUri = await this.files.addBytes(bytes, 'wav');
    return { name: preset, fileUri, durationMs, kind: 'effect', loop: false };
  }

  private async importFile(file: PickedFile, directory: string): Promise<ImportedSound> {
    const { fileSystem } = this.platform;
    const sizeBytes = await fileSystem.getFileSize(file.path);
    assertSoundFileSize(sizeBytes);
    if (sizeBytes === 0) throw new SoundFileError('emptyFile', file.name);

    const format = await detectSoundFormat(fileSystem, file.path, sizeBytes);
    if (!EXPORTABLE_FORMATS.includes(format)) {
      throw new SoundFileError('unsupportedFormat', file.name);
    }

    // iOS chooses the decoder from the extension, so the file is renamed before it is loaded.
    const path = `${directory}/sound.${format}`;
    await fileSystem.moveFile(file.path, path);
    const durationMs = await this.measureDuration(path);
    if (durationMs === undefined) {
      const code = PORTABLE_FORMATS.includes(format) ? 'damagedFile' : 'unsupportedFormat';
      throw new SoundFileError(code, file.name);
    }

    const isMusic = durationMs >= MIN_MUSIC_DURATION_MS;
    return {
      name: suggestResourceName([file]),
      fileUri: await this.files.addFile(path, format),
      durationMs,
      kind: isMusic ? 'music' : 'effect',
      loop: isMusic,
    };
  }

  /** Resolves to undefined if the device finds no audio in the file. */
  private async measureDuration(path: string): Promise<number | undefined> {
    const player = await this.platform.audioDevice.loadPlayer(path).catch(() => undefined);
    if (!player) return undefined;
    const { durationMs } = player;
    player.release();
    return Number.isFinite(durationMs) && durationMs > 0 ? durationMs : undefined;
  }
}
