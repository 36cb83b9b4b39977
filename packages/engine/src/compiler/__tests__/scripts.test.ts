import { evaluateExpression, runCode } from '../../../test/runCode';

describe('scripts', () => {
  it.each([
    ['numbered arguments', 'return argument0 - argument1;', 4],
    ['indexed arguments', 'return argument[0] - argument[1];', 4],
    ['the argument count', 'return argument_count;', 2],
    ['0 for an omitted argument', 'return argument15;', 0],
    ['0 for an omitted indexed argument', 'return argument[5];', 0],
    ['an argument that it assigned', 'argument0 = 1; return argument[0];', 1],
    ['an argument at a computed index', 'return argument[argument_count - 1];', 3],
    ['an argument that it assigned by index', 'argument[1 - 1] = "a"; return argument0;', 'a'],
    ['an element of an indexed argument', 'argument1 = [5, 6]; return argument[1, 1];', 6],
    ['the first argument for a bare argument', 'return argument;', 7],
    ['0 without a return', 'n = 1;', 0],
  ])('gives %s', (_name, code, expected) => {
    expect(evaluateExpression('f(7, 3)', { scripts: { f: code } })).toBe(expected);
  });

  it('keeps local variables apart in recursion', () => {
    const scripts = { sum: 'var n = argument0; if (n == 0) return 0; return sum(n - 1) + n;' };

    expect(evaluateExpression('sum(900)', { scripts })).toBe(405450);
  });

  it.each([
    ['a second call', 'twice("a")'],
    ['script_execute', 'script_execute(twice, "a")'],
    ['the result of another script', 'twice(get_text())'],
  ])('takes a string from %s where it also takes a number', (_name, call) => {
    const scripts = { twice: 'return argument0 + argument0;', get_text: 'return "a";' };

    expect(evaluateExpression(`[twice(1), ${call}]`, { scripts })).toEqual([2, 'aa']);
  });

  it('runs on the instance that calls it', () => {
    expect(runCode('hp = 1; heal(); return hp;', { scripts: { heal: 'hp += 2;' } })).toBe(3);
  });

  it('overrides a built-in, which stays available as builtins.name', () => {
    expect(
      evaluateExpression('[abs(-1), builtins.abs(-1)]', { scripts: { abs: 'return 9;' } }),
    ).toEqual([9, 1]);
  });

  it('is callable as scripts.name when it is named like a keyword', () => {
    expect(evaluateExpression('scripts.repeat()', { scripts: { repeat: 'return 9;' } })).toBe(9);
  });

  it('gets 0 for an argument that script_execute omits', () => {
    const scripts = { pair: 'return [argument0, argument1];' };

    expect(evaluateExpression('script_execute(pair, 4)', { scripts })).toEqual([4, 0]);
  });

  it('counts only the arguments that script_execute passes', () => {
    const scripts = { count: 'return argument_count + argument3;' };

    expect(evaluateExpression('script_execute(count, 4)', { scripts })).toBe(1);
  });

  it('takes its first #define section as its body', () => {
    const scripts = {
      pasted: '#define twice\nreturn half(argument0) * 4;\n#define half\nreturn argument0 / 2;',
    };

    expect(evaluateExpression('[pasted(3), twice(3), half(3)]', { scripts })).toEqual([6, 6, 1.5]);
  });

  it('declares functions with named parameters and defaults', () => {
    const scripts = {
      scale_value: 'function scale_value(value, factor = 2) { return value * factor; }',
    };

    expect(evaluateExpression('[scale_value(3), scale_value(3, 5)]', { scripts })).toEqual([6, 15]);
  });
});
