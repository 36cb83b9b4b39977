const CELL_SIZE = 32;
const NEIGHBOR_OFFSETS = [
  [CELL_SIZE, 0],
  [-CELL_SIZE, 0],
  [0, CELL_SIZE],
  [0, -CELL_SIZE],
];

const getCellKey = ({ x, y }) => `${Math.floor(x / CELL_SIZE)},${Math.floor(y / CELL_SIZE)}`;

/** Returns the centre of the next cell on the shortest path from `start` to `goal`. */
function findNextCell(start, goal, obstacles) {
  const closedKeys = new Set([goal, ...obstacles].map(getCellKey));
  const queue = [goal];
  for (const cell of queue) {
    for (const [offsetX, offsetY] of NEIGHBOR_OFFSETS) {
      const neighbor = { x: cell.x + offsetX, y: cell.y + offsetY };
      if (closedKeys.has(getCellKey(neighbor))) continue;
      if (getCellKey(neighbor) === getCellKey(start)) return cell;
      closedKeys.add(getCellKey(neighbor));
      queue.push(neighbor);
    }
  }
  return goal;
}

/** Walks to the key, and then through the door to the way out. */
export function playMaze(driver) {
  const player = driver.getInstance('player');
  const goal = driver.getInstance('door_key') ?? driver.getInstance('way_out');
  const cell = findNextCell(player, goal, driver.listInstances('wall'));
  const direction = (Math.atan2(player.y - cell.y, cell.x - player.x) * 180) / Math.PI;
  const turn = ((direction - player.direction + 540) % 360) - 180;

  const keys = Math.abs(turn) < 25 ? ['up'] : [];
  if (Math.abs(turn) > 3) keys.push(turn > 0 ? 'left' : 'right');
  return { keys };
}

/** Walks along one axis at a time to each gem in placement order, jumping where it has to. */
export function playIslands(driver, previousControls) {
  const player = driver.getInstance('player');
  const goal = driver.getInstance('gem') ?? driver.getInstance('portal');
  const deltaX = goal.x - player.x;
  const deltaY = goal.y - player.y;
  const isHorizontal = Math.abs(deltaX) > Math.abs(deltaY);
  const [stepX, stepY] = isHorizontal ? [Math.sign(deltaX), 0] : [0, Math.sign(deltaY)];
  const [backwardKey, forwardKey] = isHorizontal ? ['left', 'right'] : ['up', 'down'];
  const walkKey = stepX + stepY > 0 ? forwardKey : backwardKey;

  const listAhead = (objectName, distance, radius = 20) =>
    driver
      .listInstances(objectName)
      .filter(({ x }) => Math.abs(player.x + stepX * distance - x) < radius)
      .filter(({ y }) => Math.abs(player.y + stepY * distance - y) < radius);
  const hasGroundAhead = (distance) => listAhead('island', distance).length > 0;

  if (driver.getVariable('player', 'air_ticks') > 0) {
    const isFalling = driver.getVariable('player', 'zspeed') < 0;
    return isFalling && hasGroundAhead(0) && !hasGroundAhead(20) ? {} : { keys: [walkKey] };
  }
  const isAtGap = !hasGroundAhead(4);
  if (isAtGap && !hasGroundAhead(62)) return {};
  const isBlocked =
    previousControls.keys && player.x === player.previousX && player.y === player.previousY;
  const needsJump = isAtGap || isBlocked || listAhead('crab', 24, 30).length > 0;
  return {
    keys: needsJump && !previousControls.keys?.includes('space') ? [walkKey, 'space'] : [walkKey],
  };
}
