import { buildInstance, buildObject } from '@spritefold/core/test';
import { quoteString } from '@spritefold/script';
import fc from 'fast-check';

import { evaluateExpression, findCodeError, findCodeProblem, runCode } from '../../../test/runCode';

const JAVASCRIPT_NAMES = [
  'constructor',
  '__proto__',
  'toString',
  'globalThis',
  'eval',
  'arguments',
  'this',
  'class',
  'function',
  'game',
  'support',
  'countdown',
];

describe.each(JAVASCRIPT_NAMES)('the name %s', (name) => {
  it.each(['', 'var ', 'global.'])('holds a value after the prefix "%s"', (prefix) => {
    expect(runCode(`${prefix}${name} = 4; return ${prefix.replace('var ', '')}${name} + 1;`)).toBe(
      5,
    );
  });

  it('is unset at first', () => {
    expect(findCodeError(`a = ${name};`).code).toBe('unsetVariable');
  });

  it('is not a function', () => {
    expect(findCodeProblem(`a = ${name}("1");`).code).toBe('unknownFunction');
  });

  it('is not an index of an array', () => {
    expect(findCodeError(`a = [1]; b = a["${name}"];`).code).toBe('wrongType');
  });

  it('is an ordinary map key', () => {
    const code = `m = ds_map_create(); a = m[? "${name}"]; m[? "${name}"] = 4; return [a, m[? "${name}"]];`;

    expect(runCode(code)).toEqual([0, 4]);
  });

  it('can name a script', () => {
    expect(evaluateExpression(`${name}()`, { scripts: { [name]: 'return 4;' } })).toBe(4);
  });

  it('can name an object', () => {
    const fields = { objects: [buildObject({ name })], instances: [buildInstance({ x: 4 })] };

    expect(evaluateExpression(`${name}.x`, fields)).toBe(4);
  });
});

it('keeps any string a string', () => {
  const unit = fc.oneof(
    fc.constantFrom('"', "'", '\\', '`', '${', '\n', '\u2028', '*/', '”', '$&'),
    fc.string({ unit: 'binary' }),
  );

  fc.assert(
    fc.property(fc.string({ unit }), (text) => evaluateExpression(quoteString(text)) === text),
    { seed: 1, numRuns: 200 },
  );
});
