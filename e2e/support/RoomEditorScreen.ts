import { expect } from '@playwright/test';

/** The Room editor, once a test has opened it. */
export class RoomEditorScreen {
  constructor(private readonly page) {}

  getCanvas() {
    return this.page.getByRole('img', { name: 'Room canvas' });
  }

  /** Returns the point that is `x` and `y` points from the middle of the canvas. */
  async getCanvasPoint(x = 0, y = 0) {
    await expect(this.getCanvas()).toHaveAttribute('aria-busy', 'false');
    const box = await this.getCanvas().boundingBox();
    return { x: box.x + box.width / 2 + x, y: box.y + box.height / 2 + y };
  }

  async tapCanvas(x, y) {
    const point = await this.getCanvasPoint(x, y);
    await this.page.touchscreen.tap(point.x, point.y);
  }
}
