import { buildAction, buildObject, buildProject } from '@spritefold/core/test';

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
  await objectEditor.runActionCommand('If vspeed is above 0', 'Copy');
  await app.captureScreen('object-copied');
  await app.getText('Copied').waitFor({ state: 'hidden' });
  await objectEditor.getHandle('If vspeed is above 0').tap();
  await app.captureScreen('object-action-menu');
  await app.tapButton('Move to another event');
  await app.captureScreen('object-move-to-event');
  await objectEditor.closeSheet('Close');
  await objectEditor.getAction('If vspeed is above 0').tap();
  await app.toggleSwitch('Otherwise');
  await app.captureScreen('action-form-remove-otherwise');
  await app.tapButton('Cancel');
  await objectEditor.closeSheet();

  await app.tapButton('Object settings');
  await app.captureScreen('object-settings');
  await app.tapButton('Sprite: fox_idle');
  await app.captureScreen('object-sprite-picker');
  await app.tapButton('fox_idle');
  await objectEditor.closeSheet();
  await app.tapButton('Search actions');
  await app.getField('Search actions').fill('camera');
  await app.captureScreen('object-palette-search');
  await app.getField('Search actions').fill('xylophone');
  await app.captureScreen('object-palette-no-matches');
});

test('a new object and the event picker', async ({ app, objectEditor }) => {
  await openSampleObject(app, 'fox', buildFox());
  await app.captureScreen('object-empty');
  await objectEditor.addAction('Main', 'Destroy self');
  await app.captureScreen('object-first-action');
  await objectEditor.closeSheet('Close');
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
  await app.tapButton('New event');
  await app.tapButton('Tap');
  await app.captureScreen('object-event-tap');
  await objectEditor.closeSheet('Add event');
  await app.tapButton('New event');
  await app.tapButton('Alarm');
  await app.captureScreen('object-event-alarm');
  await objectEditor.closeSheet('Add event');

  await app.tapButton('Event options');
  await app.tapButton('Change event');
  await app.tapButton('Collision');
  await app.tapButton('slime');
  await app.captureScreen('object-event-duplicate');
  await objectEditor.closeSheet('OK');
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
  await app.tapButton('Jump key: Space');
  await app.captureScreen('action-form-key-picker');
  await app.chooseOption('Up');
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

test('hints in action forms', async ({ app, objectEditor }) => {
  const actions = [
    buildAction('setScore', {}, { relative: true }),
    buildAction('setElevation', {}, { appliesTo: 'other' }),
    buildAction('setVariable', { variable: 'coins' }),
    buildAction('showMessage', { text: 'Find the key.\nThen open the door!' }),
    buildAction('destroyInstance'),
  ];
  await objectEditor.launchObject([{ kind: 'create', actions }]);

  for (const [summary, screenName] of [
    [/^Add 10/, 'action-form-hidden-score'],
    [/^Set the height/, 'action-form-needs-3d'],
    [/^Set coins/, 'action-form-undeclared-variable'],
    [/^Show the message/, 'action-form-text'],
  ]) {
    await objectEditor.getAction(summary).tap();
    await app.captureScreen(screenName);
    await objectEditor.closeSheet();
  }
  await objectEditor.getAction('Destroy self').tap();
  await app.chooseOption('An object');
  await app.captureScreen('action-form-missing-object');
});

test('marked actions', async ({ app, objectEditor }) => {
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
  await app.getButton('Add actions here').scrollIntoViewIfNeeded();
  await app.captureScreen('object-code-action');
  await app.tapButton(/^Options for Code/);
  await app.tapButton('Applies to');
  await app.captureScreen('action-form-code');
  await objectEditor.closeSheet();
  await app.tapButton('View as code');
  await app.tapButton('Convert to a Code action');
  await app.getField('Direction').waitFor();
  await app.captureScreen('object-conversion-refused');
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

test('variables', async ({ app }) => {
  const variables = [
    { name: 'coins', initialValue: 0 },
    { name: 'greeting', initialValue: 'Hello!' },
    { name: 'seconds_until_the_shield_runs_out', initialValue: 2.5 },
  ];
  const events = [{ kind: 'create', actions: [buildAction('setVariable', { variable: 'coins' })] }];
  const objects = [
    buildObject({ id: 'hero', parentId: 'actor', variables, events }),
    buildObject({ id: 'actor', variables: [{ name: 'energy', initialValue: 100 }] }),
  ];
  await app.launchProject(buildProject({ objects }));
  await app.openResource('object', 'hero');
  await app.tapButton('Object settings');
  await app.getText('Tap one to').scrollIntoViewIfNeeded();
  await app.captureScreen('object-variables');
  await app.tapButton('Delete variable coins');
  await app.captureScreen('object-delete-variable');
  await app.tapButton('Cancel');
  await app.tapButton('Rename variable greeting');
  await app.getField('Name').fill('speed');
  await app.captureScreen('object-rename-variable');
});

test('an inherited event', async ({ app, objectEditor }) => {
  await openSampleObject(app, 'slime');
  await objectEditor.getTab('Destroy, inherited').tap();
  await app.captureScreen('object-inherited');
  await app.tapButton('Override');
  await app.captureScreen('object-override');
});
