import { duplicateResource, MAX_FRAME_COUNT } from '@spritefold/core';
import { waitFor } from '@testing-library/react-native';

import { buildDrawingSeed } from '../../../../test/buildDrawingSeed';
import { decodePng, encodePng } from '../../../../test/mediaFiles';
import { openPixelSession } from '../../../../test/openPixelSession';
import { decodePngAsRows } from '../../../../test/pixelRows';

it('saves a stroke without a call to saveStrokes', async () => {
  const { performTouch, loadStoredProject, files } = await openPixelSession(
    buildDrawingSeed(['r..']),
  );

  performTouch([2, 0]);

  await waitFor(async () => {
    const [frame] = (await loadStoredProject()).sprites[0].frames;
    expect(decodePngAsRows(await files.readBytes(frame.fileUri))).toEqual(['r.#']);
  });
});

it.each(['pencil', 'fill'])(
  'records a long touch with the %s as one undo step',
  async (toolName) => {
    const editor = await openPixelSession(buildDrawingSeed(['...', '...', '...']));
    editor.tools.chooseTool(toolName);

    editor.performTouch([0, 0], [2, 0], [2, 2], [0, 2], [1, 1]);

    expect(await editor.countUndoSteps()).toBe(1);
  },
);

it('records no undo step for a stroke that changes nothing', async () => {
  const editor = await openPixelSession(buildDrawingSeed(['#..']));

  editor.performTouch([0, 0]);

  expect(await editor.countUndoSteps()).toBe(0);
});

it('keeps a translucent pixel that a stroke does not touch', async () => {
  const { project } = buildDrawingSeed(['..']);
  const media = { 'media/frame0.png': encodePng(2, 1, () => [255, 0, 0, 128]) };
  const { performTouch, session, files } = await openPixelSession({ project, media });

  performTouch([0, 0]);
  await session.spriteDocument.saveStrokes();

  const png = decodePng(await files.readBytes(session.spriteDocument.getFrames()[0].fileUri));
  expect(png.getPixel(1, 0)).toEqual([255, 0, 0, 128]);
});

it('leaves a duplicated sprite, which shares the file, unchanged', async () => {
  const editor = await openPixelSession(buildDrawingSeed(['r..']));
  editor.getState().applyEdit((project) => duplicateResource(project, 'hero'));

  editor.performTouch([2, 0]);
  await editor.session.spriteDocument.saveStrokes();

  const [frame] = editor.getProject().sprites[1].frames;
  expect(decodePngAsRows(await editor.files.readBytes(frame.fileUri))).toEqual(['r..']);
});

describe('while a file is being written', () => {
  it('shows every finished stroke', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...']));

    editor.performTouch([0, 0]);
    editor.performTouch([2, 0]);

    expect(editor.getVisibleRows()).toEqual(['#.#']);
  });

  it('keeps later strokes in order', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...']));

    editor.performTouch([0, 0], [2, 0]);
    editor.tools.chooseColor('#FF0000');
    editor.performTouch([1, 0], [2, 0]);
    editor.tools.chooseTool('eraser');
    editor.performTouch([2, 0]);

    expect(await editor.readSavedFrames()).toEqual([['#r.']]);
  });

  it('undoes the stroke before Undo, and keeps the stroke after it', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...']));

    editor.performTouch([0, 0]);
    editor.performTouch([1, 0]);
    editor.undoEdit();
    editor.performTouch([2, 0]);
    expect(editor.getVisibleRows()).toEqual(['###']);

    expect(await editor.readSavedFrames()).toEqual([['#.#']]);
  });

  it('keeps each stroke on the frame where it was drawn', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...'], ['r..'], ['...']));

    editor.performTouch([0, 0]);
    editor.session.selectFrame(1);
    editor.performTouch([2, 0]);

    expect(await editor.readSavedFrames()).toEqual([['#..'], ['r.#'], ['...']]);
  });
});

describe('when a write fails', () => {
  async function drawOnFullDisk() {
    const editor = await openPixelSession(buildDrawingSeed(['...']));
    editor.platform.faults.failAllWrites();
    editor.performTouch([0, 0]);
    editor.performTouch([2, 0]);
    await editor.session.spriteDocument.saveStrokes();
    return editor;
  }

  it('reports the error', async () => {
    const { session } = await drawOnFullDisk();

    expect(session.spriteDocument.store.getState().saveError).toBeInstanceOf(Error);
  });

  it('saves every stroke on the next attempt', async () => {
    const editor = await drawOnFullDisk();

    editor.platform.faults.restoreWrites();

    expect(await editor.readSavedFrames()).toEqual([['#.#']]);
  });

  it('refuses Undo, which would skip the unsaved strokes', async () => {
    const editor = await drawOnFullDisk();

    expect(await editor.undoEdit()).toBe(false);
  });
});

describe('the blank frame', () => {
  it('is appended once for several strokes', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['rrr']), { frameIndex: 1 });

    editor.performTouch([0, 0]);
    editor.performTouch([1, 0]);

    expect(await editor.readSavedFrames()).toEqual([['rrr'], ['##.']]);
  });

  it('becomes a new sprite with its first stroke', async () => {
    const editor = await openPixelSession(buildDrawingSeed(), { spriteId: 'drawn' });

    editor.performTouch([0, 0]);
    await editor.session.spriteDocument.saveStrokes();

    expect(editor.getProject().sprites[1]).toMatchObject({
      id: 'drawn',
      name: 'sprite1',
      frames: [{ width: 3, height: 1 }],
    });
  });

  it.each([
    [MAX_FRAME_COUNT - 1, undefined],
    [MAX_FRAME_COUNT, 'tooManyFrames'],
  ])('after %d frames is saved with the error code %s', async (frameCount, expectedCode) => {
    const seed = buildDrawingSeed(...Array(frameCount).fill(['...']));
    const { session, performTouch } = await openPixelSession(seed, { frameIndex: frameCount });

    performTouch([0, 0]);
    await session.spriteDocument.saveStrokes();

    expect(session.spriteDocument.store.getState().saveError?.code).toBe(expectedCode);
  });
});
