import { createAction } from '@spritefold/core';
import { buildObject, buildProject } from '@spritefold/core/test';

import { checkProject } from '../checkProject';

/** Checks only the first of two objects, each of which has one Code action. */
function checkFirstObject(...codes) {
  const objects = codes.map((code, index) =>
    buildObject({
      id: `object${index}`,
      events: [{ kind: 'create', actions: [createAction('runCode', { code })] }],
    }),
  );
  return checkProject(buildProject({ objects }), ({ objectId }) => objectId === 'object0');
}

describe('checkProject with a selection', () => {
  it('reports a problem in the selected code', () => {
    expect(checkFirstObject('x = double_value(1);', '').problems).toHaveLength(1);
  });

  it('knows a function that code outside the selection declares', () => {
    const { problems } = checkFirstObject(
      'x = double_value(1);',
      'function double_value(value) { return 2 * value; }',
    );

    expect(problems).toEqual([]);
  });

  it('skips the events outside the selection that declare nothing', () => {
    const { sources } = checkFirstObject('x = 1;', 'y = 2;');

    expect(sources.map(({ text }) => text)).not.toContain('y = 2;');
  });
});
