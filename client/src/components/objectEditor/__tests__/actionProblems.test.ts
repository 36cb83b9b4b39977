import { buildAction, buildCodeEvent, buildObject, buildProject } from '@spritefold/core/test';

import { findActionProblems } from '../actionProblems';

function findProblem(action, otherObjects = []) {
  const object = buildObject({ id: 'hero', events: [{ kind: 'step', actions: [action] }] });
  const project = buildProject({ objects: [object, ...otherObjects] });
  return findActionProblems(project, object).get(action.id);
}

it.each([
  ['a syntax error', 'random(360'],
  ['an unknown function', 'randon(360)'],
  ['a wrong argument count', 'random()'],
])('traces %s to its parameter', (_name, speed) => {
  const problem = findProblem(buildAction('setMotion', { direction: 'x + 1', speed }));

  expect(problem.paramName).toBe('speed');
});

it('names no parameter when several contain the invalid text', () => {
  const problem = findProblem(
    buildAction('setMotion', { direction: 'random(360)', speed: 'rando(4)' }),
  );

  expect(problem.paramName).toBeUndefined();
});

it('names the line of a problem in a Code action', () => {
  expect(findProblem(buildAction('runCode', { code: 'x = 1;\ny = ;' })).message).toMatch(
    /^Line 2: /,
  );
});

it('ignores a disabled action', () => {
  expect(findProblem(buildAction('setMotion', { speed: '(' }, { disabled: true }))).toBeUndefined();
});

it('ignores the problem of an action with the same id in another object', () => {
  const event = buildCodeEvent('step', 'x = ;');
  const action = buildAction('setMotion', {}, { id: event.actions[0].id });

  expect(findProblem(action, [buildObject({ events: [event] })])).toBeUndefined();
});
