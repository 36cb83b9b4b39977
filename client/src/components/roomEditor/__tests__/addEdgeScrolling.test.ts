import { openRoomSession } from '../../../../test/openRoomSession';
import { createRoomTouchListener } from '../../../editing/room/createRoomTouchListener';
import { TouchRecognizer } from '../../../editing/TouchRecognizer';
import { addEdgeScrolling } from '../addEdgeScrolling';

/** Drags in a 1600 × 1600 room, and holds the pointer at `end` for five seconds. */
function holdDrag(toolName, start, end) {
  const { session, listPlacements } = openRoomSession({ width: 1600, height: 1600 });
  const recognizer = new TouchRecognizer(
    addEdgeScrolling(createRoomTouchListener(session), session),
  );
  session.chooseTool(toolName);
  recognizer.pressPointer(0, start);
  recognizer.movePointer(0, end);
  jest.advanceTimersByTime(5000);
  return { recognizer, listPlacements, camera: session.camera };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((callback) => setTimeout(callback, 16));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

it('continues a stroke along the bottom edge as one row to the end of the room', () => {
  const { recognizer, listPlacements } = holdDrag('paint', { x: 5, y: 350 }, { x: 635, y: 350 });

  recognizer.releasePointer(0);

  expect(listPlacements()).toEqual(
    Array.from({ length: 50 }, (_, index) => `coin ${index * 32},320`),
  );
});

it('does not scroll for a stroke that leads away from the edge', () => {
  const { camera } = holdDrag('paint', { x: 638, y: 100 }, { x: 620, y: 100 });

  expect(camera.getVisibleArea().x).toBe(0);
});

it('does not scroll for a drag that pans the view', () => {
  const { camera } = holdDrag('place', { x: 600, y: 100 }, { x: 635, y: 100 });

  expect(camera.getVisibleArea().x).toBe(-35);
});

it('requests no more frames after the drag', () => {
  const { recognizer } = holdDrag('paint', { x: 5, y: 100 }, { x: 635, y: 100 });

  recognizer.cancelPointers();
  jest.advanceTimersByTime(100);

  expect(jest.getTimerCount()).toBe(0);
});
