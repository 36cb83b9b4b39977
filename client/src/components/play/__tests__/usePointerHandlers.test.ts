import { renderHook } from '@testing-library/react-native';

import { usePointerHandlers } from '../usePointerHandlers';

/** The view's top-left corner is at 0, 100 on the page. */
const FIRST_TOUCH = { identifier: 0, pageX: 30, pageY: 140, locationX: 30, locationY: 40 };
const SECOND_TOUCH = { identifier: 1, pageX: 200, pageY: 20, locationX: 5, locationY: 5 };

function buildEvent(changedTouch, touches) {
  return { nativeEvent: { ...changedTouch, changedTouches: [changedTouch], touches } };
}

function pressFirstFinger() {
  const events = [];
  const handlers = renderHook(() => usePointerHandlers((event) => events.push(event))).result
    .current;
  handlers.onResponderGrant(buildEvent(FIRST_TOUCH, [FIRST_TOUCH]));
  handlers.onResponderStart(buildEvent(FIRST_TOUCH, [FIRST_TOUCH]));
  return { handlers, events };
}

describe('usePointerHandlers', () => {
  it('keeps the coordinates of its view when the finger moves over another', () => {
    const { handlers, events } = pressFirstFinger();
    const touch = { identifier: 0, pageX: 60, pageY: 150, locationX: 2, locationY: 3 };

    handlers.onResponderMove(buildEvent(touch, [touch]));

    expect(events.at(-1)).toEqual({ type: 'pointerMove', pointerId: 0, x: 60, y: 50 });
  });

  it.each([
    ['onResponderRelease', 'pointerUp'],
    ['onResponderTerminate', 'pointerCancel'],
  ])('reports an end followed by %s as %s alone', (handlerName, expectedType) => {
    const { handlers, events } = pressFirstFinger();

    handlers.onResponderEnd(buildEvent(FIRST_TOUCH, []));
    handlers[handlerName](buildEvent(FIRST_TOUCH, []));

    expect(events.map(({ type }) => type)).toEqual(['pointerDown', expectedType]);
  });

  it('cancels a finger on another view when the last one on its own lifts', () => {
    const { handlers, events } = pressFirstFinger();
    handlers.onResponderStart(buildEvent(SECOND_TOUCH, [FIRST_TOUCH, SECOND_TOUCH]));

    handlers.onResponderEnd(buildEvent(FIRST_TOUCH, [SECOND_TOUCH]));
    handlers.onResponderRelease(buildEvent(FIRST_TOUCH, [SECOND_TOUCH]));

    expect(events.slice(2)).toMatchObject([
      { type: 'pointerUp', pointerId: 0 },
      { type: 'pointerCancel', pointerId: 1 },
    ]);
  });
});
