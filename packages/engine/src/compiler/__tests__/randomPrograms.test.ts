import { buildInstance, buildObject } from '@spritefold/core/test';
import fc from 'fast-check';

import { buildCodeProject, findRuntimeError } from '../../../test/runCode';

// In a template, T stands for a target, E for an expression and S for a statement.
const TARGETS = ['a', 'n', 'list', 'x', 'visible', 'global.g', 'argument0', 'argument[1]', 'fox.y'];
const TARGET_TEMPLATES = ['T[E]', 'list[E, E]', 'alarm[E]', 'map[? E]', '(E).a', 'fox.a[E]'];
const OPERANDS = ['0', '1', '-1', '"s"', 'fox', 'other', 'id', ...TARGETS];
const EXPRESSION_TEMPLATES = [
  'T',
  '(T++)',
  '(E + E)',
  '(E < E)',
  '(E and E)',
  '(E ? E : E)',
  '[E]',
  'max(E, E)',
  'string(E)',
  'echo(E)',
];
const JUMPS = ['break;', 'continue;', 'var n;', 'echo();'];
const STATEMENT_TEMPLATES = [
  'T = E;',
  'T += E;',
  'T--;',
  '{ S S }',
  'if (E) S else S',
  'repeat (2) S',
  'with (E) S',
  'do S until (1);',
  'switch (E) { case E: S default: S }',
  'after (0) { S }',
];

const SETUP = `var n = 0, list = [[0, 1], 1], map = ds_map_create();
  a = 0; fox.a = [1]; global.g = 1;`;

const { S: statement } = fc.letrec((tie) => {
  const expandTemplate = (template) =>
    fc
      .tuple(
        ...template
          .split(/([TES])/)
          .map((part) => (/^[TES]$/.test(part) ? tie(part) : fc.constant(part))),
      )
      .map((parts) => parts.join(''));
  const defineRule = (leaves, templates) =>
    fc.oneof(
      { maxDepth: 5, depthIdentifier: 'program' },
      fc.constantFrom(...leaves),
      ...templates.map(expandTemplate),
    );
  return {
    T: defineRule(TARGETS, TARGET_TEMPLATES),
    E: defineRule(OPERANDS, EXPRESSION_TEMPLATES),
    S: defineRule(JUMPS, STATEMENT_TEMPLATES),
  };
});

it('runs any valid program to its end or to an error that has a line', () => {
  fc.assert(
    fc.property(statement, (code) => {
      const project = buildCodeProject('main(1, 0);', {
        scripts: { main: `${SETUP}\n${code}`, echo: 'return argument0;' },
        objects: [buildObject({ id: 'fox' })],
        instances: [buildInstance({ objectId: 'fox' })],
      });
      const error = findRuntimeError(project);
      return !error || (error.code !== 'internalError' && error.line === 3);
    }),
    { seed: 1, numRuns: 500 },
  );
});
