import { updateSettings } from '@spritefold/core';
import { buildAction, buildObject, buildProject, buildScript } from '@spritefold/core/test';

import { findHiddenValue } from '../scoreboardVisibility';

it.each([
  ['setScore', 'showScore'],
  ['setLives', 'showLives'],
  ['setMotion', undefined],
])('for %s in a new project, names the setting %s', (actionType, expected) => {
  expect(findHiddenValue(buildProject(), actionType)?.settingName).toBe(expected);
});

it('finds nothing when showScore is on', () => {
  const project = updateSettings(buildProject(), { showScore: true });

  expect(findHiddenValue(project, 'setScore')).toBeUndefined();
});

it.each([
  ['drawScore', {}],
  ['runCode', { code: 'draw_text(8, 8, score)' }],
])('finds nothing when %s draws the score', (type, params) => {
  const events = [{ kind: 'draw', actions: [buildAction(type, params)] }];
  const project = buildProject({ objects: [buildObject({ events })] });

  expect(findHiddenValue(project, 'setScore')).toBeUndefined();
});

it('finds nothing when a script draws the score', () => {
  const project = buildProject({ scripts: [buildScript({ code: 'draw_text(8, 8, score);' })] });

  expect(findHiddenValue(project, 'setScore')).toBeUndefined();
});
