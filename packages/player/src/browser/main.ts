import { Game, type GameHost, GameRunner, linkProgram } from '@spritefold/engine/runtime';

import { ELEMENT_IDS } from '../page/pageFormat';
import { BrowserAudio } from './BrowserAudio';
import { GameCanvas } from './GameCanvas';
import { connectInput, formatKeyHint } from './input';
import { showPanel } from './panel';
import { getElement, type PageContent, readPageContent } from './readPage';
import { runFrameLoop } from './runFrameLoop';
import { createSavedValueStore } from './savedValues';
import { TextRasterizer } from './webgl/TextRasterizer';
import { WebGlRenderer } from './webgl/WebGlRenderer';

const START_FAILURE_TITLE = 'The game can’t start';

function loadImage(url: string): Promise<HTMLImageElement> {
  return new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(new Error(`Loading ${url.slice(0, 100)} failed`));
    image.src = url;
  });
}

function pauseWhileHidden(...pausables: (GameRunner | BrowserAudio)[]): void {
  document.addEventListener('visibilitychange', () => {
    pausables.forEach((pausable) => (document.hidden ? pausable.pause() : pausable.resume()));
  });
}

/** Loads the page's game, and resolves to the function that starts it. */
async function loadGame(
  { definition, source, getMediaUrl }: PageContent,
  element: HTMLCanvasElement,
  gl: WebGL2RenderingContext,
): Promise<() => void> {
  const { title, scaling } = definition.settings;
  const audio = new BrowserAudio(definition.sounds, getMediaUrl);
  const images = await Promise.all(definition.textureUris.map(getMediaUrl).map(loadImage));
  await audio.loadEffects();

  const textRasterizer = new TextRasterizer();
  const createRenderer = () => new WebGlRenderer(gl, images, scaling === 'smooth', textRasterizer);
  const canvas = new GameCanvas(element, gl, createRenderer);
  const host: GameHost = {
    seed: Date.now(),
    getTimeMs: () => performance.now(),
    audio,
    savedValues: createSavedValueStore(title),
    measureText: textRasterizer.measureText,
    getTextureSize: (index) => ({ width: images[index].width, height: images[index].height }),
  };
  const game = new Game(definition, host, (linkedGame) => linkProgram(source, linkedGame));
  const runner = new GameRunner(game, canvas.screen);
  canvas.onInvalidate = (screen) => runner.setScreen(screen);

  return function startGame() {
    audio.unlockPlayback();
    connectInput(element, runner, definition.usedKeyCodes);
    pauseWhileHidden(runner, audio);
    runner.start();
    runFrameLoop(runner, canvas);
  };
}

async function showStartScreen(): Promise<void> {
  const element = getElement(ELEMENT_IDS.canvas, HTMLCanvasElement);
  const gl = element.getContext('webgl2', { alpha: false, depth: false });
  if (!gl) {
    const message = 'This browser has no WebGL 2. Update it, or try another browser.';
    showPanel({ title: START_FAILURE_TITLE, message });
    return;
  }
  try {
    const content = readPageContent();
    const startGame = await loadGame(content, element, gl);
    showPanel({
      title: document.title,
      detail: formatKeyHint(content.definition),
      button: { label: 'Play', onPress: startGame },
    });
  } catch (error) {
    console.error(error);
    const message =
      'Its pictures couldn’t be loaded. Keep the media folder next to this page. A large game plays only from a web host.';
    showPanel({ title: START_FAILURE_TITLE, message });
  }
}

void showStartScreen();
