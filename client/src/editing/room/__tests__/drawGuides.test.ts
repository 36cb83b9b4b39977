import { DrawList, FILLED } from '@spritefold/engine';
import { listDrawCommands } from '@spritefold/engine/test';

import { drawScrollBars } from '../drawGuides';

function listScrollBars(roomArea) {
  const list = new DrawList();
  drawScrollBars(list, roomArea, { width: 408, height: 300 });
  return listDrawCommands(list).filter(({ strokeWidth }) => strokeWidth === FILLED);
}

describe('drawScrollBars', () => {
  it('draws none for a room that is entirely in view', () => {
    expect(listScrollBars({ x: 10, y: 10, width: 200, height: 200 })).toEqual([]);
  });

  it('fills the right half of the track while the right half of the room is in view', () => {
    expect(listScrollBars({ x: -408, y: 0, width: 816, height: 300 })).toMatchObject([
      { x: 204, width: 200 },
    ]);
  });
});
