import { buildCodeEvent, buildScript } from '@spritefold/core/test';

import { ExportedPage } from '../support/ExportedPage';
import { expect, test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

/** Returns the arguments that seed a sample. It starts after its title room, and runs `code`. */
function readSample(key, code = '', scripts = []) {
  const { project, media } = readContentProject(`samples/${key}`);
  const room = project.rooms.at(1) ?? project.rooms[0];
  const objectId = room.followObjectId ?? room.instances[0].objectId;
  const addAlarmEvent = (object) => ({
    ...object,
    events: [...object.events, buildCodeEvent('alarm', code, { param: '11' })],
  });
  const objects = project.objects.map((object) =>
    object.id === objectId ? addAlarmEvent(object) : object,
  );
  const startCode = `${room.startCode}\nwith (all) alarm[11] = 2`;
  const rooms = project.rooms.map((other) => (other === room ? { ...room, startCode } : other));
  const settings = { ...project.settings, firstRoomId: room.id };
  return [
    { ...project, settings, objects, rooms, scripts: [...project.scripts, ...scripts] },
    media,
  ];
}

for (const key of ['platformer', 'maze', 'shooter']) {
  test(`playing the ${key} sample`, async ({ app, play }) => {
    await app.launchProject(
      ...readSample(key, 'show_debug_message("Ready"); save_value("best", 1200)'),
    );
    await play.startGame();
    await app.captureScreen(`play-${key}`);

    await play.pauseGame();
    await play.stepTicks(2);
    await app.toggleSwitch('Show collision boxes');
    await app.captureScreen(`play-${key}-paused`);
  });
}

test('debugger', async ({ app, play }) => {
  await app.launchProject(
    ...readSample('platformer', 'show_debug_message("Ready"); save_value("best", 1200)'),
  );
  await play.startPausedGame();
  await play.stepTicks(2);
  await play
    .getDebugger()
    .getByRole('button', { name: /^Inspect/ })
    .first()
    .tap();
  await app.captureScreen('play-debugger-instance');
  await play.openTab('Game');
  await app.captureScreen('play-debugger-game');
  await play.openTab('Log');
  await app.captureScreen('play-debugger-log');
});

for (const [name, code, text] of [
  [
    'message',
    'show_message("Collect the coins, then find the flag before the slimes find you.")',
    'Collect',
  ],
  ['end-screen', 'score = 1200; game_end()', 'Score'],
]) {
  test(name, async ({ app, play, page }) => {
    await app.launchProject(...readSample('platformer', code));
    await play.startGame();
    await expect(page.getByRole('img', { name: text })).toBeVisible();
    await app.captureScreen(`play-${name}`);
  });
}

for (const [name, key, code, scripts] of [
  ['runtime-error', 'platformer', '// Take damage\nhealth = helth - 10;', []],
  [
    'compile-problems',
    'shooter',
    'instance_destory();',
    [buildScript({ id: 'spawn', code: 'x = ;' })],
  ],
]) {
  test(name, async ({ app, play }) => {
    await app.launchProject(...readSample(key, code, scripts));
    await app.tapButton('Play');
    await expect(play.getErrorOverlay()).toBeVisible();
    await app.captureScreen(`play-${name}`);
  });
}

test('loading', async ({ app, page }) => {
  await app.launchProject(...readSample('platformer'));
  // The game's fonts never arrive.
  await page.route(/\.ttf/, () => {});
  await app.tapButton('Play');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await app.captureScreen('play-loading', { isLoadingState: true });
});

test('exported page', async ({ app, page }) => {
  const exportedPage = new ExportedPage(page);
  await exportedPage.openPage(...readSample('shooter', 'health = helth - 10;'));
  await expect(page.getByRole('button', { name: 'Play' })).toBeVisible();
  await app.captureScreen('exported-page-start');
  await exportedPage.pressPlay();
  await expect(page.getByText('The game stopped')).toBeVisible();
  await app.captureScreen('exported-page-error');
});
