import { buildAction } from '@spritefold/core/test';

import { startWithCreate } from '../../../test/actionGame';

function changeScoreboard(type, value, relative) {
  const actions = [buildAction(type, { value }, { relative })];
  return startWithCreate(actions, { settings: { startScore: 5 } }).game.scoreboard;
}

it('setScore adds to the score when relative', () => {
  expect(changeScoreboard('setScore', 10, true).score).toBe(15);
});

it('setLives sets the lives', () => {
  expect(changeScoreboard('setLives', 9, false).lives).toBe(9);
});

it('setHealth takes from the health when relative', () => {
  expect(changeScoreboard('setHealth', -30, true).health).toBe(70);
});

it('recordBestScore keeps the highest score of several games', () => {
  const host = { savedValues: new Map() };

  for (const startScore of [20, 50, 30]) {
    startWithCreate([buildAction('recordBestScore')], { settings: { startScore }, host }).runTicks(
      1,
    );
  }

  expect(host.savedValues.get('best_score')).toBe(50);
});

it('saveValue saves under the name', () => {
  const driver = startWithCreate([buildAction('saveValue', { name: 'level', value: 4 })]);

  expect(driver.runTicks(1).host.savedValues.get('level')).toBe(4);
});

it('loadValue reads what an earlier game saved', () => {
  const action = buildAction('loadValue', { name: 'level', variable: 'count' });

  const driver = startWithCreate([action], { host: { savedValues: new Map([['level', 4]]) } });

  expect(driver.getVariable('player', 'count')).toBe(4);
});

it('loadValue falls back when nothing is saved', () => {
  const action = buildAction('loadValue', { variable: 'count', fallback: 8 });

  expect(startWithCreate([action]).getVariable('player', 'count')).toBe(8);
});
