import { findResource, type FrameRef, type Size } from '@spritefold/core';
import createLimiter from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { applyImportedImages, type ImageTarget } from '../../services/images/imageTarget';
import { getOpenedProject, type ProjectStore } from '../../stores/projectStore';
import { type Bitmap, createBitmap, hasSamePixels } from './bitmap';
import type { FrameBitmaps } from './FrameBitmaps';
import type { Stroke } from './Stroke';

interface UnsavedStroke {
  frameIndex: number;
  stroke: Stroke;
}

/**
 * A sprite as the pixel editor shows it: the project's frames, plus the strokes that are waiting to
 * be saved. After the last frame comes a blank one, which joins the project with its first stroke.
 */
export class SpriteDocument {
  /** `saveError` is what the last attempt to save threw; undefined if it succeeded. */
  readonly store = createStore<{ saveError: unknown }>(() => ({ saveError: undefined }));
  /** In drawing order. */
  private readonly unsavedStrokes = new Set<UnsavedStroke>();
  private readonly runSerially = createLimiter(1);
  private blankBitmap: Bitmap | undefined;

  constructor(
    private readonly projectStore: ProjectStore,
    private readonly bitmaps: FrameBitmaps,
    readonly spriteId: string,
    private readonly blankSize: Size,
  ) {}

  get hasUnsavedStrokes(): boolean {
    return this.unsavedStrokes.size > 0;
  }

  getFrames(): readonly FrameRef[] {
    const { project } = getOpenedProject(this.projectStore.getState()).history;
    return findResource(project, 'sprites', this.spriteId)?.frames ?? [];
  }

  getFrameSize(frameIndex: number): Size {
    const { width, height } = this.getFrames().at(frameIndex) ?? this.blankSize;
    return { width, height };
  }

  /** Returns the frame with its unsaved strokes; undefined until `loadSavedBitmap` has read it. */
  findBitmap(frameIndex: number): Bitmap | undefined {
    const frame = this.getFrames().at(frameIndex);
    const savedBitmap = frame
      ? this.bitmaps.findCachedBitmap(frame.fileUri)
      : this.getBlankBitmap();
    if (!savedBitmap) return undefined;
    return [...this.unsavedStrokes]
      .filter((unsavedStroke) => unsavedStroke.frameIndex === frameIndex)
      .reduce((bitmap, { stroke }) => stroke.applyTo(bitmap), savedBitmap);
  }

  async loadSavedBitmap(frameIndex: number): Promise<Bitmap> {
    const frame = this.getFrames().at(frameIndex);
    return frame ? this.bitmaps.loadBitmap(frame.fileUri) : this.getBlankBitmap();
  }

  /** Shows the finished `stroke` at once, and saves it as one edit after the earlier ones. */
  addStroke(frameIndex: number, stroke: Stroke): void {
    this.unsavedStrokes.add({ frameIndex, stroke });
    void this.saveStrokes();
  }

  /**
   * Saves the strokes drawn so far, then runs `onSaved` before any later stroke is saved. If one
   * fails, it resolves to false, and the remaining strokes are kept for the next call.
   */
  saveStrokes(onSaved?: () => void): Promise<boolean> {
    const earlierStrokes = [...this.unsavedStrokes];
    return this.runSerially(async () => {
      try {
        for (const stroke of earlierStrokes) {
          if (this.unsavedStrokes.has(stroke)) await this.saveStroke(stroke);
        }
      } catch (saveError) {
        this.store.setState({ saveError });
        return false;
      }
      this.store.setState({ saveError: undefined });
      onSaved?.();
      return true;
    });
  }

  private async saveStroke(unsavedStroke: UnsavedStroke): Promise<void> {
    const { frameIndex, stroke } = unsavedStroke;
    const source = await this.loadSavedBitmap(frameIndex);
    const result = stroke.applyTo(source);
    if (!hasSamePixels(source, result)) {
      const image = await this.bitmaps.storeBitmap(result);
      const target: ImageTarget = {
        type: 'sprites',
        id: this.spriteId,
        frameIndex: frameIndex < this.getFrames().length ? frameIndex : undefined,
      };
      const { applyEdit } = this.projectStore.getState();
      applyEdit((project) => applyImportedImages(project, target, { name: '', images: [image] }));
    }
    this.unsavedStrokes.delete(unsavedStroke);
  }

  private getBlankBitmap(): Bitmap {
    this.blankBitmap ??= createBitmap(this.blankSize);
    return this.blankBitmap;
  }
}
