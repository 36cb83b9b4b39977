import { basename } from 'node:path';

import { listMediaUris, readProjectJson } from '@spritefold/core';
import { startGame } from '@spritefold/engine/test';

import { PROJECT_TEMPLATES } from '..';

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

  it('is won at the goal', () => {
    const driver = startGame(project);
    const { x, y } = driver.getInstance('goal');

    driver.getInstance('player').setPosition(x, y);

    expect(driver.runTicks(1).game.state).toEqual({ kind: 'ended', outcome: 'won' });
  });
});
