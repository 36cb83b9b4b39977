import { buildAction, buildObject, buildProject } from '@spritefold/core/test';
import { checkProject } from '@spritefold/engine';

import { CALCULATION_OPTIONS, insertTerm } from '../expressionTerms';

it.each([
  ['replaces a number', '4', 'speed'],
  ['continues after an operator', '2 *', '2 * speed'],
  ['continues after a parenthesis', 'abs(', 'abs(speed'],
])('insertTerm %s', (_name, expression, expected) => {
  expect(insertTerm(expression, 'speed')).toBe(expected);
});

it.each(CALCULATION_OPTIONS)('offers the valid expression $name', ({ name }) => {
  const events = [{ kind: 'step', actions: [buildAction('setMotion', { speed: name })] }];

  const { problems } = checkProject(buildProject({ objects: [buildObject({ events })] }));

  expect(problems).toEqual([]);
});
