import { buildProject, buildRoom, buildScript } from '@spritefold/core/test';

import { compileProject, describeGameError } from '../src';
import { GameDriver, startGame } from './GameDriver';

/** Returns a project whose room starts with `code`. `scripts` maps script names to their code. */
export function buildCodeProject(code, { scripts = {}, instances = [], ...fields } = {}) {
  return buildProject({
    scripts: Object.entries(scripts).map(([id, text]) => buildScript({ id, code: text })),
    rooms: [buildRoom({ startCode: code, instances })],
    ...fields,
  });
}

/** Runs `code` as the body of a script, and returns the script's result. */
export function runCode(code, { scripts = {}, ...fields } = {}) {
  const project = buildCodeProject('global.result = main();', {
    scripts: { ...scripts, main: code },
    ...fields,
  });
  return startGame(project).getGlobal('result');
}

export function evaluateExpression(expression, fields = {}) {
  return runCode(`return ${expression};`, fields);
}

/** Returns the description of the error that stops `project` within `tickCount` ticks, if any. */
export function findRuntimeError(project, { tickCount = 1, host = {} } = {}) {
  const { game } = new GameDriver(project, host);
  game.start();
  for (let index = 0; index < tickCount; index++) game.runTick([]);
  return game.state.kind === 'failed' ? describeGameError(game.state.error) : undefined;
}

export function findCodeError(code, fields = {}) {
  return findRuntimeError(buildCodeProject(code, fields));
}

export function findCodeProblem(code, fields = {}) {
  return compileProject(buildCodeProject(code, fields)).problems?.[0];
}
