/** Returns the item for which `getCost` is lowest, or undefined. */
function findMinimum(items, getCost) {
  return [...items].sort((first, second) => getCost(first) - getCost(second))[0];
}

/** Taps the highest balloon, once it is well inside the screen. */
export function playTapGame(driver, previousControls) {
  const balloon = findMinimum(driver.listInstances('balloon'), ({ y }) => y);
  if (previousControls.touch || !balloon || balloon.y > 200) return {};
  return { touch: { x: balloon.x, y: balloon.y } };
}

/** Meets the lowest falling ball with the part of the paddle that sends it toward a brick. */
export function playBreakout(driver, previousControls) {
  const getPriority = ({ y, verticalSpeed }) => (verticalSpeed > 0 ? -y : 0);
  const ball = findMinimum(driver.listInstances('ball'), getPriority);
  const brick = driver.listInstances('brick').at(-1);
  if (!ball || !brick || (ball.speed === 0 && previousControls.touch)) return {};
  const paddle = driver.getInstance('paddle');
  const degreesToRight = (Math.atan2(brick.x - ball.x, paddle.y - brick.y) * 180) / Math.PI;
  return { touch: { x: ball.x + ball.horizontalSpeed - degreesToRight, y: 780 } };
}

/** Steers under an enemy, unless something dangerous is about to arrive there. */
export function playShooter(driver) {
  const player = driver.getInstance('player');
  const enemy = findMinimum(driver.listInstances('enemy'), ({ x }) => Math.abs(x - player.x));
  const aimX = enemy ? enemy.x + (enemy.horizontalSpeed * (player.y - enemy.y)) / 9 : player.x;
  const impactXs = driver
    .listInstances('danger')
    .filter(({ y, verticalSpeed }) => verticalSpeed > 0 && y > player.y - 90 && y < player.y + 30)
    .map(
      ({ x, y, horizontalSpeed, verticalSpeed }) =>
        x + (horizontalSpeed * (player.y - y)) / verticalSpeed,
    );
  const getRisk = (x) =>
    impactXs.reduce((sum, impactX) => sum + Math.max(0, 40 - Math.abs(impactX - x)), 0);

  const reachableXs = [-7, -3, 0, 3, 7].map((step) => player.x + step);
  return {
    touch: { x: findMinimum(reachableXs, (x) => 10 * getRisk(x) + Math.abs(x - aimX)), y: 600 },
  };
}
