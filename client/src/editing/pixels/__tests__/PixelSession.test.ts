import { buildDrawingSeed } from '../../../../test/buildDrawingSeed';
import { openPixelSession } from '../../../../test/openPixelSession';
import { trackSkiaObjects } from '../../../../test/trackSkiaObjects';
import { LIGHT_COLORS } from '../../../theme';
import { MAX_DRAWING_SIZE } from '../bitmap';
import { findChangedFrameIndex } from '../findChangedFrameIndex';
import { PixelPainter } from '../PixelPainter';

describe('touches', () => {
  it('draws nothing for a cancelled touch, and then draws again', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...']));

    editor.startTouch([0, 0], [1, 0]);
    editor.recognizer.cancelPointers();
    editor.performTouch([2, 0]);

    expect(await editor.readSavedFrames()).toEqual([['..#']]);
  });

  it.each(['pencil', 'fill'])('draws nothing for a pinch with the %s', async (toolName) => {
    const { tools, startTouch, recognizer, countUndoSteps } = await openPixelSession(
      buildDrawingSeed(['...']),
    );
    tools.chooseTool(toolName);

    startTouch([0, 0], [1, 0]);
    recognizer.pressPointer(1, { x: 300, y: 200 });
    recognizer.releasePointer(1);
    recognizer.movePointer(0, { x: 250, y: 200 });
    recognizer.releasePointer(0);

    expect(await countUndoSteps()).toBe(0);
  });

  it('discards a stroke during which another frame is selected', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['...'], ['...']));

    editor.startTouch([0, 0], [1, 0]);
    await editor.session.selectFrame(1);
    editor.recognizer.releasePointer(0);

    expect(await editor.countUndoSteps()).toBe(0);
  });

  it('draws a stroke of two pixels on a frame whose pixels are small', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['.'.repeat(64)]));

    editor.performTouch([0, 0], [1, 0]);

    expect(await editor.readSavedFrames()).toEqual([['##'.padEnd(64, '.')]]);
  });

  it('updates no store while a finger draws', async () => {
    const { session, services, startTouch } = await openPixelSession(buildDrawingSeed(['...']));
    const listener = jest.fn();
    const stores = [
      session.store,
      session.toolStore,
      session.spriteDocument.store,
      services.projectStore,
    ];
    stores.forEach((store) => store.subscribe(listener));

    startTouch([0, 0], [1, 0], [2, 0]);

    expect(listener).not.toHaveBeenCalled();
  });

  it('updates the store once for a whole pinch', async () => {
    const { session, recognizer, startTouch } = await openPixelSession(buildDrawingSeed(['...']));
    const listener = jest.fn();
    session.store.subscribe(listener);

    startTouch([0, 0]);
    recognizer.pressPointer(1, { x: 300, y: 200 });
    [280, 260, 240].forEach((x) => recognizer.movePointer(1, { x, y: 200 }));

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('tap alternatives', () => {
  async function tapShapeStart() {
    const editor = await openPixelSession(buildDrawingSeed(['...'], ['...']));
    editor.tools.chooseTool('line');
    editor.performTouch([0, 0]);
    return editor;
  }

  it('draws a shape between two taps', async () => {
    const editor = await tapShapeStart();

    editor.performTouch([2, 0]);

    expect(editor.getVisibleRows()).toEqual(['###']);
  });

  it('records two taps as one undo step', async () => {
    const editor = await tapShapeStart();

    editor.performTouch([2, 0]);

    expect(await editor.countUndoSteps()).toBe(1);
  });

  it.each([
    ['the second tap', ({ performTouch }) => performTouch([0, 0])],
    ['a change of tool', ({ tools }) => tools.chooseTool('pencil')],
    ['a change of frame', ({ session }) => session.selectFrame(1)],
  ])('clears shapeStart after %s', async (_description, performAction) => {
    const editor = await tapShapeStart();

    await performAction(editor);

    expect(editor.session.toolStore.getState().shapeStart).toBeUndefined();
  });

  it('pans the camera by a third of its visible area', async () => {
    const { session } = await openPixelSession(buildDrawingSeed(['.'.repeat(64)]));
    session.zoomIn();
    const { x, width } = session.camera.getVisibleArea();

    session.panCamera({ x: 1, y: 0 });

    expect(session.camera.getVisibleArea().x).toBeCloseTo(x + width / 3);
  });
});

describe('colours', () => {
  it('picks the colour where the finger lifts, and returns to the previous tool', async () => {
    const { session, tools, performTouch } = await openPixelSession(buildDrawingSeed(['#.r']));
    tools.chooseTool('line');
    tools.chooseTool('picker');

    performTouch([0, 0], [2, 0]);

    expect(session.toolStore.getState()).toMatchObject({ color: '#FF0000', toolName: 'line' });
  });

  it('picks nothing from a transparent pixel', async () => {
    const { session, tools, performTouch } = await openPixelSession(buildDrawingSeed(['#.r']));
    tools.chooseColor('#123456');
    tools.chooseTool('picker');

    performTouch([1, 0]);

    expect(session.toolStore.getState()).toMatchObject({ color: '#123456', toolName: 'picker' });
  });

  it("starts the palette with the frame's colours, most used first", async () => {
    const { session } = await openPixelSession(buildDrawingSeed(['#rr...']));

    expect(session.toolStore.getState().palette.slice(0, 2)).toEqual(['#FF0000', '#000000']);
  });

  it('adds a mixed colour to the palette once it is drawn with', async () => {
    const { session, tools, performTouch } = await openPixelSession(buildDrawingSeed(['...']));
    tools.chooseColor('#123456');

    performTouch([0, 0]);

    expect(session.toolStore.getState().palette[0]).toBe('#123456');
  });
});

describe('frames', () => {
  it.each([
    [MAX_DRAWING_SIZE, MAX_DRAWING_SIZE, 'ready'],
    [MAX_DRAWING_SIZE + 1, 1, 'tooLarge'],
    [1, MAX_DRAWING_SIZE + 1, 'tooLarge'],
  ])('gives a frame of %d × %d the status %s', async (width, height, expectedStatus) => {
    const { session } = await openPixelSession(
      buildDrawingSeed(Array(height).fill('.'.repeat(width))),
    );

    expect(session.store.getState().frameStatus).toBe(expectedStatus);
  });

  it('reports a frame whose file does not decode', async () => {
    const { session } = await openPixelSession({ ...buildDrawingSeed(['...']), media: {} });

    expect(session.store.getState().frameStatus).toBe('unreadable');
  });

  it('shows the frame that Undo changes', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['r..'], ['...']));
    editor.performTouch([1, 0]);
    await editor.session.selectFrame(1);

    await editor.undoEdit();

    expect(editor.getVisibleRows()).toEqual(['r..']);
  });

  it('restores a stroke on Redo', async () => {
    const editor = await openPixelSession(buildDrawingSeed(['r..']));
    editor.performTouch([1, 0]);
    await editor.undoEdit();

    await editor.redoEdit();

    expect(editor.getVisibleRows()).toEqual(['r#.']);
  });

  it.each([
    ['ab', 'ab', undefined],
    ['ab', 'ac', 1],
    ['ab', 'a', 1],
    ['aa', 'a', 0],
    ['a', 'aa', 1],
    ['a', '', 0],
  ])('shows the change of files from "%s" to "%s" at index %s', (before, after, expectedIndex) => {
    const buildFrames = (fileUris) => [...fileUris].map((fileUri) => ({ fileUri }));

    expect(findChangedFrameIndex(buildFrames(before), buildFrames(after))).toBe(expectedIndex);
  });
});

it('leaks no Skia object while drawing and saving', async () => {
  const editor = await openPixelSession(buildDrawingSeed(['r..']), { frameIndex: 1 });
  const listLiveObjects = trackSkiaObjects();
  const painter = new PixelPainter(editor.session, LIGHT_COLORS);

  for (const x of [0, 1, 2]) {
    editor.performTouch([x, 0]);
    painter.recordPicture();
  }
  await editor.session.spriteDocument.saveStrokes();
  painter.dispose();

  expect(listLiveObjects()).toEqual([]);
  jest.restoreAllMocks();
});
