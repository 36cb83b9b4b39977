import { evaluateInScene, startScene } from '../../../../test/scenes';

function runBall(create, tickCount) {
  return startScene({ ball: { events: { create } } })
    .runTicks(tickCount)
    .getInstance('ball');
}

it.each([
  [0, 400, 0],
  [90, 0, -400],
  [180, -400, 0],
  [270, 0, 400],
  [-90, 0, 400],
])('moves exactly along an axis in direction %i', (direction, x, y) => {
  expect(runBall(`motion_set(${direction}, 4);`, 100)).toMatchObject({ x, y });
});

it.each([
  ['hspeed = 3; vspeed = -4;', 'speed', 5],
  ['hspeed = power(2, 600);', 'speed', 2 ** 600],
  ['vspeed = 2;', 'direction', 270],
  ['hspeed = -2;', 'direction', 180],
  ['direction = 90; speed = 2;', 'vspeed', -2],
  ['hspeed = 2; direction += 180;', 'hspeed', -2],
  ['speed = -3;', '[speed, direction, hspeed]', [-3, 0, -3]],
  ['direction = -45;', 'direction', 315],
])('after %s gives %s as %j', (code, expression, expected) => {
  expect(evaluateInScene(code, expression)).toEqual(expected);
});

it('applies friction, then gravity, then the position', () => {
  expect(runBall('hspeed = 4; friction = 1; gravity = 2;', 1)).toMatchObject({ x: 3, y: 2 });
});

it('stops at speed 0 under friction, still facing the same way', () => {
  const ball = runBall('motion_set(180, 5); friction = 2;', 10);

  expect([ball.x, ball.speed, ball.direction]).toEqual([-4, 0, 180]);
});

it('pulls in gravity_direction', () => {
  expect(runBall('gravity = 1; gravity_direction = 180;', 3)).toMatchObject({ x: -6, y: 0 });
});

it('moves an instance that is given a speed after being idle', () => {
  const driver = startScene({
    ball: { events: { create: 'alarm[0] = 10;', 'alarm:0': 'hspeed = 2;' } },
  });

  expect(driver.runTicks(12).getInstance('ball').x).toBe(6);
});

it('sets xprevious to the position at the start of each tick', () => {
  const events = {
    create: 'alarm[0] = 4;',
    'alarm:0': 'x = 9;',
    draw: 'show_debug_message(x - xprevious);',
  };

  expect(startScene({ ball: { events } }).runTicks(6).debugMessages).toEqual([
    '0',
    '0',
    '0',
    '9',
    '0',
    '0',
  ]);
});
