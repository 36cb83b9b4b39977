import { buildInstance } from '@spritefold/core/test';
import { DrawList } from '@spritefold/engine';
import { listDrawCommands } from '@spritefold/engine/test';

import { openRoomSession } from '../../../../test/openRoomSession';
import { drawRoomFrame } from '../drawRoomFrame';

const RESOURCES = {
  findTexture: () => ({ textureIndex: 0 }),
  surroundColor: 0,
  accentColor: 0,
  markerColor: 0,
};

/** Shows the top-left corner of a square room that is filled with tiles. */
function openTiledRoom(tilesPerSide) {
  const instances = Array.from({ length: tilesPerSide ** 2 }, (_, index) =>
    buildInstance({
      objectId: 'floor',
      x: (index % tilesPerSide) * 32,
      y: Math.floor(index / tilesPerSide) * 32,
    }),
  );
  const { session } = openRoomSession({
    width: tilesPerSide * 32,
    height: tilesPerSide * 32,
    instances,
  });
  return session;
}

function measureFrameWork(tilesPerSide) {
  const session = openTiledRoom(tilesPerSide);
  const list = new DrawList();
  const drawImage = jest.spyOn(list, 'drawImage');
  const getBox = jest.spyOn(session.layout.appearances, 'getBox');

  drawRoomFrame(list, session, RESOURCES);

  return { imageCount: drawImage.mock.calls.length, testedBoxCount: getBox.mock.calls.length };
}

describe('drawRoomFrame', () => {
  it('draws only the instances in the viewport', () => {
    expect(measureFrameWork(100).imageCount).toBe(20 * 12);
  });

  it('does the same work for the same view of 10,000 instances as of 900', () => {
    expect(measureFrameWork(100)).toEqual(measureFrameWork(30));
  });
});

describe('drawRoomFrame with 2,500 instances in view', () => {
  let session;

  beforeEach(() => {
    session = openTiledRoom(50);
    session.fitRoom();
  });

  function drawFrame(resources = RESOURCES) {
    const list = new DrawList();
    drawRoomFrame(list, session, resources);
    return list;
  }

  function countImages(list) {
    return listDrawCommands(list).filter(({ type }) => type === 'drawImage').length;
  }

  it('reuses the drawing of the instances after the camera moves', () => {
    const [firstDrawing] = drawFrame().nestedLists;

    session.camera.center.x += 10;

    expect(countImages(firstDrawing)).toBe(2500);
    expect(drawFrame().nestedLists[0]).toBe(firstDrawing);
  });

  it('shows an instance that an edit adds', () => {
    drawFrame();

    session.placeAtCenter('coin');

    expect(countImages(drawFrame())).toBe(2501);
  });

  it('hides each instance that the eraser passes over', () => {
    const hiddenIds = new Set();
    session.setPreview({ hiddenIds });
    drawFrame();

    hiddenIds.add(session.layout.room.instances[0].id);

    expect(countImages(drawFrame())).toBe(2499);
  });

  it.each([
    [3, 3],
    [2500, 1],
  ])('shows %d selected instances with %d outlines', (selectedCount, expectedCount) => {
    session.selectInstances(session.layout.room.instances.slice(0, selectedCount));

    const commands = listDrawCommands(drawFrame({ ...RESOURCES, accentColor: 7 }));

    const outlines = commands.filter(({ color, strokeWidth }) => color === 7 && strokeWidth > 0);
    expect(outlines).toHaveLength(expectedCount);
  });

  it('replaces markers with their image once it has loaded', () => {
    const resources = { ...RESOURCES, findTexture: () => undefined };
    drawFrame(resources);

    resources.findTexture = RESOURCES.findTexture;

    expect(countImages(drawFrame(resources))).toBe(2500);
  });
});
