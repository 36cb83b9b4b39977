import {
  assertFrameCount,
  assertImageSize,
  CancellationError,
  createStageOptions,
  MAX_IMAGE_SIZE,
  type Project,
  type Rectangle,
  throwIfCancelled,
  trackProgress,
  type TransferOptions,
} from '@spritefold/core';

import type { PickedFile } from '../../platform';
import { getOpenedProject } from '../../stores/projectStore';
import type { AppServices } from '../createAppServices';
import { suggestResourceName } from './fileNames';
import { FrameWriter } from './FrameWriter';
import type { ImageSource, Inspection } from './ImageInspector';
import {
  applyImportedImages,
  countRetainedFrames,
  type ImageTarget,
  type ImportedImages,
} from './imageTarget';
import { MediaBatch } from './MediaBatch';
import type { PixelBuffer } from './opaquePixels';
import { findResizeOffer, getReducedSize, type ResizeOffer } from './resizeOffer';
import { type StarterImage, storeStarterImage } from './starterImages';

/** The share of an import's progress that inspecting takes; storing takes the rest. */
const INSPECTION_FRACTION = 0.3;

export type SizeChoice = 'reduced' | 'original';

export interface SpriteSheet extends PickedFile {
  pixels: PixelBuffer;
  retainedFrameCount: number;
}

/** The questions that an import asks its user. An answer of undefined cancels the import. */
interface ImportPrompts {
  chooseSize(offer: ResizeOffer): Promise<SizeChoice | undefined>;
  chooseCells(sheet: SpriteSheet): Promise<Rectangle[] | undefined>;
}

/**
 * One import into the open project, applied as one edit. A method that rejects, with a
 * `ValidationError`, a `CancellationError` or the storage's own error, leaves no file behind.
 */
export class ImageImport {
  constructor(
    private readonly services: Pick<AppServices, 'imageCodec' | 'imageInspector' | 'projectStore'>,
    private readonly target: ImageTarget,
    private readonly prompts: ImportPrompts,
    private readonly options: TransferOptions = {},
  ) {}

  /** Imports the usable ones among `files`; the result lists the others. */
  async importFiles(files: readonly PickedFile[]): Promise<Inspection> {
    this.assertFrameCapacity(files.length);
    const inspection = await this.inspectFiles(files);
    if (inspection.sources.length > 0) await this.importSources(inspection.sources);
    return inspection;
  }

  async importSheet(file: PickedFile): Promise<Inspection> {
    const inspection = await this.inspectFiles([file]);
    const source = inspection.sources.at(0);
    if (!source) return inspection;
    // A long strip may exceed the size limit, which is for frames, but not the limit's pixel count.
    if (source.width * source.height > MAX_IMAGE_SIZE ** 2) assertImageSize(source);

    const cells = await this.prompts.chooseCells({
      ...file,
      pixels: await this.services.imageCodec.loadPixels(file.path),
      retainedFrameCount: countRetainedFrames(this.getProject(), this.target),
    });
    if (!cells) throw new CancellationError();
    this.assertFrameCapacity(cells.length);

    await this.commitImages(async (batch) => {
      const writer = this.createWriter(batch, cells.length);
      await writer.writeCells(source, cells);
      return writer.getResult(suggestResourceName([file]));
    });
    return inspection;
  }

  importStarter(starter: StarterImage): Promise<void> {
    return this.commitImages((batch) => storeStarterImage(starter, batch));
  }

  private async importSources(sources: readonly ImageSource[]): Promise<void> {
    const frameCount = sources.reduce((sum, source) => sum + this.countUsedFrames(source), 0);
    this.assertFrameCapacity(frameCount);
    const acceptedOffer = await this.offerResize(sources);

    await this.commitImages(async (batch) => {
      const writer = this.createWriter(batch, frameCount);
      for (const source of sources) {
        const size = acceptedOffer ? getReducedSize(source, acceptedOffer) : source;
        await writer.writeFrames(source, size, this.countUsedFrames(source));
      }
      return writer.getResult(suggestResourceName(sources));
    });
  }

  /** Resolves to the offer if there is one and the user accepts it. */
  private async offerResize(sources: readonly ImageSource[]): Promise<ResizeOffer | undefined> {
    const offer = findResizeOffer(this.getProject(), this.target, sources);
    if (!offer) return undefined;
    const choice = await this.prompts.chooseSize(offer);
    if (!choice) throw new CancellationError();
    return choice === 'reduced' ? offer : undefined;
  }

  private async commitImages(
    storeImages: (batch: MediaBatch) => Promise<ImportedImages>,
  ): Promise<void> {
    const projectState = this.services.projectStore.getState();
    const batch = new MediaBatch(getOpenedProject(projectState).files);
    try {
      const imported = await storeImages(batch);
      throwIfCancelled(this.options);
      projectState.applyEdit((project) => applyImportedImages(project, this.target, imported));
    } catch (error) {
      await batch.removeAll();
      throw error;
    }
  }

  private inspectFiles(files: readonly PickedFile[]): Promise<Inspection> {
    const stage = createStageOptions(this.options, 0, INSPECTION_FRACTION);
    return this.services.imageInspector.inspectFiles(files, stage);
  }

  private createWriter(batch: MediaBatch, frameCount: number): FrameWriter {
    const stage = createStageOptions(this.options, INSPECTION_FRACTION, 1);
    return new FrameWriter(this.services.imageCodec, batch, trackProgress(frameCount, stage));
  }

  private countUsedFrames(source: ImageSource): number {
    return this.target.type === 'sprites' ? source.frameCount : 1;
  }

  private assertFrameCapacity(addedCount: number): void {
    assertFrameCount(countRetainedFrames(this.getProject(), this.target) + addedCount);
  }

  private getProject(): Project {
    return getOpenedProject(this.services.projectStore.getState()).history.project;
  }
}
