import { buildAction, buildObject } from '@spritefold/core/test';

import { expect, test } from '../support/fixtures';
import { readContentProject } from '../support/seeds';
import { getPoint } from '../support/TouchScreen';

/** Opens an object of the platformer sample, or `newObject` added to it. */
async function openSampleObject(app, name, newObject) {
  const { project, media } = readContentProject('samples/platformer');
  const objects = newObject ? [newObject, ...project.objects] : project.objects;
  await app.launchProject({ ...project, objects }, media);
  await app.openResource('object', name);
}

function buildFox(events = []) {
  return buildObject({ id: 'fox', spriteId: 'sprite-fox-idle', events });
}

test('an event with nested actions', async ({ app, objectEditor, touch }) => {
  await openSampleObject(app, 'player');
  await objectEditor.getTab('Collision with enemy').tap();
  await app.captureScreen('object-actions');

  await touch.pressFinger(app.getButton('Add Set motion'));
  const { x, y } = await getPoint(objectEditor.list);
  await touch.moveFinger({ x: x + 40, y: y - 30 });
  await expect(objectEditor.gap).toHaveCSS('opacity', '1');
  await app.captureScreen('object-drag');
  await touch.cancelTouches();

  await touch.pressFinger(objectEditor.getHandle('If vspeed is above 0'));
  await touch.moveFinger({ x: x + 130, y: y - 30 });
  await expect(objectEditor.gap).toHaveCSS('opacity', '1');
  await app.captureScreen('object-drag-block');
  await touch.cancelTouches();

  await app.tapButton('View as code');
  await app.captureScreen('object-event-code');
  await objectEditor.closeSheet('Close');
  await app.tapButton('Event options');
  await app.captureScreen('object-event-menu');
  await objectEditor.closeSheet('Close');
  await objectEditor.list
    .getByRole('button', { name: /^Options for/ })
    .first()
    .tap();
  await app.captureScreen('object-action-menu');
  await objectEditor.closeSheet('Close');
  await app.tapButton('Object settings');
  await app.captureScreen('object-settings');
  await app.tapButton('Sprite: fox_idle');
  await app.captureScreen('object-sprite-picker');
  await app.tapButton('fox_idle');
  await objectEditor.closeSheet();
  await app.tapButton('Search actions');
  await app.getField('Search actions').fill('sound');
  await app.captureScreen('object-palette-search');
});

test('a new object and the event picker', async ({ app, objectEditor }) => {
  await openSampleObject(app, 'fox', buildFox());
  await app.captureScreen('object-empty');
  await app.tapButton('New event');
  await app.captureScreen('object-event-picker');
  await app.tapButton('Collision');
  await app.captureScreen('object-event-collision');
  await objectEditor.closeSheet('slime');
  await app.captureScreen('object-event-empty');
  await app.tapButton('New event');
  await app.tapButton('Key/Button');
  await app.captureScreen('object-event-key');
  await objectEditor.closeSheet('Add event');
  await app.tapButton('Event options');
  await objectEditor.closeSheet('Delete event');
  await app.captureScreen('object-undo-toast');
});

test('action forms', async ({ app, objectEditor }) => {
  await openSampleObject(app, 'fox', buildFox());
  await app.tapButton('Add Set motion');
  await app.getField('Direction').fill('225');
  await app.tapButton('Hide keyboard');
  await app.captureScreen('action-form-direction');
  await app.getField('Speed').fill('randon(4)');
  await app.getText('Did you mean').last().waitFor();
  await app.captureScreen('action-form-invalid');
  await app.tapButton('Choose a variable or calculation for Speed');
  await app.captureScreen('action-form-calculations');
  await app.tapButton('choose(-2, 2)');
  await objectEditor.closeSheet();

  await app.tapButton('Add Platformer');
  await app.captureScreen('action-form-behaviour');
  await objectEditor.closeSheet();
  await objectEditor.getTab('Main actions').tap();
  await app.tapButton('Add Particles');
  await app.captureScreen('action-form-color');
  await objectEditor.closeSheet();
  await objectEditor.getTab('Control actions').tap();
  await app.tapButton('Add If variable');
  await app.captureScreen('action-form-condition');
  await app.tapButton('Variable: Choose…');
  await app.captureScreen('action-form-variables');
  await app.tapButton('vspeed');
  await objectEditor.closeSheet();
  await app.captureScreen('object-insertion-point');
});

test('marked actions', async ({ app }) => {
  const actions = [
    buildAction('addComment', { text: 'Get ready before the first tick.' }),
    buildAction('playSound'),
    buildAction('setMotion', { direction: 'random(360', speed: 4 }),
    buildAction('moveTopDown'),
    buildAction('setTint', { color: '#FF8800' }, { disabled: true }),
    buildAction('runCode', { code: 'var range = 160;\nif (x > range) {\n  speed = 2;\n}' }),
    buildAction('repeatActions', { count: 3 }, { children: [] }),
  ];
  await openSampleObject(app, 'fox', buildFox([{ kind: 'create', actions }]));
  await app.tapButton('Hide the palette');
  await app.captureScreen('object-marked-actions');
});

test('long names and deep nesting', async ({ app }) => {
  const name = 'the_fox_with_an_unusually_long_name_that_fills_a_whole_line';
  let action = buildAction('createInstance', { object: name });
  for (let depth = 0; depth < 5; depth++)
    action = buildAction('repeatActions', {}, { children: [action] });
  const events = [{ kind: 'collision', param: name, actions: [action] }];
  await openSampleObject(app, name, buildObject({ id: name, events }));
  await app.tapButton('Hide the palette');
  await app.captureScreen('object-long-names');
});

test('an inherited event', async ({ app, objectEditor }) => {
  await openSampleObject(app, 'slime');
  await objectEditor.getTab('Destroy, inherited').tap();
  await app.captureScreen('object-inherited');
  await app.tapButton('Override');
  await app.captureScreen('object-override');
});
