import { startScene } from '../../../../test/scenes';
import { InstanceList } from '../InstanceList';

/** Each `egg` has its creation index as `x`. */
function startEggs(eggCount, step) {
  const positions = Array.from({ length: eggCount }, (_, index) => [index, 0]);
  return startScene({ egg: { positions, events: { step } }, bird: { positions: [] } });
}

afterEach(() => jest.restoreAllMocks());

it('skips an instance that has changed to another object', () => {
  const driver = startEggs(
    9,
    'if (x < 2) { instance_change(bird, false); show_debug_message(egg.x); }',
  );

  expect(driver.runTicks(1).debugMessages).toEqual(['1', '2']);
});

it('finds an older instance that has changed back', () => {
  const step = `if (x == 0) {
    instance_change(bird, false);
    score = egg.x;
    instance_change(egg, false);
    with (instance_nearest(1, 0, egg)) instance_destroy();
    score = egg.x;
  }`;

  expect(startEggs(9, step).runTicks(1).game.scoreboard.score).toBe(0);
});

it('is not rebuilt for each read while all its instances change object', () => {
  const driver = startEggs(500, 'instance_change(bird, false); if (x < 499) y = egg.x + bird.x;');
  const rebuildItems = jest.spyOn(InstanceList.prototype, 'rebuildItems');

  driver.runTicks(1);

  expect(rebuildItems.mock.calls.length).toBeLessThan(100);
});
