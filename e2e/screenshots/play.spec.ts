import {
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
  buildSound,
} from '@spritefold/core/test';

import { buildGameProject } from '../support/buildGameProject';
import { ExportedPage } from '../support/ExportedPage';
import { expect, test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';

const LONG_NAME = 'the_enormous_purple_slime_that_guards_the_door';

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

async function captureSample({ app, play }, key) {
  await app.launchProject(
    ...readSample(key, 'show_debug_message("Ready"); save_value("best", 1200)'),
  );
  await play.startGame();
  await app.captureScreen(`play-${key}`);

  await play.pauseGame();
  await play.stepTicks(2);
  await app.toggleSwitch('Show collision boxes');
  await app.captureScreen(`play-${key}-paused`);
}

for (const key of ['maze', 'shooter']) {
  test(`playing the ${key} sample`, ({ app, play }) => captureSample({ app, play }, key));
}

test('debugging the platformer sample', async ({ app, play }) => {
  await captureSample({ app, play }, 'platformer');
  await play.inspectInstance('player');
  await app.captureScreen('play-debugger-instance');
  await play.openTab('Log');
  await app.captureScreen('play-debugger-log');
  await play.openTab('Game');
  await app.captureScreen('play-debugger-game');
  await app.tapButton('Clear saved values');
  await app.captureScreen('play-clear-saved-values');
});

test('messages and the end screen', async ({ app, play, page }) => {
  const code = `show_message("Collect the coins, then find the flag before the slimes find you.");
    score = 1200;
    game_end();`;
  await app.launchProject(...readSample('platformer', code));
  await play.startGame();
  await expect(page.getByRole('img', { name: 'Collect' })).toBeVisible();
  await app.captureScreen('play-message');

  // OK is drawn on the canvas, just below its centre.
  const { width, height } = page.viewportSize();
  await page.touchscreen.tap(width / 2, height / 2 + 32);
  await expect(page.getByRole('img', { name: 'Score' })).toBeVisible();
  await app.captureScreen('play-end-screen');
});

test('a message of several pages', async ({ app, play, page }) => {
  const startCode = 'show_message(string_repeat("The fox ran over the hills. ", 100))';
  await app.launchProject(buildGameProject({ room: { startCode } }));
  await play.startGame();
  await expect(page.getByRole('img', { name: 'The fox' })).toBeVisible();
  await app.captureScreen('play-message-paged');
});

test('an empty room with many keys and a damaged sound', async ({ app, play }) => {
  const keyNames = ['left', 'right', 'up', 'down', 'space', 'enter', 'shift', 'Z', 'X'];
  const events = keyNames.map((param) => buildCodeEvent('key', '', { param }));
  const sound = buildSound({ id: LONG_NAME });
  await app.launchProject(buildProject({ objects: [buildObject({ events })], sounds: [sound] }), {
    [sound.fileUri]: Buffer.from('damaged'),
  });
  await play.startGame();
  await expect(app.getText('can’t be played')).toBeVisible();
  await app.captureScreen('play-damaged-sound');
  await expect(app.getText('can’t be played')).toBeHidden();
  await app.captureScreen('play-many-keys');

  await play.pauseGame();
  await app.captureScreen('play-debugger-no-instances');
  await play.openTab('Log');
  await app.captureScreen('play-debugger-empty-log');
});

function buildLongNameProject() {
  const code = `if (x > 0 and y > 0 and speed == 0 or direction == 90) health = helth - 10 * image_xscale;`;
  return buildProject({
    scripts: [buildScript({ id: `move_${LONG_NAME}`, code })],
    objects: [
      buildObject({ id: LONG_NAME, events: [buildCodeEvent('step', `move_${LONG_NAME}()`)] }),
    ],
    rooms: [buildRoom({ instances: [buildInstance({ objectId: LONG_NAME, x: 1, y: 1 })] })],
  });
}

const PROBLEM_SEEDS = {
  'runtime-error': () => readSample('platformer', '// Take damage\nhealth = helth - 10;'),
  'compile-problems': () =>
    readSample('shooter', 'instance_destory();', [buildScript({ id: 'spawn', code: 'x = ;' })]),
  'error-long-names': () => [buildLongNameProject()],
  'damaged-picture': () => [buildGameProject(), { 'media/picture.png': Buffer.from('damaged') }],
};

for (const [name, createSeed] of Object.entries(PROBLEM_SEEDS)) {
  test(name, async ({ app, play }) => {
    await app.launchProject(...createSeed());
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

test.describe('with a keyboard', () => {
  test.use({ isMobile: false, hasTouch: false });

  test('exported page', async ({ app, page }) => {
    const exportedPage = new ExportedPage(page);
    await exportedPage.openPage(...readSample('platformer'));
    await expect(page.getByText('Keys:')).toBeVisible();
    await app.captureScreen('exported-page-keys');
    await exportedPage.pressPlay();
    await app.captureScreen('exported-page-playing');
  });
});
