import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './environment';
import { findControlFaults } from './findControlFaults';
import { createSeedMedia } from './seeds';

const SAFE_AREA_INSETS = {
  portrait: { top: 47, right: 0, bottom: 20, left: 0 },
  landscape: { top: 0, right: 24, bottom: 20, left: 24 },
};

/** The app in the browser preview, with the steps that most tests share. */
export class PreviewApp {
  private readonly pendingSeeds = [];

  constructor(
    private readonly page,
    private readonly session,
  ) {}

  /** Starts the app on a phone that holds `seeds`, each a `{ project, media? }`. */
  async launchApp(...seeds) {
    this.pendingSeeds.push(
      ...seeds.map(({ project, media }) => ({ project, media: createSeedMedia(project, media) })),
    );
    await this.page.exposeFunction('takeSeedProjects', () => this.pendingSeeds.splice(0));
    await this.page.exposeFunction('onOrientationRequest', (orientation) =>
      this.rotateScreen(orientation),
    );
    await this.rotateScreen('portrait');
    await this.page.goto('/');
    await this.waitForHome();
  }

  /** Starts the app with one project, and opens its hub. */
  async launchProject(project, media) {
    await this.launchApp({ project, media });
    await this.openProject(project.name);
  }

  /** Kills the app, once the write in progress has ended, and starts it again. */
  async restartApp() {
    await this.readStoredProjects();
    await this.page.reload();
    await this.waitForHome();
  }

  async openProject(name = 'Test game') {
    await this.tapButton(`Open ${name}`);
    await expect(this.getButton('Game settings')).toBeVisible();
  }

  /** Opens an editor from the hub. `typeLabel` is singular, such as `'object'`. */
  openResource(typeLabel, name) {
    return this.tapButton(`Open ${typeLabel} ${name}`);
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  tapButton(name) {
    return this.getButton(name).tap();
  }

  selectTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).tap();
  }

  /** Taps a segment, tool, swatch or any other radio button. */
  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).tap();
  }

  toggleSwitch(name) {
    return this.page.getByRole('switch', { name }).tap();
  }

  /** Taps a button that opens a picker, and picks the files in `bytesByName`. */
  async chooseFiles(buttonName, bytesByName, mimeType = 'application/octet-stream') {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      this.tapButton(buttonName),
    ]);
    const files = Object.entries(bytesByName).map(([name, bytes]) => ({
      name,
      mimeType,
      buffer: Buffer.from(bytes),
    }));
    await chooser.setFiles(files);
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  /** Finds text on the current screen; covered screens stay in the document. */
  getText(text) {
    return this.page.getByText(text).filter({ visible: true });
  }

  pressBackButton() {
    return this.page.evaluate(() => window.pressBackButton());
  }

  /** Moves the app to the background, or back to the foreground. */
  setBackgrounded(isBackgrounded) {
    return this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      isBackgrounded ? 'hidden' : 'visible',
    );
  }

  /** Sets `isStorageFull` or `isPhotoAccessDenied`. */
  async setDeviceState(state) {
    await this.page.evaluate((fields) => void Object.assign(window, fields), state);
  }

  readStoredProjects() {
    return this.page.evaluate(() => window.readStoredProjects());
  }

  /** Returns the most recently modified project as the database holds it. */
  async readStoredProject() {
    return (await this.readStoredProjects())[0];
  }

  /** Saves `screenshots/<device and theme>/<name>.png`, and checks the screen's controls. */
  async captureScreen(name, { isLoadingState = false } = {}) {
    if (!isLoadingState)
      await expect(this.page.locator('[aria-busy="true"]:visible')).toHaveCount(0);
    await this.page.waitForFunction(() => {
      // A lazy image that is scrolled out of view would never complete.
      for (const image of document.images) image.loading = 'eager';
      return [...document.images].every((image) => image.complete);
    });
    const directory = join(REPOSITORY_DIRECTORY, 'screenshots', test.info().project.name);
    await this.page.screenshot({ path: join(directory, `${name}.png`) });
    expect.soft(await findControlFaults(this.page), `controls of ${name}`).toEqual([]);
  }

  private waitForHome() {
    return this.page.getByRole('tab', { name: 'Projects' }).waitFor({ timeout: 60_000 });
  }

  private async rotateScreen(orientation) {
    const { width, height } = this.page.viewportSize();
    await this.session.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_INSETS[orientation],
    });
    const currentOrientation = width > height ? 'landscape' : 'portrait';
    if (orientation !== currentOrientation)
      await this.page.setViewportSize({ width: height, height: width });
  }
}
