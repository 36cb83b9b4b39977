import { startScene } from '../../../../test/scenes';

const FIRST_WALK_TEXTURE = 2;

function startWalker(events = {}, fps = 60) {
  return startScene({ walker: { spriteId: 'walk', events } }, { settings: { fps } });
}

function getDrawnFrame(driver) {
  return driver.listDrawCommands('drawImage')[0].textureIndex - FIRST_WALK_TEXTURE;
}

it.each([20, 30, 60])('plays at animFps in a game of %i fps', (fps) => {
  const driver = startWalker({}, fps);

  const frames = [1, 2, 3, 4].map(() => getDrawnFrame(driver.runTicks(fps / 10)));

  expect(frames).toEqual([1, 2, 0, 1]);
});

it.each([
  [0, 0],
  [0.5, 1],
  [-0.5, 2],
])('with image_speed %d shows frame %i after two ticks', (speed, expectedFrame) => {
  expect(getDrawnFrame(startWalker({ create: `image_speed = ${speed};` }).runTicks(2))).toBe(
    expectedFrame,
  );
});

it('draws the frame that a Step event sets', () => {
  expect(
    getDrawnFrame(startWalker({ step: 'image_speed = 1; image_index = 1;' }).runTicks(2)),
  ).toBe(1);
});

it('keeps playing when the same sprite is set in every tick', () => {
  expect(getDrawnFrame(startWalker({ step: 'sprite_index = walk;' }).runTicks(12))).toBe(2);
});

it('runs Animation end each time the last frame is over', () => {
  const driver = startWalker({ animationEnd: 'show_debug_message(current_time);' });

  expect(driver.runTicks(60).debugMessages).toEqual(['300', '600', '900']);
});

it('does not show the first frame again when Animation end destroys the instance', () => {
  const driver = startWalker({ animationEnd: 'instance_destroy();' }).runTicks(17);

  expect(getDrawnFrame(driver)).toBe(2);
  expect(driver.runTicks(1).listDrawCommands('drawImage')).toEqual([]);
});

it('does not run Animation end for an instance whose frame another one has just set', () => {
  const driver = startScene({
    leader: { spriteId: 'walk', events: { animationEnd: 'follower.image_index = 0;' } },
    follower: {
      spriteId: 'walk',
      events: { create: 'image_speed = 0.01;', animationEnd: 'score += 1;' },
    },
  });

  expect(driver.runTicks(20).game.scoreboard.score).toBe(0);
});
