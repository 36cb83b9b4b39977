import {
  addEvent,
  addInstances,
  addResource,
  convertActionsToCode,
  createAction,
  createInstance,
  createObject,
  findResource,
  getEventKey,
  insertAction,
  updateResource,
} from '@spritefold/core';

const CREATE = { kind: 'create' };
const STEP = { kind: 'step' };
const FOX_COLLISION = { kind: 'collision', param: 'fox' };
const SLIME_COLLISION = { kind: 'collision', param: 'slime' };

export const playGame = (project) => project;

function appendAction(objectId, trigger, type, params = {}) {
  return (project) => {
    const action = createAction(type, params);
    const eventKey = getEventKey(trigger);
    const { events } = findResource(project, 'objects', objectId);
    const event = events.find((candidate) => getEventKey(candidate) === eventKey);
    return event
      ? insertAction(project, objectId, { eventKey, index: event.actions.length }, action)
      : addEvent(project, objectId, trigger, [action]);
  };
}

function placeInstances(objectId, xPositions, y) {
  const instances = xPositions.map((x) => createInstance(objectId, x, y));
  return (project) => addInstances(project, project.settings.firstRoomId, instances);
}

function convertAlienEvent(project) {
  const [event] = findResource(project, 'objects', 'alien').events;
  const { codeAction } = convertActionsToCode(project, event.actions);
  return updateResource(project, 'objects', 'alien', {
    events: [{ ...event, actions: [codeAction] }],
  });
}

function completeFireScript(project) {
  const loop = 'for (var i = -1; i <= 1; i++) instance_create(x + i * 12, y, laser)';
  const code = findResource(project, 'scripts', 'fire').code + loop;
  return updateResource(project, 'scripts', 'fire', { code });
}

/** For each tutorial, the edit that a learner makes at each step by following its text. */
export const TUTORIAL_SOLUTIONS = {
  'first-game': [
    (project) => addEvent(project, 'fox', STEP),
    appendAction('fox', STEP, 'followFinger', { axes: 'horizontal' }),
    playGame,
    (project) =>
      addResource(
        project,
        'objects',
        createObject({ id: 'apple', name: 'apple', spriteId: 'sprite-apple' }),
      ),
    placeInstances('apple', [208, 400, 592], 48),
    appendAction('apple', CREATE, 'setMotion', { direction: 270 }),
    appendAction('apple', { kind: 'outsideRoom' }, 'wrapAroundRoom'),
    appendAction('apple', FOX_COLLISION, 'setScore'),
    appendAction('apple', FOX_COLLISION, 'playSound', { sound: 'sound-coin' }),
    appendAction('apple', FOX_COLLISION, 'jumpToStart'),
    playGame,
  ],
  'first-platformer': [
    (project) => updateResource(project, 'objects', 'ground', { solid: true }),
    appendAction('fox', STEP, 'movePlatformer'),
    appendAction('fox', STEP, 'keepInRoom'),
    playGame,
    appendAction('fox', STEP, 'animateMovement', {
      idleSprite: 'sprite-fox_idle',
      movingSprite: 'sprite-fox_run',
      airborneSprite: 'sprite-fox_jump',
    }),
    appendAction('coin', FOX_COLLISION, 'setScore'),
    appendAction('coin', FOX_COLLISION, 'destroyInstance'),
    appendAction('slime', STEP, 'patrolArea'),
    appendAction('fox', SLIME_COLLISION, 'setLives'),
    appendAction('fox', SLIME_COLLISION, 'jumpToStart'),
    placeInstances('flag', [1232], 272),
    playGame,
  ],
  'actions-to-code': [
    convertAlienEvent,
    appendAction('alien', CREATE, 'runCode', { code: 'vspeed = 2' }),
    playGame,
    appendAction('alien', STEP, 'runCode', { code: 'if (y > room_height) y = 0' }),
    completeFireScript,
    appendAction('ship', { kind: 'globalTap' }, 'runCode', { code: 'fire()' }),
    playGame,
  ],
};
