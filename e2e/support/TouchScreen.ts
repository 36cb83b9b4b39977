const MOVE_STEP_COUNT = 10;
/** Chromium takes a release without a pause for a fling, and then drops the next tap. */
const RELEASE_PAUSE_MS = 150;
const LONG_PRESS_MS = 700;

/** Returns `target` if it is a point, or else the centre of the locator once it stops moving. */
export async function getPoint(target) {
  if ('x' in target) return target;
  await (await target.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Sends real touch events. Each finger has an id, and a target is a locator or a point. */
export class TouchScreen {
  private readonly fingers = new Map();

  constructor(
    private readonly page,
    private readonly session,
  ) {}

  async pressFinger(target, id = 0) {
    await this.waitUntilInteractive();
    this.fingers.set(id, { ...(await getPoint(target)), id });
    await this.dispatchTouch('touchStart', [...this.fingers.values()]);
  }

  async moveFinger(target, id = 0) {
    const start = this.fingers.get(id);
    const end = await getPoint(target);
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const x = start.x + ((end.x - start.x) * step) / MOVE_STEP_COUNT;
      const y = start.y + ((end.y - start.y) * step) / MOVE_STEP_COUNT;
      this.fingers.set(id, { x, y, id });
      await this.dispatchTouch('touchMove', [...this.fingers.values()]);
    }
  }

  /** Keeps the fingers still. The duration is part of the gesture, not a wait for the app. */
  holdFingers(durationMs = LONG_PRESS_MS) {
    return this.page.evaluate(
      (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
      durationMs,
    );
  }

  async releaseFinger(id = 0) {
    const finger = this.fingers.get(id);
    this.fingers.delete(id);
    await this.dispatchTouch('touchEnd', [finger]);
  }

  /** Ends every touch as the system does, for example for an incoming call. */
  async cancelTouches() {
    this.fingers.clear();
    await this.dispatchTouch('touchCancel', []);
  }

  async dragFinger(from, to, { isLongPress = false } = {}) {
    const end = await getPoint(to);
    await this.pressFinger(from);
    if (isLongPress) await this.holdFingers();
    await this.moveFinger(end);
    await this.holdFingers(RELEASE_PAUSE_MS);
    await this.releaseFinger();
  }

  /** Sends both taps without waiting for the app, as a finger does. */
  async performDoubleTap(target) {
    await this.waitUntilInteractive();
    const point = await getPoint(target);
    const types = ['touchStart', 'touchEnd', 'touchStart', 'touchEnd'];
    await Promise.all(types.map((type) => this.dispatchTouch(type, [point])));
  }

  async performLongPress(target) {
    await this.pressFinger(target);
    await this.holdFingers();
    await this.releaseFinger();
  }

  /** A sheet or dialog blocks touches while it opens or closes. */
  private waitUntilInteractive() {
    return this.page.waitForFunction(() => !document.querySelector('[data-testid=touch-blocker]'));
  }

  private dispatchTouch(type, touchPoints) {
    return this.session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }
}
