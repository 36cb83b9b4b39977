import {
  buildAction,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
} from '@spritefold/core/test';

import { readCode, writeCode } from '../codeLocations';
import { findFirstProblem } from '../findFirstProblem';
import { addRoomStartCall, isScriptUnused } from '../scriptUsage';

const ACTION = buildAction('runCode', { code: '' });
const DISABLED_LOOP = buildAction('repeatActions', {}, { children: [ACTION], disabled: true });
const PROJECT = buildProject({
  objects: [buildObject({ events: [{ kind: 'step', actions: [DISABLED_LOOP] }] })],
  scripts: [
    buildScript(),
    buildScript({ id: 'broken', code: 'x = ;' }),
    buildScript({ id: 'library', code: 'function heal() {}' }),
  ],
});

describe.each([
  { kind: 'script', scriptId: 'script1' },
  { kind: 'roomStartCode', roomId: 'room1' },
  { kind: 'action', objectId: 'object1', eventKey: 'step', actionId: ACTION.id },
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

  it('may use what other code declares, whatever is wrong elsewhere', () => {
    expect(findFirstProblem(writeCode(PROJECT, location, 'heal();'), location)).toBeUndefined();
  });
});

describe('script usage', () => {
  it.each([
    ['nothing calls it', 'x = 1;', '', true],
    ['it only calls itself', 'script1();', '', true],
    ['a room calls it', 'x = 1;', 'script1();', false],
    ['it only declares names', 'enum mode { walk }', '', false],
  ])('tells whether a script is unused when %s', (_name, code, startCode, expected) => {
    const script = buildScript({ code });

    expect(
      isScriptUnused(
        buildProject({ scripts: [script], rooms: [buildRoom({ startCode })] }),
        script,
      ),
    ).toBe(expected);
  });

  it('adds the call on a line after the existing start code', () => {
    const project = buildProject({ rooms: [buildRoom({ startCode: '// setup' })] });

    expect(addRoomStartCall(project, 'room1', buildScript()).rooms[0].startCode).toBe(
      '// setup\nscript1();',
    );
  });
});
