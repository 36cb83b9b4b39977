import { setImmediate as settleTasks } from 'node:timers/promises';

import { Skia } from '@shopify/react-native-skia';
import {
  buildAction,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
  buildSprite,
} from '@spritefold/core/test';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';

import { encodeSolidPng } from '../../../../test/mediaFiles';
import { openTestProject } from '../../../../test/openTestProject';
import { renderScreen } from '../../../../test/renderScreen';
import { RoomEditorScreen } from '../../../screens/RoomEditorScreen';

async function renderEditor(project, objectId = undefined) {
  const app = await openTestProject(project);
  const onRender = jest.fn();
  await renderScreen(
    <Profiler id="editor" onRender={onRender}>
      <RoomEditorScreen route={{ params: { roomId: 'room1', objectId } }} />
    </Profiler>,
    app,
  );
  await fireEventAsync(screen.getByLabelText('Room settings'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 560 } },
  });
  return { onRender, getRoom: () => app.getProject().rooms[0] };
}

function sendTouch(handlerName, id, x) {
  const { handlers } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  act(() => handlers[handlerName]({ changedTouches: [{ id, x, y: 100 }] }));
}

async function waitForFrame() {
  await act(settleTasks);
  await act(() => new Promise(requestAnimationFrame));
}

beforeEach(() => {
  globalThis.SkiaViewApi = { setJsiProperty: jest.fn(), requestRedraw: jest.fn() };
});

afterEach(() => jest.restoreAllMocks());

describe('the room canvas', () => {
  it('redraws a pinch over 10,000 instances without a React render', async () => {
    const instances = Array.from({ length: 10_000 }, (_, index) =>
      buildInstance({ x: (index % 100) * 32, y: Math.floor(index / 100) * 32 }),
    );
    const rooms = [buildRoom({ width: 3200, height: 3200, instances })];
    const { onRender } = await renderEditor(buildProject({ objects: [buildObject()], rooms }));
    sendTouch('onTouchesDown', 0, 100);
    sendTouch('onTouchesDown', 1, 200);
    jest.clearAllMocks();

    for (const x of [210, 220, 230]) {
      sendTouch('onTouchesMove', 1, x);
      await waitForFrame();
    }

    expect(globalThis.SkiaViewApi.setJsiProperty).toHaveBeenCalledTimes(3);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('requests no frame once it has closed between the loads of two images', async () => {
    let finishSecondLoad;
    const secondLoad = new Promise((resolve) => (finishSecondLoad = resolve));
    // Each test file contains its own fileUri.
    jest.spyOn(Skia.Data, 'fromURI').mockImplementation(async (dataUrl) => {
      if (atob(dataUrl.split(',')[1]).includes('second')) await secondLoad;
      return Skia.Data.fromBytes(encodeSolidPng());
    });
    const ids = ['first', 'second'];
    await renderEditor(
      buildProject({
        sprites: ids.map((id) => buildSprite({ id: `${id}_sprite` })),
        objects: ids.map((id) => buildObject({ id, spriteId: `${id}_sprite` })),
        rooms: [buildRoom({ instances: ids.map((objectId) => buildInstance({ objectId })) })],
      }),
    );
    await waitForFrame();
    await screen.unmountAsync();
    const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');

    finishSecondLoad();
    await settleTasks();

    expect(requestFrame).not.toHaveBeenCalled();
  });
});

it('shows the first object in a short tray that starts on the last', async () => {
  const objects = ['fox', 'grass', 'coin', 'slime'].map((id) => buildObject({ id }));

  await renderEditor(buildProject({ objects }), 'slime');

  expect(screen.getByLabelText('fox')).toBeOnTheScreen();
});

describe('Room settings', () => {
  async function openSettings(project = buildProject()) {
    const { getRoom } = await renderEditor(project);
    await fireEventAsync.press(screen.getByLabelText('Room settings'));
    return getRoom;
  }

  it.each([
    ['Width', 'width'],
    ['Height', 'height'],
    ['Grid', 'gridSize'],
  ])('stores %s as %s', async (label, fieldName) => {
    const getRoom = await openSettings();

    await fireEventAsync.changeText(screen.getByLabelText(label), '96');

    expect(getRoom()).toEqual({ ...buildRoom(), [fieldName]: 96 });
  });

  it('follows the object that the player controls once Scrolling view is on', async () => {
    const events = [{ kind: 'step', actions: [buildAction('movePlatformer')] }];
    const objects = [buildObject({ id: 'wall' }), buildObject({ id: 'hero', events })];
    const getRoom = await openSettings(buildProject({ objects }));

    await fireEventAsync.press(screen.getByLabelText('Scrolling view'));

    expect(getRoom().followObjectId).toBe('hero');
  });

  it('stores 3D mode', async () => {
    const getRoom = await openSettings();

    await fireEventAsync.press(screen.getByLabelText('3D mode'));

    expect(getRoom().is3d).toBe(true);
  });
});
