import type { SkImage, SkPicture } from '@shopify/react-native-skia';
import {
  describeGameError,
  type ErrorDescription,
  findInstanceIdAt,
  type Game,
  GameRunner,
  type GameScreen,
  type PointerInputEvent,
} from '@spritefold/engine';
import { createStore } from 'zustand/vanilla';

import { disposeTextures, type FramePictures } from '../../rendering';
import type { GameAudio } from '../audio/GameAudio';
import {
  createDebuggerOverlay,
  createDebuggerSnapshot,
  type DebuggerOptions,
  type DebuggerSnapshot,
} from './debuggerSnapshot';
import type { SavedValues } from './SavedValues';

const UNMEASURED_SCREEN: GameScreen = {
  width: 1,
  height: 1,
  insets: { left: 0, top: 0, right: 0, bottom: 0 },
};

/** What the screen displays around the game. A tick that only moves things does not change it. */
export interface PlayState {
  /** Present while the creator has paused the game. */
  snapshot?: DebuggerSnapshot;
  error?: ErrorDescription;
  /** The text of the message or end screen, for screen readers. */
  dialogText?: string;
}

/** The session takes ownership of all of these. */
export interface PlayResources {
  game: Game;
  textures: SkImage[];
  pictures: FramePictures;
  audio: GameAudio;
  savedValues: SavedValues;
}

/** One visit to the Play screen: it runs a loaded game on the display's frames, outside React. */
export class PlaySession {
  readonly store = createStore<PlayState>(() => ({}));
  private readonly runner: GameRunner;
  private debuggerOptions: DebuggerOptions = { showsCollisionBoxes: false };
  private isPausedByUser = false;
  private isBackgrounded = false;
  private frameRequestId: number | undefined;

  constructor(private readonly resources: PlayResources) {
    this.runner = new GameRunner(resources.game, UNMEASURED_SCREEN);
  }

  /** Starts the game, unless it has started. Each picture is valid until the next is presented. */
  start(presentPicture: (picture: SkPicture) => void): void {
    if (this.frameRequestId !== undefined) return;
    const { runner } = this;
    const runFrame = (timeMs: number) => {
      this.frameRequestId = requestAnimationFrame(runFrame);
      if (!runner.advanceFrame(timeMs)) return;
      presentPicture(this.resources.pictures.recordPicture(runner.drawList));
      this.publishGameState();
    };
    runner.start();
    this.frameRequestId = requestAnimationFrame(runFrame);
  }

  /** A paused game stays paused, so that the creator can step from its first tick. */
  restart(): void {
    this.runner.restart();
    this.updateDebugger();
  }

  stepTick(): void {
    this.runner.stepTick();
    this.updateDebugger();
  }

  setPaused(isPaused: boolean): void {
    this.isPausedByUser = isPaused;
    this.runner.setPadVisible(!isPaused);
    this.applyPause();
    this.updateDebugger();
  }

  setBackgrounded(isBackgrounded: boolean): void {
    this.isBackgrounded = isBackgrounded;
    this.applyPause();
  }

  setScreen(screen: GameScreen): void {
    this.runner.setScreen(screen);
  }

  /** While the game is paused, a touch selects an instance instead of reaching the game. */
  handlePointer(event: PointerInputEvent): void {
    const { runner } = this;
    if (this.isPausedByUser && event.type === 'pointerDown' && !runner.dialog) {
      const { x, y } = runner.convertToViewPoint(event);
      this.setDebuggerOptions({ selectedInstanceId: findInstanceIdAt(runner.game, x, y) });
    } else {
      runner.handlePointer(event);
    }
  }

  confirmDialog(): void {
    this.runner.dialog?.onConfirm();
  }

  setDebuggerOptions(changes: Partial<DebuggerOptions>): void {
    this.debuggerOptions = { ...this.debuggerOptions, ...changes };
    this.updateDebugger();
  }

  clearSavedValues(): void {
    this.resources.savedValues.clear();
    this.updateDebugger();
  }

  dispose(): void {
    const { textures, pictures, audio, savedValues } = this.resources;
    if (this.frameRequestId !== undefined) cancelAnimationFrame(this.frameRequestId);
    audio.release();
    pictures.dispose();
    disposeTextures(textures);
    void savedValues.writeChanges();
  }

  private applyPause(): void {
    const isPaused = this.isPausedByUser || this.isBackgrounded;
    for (const pausable of [this.runner, this.resources.audio]) {
      if (isPaused) pausable.pause();
      else pausable.resume();
    }
  }

  private publishGameState(): void {
    const { game, dialog } = this.runner;
    const { state } = game;
    const published = this.store.getState();
    if (state.kind === 'failed' && !published.error) {
      this.store.setState({ error: describeGameError(state.error) });
    }
    if (dialog?.spokenText !== published.dialogText) {
      this.store.setState({ dialogText: dialog?.spokenText });
    }
  }

  private updateDebugger(): void {
    const { runner, debuggerOptions } = this;
    if (!this.isPausedByUser) {
      runner.setViewOverlay(undefined);
      this.store.setState({ snapshot: undefined });
      return;
    }
    runner.setViewOverlay(createDebuggerOverlay(runner.game, debuggerOptions));
    const snapshot = createDebuggerSnapshot(runner, this.resources.savedValues, debuggerOptions);
    this.store.setState({ snapshot });
  }
}
