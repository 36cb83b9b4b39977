import { PROGRAM_PARAMETERS } from '@spritefold/script';

import { BUILTINS } from '../builtins/registry';
import type { Game } from '../Game';
import type { GameProgram } from '../GameProgram';
import type { SourceMap } from './sourceMap';
import { createSupport } from './support';

/** What the source from `compileProject` returns. */
export interface GeneratedProgram extends GameProgram {
  scriptCount: number;
  /** A `SourceMap`. It stays text until an error needs it. */
  sourceMapJson: string;
}

/** Evaluates the `source` of a compiled project, and binds its code to `game`. */
export function linkProgram(source: string, game: Game): GameProgram {
  const createProgram = new Function(...PROGRAM_PARAMETERS, source);
  const program: GeneratedProgram = createProgram(game, BUILTINS, createSupport(game));
  game.script.scriptCount = program.scriptCount;
  game.script.getSourceMap = (): SourceMap => JSON.parse(program.sourceMapJson);
  return program;
}
