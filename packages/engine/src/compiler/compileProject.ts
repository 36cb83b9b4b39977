import {
  getResources,
  type Project,
  RESOURCE_TYPES,
  type VariableDeclaration,
} from '@spritefold/core';
import { type CheckedFunction, ProgramGenerator, type ProjectScope } from '@spritefold/script';

import { createGameDefinition } from '../definition/createGameDefinition';
import type { GameDefinition } from '../runtime/GameDefinition';
import type { GeneratedProgram } from '../runtime/script/linkProgram';
import type { SourceMap } from '../runtime/script/sourceMap';
import { type CheckedProject, checkProject } from './checkProject';
import type { CompileProblem } from './SourceSet';

/** Plain JSON, so that an exported page can embed it. */
export interface CompiledGame {
  definition: GameDefinition;
  /** JavaScript for `linkProgram`. */
  source: string;
}

export type CompileResult =
  | (CompiledGame & { problems?: undefined })
  | { problems: CompileProblem[]; definition?: undefined; source?: undefined };

/** Returns every name that a misspelled variable may have been meant to be. */
function listKnownNames(project: Project, scope: ProjectScope): string[] {
  const namedItems = [
    ...project.objects.flatMap((object) => object.variables),
    ...RESOURCE_TYPES.flatMap((type) => getResources(project, type)),
    ...[...scope.builtins.values()].filter((builtin) => builtin.kind !== 'function'),
  ];
  const names = new Set([
    ...scope.assignedNames,
    ...scope.macros.keys(),
    ...project.settings.globalVariables.map(({ name }) => `global.${name}`),
    ...namedItems.map(({ name }) => name),
    'true',
    'false',
  ]);
  return [...names];
}

function listDeclarations(project: Project): VariableDeclaration[] {
  return [
    ...project.settings.globalVariables,
    ...project.objects.flatMap((object) => object.variables),
    ...project.rooms.flatMap((room) => room.instances.flatMap(({ variables }) => variables ?? [])),
  ];
}

function generateSource(project: Project, checked: CheckedProject): string {
  // Generated code trusts the inferred types, so only code and declarations may set a variable.
  for (const { name, initialValue } of listDeclarations(project)) {
    checked.scope.types.addInitialValue(name, initialValue);
  }
  const generator = new ProgramGenerator(checked.scope, checked.scripts);
  const generateHandlers = (handlers: CheckedFunction[]) =>
    `[${handlers.map((handler) => generator.generateHandler(handler)).join(',\n')}]`;

  const objectEvents = `[${checked.objectEvents.map(generateHandlers).join(',\n')}]`;
  const roomStartCodes = generateHandlers(checked.roomStartCodes);
  const sourceMap: SourceMap = {
    sources: checked.sources,
    sites: generator.sites,
    knownNames: listKnownNames(project, checked.scope),
  };
  const properties: Record<Exclude<keyof GeneratedProgram, 'scriptCount'>, string> = {
    objectEvents,
    roomStartCodes,
    sourceMapJson: JSON.stringify(JSON.stringify(sourceMap)),
  };
  return generator.generateSource(properties);
}

/** Compiles the actions and code of `project`, or returns the problems that prevent that. */
export function compileProject(project: Project): CompileResult {
  const checked = checkProject(project);
  if (checked.problems.length > 0) return { problems: checked.problems };
  const { keyUsage } = checked.scope;
  return {
    definition: createGameDefinition(project, keyUsage.listKeyCodes(), keyUsage.keyRoles),
    source: generateSource(project, checked),
  };
}
