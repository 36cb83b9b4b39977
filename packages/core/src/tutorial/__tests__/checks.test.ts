import {
  buildAction,
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
  buildSound,
} from '../../../test';
import { isTutorialCheckMet } from '../checks';

function isCheckMet(check, projectFields) {
  return isTutorialCheckMet(check, { project: buildProject(projectFields), hasPlayed: false });
}

it.each([true, false])('gamePlayed follows hasPlayed %s', (hasPlayed) => {
  const context = { project: buildProject(), hasPlayed };

  expect(isTutorialCheckMet({ kind: 'gamePlayed' }, context)).toBe(hasPlayed);
});

it.each([
  [{ id: 'apple' }, true],
  [{ spriteId: 'apple' }, true],
  [{ name: 'apple' }, false],
])('objectExists for the object %j is %s', (fields, expected) => {
  const check = { kind: 'objectExists', object: 'apple' };

  expect(isCheckMet(check, { objects: [buildObject(fields)] })).toBe(expected);
});

it.each([true, false])('objectSolid follows solid %s', (solid) => {
  const check = { kind: 'objectSolid', object: 'object1' };

  expect(isCheckMet(check, { objects: [buildObject({ solid })] })).toBe(solid);
});

it.each([
  [['apple', 'tree'], false],
  [['apple', 'apple'], true],
])('instancesPlaced with minCount 2 for the instances %j is %s', (objectIds, expected) => {
  const check = { kind: 'instancesPlaced', object: 'apple', minCount: 2 };
  const objects = [buildObject({ id: 'apple' }), buildObject({ id: 'tree' })];
  const instances = objectIds.map((objectId) => buildInstance({ objectId }));

  expect(isCheckMet(check, { objects, rooms: [buildRoom({ instances })] })).toBe(expected);
});

it.each([
  [{ kind: 'collision', param: 'fox' }, true],
  [{ kind: 'collision', param: 'tree' }, false],
  [{ kind: 'step' }, false],
])('eventExists for the event %j is %s', (trigger, expected) => {
  const check = {
    kind: 'eventExists',
    object: 'object1',
    eventKind: 'collision',
    eventParam: 'fox',
  };
  const objects = [buildObject({ events: [{ ...trigger, actions: [] }] })];

  expect(isCheckMet(check, { objects })).toBe(expected);
});

it.each([
  ['the action', buildAction('playSound', { sound: 'sound1' }), true],
  ['another action', buildAction('stopSound', { sound: 'sound1' }), false],
  ['a missing value', buildAction('playSound', { sound: '' }), false],
  ['a disabled action', buildAction('playSound', { sound: 'sound1' }, { disabled: true }), false],
  [
    'the action in a disabled block',
    buildAction(
      'repeatActions',
      {},
      { disabled: true, children: [buildAction('playSound', { sound: 'sound1' })] },
    ),
    false,
  ],
])('eventHasAction with %s', (_description, action, expected) => {
  const check = {
    kind: 'eventHasAction',
    object: 'object1',
    eventKind: 'tap',
    actionType: 'playSound',
  };
  const objects = [buildObject({ events: [{ kind: 'tap', actions: [action] }] })];

  expect(isCheckMet(check, { objects, sounds: [buildSound()] })).toBe(expected);
});

it.each([
  ['create', true],
  ['step', false],
])('eventHasCode for code in the %s event is %s', (eventKind, expected) => {
  const check = { kind: 'eventHasCode', object: 'object1', eventKind: 'create', code: 'x = 1' };
  const objects = [buildObject({ events: [buildCodeEvent(eventKind, 'x = 1')] })];

  expect(isCheckMet(check, { objects })).toBe(expected);
});

it.each([
  ['speed = 2;', true],
  ['speed=3.5', true],
  ['x = 1\nspeed = /* slow */ 1', true],
  ['vspeed = 2;', false],
  ['// speed = 2;', false],
  ['speed = 2; if (', false],
])('scriptHasCode "speed = 2;" for the code %j is %s', (code, expected) => {
  const check = { kind: 'scriptHasCode', scriptId: 'script1', code: 'speed = 2;' };

  expect(isCheckMet(check, { scripts: [buildScript({ code })] })).toBe(expected);
});
