import { BLACK, BlendMode, type Color, type DrawList, Font } from '../drawList';
import type { Bounds } from '../geometry/Box';
import { GameError } from '../script/GameError';
import type { Primitive } from './primitives';

const DEFAULT_FONT_SIZE = 16;

/** Where the `draw_*` functions draw, and their settings, which last until they are changed. */
export class Painter {
  /** Defined only while Draw and Draw HUD events run. */
  target: DrawList | undefined = undefined;
  /** The part of `target` that is on the screen. */
  visibleBounds: Bounds = { left: 0, top: 0, right: 0, bottom: 0 };
  /** Whether HUD objects or Draw HUD events are drawing, which is always in 2D. */
  isDrawingHud = false;

  color: Color = BLACK;
  /** Whether the game has ever set `color`. */
  isColorSet = false;
  alpha = 1;
  font = Font.Regular;
  fontSize = DEFAULT_FONT_SIZE;
  /** The fraction of a text's width that lies left of its position. */
  textAnchorX = 0;
  /** The fraction of a text's height that lies above its position. */
  textAnchorY = 0;
  /** The shape between `draw_primitive_begin` and `draw_primitive_end`. */
  primitive: Primitive | undefined = undefined;
  private blendMode = BlendMode.Normal;

  requireTarget(): DrawList {
    if (this.target !== undefined) return this.target;
    throw new GameError('requiresDrawEvent', 'no Draw or Draw HUD event is running');
  }

  setBlendMode(blendMode: BlendMode): void {
    const target = this.requireTarget();
    if (blendMode !== this.blendMode) target.setBlendMode(blendMode);
    this.blendMode = blendMode;
  }
}
