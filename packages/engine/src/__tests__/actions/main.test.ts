import { buildAction } from '@spritefold/core/test';

import { listTiles, startActionGame, startWithCreate } from '../../../test/actionGame';

const RELATIVE = { relative: true };
const PLAY_BEEP = buildAction('playSound', { sound: 'beep' });

function changePlayer(type, params = {}) {
  return startWithCreate([buildAction(type, params)]).getInstance('player');
}

/** Runs `actions` once, in the first tick, so that a restart does not run them again. */
function runOnKeyPress(actions, options = {}) {
  const events = [{ kind: 'key', param: 'space', phase: 'pressed', actions }];
  return startActionGame(events, options).pressKey('space').runTicks(1);
}

describe('instances', () => {
  function createCoinsAnywhere(placements) {
    const children = [buildAction('createInstanceAnywhere', { object: 'coin' })];
    const action = buildAction('repeatActions', { count: 40 }, { children });
    return startWithCreate([action], { placements }).listInstances('coin');
  }

  it('createInstance creates at an offset when relative', () => {
    const action = buildAction('createInstance', { object: 'coin', x: 4, y: -6 }, RELATIVE);

    expect(startWithCreate([action]).getInstance('coin')).toMatchObject({ x: 100, y: 90 });
  });

  it('createMovingInstance evaluates its parameters on the creator', () => {
    const action = buildAction('createMovingInstance', {
      object: 'coin',
      direction: 270,
      speed: 'x / 32',
    });

    const driver = startWithCreate([action]).runTicks(1);

    expect(driver.getInstance('coin')).toMatchObject({ x: 0, y: 3 });
  });

  it('createRandomInstance picks among the chosen objects', () => {
    const children = [buildAction('createRandomInstance', { object1: 'coin', object3: 'enemy' })];

    const driver = startWithCreate([buildAction('repeatActions', { count: 40 }, { children })]);

    const counts = ['coin', 'enemy'].map((name) => driver.listInstances(name).length);
    expect(Math.min(...counts)).toBeGreaterThan(5);
    expect(counts[0] + counts[1]).toBe(40);
  });

  it('createInstanceAnywhere avoids solids', () => {
    const coins = createCoinsAnywhere(listTiles('wall', 0, 160, 20));

    expect(coins.filter(({ y }) => y <= 128 || y >= 192)).toHaveLength(40);
  });

  it('createInstanceAnywhere varies the position', () => {
    const coins = createCoinsAnywhere([]);

    expect(new Set(coins.map(({ y }) => y)).size).toBeGreaterThan(20);
  });

  it('destroyInstance removes self', () => {
    expect(changePlayer('destroyInstance')).toBeUndefined();
  });

  it('destroyInstance applies to every instance of an object', () => {
    const action = buildAction('destroyInstance', {}, { appliesTo: 'coin' });

    const driver = startWithCreate([action], { placements: listTiles('coin', 0, 0, 3) });

    expect(driver.listInstances('coin')).toHaveLength(0);
  });

  it('destroyInstance does nothing when the object that it applies to was deleted', () => {
    const driver = startWithCreate([buildAction('destroyInstance', {}, { appliesTo: '' })]);

    expect(driver.listInstances('player')).toHaveLength(1);
  });

  it('changeObject turns into the other object in place', () => {
    const driver = startWithCreate([buildAction('changeObject', { object: 'coin' })]);

    expect(driver.getInstance('coin')).toMatchObject({ x: 96, y: 96 });
  });
});

describe('appearance', () => {
  it('setSprite changes the sprite', () => {
    expect(changePlayer('setSprite', { sprite: 'walk' }).sprite.name).toBe('walk');
  });

  it('animateMovement follows standing, running and jumping', () => {
    const sprites = { idleSprite: 'box', movingSprite: 'walk', airborneSprite: 'leap' };
    const actions = [buildAction('movePlatformer'), buildAction('animateMovement', sprites)];
    const driver = startActionGame([{ kind: 'step', actions }], {
      placements: listTiles('wall', 0, 128, 9),
    });
    const readSpriteName = () => driver.runTicks(2).getInstance('player').sprite.name;

    expect(readSpriteName()).toBe('box');
    driver.pressKey('right');
    expect(readSpriteName()).toBe('walk');
    driver.pressKey('space');
    expect(readSpriteName()).toBe('leap');
  });

  it('setFrame shows the frame', () => {
    const actions = [
      buildAction('setSprite', { sprite: 'walk' }),
      buildAction('setFrame', { value: 2 }),
    ];

    const player = startWithCreate(actions).runTicks(1).getInstance('player');

    expect(player.animation.getPosition()).toBe(2);
  });

  it('setAnimationSpeed counts frames per second at any game speed', () => {
    const actions = [
      buildAction('setSprite', { sprite: 'walk' }),
      buildAction('setAnimationSpeed', { framesPerSecond: 3 }),
    ];

    const driver = startWithCreate(actions, { settings: { fps: 20 } }).runTicks(20);

    expect(driver.getInstance('player').animation.getPosition()).toBe(3);
  });

  it('flipSprite keeps facing left when it runs twice', () => {
    const actions = [1, 2].map(() => buildAction('flipSprite', { mode: 'left' }));

    expect(startWithCreate(actions).getInstance('player').imageXScale).toBe(-1);
  });

  it('setScale scales each axis', () => {
    const player = changePlayer('setScale', { xScale: 2, yScale: 3 });

    expect(player).toMatchObject({ imageXScale: 2, imageYScale: 3 });
  });

  it('setRotation rotates', () => {
    expect(changePlayer('setRotation', { value: 30 }).imageAngle).toBe(30);
  });

  it('setTint stores the colour with red in the low byte', () => {
    expect(changePlayer('setTint', { color: '#102030' }).imageBlend).toBe(0x302010);
  });

  it('setOpacity fades', () => {
    expect(changePlayer('setOpacity', { value: 0.25 }).imageAlpha).toBe(0.25);
  });

  it('setVisibility hides', () => {
    expect(changePlayer('setVisibility', { visibility: 'hidden' }).isVisible).toBe(false);
  });

  it('setDepth sets the depth', () => {
    expect(changePlayer('setDepth', { value: -5 }).depth).toBe(-5);
  });

  it('setElevation sets z', () => {
    expect(changePlayer('setElevation', { value: 12 }).z).toBe(12);
  });
});

describe('effects', () => {
  const SHAKE_CAMERA = buildAction('shakeCamera', { strength: 20, seconds: 0.5 });

  function drawAfterTicks(actions, tickCount) {
    return startWithCreate(actions).runTicks(tickCount).listDrawCommands();
  }

  it('playSound starts the sound', () => {
    expect(startWithCreate([PLAY_BEEP]).host.audioCalls).toMatchObject([
      { type: 'play', soundIndex: 0 },
    ]);
  });

  it('stopSound stops the sound', () => {
    const driver = startWithCreate([PLAY_BEEP, buildAction('stopSound', { sound: 'beep' })]);

    expect(driver.host.audioCalls.at(-1)).toEqual({ type: 'stop', soundIndex: 0 });
  });

  it('stopAllSounds stops what is playing', () => {
    const driver = startWithCreate([PLAY_BEEP, buildAction('stopAllSounds')]);

    expect(driver.host.audioCalls.at(-1)).toEqual({ type: 'stop', soundIndex: 0 });
  });

  it('burstParticles draws that many particles', () => {
    const driver = startWithCreate([buildAction('burstParticles', { count: 7 }, RELATIVE)]);

    const commands = driver.runTicks(1).listDrawCommands();

    expect(commands.filter(({ color }) => color === 0x4ad2ff)).toHaveLength(7);
  });

  it('shakeCamera moves the picture', () => {
    expect(drawAfterTicks([SHAKE_CAMERA], 2)).not.toEqual(drawAfterTicks([], 2));
  });

  it('shakeCamera stops after its duration', () => {
    expect(drawAfterTicks([SHAKE_CAMERA], 32)).toEqual(drawAfterTicks([], 32));
  });

  it('showMessage shows its text exactly', () => {
    const text = '"); game_end(); // \\n “日本語” #1\nnext';

    const driver = startWithCreate([buildAction('showMessage', { text })]).runTicks(1);

    expect(driver.game.state).toEqual({ kind: 'message', text });
  });

  it('logValue writes to the debug log', () => {
    expect(startWithCreate([buildAction('logValue', { value: 'x + 1' })]).debugMessages).toEqual([
      '97',
    ]);
  });
});

describe('rooms and the game', () => {
  const SET_SCORE = buildAction('setScore', { value: 10 });

  it('goToNextRoom enters the next room', () => {
    expect(runOnKeyPress([buildAction('goToNextRoom')]).game.room.definition.name).toBe('room2');
  });

  it('goToPreviousRoom enters the previous room', () => {
    const driver = runOnKeyPress([buildAction('goToPreviousRoom')], {
      settings: { firstRoomId: 'room2' },
    });

    expect(driver.game.room.definition.name).toBe('room1');
  });

  it('goToRoom enters the chosen room', () => {
    const driver = runOnKeyPress([buildAction('goToRoom', { room: 'room2' })]);

    expect(driver.game.room.definition.name).toBe('room2');
  });

  it('restartRoom restores the instances', () => {
    const driver = runOnKeyPress([buildAction('jumpToPosition'), buildAction('restartRoom')]);

    expect(driver.getInstance('player').x).toBe(96);
  });

  it('restartGame resets the score', () => {
    expect(runOnKeyPress([SET_SCORE, buildAction('restartGame')]).game.scoreboard.score).toBe(0);
  });

  it('pauseGame freezes motion', () => {
    const driver = startWithCreate([buildAction('setMotion'), buildAction('pauseGame')]);

    expect(driver.runTicks(5).getInstance('player').x).toBe(96);
  });

  it('resumeGame lets motion continue', () => {
    const actions = ['setMotion', 'pauseGame', 'resumeGame'].map((type) => buildAction(type));

    expect(startWithCreate(actions).runTicks(5).getInstance('player').x).toBe(116);
  });

  it('endGame ends the game', () => {
    expect(runOnKeyPress([buildAction('endGame')]).game.state.kind).toBe('ended');
  });
});
