import type { Game } from '../../Game';
import { ALL_INSTANCES } from '../../handles';
import type { Instance } from '../../instances/Instance';
import { type Builtin, declareNumbers, defineFunction } from '../definition';
import { NOT_ME, OBJECT } from './parameters';

type InstancePredicate = (instance: Instance) => boolean;

const REGION = [
  ...declareNumbers('left', 'top', 'width', 'height'),
  { name: 'inside', type: 'boolean' },
] as const;

/** The region is in the room. A HUD object is in the part of the room over which it is drawn. */
function createRegionPredicate(
  { room }: Game,
  left: number,
  top: number,
  width: number,
  height: number,
  isInside: boolean,
): InstancePredicate {
  return (instance) => {
    const box = instance.getBox();
    const { isHud } = instance.type.definition;
    const x = isHud ? left - room.view.x : left;
    const y = isHud ? top - room.view.y : top;
    const touchesRegion =
      box.left <= x + width && box.right >= x && box.top <= y + height && box.bottom >= y;
    return touchesRegion === isInside;
  };
}

function deactivateInstances({ room }: Game, handle: number, isMatch: InstancePredicate): void {
  for (const instance of room.instances.listActive(handle)) {
    if (isMatch(instance)) room.instances.deactivate(instance);
  }
}

function activateInstances({ room }: Game, isMatch: InstancePredicate): void {
  room.instances.deactivatedInstances.forEach((instance) => {
    if (isMatch(instance)) room.instances.activate(instance);
  });
}

export const ACTIVATION_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'instance_deactivate_all',
    parameters: [NOT_ME],
    returns: 'void',
    call: (game, self, keepsSelf) =>
      deactivateInstances(game, ALL_INSTANCES, (instance) => !keepsSelf || instance !== self),
    description:
      'Takes every instance out of the game until it is activated again. With notme, this one stays.',
    example: 'instance_deactivate_all(true);',
  }),
  defineFunction({
    name: 'instance_deactivate_object',
    parameters: [OBJECT],
    returns: 'void',
    call: (game, _self, object) => deactivateInstances(game, object, () => true),
    description: 'Takes the instances of an object out of the game until they are activated again.',
    example: 'instance_deactivate_object(enemy);',
  }),
  defineFunction({
    name: 'instance_deactivate_region',
    parameters: [...REGION, NOT_ME],
    returns: 'void',
    call(game, self, left, top, width, height, isInside, keepsSelf) {
      const isMatch = createRegionPredicate(game, left, top, width, height, isInside);
      deactivateInstances(
        game,
        ALL_INSTANCES,
        (instance) => (!keepsSelf || instance !== self) && isMatch(instance),
      );
    },
    description: 'Deactivates the instances inside a rectangle, or those outside it.',
    example:
      'instance_deactivate_region(view_xview, view_yview, view_wview, view_hview, false, true);',
  }),
  defineFunction({
    name: 'instance_activate_all',
    parameters: [],
    returns: 'void',
    call: (game) => activateInstances(game, () => true),
    description: 'Brings back every deactivated instance.',
    example: 'instance_activate_all();',
  }),
  defineFunction({
    name: 'instance_activate_object',
    parameters: [OBJECT],
    returns: 'void',
    call: (game, _self, object) =>
      activateInstances(
        game,
        ({ id, type }) =>
          object === ALL_INSTANCES || object === id || type.lineage.includes(object),
      ),
    description: 'Brings back the deactivated instances of an object.',
    example: 'instance_activate_object(enemy);',
  }),
  defineFunction({
    name: 'instance_activate_region',
    parameters: REGION,
    returns: 'void',
    call: (game, _self, ...region) =>
      activateInstances(game, createRegionPredicate(game, ...region)),
    description: 'Brings back the deactivated instances inside a rectangle, or those outside it.',
    example: 'instance_activate_region(view_xview, view_yview, view_wview, view_hview, true);',
  }),
];
