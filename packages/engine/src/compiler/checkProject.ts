import { type CodeLocation, listObjectVariables, type Project } from '@spritefold/core';
import {
  type CheckedFunction,
  checkFunction,
  checkScripts,
  ProjectScope,
} from '@spritefold/script';

import { BUILTINS } from '../runtime/builtins/registry';
import type { MappedSource } from '../runtime/script/sourceMap';
import { parseEvent } from './parseEvent';
import { type CompileProblem, SourceSet } from './SourceSet';

/** Describing a problem takes time in proportion to its source, so the list is bounded. */
const MAX_PROBLEMS_PER_SOURCE = 10;

export interface CheckedProject {
  /** Syntax errors come first, because they can cause the other problems. */
  problems: CompileProblem[];
  scope: ProjectScope;
  sources: MappedSource[];
  scripts: CheckedFunction[];
  objectEvents: CheckedFunction[][];
  roomStartCodes: CheckedFunction[];
}

function listProblems(sourceSet: SourceSet, scope: ProjectScope): CompileProblem[] {
  const checkProblems = [...scope.problems]
    .sort((first, second) => first.sourceId - second.sourceId || first.start - second.start)
    .filter(
      ({ sourceId }, index, all) => all[index - MAX_PROBLEMS_PER_SOURCE]?.sourceId !== sourceId,
    );
  return [...sourceSet.syntaxProblems, ...checkProblems].map((problem) =>
    sourceSet.describeProblem(problem),
  );
}

/**
 * Parses and checks the code of `project`, without generating JavaScript. An editor passes
 * `isSelected` to get only the problems of some locations, which is much faster.
 */
export function checkProject(
  project: Project,
  isSelected: (location: CodeLocation) => boolean = () => true,
): CheckedProject {
  const sourceSet = new SourceSet(isSelected);
  const parsedScripts = project.scripts.map(({ id, name, code }) =>
    sourceSet.addProgram({ location: { kind: 'script', scriptId: id }, scriptName: name }, code),
  );
  const parsedObjects = project.objects.map((object) => ({
    declaredNames: listObjectVariables(project, object).map(({ name }) => name),
    bodies: object.events.map((event) => parseEvent(sourceSet, project, object, event)),
  }));
  const parsedRooms = project.rooms.map(({ id, name, startCode }) =>
    sourceSet.addProgram(
      { location: { kind: 'roomStartCode', roomId: id }, roomName: name },
      startCode,
    ),
  );

  const scope = new ProjectScope(BUILTINS, project);
  const scripts = checkScripts(scope, parsedScripts, sourceSet.declarations);
  const objectEvents = parsedObjects.map(({ declaredNames, bodies }) =>
    bodies.map((body) => checkFunction(scope, body, { declaredNames })),
  );
  const roomStartCodes = parsedRooms.map((fragment) => checkFunction(scope, [fragment]));

  const problems = listProblems(sourceSet, scope).filter(({ location }) => isSelected(location));
  return { problems, scope, sources: sourceSet.sources, scripts, objectEvents, roomStartCodes };
}
