import { startScene } from '../../../test/scenes';

/** Returns the names of the properties of `instance` that are read from now on. */
function recordReads(instance) {
  const names = [];
  for (const [name, value] of Object.entries(instance)) {
    Object.defineProperty(instance, name, {
      get() {
        names.push(name);
        return value;
      },
    });
  }
  return names;
}

it('never touches an idle instance outside the view, even one that is animated and has an alarm', () => {
  const driver = startScene(
    {
      player: { events: { create: 'hspeed = 1;', step: 'depth = -x;', 'collision:wall': '' } },
      wall: {
        solid: true,
        spriteId: 'walk',
        positions: [
          [3000, 0],
          [3100, 0],
        ],
        events: { create: 'alarm[0] = 1000;', 'collision:player': '', outsideRoom: '' },
      },
    },
    { room: { width: 4000, viewSize: { width: 640, height: 360 }, followObjectId: 'player' } },
  ).runTicks(3);
  const readNames = recordReads(driver.getInstance('wall'));

  driver.runTicks(20);

  expect(readNames).toEqual([]);
});
