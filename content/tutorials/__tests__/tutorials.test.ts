import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { isTutorialCheckMet, readProjectJson } from '@spritefold/core';
import { startGame } from '@spritefold/engine/test';

import { playGame, TUTORIAL_SOLUTIONS } from '../../test/tutorialSolutions';

function readTutorialProject(id) {
  return readProjectJson(readFileSync(join(__dirname, '..', id, 'project.json')));
}

/** Returns the project after its first `stepCount` steps, or after all of them. */
function solveSteps(id, stepCount = undefined) {
  const edits = TUTORIAL_SOLUTIONS[id].slice(0, stepCount);
  return edits.reduce((project, applyEdit) => applyEdit(project), readTutorialProject(id));
}

describe.each(Object.keys(TUTORIAL_SOLUTIONS))('%s', (id) => {
  const steps = readTutorialProject(id).tutorial.steps.map((step, index) => ({ ...step, index }));

  it.each(steps)('meets the check of "$title" only after its edit', ({ check, index }) => {
    const hasPlayed = TUTORIAL_SOLUTIONS[id][index] === playGame;
    const before = { project: solveSteps(id, index), hasPlayed: false };
    const after = { project: solveSteps(id, index + 1), hasPlayed };

    expect(isTutorialCheckMet(check, before)).toBe(false);
    expect(isTutorialCheckMet(check, after)).toBe(true);
  });

  it.each(steps)('plays without an error before "$title"', ({ index }) => {
    expect(() => startGame(solveSteps(id, index)).tapScreen(100, 100).runTicks(120)).not.toThrow();
  });
});

it('the finished first game is won by standing under an apple', () => {
  const driver = startGame(solveSteps('first-game')).sendPointer('pointerDown', 208, 300);

  driver.runUntil(() => driver.game.state.kind === 'message', 3000);

  expect(driver.game.scoreboard.score).toBe(200);
});

it('the finished platformer takes a life when the fox touches a slime', () => {
  const driver = startGame(solveSteps('first-platformer'));
  const { x, y } = driver.getInstance('slime');
  driver.getInstance('fox').setPosition(x, y);

  driver.runTicks(10);

  expect(driver.game.scoreboard.lives).toBe(2);
});

it('the finished platformer is won by jumping over the slimes and walls', () => {
  const driver = startGame(solveSteps('first-platformer')).pressKey('right');
  const fox = driver.getInstance('fox');
  const obstacles = [...driver.listInstances('slime'), ...driver.listInstances('ground')];
  const isJustAhead = ({ x, y }) => y < 288 && y > 256 && x > fox.x && x < fox.x + 72;

  driver.runUntil(() => {
    if (fox.verticalSpeed === 0 && obstacles.some(isJustAhead))
      driver.releaseKey('space').pressKey('space');
    return driver.game.state.kind === 'message';
  });

  expect(fox.x).toBeGreaterThan(1190);
});

it('the finished shooter fires three lasers per tap', () => {
  const driver = startGame(solveSteps('actions-to-code')).tapScreen(176, 600).runTicks();

  expect(driver.listInstances('laser')).toHaveLength(3);
});

it('the finished shooter scores when a laser hits an alien', () => {
  const driver = startGame(solveSteps('actions-to-code')).tapScreen(176, 600).runTicks(60);

  expect(driver.game.scoreboard.score).toBeGreaterThan(0);
});
