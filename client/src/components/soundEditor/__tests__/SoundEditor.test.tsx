import { buildProject, buildSound } from '@spritefold/core/test';
import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { encodeToneWav } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { SoundEditor } from '..';

async function openEditor(soundFields) {
  const project = buildProject({ sounds: [buildSound({ id: 'theme', ...soundFields })] });
  const context = await openTestProject(project, { 'media/theme.wav': encodeToneWav() });
  await renderScreen(<SoundEditor soundId="theme" />, context);
  return context;
}

function pressControl(role, name) {
  return fireEventAsync.press(screen.getByRole(role, { name }));
}

it.each([
  ['radio', 'Music', { kind: 'music' }],
  ['switch', 'Loop', { loop: true }],
])('stores a press on the %s "%s" as %j', async (role, name, expectedFields) => {
  const { getProject } = await openEditor({ kind: 'effect', loop: false });

  await pressControl(role, name);

  expect(getProject().sounds[0]).toMatchObject(expectedFields);
});

it('releases the player on "Stop sound"', async () => {
  const { audioDevice } = (await openEditor()).platform;
  await pressControl('button', 'Play sound');
  await waitFor(() => expect(audioDevice.getPlayingPlayers()).toHaveLength(1));

  await pressControl('button', 'Stop sound');

  expect(audioDevice.getLivePlayers()).toEqual([]);
});

it('lists starter music as the replacement for music', async () => {
  await openEditor({ kind: 'music' });

  await pressControl('button', 'Replace');
  await pressControl('button', 'Starter library');

  expect(screen.getByLabelText('Use Sunny meadow', { includeHiddenElements: true })).toBeTruthy();
});
