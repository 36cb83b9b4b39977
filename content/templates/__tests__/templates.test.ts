import { basename } from 'node:path';

import { listMediaUris, readProjectJson } from '@spritefold/core';
import { startGame } from '@spritefold/engine/test';

import { PROJECT_TEMPLATES } from '..';

/** Starts the first room with only the player in it, after merging `playerFields` into that. */
function startEmptyRoom(project, playerFields = {}) {
  const [room] = project.rooms;
  const player = room.instances.find(({ objectId }) => objectId === 'object-player');
  const instances = [{ ...player, ...playerFields }];
  return startGame({ ...project, rooms: [{ ...room, instances }] });
}

describe.each(PROJECT_TEMPLATES)('$key', ({ project, media }) => {
  it('is a valid project with no field left to its default', () => {
    expect(readProjectJson(Buffer.from(JSON.stringify(project)))).toEqual(project);
  });

  it('maps each fileUri to the starter file of that name', () => {
    const expectedEntries = [...listMediaUris(project)].map((fileUri) => [
      fileUri,
      basename(fileUri),
    ]);

    const entries = Object.entries(media).map(([fileUri, path]) => [fileUri, basename(path)]);

    expect(new Map(entries)).toEqual(new Map(expectedEntries));
  });

  it('lets the player move at once', () => {
    const driver = startGame(project).pressKey('right').pressKey('up').runTicks(10);

    const { x, startX } = driver.getInstance('player');
    expect(x).toBeGreaterThan(startX + 10);
  });

  it('keeps the player between the sides of a room that has no walls', () => {
    const { width } = project.rooms[0];
    const driver = startEmptyRoom(project, { x: width - 20, y: 40 });

    driver.pressKey('right').pressKey('up').runTicks(25);

    expect(driver.getInstance('player').x).toBeLessThan(width);
  });

  it('is won at the goal', () => {
    const driver = startGame(project);
    const { x, y } = driver.getInstance('goal');

    driver.getInstance('player').setPosition(x, y);

    expect(driver.runTicks(1).game.state).toEqual({ kind: 'ended', outcome: 'won' });
  });
});

describe('a fall in the platformer', () => {
  const { project } = PROJECT_TEMPLATES.find(({ key }) => key === 'platformer');

  it('takes as long the second time as the first', () => {
    const driver = startEmptyRoom(project, { y: 40 });
    const { scoreboard } = driver.game;

    const firstTickCount = driver.runUntil(() => scoreboard.lives === 2);
    const secondTickCount = driver.runUntil(() => scoreboard.lives === 1);

    expect(Math.abs(secondTickCount - firstTickCount)).toBeLessThanOrEqual(1);
  });

  it('ends the game also for a player that starts across the bottom edge', () => {
    const driver = startEmptyRoom(project, { y: project.rooms[0].height });

    expect(driver.runTicks(120).game.state).toEqual({ kind: 'ended', outcome: 'lost' });
  });
});
