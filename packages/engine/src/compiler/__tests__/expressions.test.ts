import { evaluateExpression, runCode } from '../../../test/runCode';

describe('operators', () => {
  it.each([
    ['1 + 2 * 3', 7],
    ['(1 + 2) * 3', 9],
    ['10 - 4 - 3', 3],
    ['1 << 2 + 1', 8],
    ['6 & 3 << 1', 6],
    ['1 | 2 & 2', 2],
    ['6 & 3 == 2', 1],
    ['1 or 0 and 0', 1],
    ['1 xor 1 and 0', 1],
    ['1 or 1 xor 1', 1],
    ['not 1 == 2', 0],
    ['0 ? 1 : 0 ? 2 : 3', 3],
  ])('binds %s to give %d', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it.each([
    ['2 = 2', 1],
    ['2 <> 2', 0],
    ['1 ^^ 1', 0],
    ['7 mod 4', 3],
    ['$FF00FF', 0xff00ff],
    ['.5 + 2.', 2.5],
    ['max(1, 2,)', 2],
  ])('accepts the classic spelling %s', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it('truncates div toward zero', () => {
    expect(evaluateExpression('-7 div 2')).toBe(-3);
  });

  it('gives mod the sign of the dividend', () => {
    expect(evaluateExpression('-7 mod 4')).toBe(-3);
  });

  it.each([
    ['1 << 40', 2 ** 40],
    ['$10000 << 15', 2 ** 31],
    ['8 >> 33', 0],
    ['(1 << 52) >> 50', 4],
    ['$FFFFFFFF & $F0000000', 0xf0000000],
    ['(1 << 45) | 1', 2 ** 45 + 1],
    ['(1 << 45) ^ -1', -(2 ** 45) - 1],
    ['~$FFFFFFFF', -(2 ** 32)],
  ])('computes %s beyond 32 bits', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it.each([
    ['0.5', 'no'],
    ['0.51', 'yes'],
    ['noone', 'no'],
  ])('takes the condition %s as %s', (value, expected) => {
    expect(evaluateExpression(`${value} ? "yes" : "no"`)).toBe(expected);
  });

  it.each([
    ['0 and missing', 0],
    ['1 or missing', 1],
  ])('skips the right side of %s', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });

  it('compares strings by their characters', () => {
    expect(evaluateExpression('"10" < "9"')).toBe(1);
  });

  it('never finds a string equal to a number', () => {
    expect(evaluateExpression('"1" == 1')).toBe(0);
  });

  it('adds or joins variables according to what they hold', () => {
    expect(runCode('a = 1; sum = a + a; a = "x"; return [sum, a + a];')).toEqual([2, 'xx']);
  });

  it('reads the left operand before the right one changes it', () => {
    expect(runCode('var n = 1; return n | ++n;')).toBe(3);
  });

  it('gives the old value of a postfix update and the new value of a prefix update', () => {
    expect(runCode('n = 5; return [n++, n, --n];')).toEqual([5, 6, 5]);
  });
});

describe('strings', () => {
  it.each([
    [String.raw`"a\nb\t\"c\"\\"`, 'a\nb\t"c"\\'],
    [String.raw`"C:\games"`, 'C:\\games'],
    [String.raw`'a\n\'`, 'a\\n\\'],
    ['"two\nlines"', 'two\nlines'],
    [String.raw`"C:\"`, 'C:\\'],
    ['“curly”', 'curly'],
    ['‘curly’', 'curly'],
    ['"it’s “fine”"', 'it’s “fine”'],
  ])('reads the literal %s', (literal, expected) => {
    expect(evaluateExpression(literal)).toBe(expected);
  });
});

describe('arrays', () => {
  it('grows an array with zeros on assignment', () => {
    expect(runCode('a[2] = 7; return a;')).toEqual([0, 0, 7]);
  });

  it('replaces a number with an array on assignment to an element', () => {
    expect(runCode('var a = 5; a[1] = 7; return a;')).toEqual([0, 7]);
  });

  it('treats a[i, j] as a[i][j]', () => {
    expect(runCode('a[1, 2] = 7; return a[1][2];')).toBe(7);
  });

  it('shares an array between variables', () => {
    expect(runCode('a = [1]; b = a; b[0] = 2; b[@ 1] = 3; return a;')).toEqual([2, 3]);
  });

  it('drops the fraction of an index', () => {
    expect(runCode('a[1.9] = 7; return a[1.2];')).toBe(7);
  });

  it.each([
    ['list', 'ds_list_create()', '[| 2]'],
    ['map', 'ds_map_create()', '[? "key"]'],
    ['grid', 'ds_grid_create(3, 3)', '[# 1, 2]'],
  ])('reads and writes a %s through its accessor', (_name, creation, accessor) => {
    const code = `s = ${creation}; s${accessor} = 4; s${accessor} *= 2; s${accessor}++; return s${accessor};`;

    expect(runCode(code)).toBe(9);
  });
});

describe('equality', () => {
  it.each([
    ['0.1 + 0.2 == 0.3', 1],
    ['0.1 + 0.2 != 0.3', 0],
    ['choose(0.1 + 0.2) == 0.3', 1],
    ['0.000001 == 0', 0],
  ])('ignores only rounding errors in %s', (expression, expected) => {
    expect(evaluateExpression(expression)).toBe(expected);
  });
});
