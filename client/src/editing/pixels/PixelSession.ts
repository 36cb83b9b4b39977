import type { Point, Rectangle, Size } from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Camera } from '../Camera';
import { getCenter } from '../geometry';
import { type Bitmap, isDrawableSize } from './bitmap';
import { findChangedFrameIndex } from './findChangedFrameIndex';
import { listFrameColors } from './pixelColors';
import type { SpriteDocument } from './SpriteDocument';
import type { Stroke } from './Stroke';
import { createToolStore, type ToolStore } from './toolStore';

const MAX_ZOOM = 96;
const ZOOM_STEP_FACTOR = 2;
/** A fraction of the viewport. */
const PAN_STEP_FRACTION = 1 / 3;

type FrameStatus = 'loading' | 'ready' | 'tooLarge' | 'unreadable';

/** What the controls around the canvas show. It changes between gestures, never per touch move. */
interface PixelSessionState {
  /** The frame count stands for the blank frame after the last. */
  frameIndex: number;
  frameStatus: FrameStatus;
  /** True while the camera shows the whole frame, centred. */
  isFitted: boolean;
}

/** What the touch in progress adds to the canvas. */
export interface TouchPreview {
  stroke?: Stroke;
  /** The pixel that lifting the finger would fill or pick, and the colour that it would use. */
  target?: { point: Point; color: string | undefined };
}

/** The state of an open pixel editor: the camera, the tools and the frame being drawn. */
export class PixelSession {
  readonly camera = new Camera(MAX_ZOOM);
  readonly store: StoreApi<PixelSessionState>;
  readonly toolStore: ToolStore;
  preview: TouchPreview = {};
  /** Set by the canvas. */
  onRedrawNeeded?: () => void;

  /** The caller must call `selectFrame` next, which loads the frame. */
  constructor(
    readonly spriteDocument: SpriteDocument,
    frameIndex: number,
  ) {
    this.store = createStore<PixelSessionState>(() => ({
      frameIndex,
      frameStatus: 'loading',
      isFitted: true,
    }));
    this.toolStore = createToolStore(frameIndex === spriteDocument.getFrames().length);
    for (const store of [this.store, this.toolStore])
      store.subscribe(() => this.onRedrawNeeded?.());
  }

  getFrameArea(): Rectangle {
    return { x: 0, y: 0, ...this.spriteDocument.getFrameSize(this.store.getState().frameIndex) };
  }

  /** Returns the frame that plays before the current one; undefined if there is no other. */
  findPreviousFrameIndex(): number | undefined {
    const { frameIndex } = this.store.getState();
    if (frameIndex > 0) return frameIndex - 1;
    const lastIndex = this.spriteDocument.getFrames().length - 1;
    return lastIndex > 0 ? lastIndex : undefined;
  }

  /** Also fills the palette with the frame's colours. A blank frame keeps the palette. */
  async selectFrame(frameIndex: number): Promise<void> {
    await this.showFrame(frameIndex);
    const bitmap = this.store.getState().frameStatus === 'ready' && this.findCurrentBitmap();
    const colors = bitmap ? listFrameColors(bitmap) : [];
    if (colors.length > 0) this.toolStore.getState().setFrameColors(colors);
  }

  findCurrentBitmap(): Bitmap | undefined {
    return this.spriteDocument.findBitmap(this.store.getState().frameIndex);
  }

  /** Runs Undo or Redo after the strokes drawn so far, and shows the frame that it changed. */
  runHistoryCommand(command: () => void): Promise<boolean> {
    return this.spriteDocument.saveStrokes(() => {
      const previousFrames = this.spriteDocument.getFrames();
      command();
      const frameIndex = findChangedFrameIndex(previousFrames, this.spriteDocument.getFrames());
      if (frameIndex !== undefined) void this.showFrame(frameIndex);
    });
  }

  setPreview(preview: TouchPreview): void {
    this.preview = preview;
    this.onRedrawNeeded?.();
  }

  setViewport(viewport: Size): void {
    this.camera.viewport = viewport;
    if (this.store.getState().isFitted) this.fitFrame();
    this.onRedrawNeeded?.();
  }

  moveCamera(from: Point, to: Point, zoomFactor: number): void {
    this.camera.transformView(from, to, zoomFactor);
    this.camera.constrainCenter(this.getFrameArea());
    if (this.store.getState().isFitted) this.store.setState({ isFitted: false });
    this.onRedrawNeeded?.();
  }

  zoomIn(): void {
    const center = getCenter({ x: 0, y: 0, ...this.camera.viewport });
    this.moveCamera(center, center, ZOOM_STEP_FACTOR);
  }

  /** `direction` is a unit vector. */
  panCamera(direction: Point): void {
    const { width, height } = this.camera.viewport;
    const offset = {
      x: direction.x * width * PAN_STEP_FRACTION,
      y: direction.y * height * PAN_STEP_FRACTION,
    };
    this.moveCamera(offset, { x: 0, y: 0 }, 1);
  }

  fitFrame(): void {
    this.camera.fitArea(this.getFrameArea());
    this.store.setState({ isFitted: true });
  }

  private async showFrame(frameIndex: number): Promise<void> {
    this.toolStore.getState().setShapeStart(undefined);
    const isDrawable = isDrawableSize(this.spriteDocument.getFrameSize(frameIndex));
    this.store.setState({ frameIndex, frameStatus: isDrawable ? 'loading' : 'tooLarge' });
    if (!isDrawable) return;
    if (this.store.getState().isFitted) this.fitFrame();
    else this.camera.constrainCenter(this.getFrameArea());

    const [isLoaded] = await Promise.all([
      this.loadFrame(frameIndex),
      this.loadFrame(this.findPreviousFrameIndex()),
    ]);
    if (this.store.getState().frameIndex !== frameIndex) return;
    this.store.setState({ frameStatus: isLoaded ? 'ready' : 'unreadable' });
  }

  /** Resolves to whether the frame's pixels are available. */
  private async loadFrame(frameIndex: number | undefined): Promise<boolean> {
    if (frameIndex === undefined || !isDrawableSize(this.spriteDocument.getFrameSize(frameIndex))) {
      return false;
    }
    return this.spriteDocument.loadSavedBitmap(frameIndex).then(
      () => true,
      () => false,
    );
  }
}
