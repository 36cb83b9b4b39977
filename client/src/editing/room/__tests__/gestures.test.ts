import { deleteResource } from '@spritefold/core';
import { buildInstance } from '@spritefold/core/test';

import { openRoomSession } from '../../../../test/openRoomSession';
import { HOLD_DURATION_MS } from '../../TouchRecognizer';
import { ROOM_TOOLS } from '../tools';

const instances = [buildInstance({ objectId: 'coin', x: 32, y: 32 })];
const POINT_ON_COIN = { x: 40, y: 40 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('a pinch', () => {
  it.each(Object.keys(ROOM_TOOLS))(
    'that starts on an instance edits nothing with %s',
    (toolName) => {
      const { session, recognizer, applyEdit } = openRoomSession({ instances });
      session.chooseTool(toolName);

      recognizer.pressPointer(0, POINT_ON_COIN);
      jest.advanceTimersByTime(HOLD_DURATION_MS);
      recognizer.movePointer(0, { x: 80, y: 40 });
      recognizer.pressPointer(1, { x: 200, y: 200 });
      recognizer.releasePointer(1);
      recognizer.movePointer(0, { x: 160, y: 40 });
      recognizer.releasePointer(0);

      expect(applyEdit).not.toHaveBeenCalled();
    },
  );

  it('keeps the room position under a resting finger', () => {
    const { session, recognizer } = openRoomSession();

    recognizer.pressPointer(0, { x: 200, y: 200 });
    recognizer.pressPointer(1, { x: 300, y: 200 });
    recognizer.movePointer(1, { x: 400, y: 200 });

    expect(session.camera.zoom).toBe(2);
    expect(session.camera.convertToContent({ x: 200, y: 200 })).toEqual({ x: 200, y: 200 });
  });
});

describe('holding an instance', () => {
  function holdCoin() {
    const context = openRoomSession({ instances });
    context.recognizer.pressPointer(0, POINT_ON_COIN);
    jest.advanceTimersByTime(HOLD_DURATION_MS);
    return context;
  }

  it('removes it on release', () => {
    const { recognizer, listPlacements } = holdCoin();

    recognizer.releasePointer(0);

    expect(listPlacements()).toEqual([]);
  });

  it('moves it if the finger then drags', () => {
    const { recognizer, listPlacements } = holdCoin();

    recognizer.movePointer(0, { x: 104, y: 40 });
    recognizer.releasePointer(0);

    expect(listPlacements()).toEqual(['coin 96,32']);
  });

  it('keeps it if the system cancels the touch', () => {
    const { recognizer, listPlacements } = holdCoin();

    recognizer.cancelPointers();

    expect(listPlacements()).toEqual(['coin 32,32']);
  });
});

describe('a stroke whose object an edit deletes', () => {
  function interruptStroke() {
    const context = openRoomSession();
    context.session.chooseTool('paint');
    context.recognizer.pressPointer(0, POINT_ON_COIN);
    context.recognizer.movePointer(0, { x: 104, y: 40 });
    context.applyEdit((project) => deleteResource(project, 'coin'));
    return context;
  }

  it('loses its preview', () => {
    expect(interruptStroke().session.preview).toEqual({});
  });

  it('adds nothing', () => {
    const { recognizer, listPlacements } = interruptStroke();

    recognizer.movePointer(0, { x: 200, y: 40 });
    recognizer.releasePointer(0);

    expect(listPlacements()).toEqual([]);
  });
});
