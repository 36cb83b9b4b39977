import type { Point } from '@spritefold/core';

import { BLACK, DrawList, FILLED } from '../drawList';
import type { Game } from '../Game';
import { formatValue } from '../script/strings';
import type { KeyInputEvent, PointerInputEvent } from '../TickInput';
import type { DialogContent } from './dialog/dialogLayout';
import { GameDialog } from './dialog/GameDialog';
import { FixedStepClock } from './FixedStepClock';
import { InputRouter } from './InputRouter';
import { ENTER_KEY_CODE } from './keyLabels';
import { drawPad } from './pad/drawPad';
import { layOutPad } from './pad/padLayout';
import { fitView, type GameScreen } from './screen';

const END_TITLES = { won: 'You win!', lost: 'Game over', quit: 'The end' };

/**
 * Plays a `Game` on a screen. It runs ticks at a fixed rate, and draws the letterboxed view, the
 * pad, messages and the end screen. A host supplies time, input and the screen's size, and replays
 * `drawList`, whose units are screen points.
 */
export class GameRunner {
  readonly drawList = new DrawList();
  /** Counts from the start or the latest restart. */
  tickCount = 0;
  /** The message or end screen that is showing. */
  dialog: GameDialog | undefined;
  private readonly clock = new FixedStepClock();
  private readonly input = new InputRouter((point) => this.convertToViewPoint(point));
  private viewOverlay: DrawList | undefined;
  private isPaused = false;
  private isPadVisible = true;
  private isFrameStale = true;

  constructor(
    readonly game: Game,
    private screen: GameScreen,
  ) {}

  get measuredTicksPerSecond(): number {
    return this.clock.measuredTicksPerSecond;
  }

  start(): void {
    this.game.start();
    this.updatePadLayout();
    this.updateDialog();
  }

  restart(): void {
    this.game.restart();
    this.tickCount = 0;
    this.input.resetEvents();
    this.clock.skipElapsedTime();
    this.updateDialog();
  }

  pause(): void {
    this.isPaused = true;
  }

  /** Continues from now: the time spent paused is not caught up. */
  resume(): void {
    this.isPaused = false;
    this.clock.skipElapsedTime();
  }

  /** Runs one tick, also while paused. Does nothing unless the game is running. */
  stepTick(): void {
    if (this.game.state.kind !== 'running') return;
    this.updateSafeAreaInsets();
    this.game.runTick(this.input.takeEvents());
    this.tickCount++;
    this.updateDialog();
  }

  /** Runs the ticks that are due at `timeMs`. Returns whether `drawList` changed. */
  advanceFrame(timeMs: number): boolean {
    if (this.isPaused || this.game.state.kind !== 'running') {
      this.clock.skipElapsedTime();
    } else {
      const tickCount = this.clock.countDueTicks(timeMs, this.game.ticksPerSecond);
      for (let tickIndex = 0; tickIndex < tickCount; tickIndex++) this.stepTick();
    }
    if (!this.isFrameStale) return false;
    this.isFrameStale = false;
    this.drawFrame();
    return true;
  }

  setScreen(screen: GameScreen): void {
    this.screen = screen;
    this.dialog?.setScreen(screen);
    this.updatePadLayout();
  }

  setPadVisible(isPadVisible: boolean): void {
    this.isPadVisible = isPadVisible;
    this.updatePadLayout();
  }

  /** Draws `overlay`, which is in view pixels, over the game. */
  setViewOverlay(overlay: DrawList | undefined): void {
    this.viewOverlay = overlay;
    this.isFrameStale = true;
  }

  /** `event` is in screen points. */
  handlePointer(event: PointerInputEvent): void {
    const { dialog } = this;
    // Touches that began before a dialog or a pause still have to end.
    const isEnding = event.type === 'pointerUp' || event.type === 'pointerCancel';
    if (isEnding || (!dialog && !this.isPaused)) this.input.handlePointer(event);
    dialog?.handlePointer(event);
    this.isFrameStale = true;
  }

  handleKey(event: KeyInputEvent): void {
    const isEnterPress = event.type === 'keyDown' && event.keyCode === ENTER_KEY_CODE;
    if (this.dialog && isEnterPress) this.dialog.pressButton();
    else this.input.handleKey(event);
    this.isFrameStale = true;
  }

  convertToViewPoint(point: Point): Point {
    const { x, y, scale } = fitView(this.game.frameSize, this.screen);
    return { x: (point.x - x) / scale, y: (point.y - y) / scale };
  }

  private updatePadLayout(): void {
    const keyCodes = this.isPadVisible ? this.game.definition.usedKeyCodes : [];
    this.input.padLayout = layOutPad(keyCodes, this.screen);
    this.isFrameStale = true;
  }

  private updateSafeAreaInsets(): void {
    const { left, top } = this.screen.insets;
    const { x, y } = this.convertToViewPoint({ x: left, y: top });
    this.game.setSafeAreaInsets(Math.max(x, 0), Math.max(y, 0));
  }

  private updateDialog(): void {
    const { state, scoreboard } = this.game;
    this.isFrameStale = true;
    if (state.kind === 'message') {
      this.openDialog({ text: state.text, buttonLabel: 'OK' }, () => this.dismissMessage());
    } else if (state.kind === 'ended') {
      const text = scoreboard.score === 0 ? '' : `Score: ${formatValue(scoreboard.score)}`;
      const content = { title: END_TITLES[state.outcome], text, buttonLabel: 'Play again' };
      this.openDialog(content, () => this.restart());
    } else {
      this.dialog = undefined;
    }
  }

  private openDialog(content: DialogContent, onConfirm: () => void): void {
    this.dialog = new GameDialog(content, this.screen, this.game.host.measureText, onConfirm);
  }

  private dismissMessage(): void {
    this.game.dismissMessage();
    this.updateDialog();
  }

  private drawFrame(): void {
    const { drawList, game, screen } = this;
    const { x, y, width, height, scale } = fitView(game.frameSize, screen);
    drawList.clear();
    drawList.drawRectangle(0, 0, screen.width, screen.height, 0, FILLED, BLACK, 1);
    drawList.pushClip(x, y, width, height);
    drawList.pushTransform(scale, 0, 0, scale, x, y);
    drawList.drawNestedList(game.drawList);
    if (this.viewOverlay) drawList.drawNestedList(this.viewOverlay);
    drawList.popState();
    drawList.popState();
    drawPad(drawList, this.input.padLayout, this.input.heldKeyCodes, game.definition.keyRoles);
    this.dialog?.draw(drawList);
  }
}
