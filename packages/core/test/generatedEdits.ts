import * as core from '../src';
import { SAMPLE_BUILTINS } from './builtins';
import { createPicker, EmptyListError } from './projectPicker';

// An edit is generated before the project that it applies to exists. It is therefore a name with
// plain inputs, and chooses its targets by index when it is applied.

const BLOCK_DEFINITIONS = core.ACTION_DEFINITIONS.filter(
  ({ structure }) => structure !== 'statement',
);

function addNamedResource(project, type, createResource, { id, name }, fields = {}) {
  const uniqueName = core.getUniqueResourceName(project, type, name);
  return core.addResource(project, type, createResource({ id, name: uniqueName, ...fields }));
}

function buildPickedAction({ id, name, text, pickItem, pickId, pickOptionalId }) {
  const { type, parameters } = pickItem(pickItem([core.ACTION_DEFINITIONS, BLOCK_DEFINITIONS]));
  const params = {};
  for (const parameter of parameters) {
    if (parameter.kind === 'resource') {
      params[parameter.name] = pickOptionalId(parameter.resourceType) ?? '';
    }
    if (parameter.kind === 'text') params[parameter.name] = text;
    if (parameter.kind === 'code') params[parameter.name] = `with (${name}) x += 1;`;
  }
  const appliesTo = pickItem(['self', 'other', pickId('objects')]);
  return { ...core.createAction(type, params), id, appliesTo };
}

const buildImage = (id) => ({ fileUri: `media/${id}.png`, width: 32, height: 32 });

const EDITS = {
  addSprite: (project, input) =>
    addNamedResource(project, 'sprites', core.createSprite, input, {
      frames: [{ ...buildImage(input.id), order: 0 }],
    }),
  addSound: (project, input) =>
    addNamedResource(project, 'sounds', core.createSound, input, {
      fileUri: `media/${input.id}.wav`,
      durationMs: 500,
      kind: input.pickItem(core.SOUND_KINDS),
    }),
  addBackground: (project, input) =>
    addNamedResource(project, 'backgrounds', core.createBackground, input, {
      fileUri: `media/${input.id}.png`,
      hSpeed: input.number,
      fitsHeight: input.pickItem([true, false]),
    }),
  addObject: (project, input) =>
    addNamedResource(project, 'objects', core.createObject, input, {
      spriteId: input.pickOptionalId('sprites'),
      events: [{ kind: 'create', actions: [] }],
      variables: [{ name: 'hp', initialValue: input.number }],
    }),
  addRoom: (project, input) =>
    addNamedResource(project, 'rooms', core.createRoom, input, { width: 640, height: 360 }),
  addScript: (project, input) =>
    addNamedResource(project, 'scripts', core.createScript, input, {
      code: `instance_create(0, 0, ${input.name}); // ${input.text}`,
    }),
  addFrames: (project, { id, pickId }) =>
    core.addFrames(project, pickId('sprites'), [buildImage(id)]),
  addEvent: (project, { pickId, pickTrigger }) =>
    core.addEvent(project, pickId('objects'), pickTrigger()),
  insertAction(project, input) {
    const { object } = input.pickEvent();
    const position = input.pickPosition(object);
    return core.insertAction(project, object.id, position, buildPickedAction(input));
  },
  addVariable: (project, { name, number, text, pickItem, pickScope }) =>
    core.addVariable(project, pickScope(), { name, initialValue: pickItem([number, text]) }),
  addInstances: (project, { id, number, pickId }) =>
    core.addInstances(project, pickId('rooms'), [
      { id: `${id}-1`, objectId: pickId('objects'), x: number, y: 0 },
      { id: `${id}-2`, objectId: pickId('objects'), x: 0, y: number },
    ]),
  renameProject: (project, { text }) => core.renameProject(project, text),
  updateSettings: (project, { text, pickId, pickIndex }) =>
    core.updateSettings(project, {
      title: text,
      firstRoomId: pickId('rooms'),
      fps: 10 + pickIndex(55),
    }),
  renameResource: (project, { name, pickAnyId }) => core.renameResource(project, pickAnyId(), name),
  renameResourceInCode: (project, { name, pickAnyId }) =>
    core.renameResourceAndMentions(project, pickAnyId(), name, SAMPLE_BUILTINS),
  duplicateResource: (project, { id, pickAnyId }) =>
    core.duplicateResource(project, pickAnyId(), id),
  deleteResource: (project, { pickAnyId }) => core.deleteResource(project, pickAnyId()),
  moveResource: (project, { pickAnyId, pickIndex }) =>
    core.moveResource(project, pickAnyId(), pickIndex(3)),
  updateSprite: (project, { pickId, pickIndex, pickItem }) =>
    core.updateResource(project, 'sprites', pickId('sprites'), {
      animFps: pickIndex(70),
      collisionBox: pickItem([undefined, { x: 1, y: 2, width: pickIndex(32), height: 8 }]),
    }),
  updateObject: (project, { pickId, pickItem, pickOptionalId }) =>
    core.updateResource(project, 'objects', pickId('objects'), {
      spriteId: pickOptionalId('sprites'),
      parentId: pickOptionalId('objects'),
      solid: pickItem([true, false]),
      isHud: pickItem([true, false]),
    }),
  updateRoom: (project, { text, pickId, pickItem, pickOptionalId }) =>
    core.updateResource(project, 'rooms', pickId('rooms'), {
      backgroundId: pickOptionalId('backgrounds'),
      musicId: pickOptionalId('sounds'),
      followObjectId: pickOptionalId('objects'),
      viewSize: pickItem([undefined, { width: 320, height: 180 }]),
      startCode: text,
    }),
  replaceFrame: (project, { id, pickId, pickIndex }) =>
    core.replaceFrame(project, pickId('sprites'), pickIndex(2), [buildImage(id)]),
  moveFrame: (project, { pickId }) => core.moveFrame(project, pickId('sprites'), 0, 1),
  removeFrame: (project, { pickId, pickIndex }) =>
    core.removeFrame(project, pickId('sprites'), pickIndex(2)),
  removeEvent(project, { pickEvent }) {
    const { object, eventKey } = pickEvent();
    return core.removeEvent(project, object.id, eventKey);
  },
  changeEventTrigger(project, { pickEvent, pickTrigger }) {
    const { object, eventKey } = pickEvent();
    return core.changeEventTrigger(project, object.id, eventKey, pickTrigger());
  },
  moveAction(project, { pickAction, pickPosition }) {
    const { object, actionId } = pickAction();
    return core.moveAction(project, object.id, actionId, pickPosition(object));
  },
  updateAction(project, { pickAction, pickId, pickItem }) {
    const { object, actionId } = pickAction();
    const changes = { disabled: pickItem([true, false]), appliesTo: pickId('objects') };
    return core.updateAction(project, object.id, actionId, changes);
  },
  duplicateAction(project, { pickAction }) {
    const { object, actionId } = pickAction();
    return core.duplicateAction(project, object.id, actionId);
  },
  removeAction(project, { pickAction }) {
    const { object, actionId } = pickAction();
    return core.removeAction(project, object.id, actionId);
  },
  setVariableValue: (project, { text, pickScope }) =>
    core.setVariableValue(project, pickScope(), 'hp', text),
  removeVariable: (project, { name, pickItem, pickScope }) =>
    core.removeVariable(project, pickScope(), pickItem([name, 'hp'])),
  moveInstances: (project, { number, pickInstances }) =>
    core.moveInstances(project, ...pickInstances(), { x: number, y: 1 }),
  duplicateInstances: (project, { number, pickInstances }) =>
    core.duplicateInstances(project, ...pickInstances(), { x: number, y: 1 }),
  removeInstances: (project, { pickInstances }) =>
    core.removeInstances(project, ...pickInstances()),
  setInstanceVariable: (project, { number, pickInstances, pickItem }) =>
    core.setInstanceVariable(project, ...pickInstances(), 'hp', pickItem([number, 'a', undefined])),
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Returns `project` itself if the edit is refused, or has nothing to apply to. */
export function applyGeneratedEdit(project, edit) {
  try {
    return EDITS[edit.editName](project, { ...edit, ...createPicker(project, edit.indexes) });
  } catch (error) {
    if (error instanceof core.ValidationError || error instanceof EmptyListError) return project;
    throw error;
  }
}
