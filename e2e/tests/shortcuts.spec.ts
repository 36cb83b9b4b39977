import {
  buildAction,
  buildBackground,
  buildObject,
  buildProject,
  buildSprite,
} from '@spritefold/core/test';

import { buildGameProject } from '../support/buildGameProject';
import { expect, test } from '../support/fixtures';

async function openRoom(app, projectFields = {}) {
  const project = { ...buildGameProject(), ...projectFields };
  await app.launchProject(project);
  await app.openResource('room', project.rooms[0].name);
}

test('the tray makes an object from a starter picture and selects it', async ({ app, page }) => {
  await openRoom(app);

  await app.tapButton('Add object');
  await app.tapButton('Starter library');
  await app.tapButton('Add Fox');

  await expect(page.getByRole('radio', { name: 'fox' })).toBeChecked();
});

test('an unused sprite becomes an object from its editor', async ({ app }) => {
  await app.launchProject(buildProject({ sprites: [buildSprite({ id: 'cat' })] }));
  await app.openResource('sprite', 'cat');

  await app.tapButton('Make an object');

  await expect(app.getButton('Object settings')).toBeVisible();
  expect((await app.readStoredProject()).objects).toMatchObject([{ name: 'cat', spriteId: 'cat' }]);
});

test('a picker chooses the resource that its New button adds', async ({ app }) => {
  await openRoom(app, { backgrounds: [buildBackground()] });
  await app.tapButton('Room settings');
  await app.tapButton('Background: None');

  await app.tapButton('New background');
  await app.tapButton('Starter library');
  await app.tapButton('Add Meadow');

  await expect(app.getButton('Background: meadow')).toBeVisible();
});

test('the starter library opens on Music for a room’s music', async ({ app, page }) => {
  await openRoom(app);
  await app.tapButton('Room settings');

  await app.tapButton('Music: None');
  await app.tapButton('Starter library');

  await expect(page.getByRole('radio', { name: 'Music' })).toBeChecked();
});

test('the form of a 3D action turns on 3D mode in the only room', async ({ app, objectEditor }) => {
  await objectEditor.launchObject();
  await app.tapButton('Add First-person');

  await app.tapButton('Turn on 3D mode');

  await expect.poll(async () => (await app.readStoredProject()).rooms[0].is3d).toBe(true);
});

test('an action shows the new name of a renamed variable', async ({ app, objectEditor }) => {
  const events = [{ kind: 'create', actions: [buildAction('setVariable', { variable: 'hp' })] }];
  const hero = buildObject({ id: 'hero', events, variables: [{ name: 'hp', initialValue: 3 }] });
  await app.launchProject(buildProject({ objects: [hero] }));
  await app.openResource('object', 'hero');
  await app.tapButton('Object settings');

  await app.tapButton('Rename variable hp');
  await app.getField('Name').fill('energy');
  await app.tapButton('Rename');
  await objectEditor.closeSheet();

  await expect(app.getButton('Set energy to 1')).toBeVisible();
});
