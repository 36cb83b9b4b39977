import { buildCodeEvent, buildInstance, buildObject } from '@spritefold/core/test';

import { buildCodeProject, findCodeError, findRuntimeError, runCode } from '../../../test/runCode';
import { buildScene } from '../../../test/scenes';

/** Returns a host whose clock advances by a second whenever it is read. */
function createFastClockHost() {
  let timeMs = 0;
  return { getTimeMs: () => (timeMs += 1000) };
}

function buildEventProject(events, instanceCount = 1) {
  const instances = Array.from({ length: instanceCount }, () => buildInstance());
  return buildCodeProject('', { objects: [buildObject({ events })], instances });
}

describe('watchdog', () => {
  it.each([
    'while (true) {}',
    'do {} until (false)',
    'for (;;) continue;',
    'repeat (1000) repeat (1000) repeat (1000) {}',
    'with (all) with (all) with (all) with (all) {}',
  ])('stops %s', (code) => {
    const project = buildEventProject([buildCodeEvent('step', code)], 200);

    const error = findRuntimeError(project, { host: createFastClockHost() });

    expect(error).toMatchObject({ code: 'infiniteLoop', eventLabel: 'Step', line: 1 });
  });

  it('stops recursion that is wide and not deep', () => {
    const scripts = { f: 'if (argument0 > 0) { f(argument0 - 1); f(argument0 - 1); }' };

    const error = findRuntimeError(buildCodeProject('f(100);', { scripts }), {
      host: createFastClockHost(),
    });

    expect(error.code).toBe('infiniteLoop');
  });

  it('stops a loop around a slow built-in within a second of the timeout', () => {
    let timeMs = 0;
    const host = { getTimeMs: () => timeMs, logDebugMessage: () => (timeMs += 20) };

    findRuntimeError(buildCodeProject('while (true) show_debug_message(1);'), { host });

    expect(timeMs).toBeLessThan(6000);
  });

  it.each([
    'array_sort(values, true);',
    'array_shuffle(values);',
    'ds_grid_add_disk(grid, 50, 50, 100, 1);',
    'ds_grid_set_grid_region(grid, grid, 0, 0, 99, 99, 0, 0);',
    'length = string_length(values);',
    'object1.x += 1;',
  ])('reads the clock in each iteration of a loop around %s', (statement) => {
    const code = `values = array_create(5000); grid = ds_grid_create(100, 100);
      repeat (10) ${statement}`;
    const instances = Array.from({ length: 5000 }, () => buildInstance());
    const project = buildCodeProject(code, { objects: [buildObject()], instances });

    expect(findRuntimeError(project, { host: createFastClockHost() }).code).toBe('infiniteLoop');
  });

  it('stops in the middle of a long sort', () => {
    const project = buildCodeProject('array_sort(array_create(100000), true);');

    expect(findRuntimeError(project, { host: createFastClockHost() }).code).toBe('infiniteLoop');
  });

  it('stops the motion of many overlapping solids that block each other', () => {
    const positions = Array.from({ length: 2000 }, () => [0, 0]);
    const project = buildScene({
      crate: { solid: true, positions, events: { 'collision:crate': '' } },
    });

    expect(findRuntimeError(project, { host: createFastClockHost() }).code).toBe('infiniteLoop');
  });

  it('gives each tick its own timeout', () => {
    const project = buildEventProject([buildCodeEvent('step', 'repeat (5000) {}')]);

    expect(
      findRuntimeError(project, { tickCount: 20, host: createFastClockHost() }),
    ).toBeUndefined();
  });
});

describe('call depth', () => {
  it.each(['f();', 'script_execute(f);', 'repeat (1) f();'])(
    'stops a script that is just %s',
    (code) => {
      expect(findCodeError('f();', { scripts: { f: code } })).toMatchObject({
        code: 'callDepthExceeded',
        scriptName: 'f',
      });
    },
  );

  it('stops an instance that creates itself', () => {
    const project = buildEventProject([
      buildCodeEvent('create', 'instance_create(x, y, object1);'),
    ]);

    expect(findRuntimeError(project)).toMatchObject({
      code: 'callDepthExceeded',
      eventLabel: 'Create',
    });
  });
});

describe('memory', () => {
  /** The clock is constant, so that a slow machine reaches the limit and not the timeout. */
  function findMemoryError(project) {
    return findRuntimeError(project, { tickCount: 30, host: { getTimeMs: () => 0 } });
  }

  it.each([
    ['a[1000000000] = 1;', 'arrayTooLong'],
    ['a = array_create(1000000000);', 'arrayTooLong'],
    ['a = ds_grid_create(100000, 100000);', 'arrayTooLong'],
    ['a = ds_list_create(); while (true) ds_list_add(a, 1);', 'arrayTooLong'],
    ['repeat (200001) ds_map_create();', 'tooManyStructures'],
    ['s = "a"; while (true) s += s;', 'stringTooLong'],
    ['s = choose("a"); while (true) s += s;', 'stringTooLong'],
    ['s = string_repeat("a", 1000000000);', 'stringTooLong'],
    ['s = "aa"; while (true) s = string_replace_all(s, "a", s);', 'stringTooLong'],
    ['a = 0; repeat (9) a = array_create(1000, a); s = string(a);', 'stringTooLong'],
    ['for (i = 0; true; i++) a[i, 999999] = 1;', 'tooManyValues'],
    [
      's = string_repeat("a", 900000); for (i = 0; true; i++) a[i] = s + string(i);',
      'tooManyValues',
    ],
  ])('refuses %s', (code, expectedCode) => {
    expect(findMemoryError(buildCodeProject(code))).toMatchObject({ code: expectedCode, line: 1 });
  });

  it('stops a game that leaks a grid in every tick', () => {
    const project = buildEventProject([buildCodeEvent('step', 'ds_grid_create(1000, 1000);')]);

    expect(findMemoryError(project).code).toBe('tooManyValues');
  });

  it.each([
    [
      'instance variables',
      'repeat (10) instance_create(0, 0, item).text = string(instance_count) + text;',
    ],
    [
      'deactivated instances',
      'instance_create(0, 0, item).values = array_create(1000000); instance_deactivate_object(item);',
    ],
    ['waiting after blocks', 'var values = array_create(1000000); after (60) { x = values[0]; }'],
  ])('counts what %s hold', (_holders, step) => {
    const create = 'text = string_repeat("a", 900000);';
    const project = buildScene({ player: { events: { create, step } }, item: { positions: [] } });

    expect(findMemoryError(project).code).toBe('tooManyValues');
  });

  it('does not count long strings that are no longer reachable', () => {
    const code = 'text = string_repeat("a", 900000); repeat (1000) text += "a";';

    expect(findMemoryError(buildCodeProject(code))).toBeUndefined();
  });

  it('stops a loop that creates and destroys instances', () => {
    const step = 'repeat (200001) instance_destroy(instance_create(0, 0, item));';
    const project = buildScene({ player: { events: { step } }, item: { positions: [] } });

    expect(findMemoryError(project).code).toBe('tooManyNewInstances');
  });

  it('does not count arrays that are no longer reachable', () => {
    const project = buildEventProject([buildCodeEvent('step', 'a = array_create(1000000);')]);

    expect(findMemoryError(project)).toBeUndefined();
  });

  it('formats an array that contains itself', () => {
    expect(runCode('a = [0]; a[0] = a; return string(a);')).toContain('[...]');
  });
});
