import { buildBackground } from '@spritefold/core/test';

import { startScene } from '../../../../test/scenes';

function listImageXs(driver) {
  return driver.listDrawCommands('drawImage').map(({ x }) => x);
}

function listTexts(driver) {
  return driver.listDrawCommands('drawText').map(({ text }) => text);
}

describe('draw order', () => {
  it('is by depth from high to low, with ties in creation order', () => {
    const driver = startScene({
      front: { depth: -1, positions: [[1, 0]] },
      middle: {
        positions: [
          [2, 0],
          [3, 0],
        ],
      },
      back: { depth: 5, positions: [[4, 0]] },
    });

    expect(listImageXs(driver.runTicks(1))).toEqual([4, 2, 3, 1]);
  });

  it('follows a change of depth', () => {
    const driver = startScene({
      a: { positions: [[1, 0]], events: { create: 'after (0.1) { depth = -1; }' } },
      b: { positions: [[2, 0]] },
    });

    expect(listImageXs(driver.runTicks(6))).toEqual([2, 1]);
  });

  it('ends with HUD objects and then Draw HUD, both outside the view transform', () => {
    const driver = startScene({
      button: { isHud: true, depth: 100, events: { draw: 'draw_line(0, 0, 1, 1);' } },
      player: { events: { drawHud: 'draw_text(0, 0, "HUD");' } },
    });

    const types = driver
      .runTicks(1)
      .listDrawCommands()
      .map(({ type }) => type);

    expect(types.slice(1)).toEqual([
      'pushTransform',
      'drawImage',
      'popState',
      'drawLine',
      'drawText',
    ]);
  });
});

describe('an instance', () => {
  it('with a Draw event does not draw its sprite', () => {
    expect(listImageXs(startScene({ player: { events: { draw: '' } } }).runTicks(1))).toEqual([]);
  });

  it('that is invisible draws nothing', () => {
    const events = { draw: 'draw_self();', drawHud: 'draw_self();' };

    expect(listImageXs(startScene({ ghost: { visible: false, events } }).runTicks(1))).toEqual([]);
  });

  it('is drawn again once it is made visible', () => {
    const ghost = { visible: false, events: { create: 'after (0.1) { visible = true; }' } };

    expect(listImageXs(startScene({ ghost }).runTicks(6))).toEqual([0]);
  });

  it('is scaled and rotated about its origin', () => {
    const create = 'image_angle = 90; image_xscale = 2; image_alpha = 0.5; image_blend = c_red;';

    const driver = startScene({
      player: { spriteId: 'centered', positions: [[100, 100]], events: { create } },
    });

    expect(driver.runTicks(1).listDrawCommands('drawTransformedImage')).toMatchObject([
      { a: 0, b: -2, c: 1, d: 0, tx: 84, ty: 132, color: 255, alpha: 0.5 },
    ]);
  });

  it('runs no Draw event before the first tick', () => {
    expect(startScene({ player: { events: { draw: 'score += 1;' } } }).game.scoreboard.score).toBe(
      0,
    );
  });
});

describe('culling', () => {
  const room = { width: 4000, viewSize: { width: 640, height: 360 } };
  const tree = {
    positions: [
      [100, 0],
      [2000, 0],
    ],
  };

  it('follows the view away from idle instances and back', () => {
    const driver = startScene({ tree }, { room }).runTicks(5);

    const frames = [1500, 0].map((viewX) => {
      driver.game.room.view.x = viewX;
      return listImageXs(driver.runTicks(1));
    });

    expect(frames).toEqual([[2000], [100]]);
  });

  it('draws an idle instance that code moves into the view', () => {
    const driver = startScene({ tree }, { room }).runTicks(5);

    driver.listInstances('tree')[1].setPosition(50, 0);

    expect(listImageXs(driver.runTicks(1))).toEqual([100, 50]);
  });

  it('forgets an instance that was destroyed outside the view', () => {
    const startCode = 'after (0.1) { with (tree) instance_destroy(); view_xview = 1500; }';

    expect(listImageXs(startScene({ tree }, { room: { ...room, startCode } }).runTicks(7))).toEqual(
      [],
    );
  });

  it('still runs the Draw event of an instance outside the view', () => {
    const sign = { positions: [[2000, 0]], events: { draw: 'draw_text(0, 0, "Hi");' } };

    expect(listTexts(startScene({ sign }, { room }).runTicks(5))).toEqual(['Hi']);
  });
});

describe('a background', () => {
  function drawBackground(fields, tickCount) {
    const backgrounds = [buildBackground({ id: 'sky', ...fields })];
    return startScene({}, { backgrounds, room: { backgroundId: 'sky', height: 320 } }).runTicks(
      tickCount,
    );
  }

  it('is stretched over the room', () => {
    expect(drawBackground({}, 1).listDrawCommands('drawTransformedImage')).toMatchObject([
      { a: 10, d: 5 },
    ]);
  });

  it('is tiled over the view and scrolls by its speeds', () => {
    const driver = drawBackground({ tile: true, hSpeed: 2, vSpeed: -1 }, 10);

    expect(driver.listDrawCommands('drawTiledImage')).toMatchObject([
      { width: 640, height: 320, originX: 20, originY: -10 },
    ]);
  });

  it('wraps around when it is stretched and scrolls', () => {
    expect(drawBackground({ hSpeed: 5 }, 10).listDrawCommands('drawTiledImage')).toMatchObject([
      { width: 64, height: 64, originX: 5 },
    ]);
  });

  it('repeats only sideways when it fits the height', () => {
    expect(
      drawBackground({ tile: true, fitsHeight: true }, 1).listDrawCommands('drawTiledImage'),
    ).toMatchObject([{ width: 128, height: 64 }]);
  });
});

describe('the score display', () => {
  function countHearts(driver) {
    return driver.listDrawCommands('pushTransform').filter(({ a }) => a === 2).length;
  }

  it('is off by default', () => {
    const driver = startScene({}).runTicks(1);

    expect([countHearts(driver), listTexts(driver)]).toEqual([0, []]);
  });

  it('shows a heart for each life, and the score', () => {
    const driver = startScene(
      {},
      { settings: { showLives: true, showScore: true, startScore: 1200 } },
    );

    expect([countHearts(driver), listTexts(driver)]).toEqual([3, ['1200']]);
  });

  it('shows many lives as one heart and a number', () => {
    const driver = startScene({}, { settings: { showLives: true, startLives: 99 } });

    expect([countHearts(driver), listTexts(driver)]).toEqual([1, ['×99']]);
  });

  it('shows the final score once the game has ended', () => {
    const driver = startScene(
      { player: { events: { step: 'score = 50; game_end();' } } },
      { settings: { showScore: true } },
    );

    expect(listTexts(driver.runTicks(1))).toEqual(['50']);
  });
});

describe('a particle burst', () => {
  function listRedRectangles(driver) {
    return driver.listDrawCommands('drawRectangle').filter(({ color }) => color === 255);
  }

  function listParticles(count, tickCount) {
    const startCode = `burst_particles(300, 200, c_red, ${count}, 4);`;
    return listRedRectangles(startScene({}, { room: { startCode } }).runTicks(tickCount));
  }

  it('spreads its particles in every direction', () => {
    const quadrants = listParticles(12, 10).map(({ x, y }) => `${x < 300} ${y < 200}`);

    expect([quadrants.length, new Set(quadrants).size]).toEqual([12, 4]);
  });

  it('is over within a second', () => {
    expect(listParticles(12, 60)).toEqual([]);
  });

  it('of a HUD object ends while the game is paused', () => {
    const create = 'pause_game(); burst_particles(300, 200, c_red, 12, 4);';
    const driver = startScene({ button: { isHud: true, events: { create } } }).runTicks(1);

    expect(driver.runUntil(() => listRedRectangles(driver).length === 0)).toBe(35);
  });

  it('is limited to 10,000 particles', () => {
    expect(listParticles(1e9, 1)).toHaveLength(10_000);
  });
});
