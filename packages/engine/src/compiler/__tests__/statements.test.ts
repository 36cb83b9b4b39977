import { runCode } from '../../../test/runCode';

describe('control flow', () => {
  it.each([
    ['if', 'if (0) n = 1; else if (1) n = 3; else n = 2;'],
    ['while', 'while (n < 3) n += 1;'],
    ['do until', 'do n += 1; until (n >= 3);'],
    ['for', 'for (var i = 0; i < 3; i++) n += i;'],
    ['for without a header', 'for (;;) { if (++n == 3) break; }'],
    ['repeat', 'repeat (2.6) n++;'],
    ['Pascal style', 'if n = 0 then begin while n < 3 do n := n + 1 end'],
    ['no semicolons', 'n = 1\nif n > 0 n += 1\n++n'],
    ['an empty var', 'var; n = 3;'],
    ['an empty index, which means the whole variable', 'a[] = [2, 3]; n = a[1];'],
    ['typographic dashes', 'n = 5 – 1; n—;'],
    ['a semicolon before else', 'if (n) { n = 1 }; else n = 3'],
    ['a semicolon that ends a for header', 'for (i = 0; i < 3; i += 1;) n += 1'],
  ])('runs %s', (_name, code) => {
    expect(runCode(`n = 0;\n${code}\nreturn n;`)).toBe(3);
  });

  it('runs the update of a for loop after continue', () => {
    expect(
      runCode('n = 0; for (i = 0; i < 4; i++) { if (i == 1) continue; n += i; } return n;'),
    ).toBe(5);
  });

  it('tests the condition of do until after continue', () => {
    expect(runCode('n = 0; do { n++; continue; } until (n == 2); return n;')).toBe(2);
  });

  it('evaluates the count of repeat once', () => {
    expect(runCode('n = 2; repeat (n) n++; return n;')).toBe(4);
  });

  it('leaves only the inner loop on break', () => {
    expect(runCode('n = 0; repeat (3) { repeat (9) { n++; break; } } return n;')).toBe(3);
  });

  it.each(['exit', 'break', 'continue'])('ends a script at %s outside a loop', (keyword) => {
    expect(runCode(`${keyword}; return 1;`)).toBe(0);
  });
});

describe('switch', () => {
  const code = `s = ""; two = 2;
    switch (value) { case 1: s += "a"; case two: s += "b"; break; default: s += "d"; case "x": s += "x"; }
    return s;`;

  it.each([
    ['falls through', '1', 'ab'],
    ['takes an expression as a label', '2', 'b'],
    ['matches a string', '"x"', 'x'],
    ['starts at default if no label matches', '3', 'dx'],
  ])('%s', (_name, value, expected) => {
    expect(runCode(`value = ${value}; ${code}`)).toBe(expected);
  });

  it('continues the enclosing loop', () => {
    expect(
      runCode('n = 0; for (i = 0; i < 3; i++) { switch (i) { case 1: continue; } n++; } return n;'),
    ).toBe(2);
  });
});

describe('assignment', () => {
  it.each([
    ['+=', 15],
    ['-=', 9],
    ['*=', 36],
    ['/=', 4],
    ['%=', 0],
    ['&=', 0],
    ['|=', 15],
    ['^=', 15],
    ['<<=', 96],
    ['>>=', 1],
  ])('applies %s', (operator, expected) => {
    expect(runCode(`n = 12; n ${operator} 3; return n;`)).toBe(expected);
  });

  it('evaluates the value before the target', () => {
    expect(runCode('var i = 0; a[i] = ++i; return a;')).toEqual([0, 1]);
  });

  it('reads the target of a compound assignment after the value', () => {
    expect(
      runCode('n = 1; n += change(); return n;', { scripts: { change: 'n = 10; return 1;' } }),
    ).toBe(11);
  });

  it('evaluates the index of a compound assignment once', () => {
    expect(runCode('var i = 0; a = [5, 5]; a[i++] += 1; return [a, i];')).toEqual([[6, 5], 1]);
  });

  it('takes a second = as a comparison', () => {
    expect(runCode('b = 5; a = b = 5; return a;')).toBe(1);
  });

  it('lets a local variable change its type', () => {
    expect(runCode('var v = 1, w; repeat (2) { w = v + v; v = "a"; } return w;')).toBe('aa');
  });
});

describe('declarations', () => {
  it('numbers the members of an enum', () => {
    expect(
      runCode('enum mode { a, b = 5, c, d = mode.b * 2 } return [mode.a, mode.c, mode.d];'),
    ).toEqual([0, 6, 10]);
  });

  it('makes a macro available to other scripts', () => {
    expect(runCode('return SIZE;', { scripts: { settings: '#macro SIZE 4 * 8' } })).toBe(32);
  });

  it('keeps a built-in variable that globalvar names', () => {
    expect(runCode('globalvar lives; return lives;')).toBe(3);
  });

  it('makes a globalvar name the global in every script', () => {
    expect(
      runCode('coins = 3; return global.coins;', { scripts: { setup: 'globalvar coins;' } }),
    ).toBe(3);
  });
});
