import { buildAction, buildObject, buildProject } from '@spritefold/core/test';
import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { ObjectEditorScreen } from '../../../screens/ObjectEditorScreen';
import { FeedbackProvider } from '../../shared';

const motion = buildAction('setMotion');
const MOTION_OPTIONS = 'Options for Move right at speed 4';

/** Returns a function that reads the edited object. */
async function renderEditor(actions) {
  const hero = buildObject({ id: 'hero', events: [{ kind: 'step', actions }] });
  const app = await openTestProject(buildProject({ objects: [hero] }));
  jest.useFakeTimers();
  const editor = <ObjectEditorScreen route={{ params: { objectId: 'hero' } }} />;
  await renderScreen(<FeedbackProvider>{editor}</FeedbackProvider>, app);
  return () => app.getProject().objects[0];
}

/** Presses each control in turn, and lets the sheet that it opens or closes finish moving. */
async function pressControls(...labels) {
  for (const label of labels) {
    await fireEventAsync.press(screen.getByLabelText(label));
    await act(async () => jest.advanceTimersByTime(500));
  }
}

afterEach(() => jest.useRealTimers());

describe('the action menu', () => {
  it('duplicates an action', async () => {
    const getObject = await renderEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Duplicate');

    expect(getObject().events[0].actions).toEqual([motion, { ...motion, id: expect.any(String) }]);
  });

  it('turns an action off', async () => {
    const getObject = await renderEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Turn off');

    expect(getObject().events[0].actions[0].disabled).toBe(true);
  });

  it('moves an action down into a block', async () => {
    const getObject = await renderEditor([motion, buildAction('repeatActions')]);

    await pressControls(MOTION_OPTIONS, 'Move down');

    expect(getObject().events[0].actions).toMatchObject([{ children: [motion] }]);
  });
});

describe('tapping the palette', () => {
  it('adds to the block that was just added', async () => {
    const getObject = await renderEditor([]);

    await pressControls('Control actions', 'Add If on ground', 'Add If paused');

    expect(getObject().events[0].actions).toMatchObject([
      { type: 'testOnGround', children: [{ type: 'testGamePaused' }] },
    ]);
  });

  it('adds to the event again once the insertion point is closed', async () => {
    const getObject = await renderEditor([]);

    await pressControls(
      'Control actions',
      'Add If on ground',
      'Stop adding actions here',
      'Add If paused',
    );

    expect(getObject().events[0].actions).toHaveLength(2);
  });
});

describe('turning Otherwise off', () => {
  const condition = buildAction('testOnGround', {}, { children: [], elseChildren: [motion] });

  it.each([
    ['keeps its actions on Cancel', 'Cancel', [motion]],
    ['deletes its actions on Remove', 'Remove', undefined],
  ])('%s', async (_name, answer, expectedBranch) => {
    const getObject = await renderEditor([condition]);

    await pressControls('If it is on the ground', 'Otherwise', answer);

    expect(getObject().events[0].actions[0].elseChildren).toEqual(expectedBranch);
  });
});

it('adds a key event with the chosen key and phase', async () => {
  const getObject = await renderEditor([]);

  await pressControls('New event', 'Key/Button', 'Space', 'Pressed', 'Add event');

  expect(getObject().events[1]).toEqual({
    kind: 'key',
    param: 'space',
    phase: 'pressed',
    actions: [],
  });
});

it('keeps the actions of an event that is changed', async () => {
  const getObject = await renderEditor([motion]);

  await pressControls('Event options', 'Change event', 'Create');

  expect(getObject().events).toEqual([{ kind: 'create', actions: [motion] }]);
});

it('marks an event whose action lacks a resource', async () => {
  await renderEditor([buildAction('playSound')]);

  expect(screen.getByRole('tab', { name: 'Step, needs attention' })).toBeOnTheScreen();
});

it('makes a one-way object solid', async () => {
  const getObject = await renderEditor([]);

  await pressControls('Object settings', 'One-way');

  expect(getObject()).toMatchObject({ isOneWay: true, solid: true });
});

it('mounts only the rows near the top of a list of 500 actions', async () => {
  await renderEditor(Array.from({ length: 500 }, () => buildAction('setMotion')));

  expect(screen.getAllByLabelText(MOTION_OPTIONS).length).toBeLessThan(50);
});
