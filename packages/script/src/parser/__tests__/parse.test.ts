import fc from 'fast-check';

import { KEYWORDS } from '../../lexer/token';
import { getSourceLine } from '../../sourceLine';
import { parseExpression, parseProgram } from '../parse';

describe('parseProgram', () => {
  it.each([
    ['x = ;', 'expectedExpression', 1],
    ['x =\nif (y) y = 1;', 'expectedExpression', 1],
    ['x = 1;\ny = "text;\nz = 1;', 'unterminatedString', 2],
    ['f("one);\nx = 1;\nf("two");', 'unterminatedString', 1],
    ['a = "two\nlines";\nb = "text;', 'unterminatedString', 3],
    ['x = 1;\r\nif (x) {\r\ny = 1;\r\n', 'unclosedBracket', 2],
    ['f(1, 2\ny = 1;', 'unclosedBracket', 1],
    ['x = 1;\n}', 'unexpectedToken', 2],
    ['\nelse x = 1;', 'unexpectedToken', 2],
    ['switch (x) { default:\ndefault: }', 'unexpectedToken', 2],
    ['jump\nx = 1;', 'expectedAssignment', 1],
    ['x = 2 × 3;', 'invalidCharacter', 1],
    ['var 1;', 'expectedName', 1],
    ['do {}\nwhile (x)', 'expectedSymbol', 2],
    ['if (x)\n\n', 'expectedStatement', 1],
  ])('reports %j as %s on line %d', (source, code, line) => {
    const { problem } = parseProgram(source);

    expect({ code: problem.code, line: getSourceLine(source, problem).line }).toEqual({
      code,
      line,
    });
  });

  it.each([
    ['parentheses', `x = ${'('.repeat(50_000)}`],
    ['blocks', '{'.repeat(50_000)],
    ['conditions', 'if (x) '.repeat(50_000)],
    ['unary operators', `x = ${'!'.repeat(50_000)}1`],
    ['a chain of operators', `x = 1${' + 1'.repeat(50_000)}`],
    ['a chain of members', `x = a${'.b'.repeat(50_000)}`],
  ])('refuses deep nesting of %s', (_name, source) => {
    expect(parseProgram(source).problem.code).toBe('nestingTooDeep');
  });

  it('gives a tree or a located problem for any text', () => {
    const words = [
      ...KEYWORDS,
      ...'{}()[],;:.?=+-!"\'\n',
      'a',
      'f(',
      '1',
      '++',
      '[#',
      '/*',
      'after',
      'enum',
      'function',
      '#define',
      '#macro',
    ];
    const tokenSequence = fc.array(fc.constantFrom(...words)).map((parts) => parts.join(' '));

    fc.assert(
      fc.property(fc.oneof(tokenSequence, fc.string({ unit: 'binary' })), (source) => {
        const { tree, problem } = parseProgram(source);
        return tree !== undefined || (problem.start >= 0 && problem.end <= source.length);
      }),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('parseExpression', () => {
  it.each(['', '1; x = 2', '1), f(2'])('refuses %j, which is not one expression', (source) => {
    expect(parseExpression(source).problem).toBeDefined();
  });
});
