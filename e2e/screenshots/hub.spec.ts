import { MAX_RESOURCE_COUNT } from '@spritefold/core';
import { buildObject, buildProject, buildScript, buildSprite } from '@spritefold/core/test';

import { test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

test('a finished game', async ({ app, touch }) => {
  const { project, media } = readContentProject('samples/platformer');
  await app.launchProject(project, media);
  await app.captureScreen('hub');
  await app.getButton('Add script').scrollIntoViewIfNeeded();
  await app.captureScreen('hub-end');

  await app.tapButton('See all rooms');
  await app.captureScreen('resource-list-rooms');
  await app.tapButton('Options for title');
  await app.captureScreen('resource-menu-room');
  await app.tapButton('Close');
  await app.tapButton('Back');

  await app.tapButton('Add object');
  await app.captureScreen('resource-picker-search');
  await app.tapButton('Close');

  await touch.performLongPress(app.getButton('Open object player'));
  await app.captureScreen('resource-menu');
  await app.tapButton('Delete');
  await app.captureScreen('resource-delete');
  await app.tapButton('Cancel');

  await app.tapButton('See all objects');
  await app.captureScreen('resource-list');
  await app.tapButton('Options for slime');
  await app.tapButton('Used by');
  await app.captureScreen('resource-used-by');
  await app.tapButton('Close');
  await app.tapButton('Options for slime');
  await app.tapButton('Rename');
  await app.getField('Name').fill('big slime');
  await app.captureScreen('resource-rename-invalid');
});

test('an empty project and its settings', async ({ app }) => {
  await app.launchProject(buildProject());
  await app.captureScreen('hub-empty');
  await app.tapButton('Game settings');
  await app.captureScreen('settings');
  await app.chooseOption('Portrait');
  await app.captureScreen('settings-orientation-hint');
  await app.tapButton('First room: room1');
  await app.captureScreen('resource-picker');
  await app.tapButton('Close');

  await app.tapButton('Add variable');
  await app.getField('Name').fill('coins');
  await app.captureScreen('settings-new-variable');
  await app.setDeviceState({ isStorageFull: true });
  await app.tapButton('Add');
  await app.getField('Starting value of coins').fill('many');
  await app.captureScreen('settings-not-saved');
});

test('adding an object, then undoing it', async ({ app }) => {
  await app.launchProject(buildProject({ sprites: [buildSprite({ id: 'block' })] }));
  await app.tapButton('Add object');
  await app.captureScreen('resource-new-object');
  await app.tapButton('block');
  await app.tapButton('Object settings');
  await app.tapButton('Parent: No parent');
  await app.captureScreen('resource-picker-empty');
  await app.tapButton('No parent');
  await app.tapButton('Done');
  await app.tapButton('Undo');
  await app.captureScreen('resource-removed');
});

test('renaming and deleting an object that code names', async ({ app }) => {
  const objects = [buildObject({ id: 'coin' })];
  const scripts = [buildScript({ id: 'drop_coin', code: 'instance_create(x, y, coin);' })];
  await app.launchProject(buildProject({ objects, scripts }));
  await app.tapButton('See all objects');
  await app.tapButton('Options for coin');
  await app.tapButton('Rename');
  await app.getField('Name').fill('gem');
  await app.getField('Name').press('Enter');
  await app.captureScreen('resource-rename-code');
  await app.tapButton('Only rename');

  await app.tapButton('Options for gem');
  await app.tapButton('Used by');
  await app.captureScreen('resource-unused');
  await app.tapButton('Close');
  await app.tapButton('Options for gem');
  await app.tapButton('Delete');
  await app.captureScreen('resource-delete-unused');
  await app.tapButton('Delete');
  await app.captureScreen('resource-list-empty-toast');
});

test('a project with long names, at the object limit', async ({ app }) => {
  const objects = Array.from({ length: MAX_RESOURCE_COUNT }, (_, index) =>
    buildObject({ id: `flying_cave_enemy_level_${index}` }),
  );
  await app.launchProject(buildProject({ name: 'The Great Meadow Escape', objects }));
  await app.captureScreen('hub-long-names');
  await app.tapButton('See all objects');
  await app.captureScreen('resource-list-long-names');
  await app.tapButton('Add object');
  await app.captureScreen('resource-limit');
  await app.tapButton('OK');

  await app.tapButton(objects[0].name);
  await app.getButton('Object settings').waitFor();
  await app.captureScreen('resource-editor-long-name');
  await app.tapButton(`Options for ${objects[0].name}`);
  await app.captureScreen('resource-menu-long-name');
});
