import { buildAction, buildInstance, buildObject } from '@spritefold/core/test';

import { buildCodeProject, findCodeError, findRuntimeError } from '../../../test/runCode';

const TEXT_DECLARATIONS = [{ name: 'size', initialValue: '4' }];

function findStepError(codes, scripts = {}) {
  const actions = codes.map((code) => buildAction('runCode', { code }));
  const objects = [buildObject({ id: 'fox', events: [{ kind: 'step', actions }] })];
  return findRuntimeError(
    buildCodeProject('', { objects, scripts, instances: [buildInstance({ objectId: 'fox' })] }),
  );
}

describe('runtime errors', () => {
  it.each([
    ['a = missing;', 'unsetVariable'],
    ['a = global.missing + 1;', 'unsetVariable'],
    ['var n; if (0) n = 1; a = n * 2;', 'unsetVariable'],
    ['missing += 1;', 'unsetVariable'],
    ['a = "Score: " + 1;', 'textPlusNumber'],
    ['s = "a"; n = 1; a = s + n;', 'textPlusNumber'],
    ['a = "2" * 2;', 'wrongType'],
    ['a = [1] + [2];', 'wrongType'],
    ['s = "a"; n = 1; a = s < n;', 'wrongType'],
    ['if ("yes") a = 1;', 'wrongType'],
    ['x = "left";', 'wrongType'],
    ['n = 1; a = n[0];', 'wrongType'],
    ['a = 1 / 0;', 'divisionByZero'],
    ['n = 0; a = 1 mod n;', 'divisionByZero'],
    ['a = [1]; b = a[1];', 'indexOutOfRange'],
    ['a[-1] = 1;', 'indexOutOfRange'],
    ['alarm[12] = 1;', 'indexOutOfRange'],
    ['target = noone; a = target.x;', 'noSuchInstance'],
    ['target = noone; target.x = 1;', 'noSuchInstance'],
    ['a = ds_list_size(7);', 'noSuchResource'],
    ['script_execute(7);', 'noSuchResource'],
    ['a = sqrt(-1);', 'invalidArgument'],
    ['a = real("ten");', 'invalidArgument'],
  ])('stops %s with %s', (code, expectedCode) => {
    expect(findCodeError(code)).toMatchObject({ code: expectedCode, line: 1 });
  });

  it.each([
    'a = huge * 2;',
    'var a = huge + huge;',
    'a = -huge - huge;',
    'a = huge / 0.5;',
    'a = 1 + huge * huge mod 2;',
    'a = 0 << 2000;',
    'a = sqr(huge);',
    'a = choose(huge) + choose(huge);',
    'a = [huge * 2];',
    'huge *= 2;',
    'x = huge * 2 - huge * 2;',
    'a = string(huge * 2);',
    'motion_set(0, huge * 2);',
    'save_value("best", huge * 2);',
    'g = ds_grid_create(1, 1); g[# 0, 0] = huge; ds_grid_multiply(g, 0, 0, 2);',
  ])('stops at the line that overflows in %s', (code) => {
    expect(findCodeError(`huge = power(10, 308);\n${code}`)).toMatchObject({
      code: 'numberTooLarge',
      line: 2,
    });
  });

  it.each(['half("4");', 'script_execute(half, "4");', 'half(half(4) ? "4" : 4);'])(
    'checks the argument of %s in the script',
    (call) => {
      const scripts = { half: 'return argument0 / 2;' };

      expect(findCodeError(`half(4); ${call}`, { scripts }).code).toBe('wrongType');
    },
  );

  it.each([
    ['its object', { variables: TEXT_DECLARATIONS }, {}],
    [
      'its placement',
      { variables: [{ name: 'size', initialValue: 4 }] },
      { variables: TEXT_DECLARATIONS },
    ],
  ])(
    'checks a variable that gets text from %s and numbers from code',
    (_name, object, instance) => {
      const fields = { objects: [buildObject(object)], instances: [buildInstance(instance)] };

      expect(findCodeError('size = 1; a = object1.size * 2;', fields).code).toBe('wrongType');
    },
  );

  it.each([
    ['energy = 1;', 'enrgy', 'energy'],
    ['global.coins = 1;', 'coins', 'global.coins'],
    ['coins = 1;', 'global.coins', 'coins'],
    ['global.coins = 1;', 'global.coin', 'global.coins'],
  ])('after %s suggests for %s the variable %s', (assignment, name, expectedName) => {
    expect(findCodeError(`${assignment} a = ${name};`).message).toBe(
      `The variable “${name}” has no value yet. Did you mean “${expectedName}”?`,
    );
  });

  it('names the object, event, action, line and range', () => {
    expect(findStepError(['x = 1;', 'y = 1;\nx += sped;'])).toMatchObject({
      objectName: 'fox',
      eventLabel: 'Step',
      actionNumber: 2,
      actionLabel: 'Code',
      line: 2,
      lineText: 'x += sped;',
      lineRange: { start: 5, end: 9 },
    });
  });

  it('marks the call of a built-in that fails inside a block', () => {
    expect(findStepError(['if (abs(1)) {\n  x = 1 + sqrt(-1);\n}'])).toMatchObject({
      line: 2,
      lineRange: { start: 10, end: 18 },
    });
  });

  it('marks the divisor that is zero', () => {
    expect(findStepError(['x = 1 /\n  y;'])).toMatchObject({
      line: 2,
      lineRange: { start: 2, end: 3 },
    });
  });

  it('gives the line in a script together with the action that called it', () => {
    expect(
      findStepError(['outer();'], { outer: 'inner();', inner: '\n\na = 1 / 0;' }),
    ).toMatchObject({
      location: { kind: 'script', scriptId: 'inner' },
      scriptName: 'inner',
      line: 3,
      objectName: 'fox',
      actionNumber: 1,
    });
  });
});
