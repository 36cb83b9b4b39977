import { buildInstance } from '@spritefold/core/test';

import { openRoomSession } from '../../../../test/openRoomSession';

const coin = buildInstance({ objectId: 'coin', x: 32, y: 32 });
const otherCoin = buildInstance({ objectId: 'coin', x: 96, y: 32 });
const floor = buildInstance({ objectId: 'floor', x: 32, y: 32 });

function openWithTool(toolName, instances = [], roomFields = {}) {
  const context = openRoomSession({ instances, ...roomFields });
  context.session.chooseTool(toolName);
  return context;
}

describe('Place', () => {
  it('fills the tapped cell', () => {
    const { performTouch, listPlacements } = openWithTool('place');

    performTouch([95, 33]);

    expect(listPlacements()).toEqual(['coin 64,32']);
  });

  it('centres the instance under the finger when snapping is off', () => {
    const { session, performTouch, listPlacements } = openWithTool('place');
    session.toggleSnapping();

    performTouch([95, 33]);

    expect(listPlacements()).toEqual(['coin 79,17']);
  });

  it('places nothing outside the room', () => {
    const { performTouch, listPlacements } = openWithTool('place', [], { width: 64 });

    performTouch([5, 5]);

    expect(listPlacements()).toEqual([]);
  });

  it('selects the tapped instance that has the lowest depth', () => {
    const { session, performTouch } = openWithTool('place', [coin, floor]);

    performTouch([40, 40]);

    expect(session.store.getState().selection).toEqual([coin]);
  });

  it('pans when a drag starts on no instance', () => {
    const { session, performTouch } = openWithTool('place');

    performTouch([300, 200], [250, 180]);

    expect(session.camera.getVisibleArea()).toMatchObject({ x: 50, y: 20 });
  });
});

describe('Paint', () => {
  it('leaves no gap in a fast stroke', () => {
    const { performTouch, listPlacements } = openWithTool('paint');

    performTouch([5, 5], [100, 5]);

    expect(listPlacements()).toEqual(['coin 0,0', 'coin 32,0', 'coin 64,0', 'coin 96,0']);
  });

  it('never stacks the same object', () => {
    const { performTouch, listPlacements } = openWithTool('paint', [coin]);

    performTouch([5, 40], [60, 40], [5, 40]);

    expect(listPlacements()).toEqual(['coin 32,32', 'coin 0,32']);
  });

  it('paints over another object', () => {
    const { performTouch, listPlacements } = openWithTool('paint', [floor]);

    performTouch([40, 40]);

    expect(listPlacements()).toEqual(['floor 32,32', 'coin 32,32']);
  });
});

describe('Erase', () => {
  it('removes the topmost instances along a stroke', () => {
    const { performTouch, listPlacements } = openWithTool('erase', [coin, floor, otherCoin]);

    performTouch([5, 40], [200, 40]);

    expect(listPlacements()).toEqual(['floor 32,32']);
  });
});

it.each(['paint', 'erase'])('applies a long %s stroke as one edit', (toolName) => {
  const { performTouch, applyEdit } = openWithTool(toolName, [coin, otherCoin]);

  performTouch([5, 40], [600, 40], [600, 300], [5, 300]);

  expect(applyEdit).toHaveBeenCalledTimes(1);
});

describe('Select', () => {
  function selectBothCoins() {
    const context = openWithTool('select', [coin, otherCoin, { ...floor, y: 200 }]);
    context.performTouch([5, 5], [140, 70]);
    return context;
  }

  it('selects what a box touches', () => {
    const { session } = selectBothCoins();

    expect(session.store.getState().selection).toEqual([coin, otherCoin]);
  });

  it('moves the whole selection by a drag that starts on it', () => {
    const { performTouch, listPlacements } = selectBothCoins();

    performTouch([40, 40], [42, 110]);

    expect(listPlacements()).toEqual(['coin 32,96', 'coin 96,96', 'floor 32,200']);
  });

  it('selects duplicates beside the originals', () => {
    const { session } = selectBothCoins();

    session.duplicateSelection();

    expect(session.store.getState().selection).toMatchObject([{ x: 128 }, { x: 192 }]);
  });

  it('deletes the selection', () => {
    const { session, listPlacements } = selectBothCoins();

    session.removeSelection();

    expect(listPlacements()).toEqual(['floor 32,200']);
  });
});
