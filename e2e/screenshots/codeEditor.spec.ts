import {
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildScript,
  buildSound,
} from '@spritefold/core/test';

import { test } from '../support/fixtures';

const CHASE_CODE = `// Chase the player when close
var range = 160;
if (distance_to_object(player) < range) {
  speed = ;
  sound_play(growl);
} else {
  mood = "sleepy";
}
`;

async function openScript(app, code) {
  await app.launchProject(
    buildProject({
      objects: [buildObject({ id: 'player' })],
      sounds: [buildSound({ id: 'growl' })],
      rooms: [buildRoom({ id: 'meadow' }), buildRoom({ id: 'canyon' })],
      scripts: [buildScript({ id: 'chase_player', code })],
    }),
  );
  await app.openResource('script', 'chase_player');
  await app.getField('Code').waitFor();
}

test('typing and checking code', async ({ app, page }) => {
  await openScript(app, CHASE_CODE);
  await app.captureScreen('code-idle');
  await app.getField('Code').tap();
  await page.keyboard.press('Control+End');
  await page.keyboard.type('direction = point_di');
  await app.captureScreen('code-completions');
  await app.tapButton('Insert point_direction');
  await page.keyboard.type('x, y, ');
  await app.captureScreen('code-call-hint');
  await app.tapButton('Check');
  await app.captureScreen('code-problem');
});

test('an empty script', async ({ app }) => {
  await openScript(app, '');
  await app.captureScreen('code-empty');
  await app.getField('Code').fill('score += 1;');
  await app.tapButton('Check');
  await app.getButton('Run at room start').waitFor();
  await app.captureScreen('code-no-problems');
  await app.tapButton('Run at room start');
  await app.captureScreen('code-choose-room');
});

test('the failing line of a Code action', async ({ app, page }) => {
  const line = 'if (place_meeting(x + hspeed, y + vspeed, player)) image_blend = c_red;\n';
  const events = [buildCodeEvent('step', `${line.repeat(120)}x += sped;\n${line.repeat(30)}`)];
  await app.launchProject(
    buildProject({
      objects: [buildObject({ id: 'player', events })],
      rooms: [buildRoom({ instances: [buildInstance({ objectId: 'player' })] })],
    }),
  );
  await app.tapButton('Play');
  await app.tapButton('Go to the action');
  await page.getByText('150', { exact: true }).waitFor();
  await app.captureScreen('code-failing-line');
  await app.getField('Code').press('ArrowDown');
  await page.keyboard.press('End');
  await page.keyboard.type(' draw_set_color(');
  await app.captureScreen('code-long-line');
});

test('the function list', async ({ app, page }) => {
  await openScript(app, CHASE_CODE);
  await app.tapButton('Functions');
  await app.captureScreen('code-functions');
  await app.getField('Search functions').fill('distance');
  await app.tapButton('Hide keyboard');
  await page.getByRole('button', { name: /^distance_to_point/ }).tap();
  await app.captureScreen('code-functions-example');
  await app.getField('Search functions').fill('teleport');
  await app.captureScreen('code-functions-no-matches');
});
