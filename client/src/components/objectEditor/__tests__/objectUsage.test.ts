import {
  buildAction,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
} from '@spritefold/core/test';

import { isObjectInGame } from '../objectUsage';

const coin = buildObject({ id: 'coin' });

function buildActor(id, type) {
  return buildObject({
    id,
    events: [{ kind: 'step', actions: [buildAction(type, { object: 'coin' })] }],
  });
}

it.each([
  ['a room holds', { rooms: [buildRoom({ instances: [buildInstance({ objectId: 'coin' })] })] }],
  ['an action creates', { objects: [coin, buildActor('chest', 'createInstance')] }],
  ['is a parent', { objects: [coin, buildObject({ parentId: 'coin' })] }],
  ['code names', { scripts: [buildScript({ code: 'instance_create(0, 0, coin);' })] }],
])('counts an object that %s', (_name, fields) => {
  expect(isObjectInGame(buildProject({ objects: [coin], ...fields }), 'coin')).toBe(true);
});

it.each([
  ['nothing uses', [coin]],
  ['is only chased', [coin, buildActor('thief', 'chaseObject')]],
  ['only creates itself', [buildActor('coin', 'createInstance')]],
])('does not count an object that %s', (_name, objects) => {
  expect(isObjectInGame(buildProject({ objects }), 'coin')).toBe(false);
});
