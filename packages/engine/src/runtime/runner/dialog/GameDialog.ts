import type { DrawList, MeasureText } from '../../drawList';
import type { PointerInputEvent } from '../../TickInput';
import { type DialogContent, type DialogLayout, layOutDialog } from './dialogLayout';
import { drawDialog } from './drawDialog';
import { containsPoint, type GameScreen } from '../screen';

const BUTTON_HIT_MARGIN = 8;

/** A message or the end screen: a card with one button. */
export class GameDialog {
  private layout: DialogLayout;
  private pageIndex = 0;
  /** Only a touch that began on the button presses it, so a tap meant for the game cannot. */
  private pressedPointerId: number | undefined;

  constructor(
    private readonly content: DialogContent,
    private screen: GameScreen,
    private readonly measureText: MeasureText,
    readonly onConfirm: () => void,
  ) {
    this.layout = this.createLayout();
  }

  /** The whole content, for a screen reader. */
  get spokenText(): string {
    return [this.content.title, this.content.text].filter(Boolean).join(' ');
  }

  setScreen(screen: GameScreen): void {
    this.screen = screen;
    this.pageIndex = 0;
    this.layout = this.createLayout();
  }

  handlePointer(event: PointerInputEvent): void {
    const isOnButton = containsPoint(this.layout.button, event, BUTTON_HIT_MARGIN);
    if (event.type === 'pointerDown') {
      if (isOnButton) this.pressedPointerId = event.pointerId;
    } else if (event.type !== 'pointerMove' && event.pointerId === this.pressedPointerId) {
      this.pressedPointerId = undefined;
      if (event.type === 'pointerUp' && isOnButton) this.pressButton();
    }
  }

  pressButton(): void {
    if (this.layout.isLastPage) {
      this.onConfirm();
      return;
    }
    this.pageIndex++;
    this.layout = this.createLayout();
  }

  draw(list: DrawList): void {
    drawDialog(list, this.layout, this.screen, this.pressedPointerId !== undefined);
  }

  private createLayout(): DialogLayout {
    return layOutDialog(this.content, this.pageIndex, this.screen, this.measureText);
  }
}
