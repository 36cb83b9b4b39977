import type { Instance } from '../instances/Instance';

/** Returns a getter for state that is created on first use and lasts as long as its instance. */
export function createStateGetter<State>(
  createState: (instance: Instance) => State,
): (instance: Instance) => State {
  const states = new WeakMap<Instance, State>();
  return (instance) => {
    let state = states.get(instance);
    if (state === undefined) states.set(instance, (state = createState(instance)));
    return state;
  };
}

/** Returns the game time of `instance`, which excludes pauses unless it is a HUD object. */
export function getElapsedSeconds(instance: Instance): number {
  return instance.group.layer.clock.elapsedSeconds;
}
