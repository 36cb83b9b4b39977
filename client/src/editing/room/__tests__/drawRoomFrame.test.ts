import { buildInstance } from '@spritefold/core/test';
import { DrawList } from '@spritefold/engine';

import { openRoomSession } from '../../../../test/openRoomSession';
import { drawRoomFrame } from '../drawRoomFrame';

const RESOURCES = {
  findTexture: () => ({ textureIndex: 0 }),
  surroundColor: 0,
  accentColor: 0,
  markerColor: 0,
};

/** Draws the top-left corner of a square room that is filled with tiles. */
function measureFrameWork(tilesPerSide) {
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
