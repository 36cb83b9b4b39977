import { buildAction, buildObject, buildProject, buildScript } from '@spritefold/core/test';

import { readCode, writeCode } from '../codeLocations';
import { findFirstProblem } from '../findFirstProblem';

const ACTION = buildAction('runCode', { code: '' });
const ACTION_LOCATION = {
  kind: 'action',
  objectId: 'object1',
  eventKey: 'step',
  actionId: ACTION.id,
};
const DISABLED_LOOP = buildAction('repeatActions', {}, { children: [ACTION], disabled: true });
const PROJECT = buildProject({
  objects: [buildObject({ events: [{ kind: 'step', actions: [DISABLED_LOOP] }] })],
  scripts: [
    buildScript(),
    buildScript({ id: 'invalid', code: 'x = ;' }),
    buildScript({ id: 'library', code: 'function restore_health() {}' }),
  ],
});

describe.each([
  { kind: 'script', scriptId: 'script1' },
  { kind: 'roomStartCode', roomId: 'room1' },
  ACTION_LOCATION,
])('code at a location of kind $kind', (location) => {
  it('reads as it was written', () => {
    expect(readCode(writeCode(PROJECT, location, 'x = "'), location)).toBe('x = "');
  });

  it('has its own problem found', () => {
    expect(findFirstProblem(writeCode(PROJECT, location, '\nhael();'), location)).toMatchObject({
      code: 'unknownFunction',
      line: 2,
    });
  });

  it('may use what other code declares, despite errors in other code', () => {
    expect(
      findFirstProblem(writeCode(PROJECT, location, 'restore_health();'), location),
    ).toBeUndefined();
  });
});

it('ignores the problem of an action with the same id in another object', () => {
  const events = [{ kind: 'step', actions: [{ ...ACTION, params: { code: 'x = ;' } }] }];
  const project = {
    ...PROJECT,
    objects: [...PROJECT.objects, buildObject({ id: 'copy', events })],
  };

  expect(findFirstProblem(project, ACTION_LOCATION)).toBeUndefined();
});
