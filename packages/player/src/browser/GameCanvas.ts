import type { DrawList, GameScreen } from '@spritefold/engine/runtime';

import type { WebGlRenderer } from './webgl/WebGlRenderer';

/** The canvas that fills the window. It survives the loss of its WebGL context. */
export class GameCanvas {
  /** Runs when the canvas has lost its picture: after a resize, or with a restored context. */
  onInvalidate: ((screen: GameScreen) => void) | undefined;
  screen: GameScreen;
  private renderer: WebGlRenderer;

  constructor(
    private readonly element: HTMLCanvasElement,
    private readonly gl: WebGL2RenderingContext,
    createRenderer: () => WebGlRenderer,
  ) {
    this.renderer = createRenderer();
    this.screen = this.fitWindow();
    const invalidateCanvas = () => {
      this.screen = this.fitWindow();
      this.onInvalidate?.(this.screen);
    };
    addEventListener('resize', invalidateCanvas);
    // Preventing the default asks the browser to restore the context.
    element.addEventListener('webglcontextlost', (event) => event.preventDefault());
    element.addEventListener('webglcontextrestored', () => {
      this.renderer = createRenderer();
      invalidateCanvas();
    });
  }

  /** `list` is in the points of `screen`. */
  renderDrawList(list: DrawList): void {
    if (this.gl.isContextLost()) return;
    this.renderer.renderDrawList(list, this.screen.width, this.screen.height);
  }

  private fitWindow(): GameScreen {
    const { element } = this;
    const width = Math.max(element.clientWidth, 1);
    const height = Math.max(element.clientHeight, 1);
    element.width = Math.round(width * devicePixelRatio);
    element.height = Math.round(height * devicePixelRatio);
    const { paddingLeft, paddingTop, paddingRight, paddingBottom } = getComputedStyle(
      document.body,
    );
    const [left, top, right, bottom] = [paddingLeft, paddingTop, paddingRight, paddingBottom].map(
      parseFloat,
    );
    return { width, height, insets: { left, top, right, bottom } };
  }
}
