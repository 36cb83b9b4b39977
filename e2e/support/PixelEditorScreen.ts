import { expect } from '@playwright/test';

import { Camera } from '../../client/src/editing/Camera';
import { getCenter } from '../../client/src/editing/geometry';
import { readScreenPixel } from './screenPixels';

/** The pixel editor. A position is a pixel of a square frame of `sideLength` that is shown whole. */
export class PixelEditorScreen {
  constructor(
    private readonly page,
    private readonly app,
    private readonly sideLength,
  ) {}

  /** Opens the first frame of a sprite, from the hub. */
  async openSprite(name) {
    await this.app.openResource('sprite', name);
    await this.app.tapButton('Edit frame');
    await this.waitForCanvas();
  }

  /** Opens the size form of a new sprite, from the hub. */
  async openNewSprite() {
    await this.app.tapButton('Add sprite');
    await this.app.tapButton('Draw');
    await this.app.getButton('Start drawing').waitFor();
  }

  getCanvas() {
    return this.page.getByRole('img', { name: 'Drawing canvas' });
  }

  waitForCanvas() {
    return expect(this.getCanvas()).toHaveAttribute('aria-busy', 'false');
  }

  async getPixelPoint(x, y) {
    await this.waitForCanvas();
    const box = await this.getCanvas().boundingBox();
    const camera = new Camera(Infinity);
    camera.viewport = box;
    camera.fitArea({ x: 0, y: 0, width: this.sideLength, height: this.sideLength });
    const center = getCenter(camera.convertToViewport({ x, y, width: 1, height: 1 }));
    return { x: box.x + center.x, y: box.y + center.y };
  }

  async tapPixel(x, y) {
    const point = await this.getPixelPoint(x, y);
    await this.page.touchscreen.tap(point.x, point.y);
  }

  /** Resolves to the `[red, green, blue]` that the screen shows. */
  async readPixelColor(x, y) {
    const pixel = await readScreenPixel(this.page, await this.getPixelPoint(x, y));
    return pixel.slice(0, 3);
  }
}
