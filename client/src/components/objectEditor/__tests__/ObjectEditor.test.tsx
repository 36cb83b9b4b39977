import { buildAction } from '@spritefold/core/test';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressControls, renderObjectEditor } from '../../../../test/renderObjectEditor';

const motion = buildAction('setMotion');
const MOTION_OPTIONS = 'Options for Move right at speed 4';

function listLabels(role, name) {
  return screen.getAllByRole(role, { name }).map(({ props }) => props.accessibilityLabel);
}

afterEach(() => jest.useRealTimers());

describe('the action menu', () => {
  it('duplicates an action', async () => {
    const getObject = await renderObjectEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Duplicate');

    expect(getObject().events[0].actions).toEqual([motion, { ...motion, id: expect.any(String) }]);
  });

  it('turns an action off', async () => {
    const getObject = await renderObjectEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Turn off');

    expect(getObject().events[0].actions[0].disabled).toBe(true);
  });

  it('deletes an action', async () => {
    const getObject = await renderObjectEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Delete');

    expect(getObject().events[0].actions).toEqual([]);
  });

  it('moves an action up', async () => {
    const firstAction = buildAction('stopMotion');
    const getObject = await renderObjectEditor([firstAction, motion]);

    await pressControls(MOTION_OPTIONS, 'Move up');

    expect(getObject().events[0].actions).toEqual([motion, firstAction]);
  });

  it('moves an action down into a block', async () => {
    const getObject = await renderObjectEditor([motion, buildAction('repeatActions')]);

    await pressControls(MOTION_OPTIONS, 'Move down');

    expect(getObject().events[0].actions).toMatchObject([{ children: [motion] }]);
  });
});

describe('the toast after a deletion', () => {
  it('restores the action on Undo', async () => {
    const getObject = await renderObjectEditor([motion]);
    await pressControls(MOTION_OPTIONS, 'Delete');

    await fireEventAsync.press(screen.getByText('Undo'));

    expect(getObject().events[0].actions).toEqual([motion]);
  });

  it('closes on the next edit', async () => {
    await renderObjectEditor([motion]);

    await pressControls(MOTION_OPTIONS, 'Delete', 'Add Bounce');

    expect(screen.queryByText('Action deleted.')).toBeNull();
  });
});

describe('the palette', () => {
  it('has a tab for each group', async () => {
    await renderObjectEditor();

    expect(listLabels('tab', / actions$/)).toEqual(
      ['Move', 'Main', 'Control', 'Score', 'Draw', 'Code'].map((group) => `${group} actions`),
    );
  });

  it('asks for the event of a first action that has no default one', async () => {
    const getObject = await renderObjectEditor([], { heroFields: { events: [] } });

    await pressControls('Main actions', 'Add Next room', 'Tap', 'Add event');

    expect(getObject().events).toMatchObject([
      { kind: 'tap', actions: [{ type: 'goToNextRoom' }] },
    ]);
  });

  it('adds a search result', async () => {
    const getObject = await renderObjectEditor();

    await pressControls('Search actions');
    await fireEventAsync.changeText(screen.getByLabelText('Search actions'), 'game over');
    await pressControls('Add End game');

    expect(getObject().events[0].actions).toMatchObject([{ type: 'endGame' }]);
  });

  it('adds to the block that was just added', async () => {
    const getObject = await renderObjectEditor();

    await pressControls('Control actions', 'Add If on ground', 'Add If paused');

    expect(getObject().events[0].actions).toMatchObject([
      { type: 'testOnGround', children: [{ type: 'testGamePaused' }] },
    ]);
  });

  it('adds to the event again once the insertion point is closed', async () => {
    const getObject = await renderObjectEditor();

    await pressControls(
      'Control actions',
      'Add If on ground',
      'Stop adding actions here',
      'Add If paused',
    );

    expect(getObject().events[0].actions).toHaveLength(2);
  });
});

it('offers the basic kinds of event', async () => {
  await renderObjectEditor();

  await pressControls('New event');

  const labels = 'Create,Step,Draw,Destroy,Collision,Tap,Key/Button,Alarm,Outside room'.split(',');
  expect(listLabels('button')).toEqual(expect.arrayContaining(labels));
});

it('offers alarms 0 to 11', async () => {
  await renderObjectEditor();

  await pressControls('New event', 'Alarm');

  expect(listLabels('radio').join(' ')).toBe('0 1 2 3 4 5 6 7 8 9 10 11');
});

it('deletes an event', async () => {
  const getObject = await renderObjectEditor([motion]);

  await pressControls('Event options', 'Delete event');

  expect(getObject().events).toEqual([]);
});

it('adds a key event with the chosen key and phase', async () => {
  const getObject = await renderObjectEditor();

  await pressControls('New event', 'Key/Button', 'Space', 'Pressed', 'Add event');

  expect(getObject().events[1]).toEqual({
    kind: 'key',
    param: 'space',
    phase: 'pressed',
    actions: [],
  });
});

it('keeps the actions of an event that is changed', async () => {
  const getObject = await renderObjectEditor([motion]);

  await pressControls('Event options', 'Change event', 'Create');

  expect(getObject().events).toEqual([{ kind: 'create', actions: [motion] }]);
});

it('marks an event whose action lacks a resource', async () => {
  await renderObjectEditor([buildAction('playSound')]);

  expect(screen.getByRole('tab', { name: 'Step, needs attention' })).toBeOnTheScreen();
});

it('mounts only the rows near the top of a list of 500 actions', async () => {
  await renderObjectEditor(Array.from({ length: 500 }, () => buildAction('setMotion')));

  expect(screen.getAllByLabelText(MOTION_OPTIONS).length).toBeLessThan(50);
});
