import { expect } from '@playwright/test';

import { captureFrame } from './screenPixels';

/** The Play screen and its debugger. */
export class PlayScreen {
  constructor(
    private readonly page,
    private readonly app,
  ) {}

  /** Taps Play on the current screen, and waits until the game is loaded. */
  async startGame() {
    await this.app.tapButton('Play');
    await expect(this.app.getButton('Pause')).toBeVisible();
  }

  /** Starts the game, and leaves it paused before its first tick. */
  async startPausedGame() {
    await this.startGame();
    await this.pauseGame();
    await this.app.tapButton('Restart');
    await expect(this.getTickHeading()).toHaveText('Tick 0');
  }

  async pauseGame() {
    await this.app.tapButton('Pause');
    await expect(this.getDebugger()).toBeVisible();
  }

  async stepTicks(tickCount = 1) {
    const expectedTickCount = (await this.readTickCount()) + tickCount;
    for (let index = 0; index < tickCount; index++) await this.app.tapButton('Step one tick');
    await expect(this.getTickHeading()).toHaveText(`Tick ${expectedTickCount}`);
  }

  /** Selects the first instance of an object in the debugger's list. */
  inspectInstance(objectName) {
    return this.app.getButton(`Inspect ${objectName}`).first().tap();
  }

  /** `label` is `'Instances'`, `'Game'` or `'Log'`. */
  openTab(label) {
    return this.getDebugger().getByRole('radio', { name: label }).tap();
  }

  /** Reads a number of the selected instance, or of the Game tab. */
  async readVariable(name) {
    const row = this.getDebugger().getByLabel(new RegExp(`^${name} = `));
    return Number((await row.getAttribute('aria-label')).split(' = ')[1]);
  }

  async readTickCount() {
    return Number((await this.getTickHeading().textContent()).match(/\d+/)[0]);
  }

  /** Returns the game's pixels as `{ width, height, data, getPixel }`. */
  captureFrame() {
    return captureFrame(this.page);
  }

  getDebugger() {
    return this.page.getByRole('region', { name: 'Debugger' });
  }

  /** The overlay of a runtime error or a compile problem. */
  getErrorOverlay() {
    return this.page.getByRole('alertdialog');
  }

  private getTickHeading() {
    return this.getDebugger().getByRole('heading', { name: /^Tick / });
  }
}
