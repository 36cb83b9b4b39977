import { buildProject, buildRoom } from '@spritefold/core/test';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { GameSettingsScreen } from '../../../screens/GameSettingsScreen';

async function renderSettings() {
  const rooms = [buildRoom({ id: 'meadow' }), buildRoom({ id: 'cave' })];
  const context = await openTestProject(buildProject({ rooms }));
  await renderScreen(<GameSettingsScreen />, context);
  return () => context.getProject().settings;
}

function pressControl(label) {
  return fireEventAsync.press(screen.getByLabelText(label));
}

it('stores the orientation', async () => {
  const getSettings = await renderSettings();

  await pressControl('Portrait');

  expect(getSettings().orientation).toBe('portrait');
});

it.each([
  ['Portrait', 1],
  ['Landscape', 0],
])('shows %s over a wide room with %i hints', async (label, expectedCount) => {
  await renderSettings();

  await pressControl(label);

  expect(screen.queryAllByText(/black bars/)).toHaveLength(expectedCount);
});

it('stores the first room', async () => {
  const getSettings = await renderSettings();

  await pressControl('First room: meadow');
  await pressControl('cave');

  expect(getSettings().firstRoomId).toBe('cave');
});

describe.each([
  ['Start score', 'startScore'],
  ['Start lives', 'startLives'],
])('%s', (label, fieldName) => {
  it('is stored', async () => {
    const getSettings = await renderSettings();

    await fireEventAsync.changeText(screen.getByLabelText(label), '7');

    expect(getSettings()[fieldName]).toBe(7);
  });

  it('shows its limit beside the field', async () => {
    await renderSettings();

    await fireEventAsync.changeText(screen.getByLabelText(label), '9999999999');

    expect(screen.getByText(/or less\.$/)).toBeOnTheScreen();
  });
});

it('repeats an undone change on Redo', async () => {
  const getSettings = await renderSettings();
  await pressControl('Portrait');
  await pressControl('Undo');
  expect(getSettings().orientation).toBe('landscape');

  await pressControl('Redo');

  expect(getSettings().orientation).toBe('portrait');
});
