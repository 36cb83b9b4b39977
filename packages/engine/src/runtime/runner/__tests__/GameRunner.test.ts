import {
  buildCodeEvent,
  buildInstance,
  buildObject,
  buildProject,
  buildRoom,
} from '@spritefold/core/test';

import { GameDriver, listDrawCommands } from '../../../../test';
import { GameRunner } from '../GameRunner';

const SCREEN = { width: 400, height: 180, insets: { left: 0, top: 0, right: 0, bottom: 0 } };
const FRAME_DURATION_MS = 1000 / 60;

/** Starts a 640 × 360 room that holds one instance with `events`. */
function startRunner(events = [], settings = {}) {
  const rooms = [buildRoom({ instances: [buildInstance()] })];
  const { game, debugMessages } = new GameDriver(
    buildProject({ objects: [buildObject({ events })], rooms, settings }),
  );
  const runner = new GameRunner(game, SCREEN);
  let timeMs = 0;
  runner.start();
  runner.advanceFrame(timeMs);

  const runFrame = (elapsedMs = FRAME_DURATION_MS) => runner.advanceFrame((timeMs += elapsedMs));
  const listCommands = (type) =>
    listDrawCommands(runner.drawList).filter((command) => command.type === type);
  const listTexts = () => listCommands('drawText').map((command) => command.text);
  const sendPointer = (type, label) => {
    const { x, y } = listCommands('drawText').find((command) => command.text === label);
    runner.handlePointer({ type, pointerId: 0, x, y });
  };
  const tapButton = (label) => {
    sendPointer('pointerDown', label);
    sendPointer('pointerUp', label);
    runFrame();
  };
  return { runner, game, debugMessages, runFrame, listCommands, listTexts, sendPointer, tapButton };
}

describe('GameRunner', () => {
  it('centres the view and clips to it', () => {
    const { listCommands } = startRunner();

    expect(listCommands('pushClip')[0]).toMatchObject({ x: 40, y: 0, width: 320, height: 180 });
    expect(listCommands('pushTransform')[0]).toMatchObject({ a: 0.5, d: 0.5, tx: 40, ty: 0 });
  });

  it('gives the game a touch in view pixels', () => {
    const event = buildCodeEvent('globalTap', 'show_debug_message(mouse_x)');
    const { runner, runFrame, debugMessages } = startRunner([event]);

    runner.handlePointer({ type: 'pointerDown', pointerId: 0, x: 90, y: 10 });
    runFrame();

    expect(debugMessages).toEqual(['100']);
  });

  it('draws a pad button for each key that the game uses', () => {
    const { listTexts } = startRunner([buildCodeEvent('key', '', { param: 'space' })]);

    expect(listTexts()).toEqual(['Space']);
  });

  it.each([
    ['vk_space', 'Space'],
    ['vk_up', 'Up'],
  ])('labels the jump key %s with its role and its name', (key, keyLabel) => {
    const event = buildCodeEvent('step', `move_platformer(4, 100, 0.5, ${key})`);

    expect(startRunner([event]).listTexts()).toEqual(['Jump', keyLabel]);
  });

  it('ticks at the fps of the game settings', () => {
    const { game, runFrame } = startRunner([], { fps: 15 });

    for (let frameCount = 0; frameCount < 60; frameCount++) runFrame();

    expect(game.tickCount).toBe(15);
  });

  it('neither ticks nor redraws while paused', () => {
    const { runner, game, runFrame } = startRunner();

    runner.pause();

    expect(runFrame()).toBe(false);
    expect(game.tickCount).toBe(0);
  });

  it('steps one tick while paused', () => {
    const { runner, game, runFrame } = startRunner();
    runner.pause();

    runner.stepTick();

    expect(runFrame()).toBe(true);
    expect(game.tickCount).toBe(1);
  });

  it('resumes without a burst of ticks', () => {
    const { runner, game, runFrame } = startRunner();
    runner.pause();

    runner.resume();
    runFrame(200);
    runFrame();

    expect(game.tickCount).toBe(1);
  });

  describe('with a message', () => {
    const startWithMessage = (text) => {
      const context = startRunner([buildCodeEvent('create', `show_message("${text}")`)]);
      context.runFrame();
      return context;
    };

    it('shows its text', () => {
      expect(startWithMessage('Ready?').listTexts()).toEqual(['Ready?', 'OK']);
    });

    it('continues after a tap on OK', () => {
      const { game, tapButton } = startWithMessage('Ready?');

      tapButton('OK');

      expect(game.state.kind).toBe('running');
    });

    it('continues after Enter', () => {
      const { runner, game } = startWithMessage('Ready?');

      runner.handleKey({ type: 'keyDown', keyCode: 13 });

      expect(game.state.kind).toBe('running');
    });

    it('ignores a touch that only ends on OK', () => {
      const { game, sendPointer } = startWithMessage('Ready?');

      sendPointer('pointerUp', 'OK');

      expect(game.state.kind).toBe('message');
    });

    it('pages text that is taller than the screen', () => {
      const { listTexts, tapButton } = startWithMessage('One\\nTwo');

      tapButton('Next');

      expect(listTexts()).toEqual(['Two', 'OK']);
    });
  });

  describe('when the game has ended', () => {
    const startEndedGame = () => {
      const context = startRunner([buildCodeEvent('step', 'score = 70; lives = 0')]);
      context.runFrame();
      return context;
    };

    it('shows the outcome and the score', () => {
      expect(startEndedGame().listTexts()).toEqual(['Game over', 'Score: 70', 'Play again']);
    });

    it('restarts after a tap on Play again', () => {
      const { game, tapButton } = startEndedGame();

      tapButton('Play again');

      expect(game.state.kind).toBe('running');
      expect(game.scoreboard.score).toBe(0);
    });
  });
});
