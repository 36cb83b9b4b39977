import fc from 'fast-check';

import { startScene } from '../../../../test/scenes';
import { doBoxesOverlap } from '../../geometry/boxIntersection';

/** Most instances are idle in most ticks, so pairs of awake and sleeping ones are covered. */
const CHANGE_AT_RANDOM = `
  switch (irandom(60)) {
    case 0: x = random(640); y = random(360); break;
    case 1: motion_set(random(360), random(30)); break;
    case 2: case 3: case 4: speed = 0; break;
    case 5: image_xscale = choose(0.2, 1, -3, 12); break;
    case 6: image_angle = choose(0, 90, random(360)); break;
    case 7: instance_destroy(); break;
    case 8: instance_create(random(640), random(360), choose(rock, ship)); break;
    case 9: instance_change(choose(rock, ship), false); break;
    case 10: instance_deactivate_object(id); break;
    case 11: if (irandom(3) == 0) instance_activate_all(); break;
  }`;
const LOG_PAIR = 'show_debug_message([id, other.id]);';

function listPairsByBruteForce(driver) {
  const rocks = driver.listInstances('rock');
  const instances = [...rocks, ...driver.listInstances('ship')];
  return rocks.flatMap((rock) =>
    instances
      .filter((other) => other !== rock && doBoxesOverlap(rock.getBox(), other.getBox()))
      .map((other) => `[${rock.id}, ${other.id}]`),
  );
}

it('runs Collision events for exactly the pairs that brute force finds', () => {
  const rock = {
    positions: [],
    events: {
      step: CHANGE_AT_RANDOM,
      'collision:rock:stay': LOG_PAIR,
      'collision:ship:stay': LOG_PAIR,
    },
  };
  const ship = { positions: [], events: { step: CHANGE_AT_RANDOM } };
  const room = {
    startCode: 'repeat (80) instance_create(random(640), random(360), choose(rock, ship));',
  };

  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const driver = startScene({ rock, ship }, { room }, { seed });
      for (let tick = 0; tick < 40; tick++) {
        const pairs = driver.runTicks(1).debugMessages.splice(0);

        expect(pairs.sort()).toEqual(listPairsByBruteForce(driver).sort());
      }
    }),
    { seed: 4, numRuns: 15 },
  );
});
