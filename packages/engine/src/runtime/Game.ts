import type { Size } from '@spritefold/core';

import { SoundPlayer } from './audio/SoundPlayer';
import { FrameRecorder } from './drawing/FrameRecorder';
import { Painter } from './drawing/Painter';
import type { DrawList } from './drawList';
import { EventRunner } from './events/EventRunner';
import type { GameDefinition } from './GameDefinition';
import type { GameHost } from './GameHost';
import type { GameProgram } from './GameProgram';
import type { GameState, Transition } from './GameState';
import { ALL_INSTANCES } from './handles';
import { Keyboard } from './input/Keyboard';
import { Touchscreen } from './input/Touchscreen';
import { DebugLog } from './inspection/DebugLog';
import type { Instance } from './instances/Instance';
import { assignVariables, createObjectTypes, type ObjectType } from './instances/ObjectType';
import { MessageQueue } from './MessageQueue';
import { requireResource, Resources } from './Resources';
import { Room } from './rooms/Room';
import { startRoom } from './rooms/startRoom';
import { Scoreboard } from './Scoreboard';
import { ScriptState } from './script/ScriptState';
import { simulateTick } from './tick';
import type { TickInput } from './TickInput';
import { Clock } from './timing/Clock';
import type { ScheduledCall } from './timing/TimerQueue';

const RUNNING: GameState = { kind: 'running' };
const SEED_COUNT = 2 ** 31;

/** A running game. `start`, `restart` and `runTick` never throw: an error becomes its `state`. */
export class Game {
  readonly resources: Resources;
  /** Counts every tick since `start`, across rooms, pauses and restarts. */
  readonly clock = new Clock();
  readonly keyboard = new Keyboard();
  readonly touchscreen = new Touchscreen();
  readonly debugLog = new DebugLog();

  // A restart replaces these, and a room change replaces `room`.
  script: ScriptState;
  events: EventRunner;
  sounds: SoundPlayer;
  scoreboard = new Scoreboard(0, 0);
  painter = new Painter();
  messages = new MessageQueue();
  room: Room;

  private readonly frameRecorder = new FrameRecorder(this);
  private program: GameProgram = { objectEvents: [], roomStartCodes: [] };
  private objectTypes: readonly ObjectType[] = [];
  private baseState = RUNNING;

  /** `linkProgram` is called for each run, with the `script` of that run in place. */
  constructor(
    readonly definition: GameDefinition,
    readonly host: GameHost,
    private readonly linkProgram: (game: Game) => GameProgram,
  ) {
    this.resources = new Resources(definition, host);
    this.script = this.createScriptState(host.seed);
    this.events = new EventRunner(this.script.watchdog);
    this.sounds = new SoundPlayer(host.audio, this.resources, this.clock);
    this.room = new Room(definition.firstRoomIndex, definition, this.resources);
  }

  get state(): GameState {
    const text = this.messages.getVisibleText();
    const hasMessage = text !== undefined && this.baseState.kind !== 'failed';
    return hasMessage ? { kind: 'message', text } : this.baseState;
  }

  get tickCount(): number {
    return this.clock.tickCount;
  }

  get ticksPerSecond(): number {
    return this.room.ticksPerSecond;
  }

  /** The latest frame, in view pixels. */
  get drawList(): DrawList {
    return this.frameRecorder.drawList;
  }

  /** The size of the view when `drawList` was recorded. */
  get frameSize(): Size {
    return this.frameRecorder.size;
  }

  /** Starts the first room, and records a frame of it without running Draw events. */
  start(): void {
    this.catchErrors(() => {
      this.script.startTick();
      this.startRun();
      this.applyTransitions();
      this.sounds.endTick();
    });
    this.catchErrors(() => this.frameRecorder.recordFrame(false));
  }

  /** Starts again from any state. Saved values remain, random numbers differ, and no input is held. */
  restart(): void {
    this.messages = new MessageQueue();
    this.keyboard.clearAllKeys();
    this.touchscreen.clearTouches();
    this.resetRun();
    this.start();
  }

  /** Does nothing unless `state` is `running`. */
  runTick(input: TickInput): void {
    if (this.state !== RUNNING) return;
    this.catchErrors(() => {
      this.script.startTick();
      simulateTick(this, input);
      // A room that is being left keeps its last frame: its Draw events might read removed instances.
      if (this.events.pendingTransition) this.frameRecorder.updateScoreDisplay();
      else this.frameRecorder.recordFrame(true);
      this.messages.showAll();
      this.applyTransitions();
      this.sounds.endTick();
    });
  }

  dismissMessage(): void {
    this.messages.dismissFirst();
  }

  /** Silences the game. Call this before discarding it. */
  stop(): void {
    this.sounds.stopAllSounds();
  }

  /** Keeps the score display clear of a notch. The insets are in view pixels. */
  setSafeAreaInsets(left: number, top: number): void {
    this.frameRecorder.safeAreaCorner = { x: left, y: top };
  }

  getObjectType(handle: number): ObjectType {
    return requireResource(this.objectTypes, handle, 'object');
  }

  /** Resolves `handle.name`. During a collision, both ids stay valid even if one is destroyed. */
  findInstance(handle: number): Instance | undefined {
    const instance = this.room.instances.find(handle);
    if (instance !== undefined) return instance;
    const contact = this.events.runningContact;
    if (contact?.first.id === handle) return contact.first;
    return contact?.second.id === handle ? contact.second : undefined;
  }

  /** Resolves `with (handle)`. Iterate up to the initial length, and skip what `isRemoved`. */
  listInstances(handle: number): readonly Instance[] {
    return this.room.instances.list(handle);
  }

  /** Implements `after`: runs `call` in a later alarm phase, unless `instance` is gone. */
  scheduleCall(instance: Instance, seconds: number, call: ScheduledCall): void {
    instance.getTimers().scheduleCall(seconds * this.ticksPerSecond, call);
  }

  private catchErrors(operation: () => void): void {
    try {
      operation();
    } catch (error) {
      if (this.baseState.kind === 'failed') return;
      this.baseState = { kind: 'failed', error: this.script.toGameError(error) };
      this.stop();
    }
  }

  private createScriptState(seed: number): ScriptState {
    return new ScriptState({ seed, getTimeMs: () => this.host.getTimeMs() }, () => [
      ...this.listInstances(ALL_INSTANCES),
      ...this.room.instances.deactivatedInstances,
    ]);
  }

  private resetRun(): void {
    const { host } = this;
    const seed = this.script.random.nextIndex(SEED_COUNT);
    this.stop();
    this.baseState = RUNNING;
    this.script = this.createScriptState(seed);
    this.events = new EventRunner(this.script.watchdog);
    this.sounds = new SoundPlayer(host.audio, this.resources, this.clock);
    this.painter = new Painter();
  }

  private startRun(): void {
    const { settings, firstRoomIndex } = this.definition;
    this.scoreboard = new Scoreboard(settings.startScore, settings.startLives);
    assignVariables(this.script.globals, settings.globalVariables);
    this.program = this.linkProgram(this);
    this.objectTypes = createObjectTypes(this.definition, this.program);
    this.enterRoom(firstRoomIndex, []);
  }

  private changeRoom(roomIndex: number): void {
    const instances = this.room.instances.listActive(ALL_INSTANCES);
    const persistentInstances = instances.filter((instance) => instance.isPersistent);
    this.enterRoom(roomIndex, persistentInstances);
  }

  private enterRoom(roomIndex: number, persistentInstances: readonly Instance[]): void {
    this.room = new Room(roomIndex, this.definition, this.resources, this.room);
    startRoom(this, this.program.roomStartCodes[roomIndex], persistentInstances);
  }

  /** The start of a room may request another transition; an endless chain times out. */
  private applyTransitions(): void {
    const { watchdog } = this.script;
    while (this.events.pendingTransition !== undefined) {
      const transition = this.events.pendingTransition;
      this.events.pendingTransition = undefined;
      watchdog.checkTimeout();
      this.applyTransition(transition);
    }
  }

  private applyTransition(transition: Transition): void {
    switch (transition.kind) {
      case 'room':
        return this.changeRoom(transition.roomIndex);
      case 'restart':
        this.resetRun();
        this.script.startTick();
        return this.startRun();
      case 'end':
        this.baseState = { kind: 'ended', outcome: transition.outcome };
        this.messages.showAll();
        return this.sounds.stopContinuousSounds();
    }
  }
}
