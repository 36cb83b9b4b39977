import { KEY_CODES } from '@spritefold/core';

import { compileProject, describeGameError, Game, getVariableKey, linkProgram } from '../src';
import { listDrawCommands } from './drawCommands';
import { createFakeHost } from './fakeHost';

const SWIPE_OFFSETS = { left: [-80, 0], right: [80, 0], up: [0, -80], down: [0, 80] };

/** Runs a project in tests. Input takes effect in the next tick. Objects are given by name. */
export class GameDriver {
  readonly host;
  readonly game;
  private pendingInput = [];

  /** Compiles `project`, and throws its first problem. `startGame` also starts it. */
  constructor(project, hostOverrides = {}) {
    const { problems, definition, source } = compileProject(project);
    if (problems) throw new Error(`compilation failed: ${JSON.stringify(problems[0])}`);
    this.host = createFakeHost(hostOverrides);
    this.game = new Game(definition, this.host, (game) => linkProgram(source, game));
  }

  /** The `show_debug_message` lines so far. */
  get debugMessages() {
    return this.host.debugMessages;
  }

  /** Throws the game's error, with the properties of its `ErrorDescription`, if it has one. */
  throwIfFailed() {
    const { state } = this.game;
    if (state.kind !== 'failed') return this;
    const description = describeGameError(state.error);
    const message = `${description.message} [${state.error.message}] in: ${description.lineText}`;
    throw Object.assign(new Error(), description, { message });
  }

  runTicks(tickCount = 1) {
    for (let index = 0; index < tickCount; index++) {
      this.game.runTick(this.pendingInput);
      this.pendingInput = [];
    }
    return this.throwIfFailed();
  }

  /** Runs ticks until `condition` holds, and returns how many that took. */
  runUntil(condition, maxTickCount = 1000) {
    for (let tickCount = 0; tickCount <= maxTickCount; tickCount++) {
      if (condition()) return tickCount;
      this.runTicks();
    }
    throw new Error(`condition is still false after maxTickCount ${maxTickCount}`);
  }

  /** `keyName` is a name in `KEY_CODES`. The key stays down until `releaseKey`. */
  pressKey(keyName) {
    this.pendingInput.push({ type: 'keyDown', keyCode: KEY_CODES.get(keyName) });
    return this;
  }

  releaseKey(keyName) {
    this.pendingInput.push({ type: 'keyUp', keyCode: KEY_CODES.get(keyName) });
    return this;
  }

  /** `type` is that of a `PointerInputEvent`, and `x, y` are in view pixels. */
  sendPointer(type, x, y, pointerId = 0) {
    this.pendingInput.push({ type, pointerId, x, y });
    return this;
  }

  tapScreen(x, y) {
    return this.sendPointer('pointerDown', x, y).sendPointer('pointerUp', x, y);
  }

  swipeScreen(direction) {
    const [deltaX, deltaY] = SWIPE_OFFSETS[direction];
    this.sendPointer('pointerDown', 100, 100);
    return this.sendPointer('pointerUp', 100 + deltaX, 100 + deltaY);
  }

  /** Includes the instances of the object's descendants. */
  listInstances(objectName) {
    const objectIndex = this.game.definition.objects.findIndex(({ name }) => name === objectName);
    if (objectIndex < 0) throw new Error(`objectName ${objectName} is not in the project`);
    return this.game.room.instances.listActive(objectIndex);
  }

  /** Returns the first instance, or undefined. */
  getInstance(objectName) {
    return this.listInstances(objectName)[0];
  }

  getVariable(objectName, variableName) {
    return this.getInstance(objectName).variables[getVariableKey(variableName)];
  }

  getGlobal(variableName) {
    return this.game.script.globals[getVariableKey(variableName)];
  }

  /** Returns the commands of the latest frame, or only those of one `type`. */
  listDrawCommands(type = undefined) {
    const commands = listDrawCommands(this.game.drawList);
    return commands.filter((command) => type === undefined || command.type === type);
  }
}

/** Compiles `project` and starts its first room. No tick has run yet. */
export function startGame(project, hostOverrides = {}) {
  const driver = new GameDriver(project, hostOverrides);
  driver.game.start();
  return driver.throwIfFailed();
}
