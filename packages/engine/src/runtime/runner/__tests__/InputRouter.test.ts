import { InputRouter } from '../InputRouter';
import { layOutPad } from '../pad/padLayout';

const [SPACE, LEFT, UP, RIGHT, DOWN] = [32, 37, 38, 39, 40];
const SCREEN = { width: 844, height: 390, insets: { left: 0, top: 0, right: 0, bottom: 0 } };

function createRouter() {
  const router = new InputRouter(({ x, y }) => ({ x: x / 2, y: y / 2 }));
  router.padLayout = layOutPad([LEFT, RIGHT, UP, DOWN, SPACE], SCREEN);
  const buttons = [...router.padLayout.directionButtons, ...router.padLayout.actionButtons];
  return {
    router,
    getButton: (keyCode) => buttons.find((button) => button.keyCode === keyCode),
    sendPointer: (type, { x, y }, pointerId = 0) => router.handlePointer({ type, pointerId, x, y }),
  };
}

describe('InputRouter', () => {
  it('keeps Left held while another finger taps Space', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', getButton(LEFT), 0);
    sendPointer('pointerDown', getButton(SPACE), 1);
    sendPointer('pointerUp', getButton(SPACE), 1);

    expect(router.takeEvents()).toEqual([
      { type: 'keyDown', keyCode: LEFT },
      { type: 'keyDown', keyCode: SPACE },
      { type: 'keyUp', keyCode: SPACE },
    ]);
  });

  it('switches direction when the thumb slides', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', getButton(LEFT));
    sendPointer('pointerMove', getButton(RIGHT));

    expect(router.heldKeyCodes).toEqual(new Set([RIGHT]));
  });

  it('holds two directions on a diagonal', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', { x: getButton(RIGHT).x, y: getButton(UP).y });

    expect(router.heldKeyCodes).toEqual(new Set([RIGHT, UP]));
  });

  it('keeps a direction held when the thumb drifts off the pad', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', getButton(RIGHT));
    sendPointer('pointerMove', { x: 400, y: getButton(RIGHT).y });

    expect(router.takeEvents()).toEqual([{ type: 'keyDown', keyCode: RIGHT }]);
  });

  it('releases the key of a cancelled touch', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', getButton(SPACE));
    sendPointer('pointerCancel', getButton(SPACE));

    expect(router.heldKeyCodes).toEqual(new Set());
  });

  it('holds a key until both the keyboard and the pad have released it', () => {
    const { router, getButton, sendPointer } = createRouter();

    router.handleKey({ type: 'keyDown', keyCode: SPACE });
    sendPointer('pointerDown', getButton(SPACE));
    router.handleKey({ type: 'keyUp', keyCode: SPACE });

    expect(router.takeEvents()).toEqual([{ type: 'keyDown', keyCode: SPACE }]);
  });

  it('passes a touch that begins outside the pad to the game, in view pixels', () => {
    const { router, getButton, sendPointer } = createRouter();

    sendPointer('pointerDown', { x: 400, y: 100 });
    sendPointer('pointerUp', getButton(SPACE));

    expect(router.takeEvents()).toMatchObject([
      { type: 'pointerDown', x: 200, y: 50 },
      { type: 'pointerUp' },
    ]);
  });
});
