import { buildObject, buildProject } from '@spritefold/core/test';

import { explainEvent } from '../explainEvent';

it.each([
  [{ kind: 'create' }, 'Once, when an instance appears.'],
  [{ kind: 'collision', param: 'wall' }, 'When it runs into wall.'],
  [{ kind: 'collision', param: 'wall', phase: 'exit' }, 'When it stops touching wall.'],
  [{ kind: 'key', param: 'space' }, 'On every tick while Space is held.'],
  [{ kind: 'key', param: 'space', phase: 'pressed' }, 'Once, when Space is pressed.'],
  [{ kind: 'tap', phase: 'released' }, 'When a finger lifts from this instance.'],
  [{ kind: 'globalTap', phase: 'held' }, 'On every tick while a finger is on the screen.'],
])('explains %j', (trigger, expected) => {
  expect(explainEvent(buildProject({ objects: [buildObject({ id: 'wall' })] }), trigger)).toBe(
    expected,
  );
});
