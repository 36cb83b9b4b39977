import { KEY_CODES } from '@spritefold/core';
import { startGame } from '@spritefold/engine/test';
import fc from 'fast-check';

// "Controls" are what a player is doing during one tick: `{ keys?: string[], touch?: { x, y } }`.
// A recording is a list with the input events of each tick.

const MAX_TICK_COUNT = 40_000;
const FINAL_ROOM_NAMES = ['victory', 'game_over'];

function listKeyEvents(type, keyNames = [], excludedKeyNames = []) {
  return keyNames
    .filter((keyName) => !excludedKeyNames.includes(keyName))
    .map((keyName) => ({ type, keyCode: KEY_CODES.get(keyName) }));
}

function listPointerEvents(previousTouch, touch) {
  if (touch)
    return [{ type: previousTouch ? 'pointerMove' : 'pointerDown', pointerId: 0, ...touch }];
  return previousTouch ? [{ type: 'pointerUp', pointerId: 0, ...previousTouch }] : [];
}

function listInputEvents(previousControls, controls) {
  return [
    ...listKeyEvents('keyUp', previousControls.keys, controls.keys),
    ...listKeyEvents('keyDown', controls.keys, previousControls.keys),
    ...listPointerEvents(previousControls.touch, controls.touch),
  ];
}

export function getRoomName(driver) {
  return driver.game.room.definition.name;
}

/**
 * Taps through the title screen and then lets `chooseControls(driver, previousControls)` play until
 * the game is won or lost.
 */
export function recordPlaythrough(project, chooseControls) {
  const driver = startGame(project);
  const recording = [];
  let previousControls = {};
  while (!FINAL_ROOM_NAMES.includes(getRoomName(driver)) && recording.length < MAX_TICK_COUNT) {
    const titleControls = previousControls.touch ? {} : { touch: { x: 100, y: 100 } };
    const isTitle = getRoomName(driver) === 'title';
    const controls = isTitle ? titleControls : chooseControls(driver, previousControls);
    recording.push(listInputEvents(previousControls, controls));
    previousControls = controls;
    runRecordedTick(driver, recording.at(-1));
  }
  return recording;
}

/** Returns a recording of keys and touches within `viewSize` that change at random. */
export function recordRandomInput(viewSize, tickCount, seed) {
  const touch = fc.record({ x: fc.nat(viewSize.width), y: fc.nat(viewSize.height) });
  const interval = fc.record({
    keys: fc.subarray(['left', 'right', 'up', 'down', 'space']),
    touch: fc.option(touch, { freq: 2, nil: undefined }),
    duration: fc.integer({ min: 1, max: 30 }),
  });
  return fc
    .sample(fc.noBias(interval), { seed, numRuns: tickCount })
    .flatMap((controls) => Array(controls.duration).fill(controls))
    .slice(0, tickCount)
    .map((controls, index, timeline) => listInputEvents(timeline[index - 1] ?? {}, controls));
}

/** Dismisses any message first. Throws the game's error, if it raises one. */
export function runRecordedTick(driver, inputEvents) {
  while (driver.game.state.kind === 'message') driver.game.dismissMessage();
  driver.game.runTick(inputEvents);
  driver.throwIfFailed();
}

export function replayRecording(project, recording) {
  const driver = startGame(project);
  for (const inputEvents of recording) runRecordedTick(driver, inputEvents);
  return driver;
}
