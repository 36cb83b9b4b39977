import { ALL_INSTANCES } from '@spritefold/engine';

/** Runs right. Jumps at walls, gaps and hazards, waits for lifts, and climbs ladders. */
export function playPlatformer(driver, previousControls) {
  const player = driver.getInstance('player');
  if (!player) return {};
  const playerBottom = player.getBox().bottom;
  const solids = driver.game.room.instances
    .listActive(ALL_INSTANCES)
    .filter(({ isSolid }) => isSolid);
  const hazards = [...driver.listInstances('enemy'), ...driver.listInstances('spikes')];

  /** The area is measured from the bottom centre of the player's box. */
  const hasInstanceInArea = (instances, left, top, right, bottom) =>
    instances
      .map((instance) => instance.getBox())
      .filter((box) => box.right > player.x + left && box.left < player.x + right)
      .some((box) => box.bottom > playerBottom + top && box.top < playerBottom + bottom);

  if (hasInstanceInArea(driver.listInstances('ladder'), -4, -20, 4, 0))
    return { keys: ['up', 'right'] };

  if (player.verticalSpeed < 0) return { keys: ['right', 'space'] };
  if (player.verticalSpeed > 0) {
    const isOverLastGround =
      hasInstanceInArea(solids, -4, 0, 0, 200) && !hasInstanceInArea(solids, 30, 0, 34, 200);
    return { keys: isOverLastGround ? [] : ['right'] };
  }

  const isAtGap = !hasInstanceInArea(solids, 6, 0, 10, 200);
  if (isAtGap && !hasInstanceInArea(solids, 24, -70, 112, 200)) return {};
  const needsJump =
    isAtGap ||
    hasInstanceInArea(solids, 0, -20, 30, -1) ||
    hasInstanceInArea(hazards, 0, -40, 36, 0);
  const canPressJump = !previousControls.keys?.includes('space');
  if (needsJump) return canPressJump ? { keys: ['right', 'space'] } : {};
  return { keys: ['right'] };
}
