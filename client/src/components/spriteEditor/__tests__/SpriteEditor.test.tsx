import { buildFrame, buildProject, buildSprite } from '@spritefold/core/test';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { encodePng } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { SpriteEditorScreen } from '../../../screens/SpriteEditorScreen';

// Jest's ScrollView has no native tag, about which `useScrollOffset` would warn.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Opens a sprite that has a frame for each character of `fileNames`, and returns its getter. */
async function openEditor(fileNames, media) {
  const frames = [...fileNames].map((name, order) =>
    buildFrame({ fileUri: `media/${name}.png`, order }),
  );
  const context = await openTestProject(
    buildProject({ sprites: [buildSprite({ frames })] }),
    media,
  );
  await renderScreen(<SpriteEditorScreen route={{ params: { spriteId: 'sprite1' } }} />, context);
  return () => context.getProject().sprites[0];
}

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

it.each([
  ['Move frame earlier', 'bac'],
  ['Move frame later', 'acb'],
  ['Duplicate frame', 'abbc'],
  ['Delete frame', 'ac'],
])('applies "%s" to the selected frame', async (buttonName, expectedNames) => {
  const getSprite = await openEditor('abc');
  await pressControl('radio', 'Frame 2');

  await pressControl('button', buttonName);

  const names = getSprite().frames.map(({ fileUri }) => fileUri.at('media/'.length));
  expect(names.join('')).toBe(expectedNames);
});

it('sets the origin from a preset', async () => {
  const getSprite = await openEditor('a');

  await pressControl('button', 'Origin preset: Top left');
  await pressControl('radio', 'Bottom');

  expect(getSprite()).toMatchObject({ originX: 16, originY: 32 });
});

it('accepts a typed origin outside the sprite', async () => {
  const getSprite = await openEditor('a');

  await fireEventAsync.changeText(screen.getByLabelText('Origin x'), '-4');

  expect(getSprite().originX).toBe(-4);
});

it('fits the collision box to the opaque pixels', async () => {
  const bytes = encodePng(32, 32, (x, y) => [0, 0, 0, x >= 4 && y >= 6 ? 255 : 0]);
  const getSprite = await openEditor('a', { 'media/a.png': bytes });

  await pressControl('button', 'Collision box: Whole picture');
  await pressControl('button', 'Fit to shape');

  await waitFor(() =>
    expect(getSprite().collisionBox).toEqual({ x: 4, y: 6, width: 28, height: 26 }),
  );
});

it('mounts no tile for a frame far outside the viewport', async () => {
  await openEditor('a'.repeat(40));

  expect(screen.getAllByRole('radio', { name: /^Frame/ }).length).toBeLessThan(20);
});
