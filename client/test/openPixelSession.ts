import { getCenter } from '../src/editing/geometry';
import { createPixelTouchListener } from '../src/editing/pixels/createPixelTouchListener';
import { FrameBitmaps } from '../src/editing/pixels/FrameBitmaps';
import { PixelSession } from '../src/editing/pixels/PixelSession';
import { SpriteDocument } from '../src/editing/pixels/SpriteDocument';
import { TouchRecognizer } from '../src/editing/TouchRecognizer';
import { openTestProject } from './openTestProject';
import { decodePngAsRows, formatRows } from './pixelRows';

/** Opens a frame of a `buildDrawingSeed` project on a fake phone. Blank frames are 3 × 1. */
export async function openPixelSession(
  { project, media },
  { spriteId = 'hero', frameIndex = 0 } = {},
) {
  const opened = await openTestProject(project, media);
  const { services, files, getState } = opened;
  const bitmaps = new FrameBitmaps(files, services.imageCodec);
  const spriteDocument = new SpriteDocument(services.projectStore, bitmaps, spriteId, {
    width: 3,
    height: 1,
  });
  const session = new PixelSession(spriteDocument, frameIndex);
  session.setViewport({ width: 400, height: 400 });
  await session.selectFrame(frameIndex);
  const recognizer = new TouchRecognizer(createPixelTouchListener(session));
  const getPixelCenter = ([x, y]) =>
    getCenter(session.camera.convertToViewport({ x, y, width: 1, height: 1 }));

  /** Presses at the first pixel, each an `[x, y]`, and moves through the others. */
  function startTouch(first, ...others) {
    recognizer.pressPointer(0, getPixelCenter(first));
    others.forEach((point) => recognizer.movePointer(0, getPixelCenter(point)));
  }

  return {
    ...opened,
    session,
    recognizer,
    tools: session.toolStore.getState(),
    startTouch,
    performTouch(...points) {
      startTouch(...points);
      recognizer.releasePointer(0);
    },
    undoEdit: () => session.runHistoryCommand(getState().undoEdit),
    redoEdit: () => session.runHistoryCommand(getState().redoEdit),
    getVisibleRows: () => formatRows(session.findCurrentBitmap()),
    async countUndoSteps() {
      await spriteDocument.saveStrokes();
      return getState().opened.history.undoStack.length;
    },
    /** Resolves to the rows of each frame's file. */
    async readSavedFrames() {
      await spriteDocument.saveStrokes();
      return Promise.all(
        spriteDocument
          .getFrames()
          .map(async ({ fileUri }) => decodePngAsRows(await files.readBytes(fileUri))),
      );
    },
  };
}
