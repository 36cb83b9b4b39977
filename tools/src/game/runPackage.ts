import {
  disposeTextures,
  getTextureSize,
  loadTextures,
  renderPng,
} from '@spritefold/client/src/rendering';
import type { GamePackage } from '@spritefold/core';
import { compileProject, Game, type GameHost, linkProgram } from '@spritefold/engine';

import { createHeadlessTextPainter, loadHeadlessSkia } from './headlessSkia';
import { createCompileFailureReport, createRunReport, type RunReport } from './runReport';
import { readMediaFile, verifyMedia } from './verifyMedia';

/** Fixed, so that every run of a project gives the same result. */
const RANDOM_SEED = 1;

/** An endless loop around `show_debug_message` would otherwise exhaust the memory. */
const MAX_DEBUG_CHARACTER_COUNT = 10_000_000;

const SILENT_AUDIO: GameHost['audio'] = { playSound() {}, stopSound() {}, setSoundVolume() {} };

export interface RunOptions {
  tickCount: number;
  takesScreenshot?: boolean;
}

export interface RunResult {
  report: RunReport;
  /** A PNG file of the last frame, at the view's size. A project that does not compile has none. */
  screenshot?: Uint8Array;
}

function createDebugLogger(debugMessages: string[]): GameHost['logDebugMessage'] {
  let characterCount = 0;
  return (message) => {
    // The line break counts too, so that empty lines are also bounded.
    characterCount += message.length + 1;
    if (characterCount <= MAX_DEBUG_CHARACTER_COUNT) debugMessages.push(message);
  };
}

/** Stops early if the game ends or fails. */
function runTicks(game: Game, tickCount: number): void {
  while (game.tickCount < tickCount) {
    const { kind } = game.state;
    if (kind === 'message') game.dismissMessage();
    else if (kind === 'running') game.runTick([]);
    else return;
  }
}

/**
 * Plays a game with no input or sound, and dismisses its messages at once. Rejects with a
 * `TextureError` or `PackageError` if the app would refuse its media.
 */
export async function runPackage(
  gamePackage: GamePackage,
  options: RunOptions,
): Promise<RunResult> {
  await verifyMedia(gamePackage);
  const { project } = gamePackage;
  const { problems, definition, source } = compileProject(project);
  if (problems) return { report: createCompileFailureReport(project, problems[0]) };

  const { textureUris, settings } = definition;
  const skia = await loadHeadlessSkia();
  const textPainter = createHeadlessTextPainter(skia);
  const textures = await loadTextures(skia, textureUris, async (fileUri) =>
    skia.Skia.Data.fromBytes(await readMediaFile(gamePackage, fileUri)),
  );
  try {
    const debugMessages: string[] = [];
    const host: GameHost = {
      seed: RANDOM_SEED,
      getTimeMs: () => performance.now(),
      audio: SILENT_AUDIO,
      savedValues: new Map(),
      measureText: textPainter.measureText,
      getTextureSize: (textureIndex) => getTextureSize(textures[textureIndex]),
      logDebugMessage: createDebugLogger(debugMessages),
    };
    const game = new Game(definition, host, (linkedGame) => linkProgram(source, linkedGame));
    game.start();
    runTicks(game, options.tickCount);

    const report = createRunReport(game, debugMessages);
    if (!options.takesScreenshot) return { report };
    const renderOptions = { skia, textures, textPainter, scaling: settings.scaling };
    return { report, screenshot: renderPng(game.drawList, game.frameSize, renderOptions) };
  } finally {
    disposeTextures(textures);
  }
}
