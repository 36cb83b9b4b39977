import { buildObject, buildProject } from '@spritefold/core/test';

import { explainEvent } from '../explainEvent';

it.each([
  [{ kind: 'create' }, 'Once, when an instance appears.'],
  [{ kind: 'collision', param: 'wall' }, 'When it runs into wall.'],
  [{ kind: 'collision', param: 'wall', phase: 'exit' }, 'When it stops touching wall.'],
])('explains %j', (trigger, expected) => {
  expect(explainEvent(buildProject({ objects: [buildObject({ id: 'wall' })] }), trigger)).toBe(
    expected,
  );
});
