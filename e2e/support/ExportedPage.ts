import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { test } from '@playwright/test';
import { compileProject } from '@spritefold/engine';
import { createGamePage } from '@spritefold/player';

import { captureFrame } from './screenPixels';
import { createSeedMedia } from './seeds';

/** A game's web page, built without the app and opened from `file://`. */
export class ExportedPage {
  constructor(private readonly page) {}

  async openPage(project, media = undefined) {
    const base64Media = createSeedMedia(project, media);
    const compiled = compileProject(project);
    if (compiled.problems) throw new Error(JSON.stringify(compiled.problems[0]));
    const createDataUrl = (fileUri) =>
      `data:${fileUri.endsWith('.wav') ? 'audio/wav' : 'image/png'};base64,${base64Media[fileUri]}`;
    const texts = createGamePage(compiled).map((part) => part.text ?? createDataUrl(part.fileUri));
    const path = test.info().outputPath('game.html');
    writeFileSync(path, texts.join(''));
    await this.page.goto(pathToFileURL(path).href);
  }

  async startGame(project, media = undefined) {
    await this.openPage(project, media);
    await this.pressPlay();
  }

  pressPlay() {
    return this.page.getByRole('button', { name: 'Play' }).click();
  }

  captureFrame() {
    return captureFrame(this.page);
  }

  async readCenterPixel() {
    const { width, height, getPixel } = await this.captureFrame();
    return getPixel(Math.floor(width / 2), Math.floor(height / 2));
  }
}
