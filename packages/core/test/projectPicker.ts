import * as core from '../src';
import { listActionContexts } from '../src/references/actionContexts';

/** Thrown when an edit needs an item from a list that is empty. */
export class EmptyListError extends Error {}

/** Returns functions that choose parts of `project`, each by the next of `indexes`. */
export function createPicker(project, indexes) {
  let pickCount = 0;
  const pickIndex = (length) => indexes[pickCount++ % indexes.length] % length;
  function pickItem(items) {
    if (items.length === 0) throw new EmptyListError();
    return items[pickIndex(items.length)];
  }
  const pickId = (type) => pickItem(project[type]).id;
  const pickOptionalId = (type) => pickItem([...project[type], undefined])?.id;
  const pickAnyId = () => pickItem(core.RESOURCE_TYPES.flatMap((type) => project[type])).id;
  function pickEvent() {
    const object = pickItem(project.objects.filter(({ events }) => events.length > 0));
    const event = pickItem(object.events);
    return { object, event, eventKey: core.getEventKey(event) };
  }
  function pickAction() {
    const { object, action } = pickItem(listActionContexts(project));
    return { object, actionId: action.id };
  }
  function pickPosition(object) {
    const event = pickItem(object.events);
    const blocks = core.flattenActions(event.actions).filter((action) => action.children);
    const block = pickItem([undefined, ...blocks]);
    const parent = block && { actionId: block.id, branch: pickItem(['children', 'elseChildren']) };
    return { eventKey: core.getEventKey(event), parent, index: pickIndex(3) };
  }
  function pickTrigger() {
    return pickItem([
      { kind: 'create' },
      { kind: 'step' },
      { kind: 'alarm', param: String(pickIndex(core.ALARM_COUNT)) },
      { kind: 'key', param: 'left', phase: pickItem(core.INPUT_PHASES) },
      { kind: 'collision', param: pickId('objects') },
    ]);
  }
  function pickInstances() {
    const room = pickItem(project.rooms.filter(({ instances }) => instances.length > 0));
    return [room.id, [pickItem(room.instances).id, pickItem(room.instances).id]];
  }
  const pickScope = () =>
    pickIndex(3) === 0 ? { kind: 'global' } : { kind: 'object', objectId: pickId('objects') };
  return {
    pickIndex,
    pickItem,
    pickId,
    pickOptionalId,
    pickAnyId,
    pickEvent,
    pickAction,
    pickPosition,
    pickTrigger,
    pickInstances,
    pickScope,
  };
}
