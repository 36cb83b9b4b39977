import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import {
  ACTION_DEFINITIONS,
  BUILTIN_VARIABLE_OPTIONS,
  generateActionsText,
} from '@spritefold/core';
import { buildAction, buildObject, buildProject } from '@spritefold/core/test';

import { BUILTINS } from '../../runtime/builtins/registry';

const builtinVariableNames = [...BUILTINS.values()]
  .filter(({ kind }) => kind === 'variable')
  .map(({ name }) => name);

it('has a test in this directory whose title starts with each action type', () => {
  const sources = readdirSync(__dirname).map((name) => readFileSync(join(__dirname, name), 'utf8'));

  const untestedTypes = ACTION_DEFINITIONS.map(({ type }) => type).filter(
    (type) => !sources.some((source) => source.includes(`it('${type} `)),
  );

  expect(untestedTypes).toEqual([]);
});

it('qualifies an object that is named like any built-in variable', () => {
  const unqualifiedNames = builtinVariableNames.filter((name) => {
    const project = buildProject({ objects: [buildObject({ id: name })] });
    const code = generateActionsText(project, [buildAction('iterateInstances', { object: name })]);
    return !code.includes(`objects.${name}`);
  });

  expect(unqualifiedNames).toEqual([]);
});

it('offers only built-in variables that exist', () => {
  const offeredNames = BUILTIN_VARIABLE_OPTIONS.map(({ name }) => name);

  expect(builtinVariableNames).toEqual(expect.arrayContaining(offeredNames));
});
