import type { Project, ProjectLocation } from '@spritefold/core';
import {
  type CompiledGame,
  compileProject,
  type ErrorDescription,
  Game,
  type GameHost,
  linkProgram,
} from '@spritefold/engine';

import type { Database, PlatformServices } from '../../platform';
import {
  createMediaDataLoader,
  describeTextureError,
  FramePictures,
  getTextureSize,
  loadTextures,
  type SkiaModule,
  type TextPainter,
  TextureError,
} from '../../rendering';
import { GameAudio } from '../audio/GameAudio';
import type { ProjectFiles } from '../projects/ProjectFiles';
import { PlaySession } from './PlaySession';
import { SavedValues } from './SavedValues';

/** Something that stops a game, in the creator's words. */
export interface PlayProblem extends Omit<ErrorDescription, 'code' | 'location'> {
  location?: ProjectLocation;
}

export type PlayLoadResult =
  { status: 'ready'; session: PlaySession } | { status: 'failed'; problems: PlayProblem[] };

export interface PlayLoadOptions {
  skia: SkiaModule;
  platform: Pick<PlatformServices, 'fileSystem' | 'audioDevice'>;
  database: Database;
  loadTextPainter: () => Promise<TextPainter>;
  projectId: string;
  project: Project;
  files: ProjectFiles;
  /** The room to start in, instead of the first. */
  roomId?: string;
  /** Receives a fraction between 0 and 1. It may throw to cancel the loading. */
  onProgress: (fraction: number) => void;
  /** Receives the user's words for a fault that does not stop the game. */
  onWarning: (message: string) => void;
}

async function createSession(
  { definition, source }: CompiledGame,
  savedValues: SavedValues,
  options: PlayLoadOptions,
): Promise<PlaySession> {
  const { skia, platform, files, onProgress, onWarning } = options;
  const { textureUris, sounds, settings } = definition;
  const textPainter = await options.loadTextPainter();
  const loadData = createMediaDataLoader(skia, platform.fileSystem, files.directory);
  const textures = await loadTextures(skia, textureUris, loadData, (loadedCount) =>
    onProgress(loadedCount / textureUris.length),
  );

  const audio = new GameAudio({
    device: platform.audioDevice,
    sounds,
    getPath: (fileUri) => files.getPath(fileUri),
    onLoadError: ({ name }) => onWarning(`The sound “${name}” can’t be played.`),
  });
  audio.preloadEffects();
  const host: GameHost = {
    seed: Date.now(),
    getTimeMs: () => Date.now(),
    audio,
    savedValues,
    measureText: textPainter.measureText,
    getTextureSize: (textureIndex) => getTextureSize(textures[textureIndex]),
  };
  const game = new Game(definition, host, (linkedGame) => linkProgram(source, linkedGame));
  const pictures = new FramePictures({ skia, textures, textPainter, scaling: settings.scaling });
  return new PlaySession({ game, textures, pictures, audio, savedValues });
}

/** Compiles a project and loads its media. The caller disposes of the session. */
export async function loadPlaySession(options: PlayLoadOptions): Promise<PlayLoadResult> {
  const { database, projectId, project, onWarning } = options;
  // Waiting for this first lets the loading state appear before compilation blocks the thread.
  const savedValues = await SavedValues.load(database, projectId, () =>
    onWarning('The game’s values weren’t saved. Free some space on your phone.'),
  );
  const firstRoomId = options.roomId ?? project.settings.firstRoomId;
  const compiled = compileProject({ ...project, settings: { ...project.settings, firstRoomId } });
  if (compiled.problems) return { status: 'failed', problems: compiled.problems };
  try {
    return { status: 'ready', session: await createSession(compiled, savedValues, options) };
  } catch (error) {
    if (!(error instanceof TextureError)) throw error;
    return { status: 'failed', problems: [describeTextureError(error, project)] };
  }
}
