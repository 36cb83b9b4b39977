import { buildProject, buildRoom, buildScript } from '@spritefold/core/test';

import { addRoomStartCall, isScriptUnused } from '../scriptUsage';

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
