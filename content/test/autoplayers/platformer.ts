import { ALL_INSTANCES } from '@spritefold/engine';

/** Runs right. Jumps at walls, gaps and hazards, waits for lifts, and climbs ladders. */
export function playPlatformer(driver, previousControls) {
  const player = driver.getInstance('player');
  if (!player) return {};
  const feetY = player.getBox().bottom;
  const solids = driver.game.room.instances
    .listActive(ALL_INSTANCES)
    .filter(({ isSolid }) => isSolid);
  const hazards = [...driver.listInstances('enemy'), ...driver.listInstances('spikes')];

  /** The area is measured from the middle of the player's feet. */
  const hasInArea = (instances, left, top, right, bottom) =>
    instances
      .map((instance) => instance.getBox())
      .filter((box) => box.right > player.x + left && box.left < player.x + right)
      .some((box) => box.bottom > feetY + top && box.top < feetY + bottom);

  if (hasInArea(driver.listInstances('ladder'), -4, -20, 4, 0)) return { keys: ['up', 'right'] };

  if (player.verticalSpeed < 0) return { keys: ['right', 'space'] };
  if (player.verticalSpeed > 0) {
    const isOverLastGround = hasInArea(solids, -4, 0, 0, 200) && !hasInArea(solids, 30, 0, 34, 200);
    return { keys: isOverLastGround ? [] : ['right'] };
  }

  const isAtGap = !hasInArea(solids, 6, 0, 10, 200);
  if (isAtGap && !hasInArea(solids, 24, -70, 112, 200)) return {};
  const needsJump =
    isAtGap || hasInArea(solids, 0, -20, 30, -1) || hasInArea(hazards, 0, -40, 36, 0);
  const canPressJump = !previousControls.keys?.includes('space');
  if (needsJump) return canPressJump ? { keys: ['right', 'space'] } : {};
  return { keys: ['right'] };
}
