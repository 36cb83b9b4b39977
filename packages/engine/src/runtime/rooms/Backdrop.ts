import { type Color, type DrawList, WHITE } from '../drawList';
import type { RoomDefinition } from '../GameDefinition';
import type { Bounds } from '../geometry/Box';
import { NO_RESOURCE } from '../handles';
import type { Resources } from '../Resources';

/** A room's background colour and its scrolling background image. */
export class Backdrop {
  color: Color;
  backgroundIndex = NO_RESOURCE;
  isVisible = true;
  x = 0;
  y = 0;
  horizontalSpeed = 0;
  verticalSpeed = 0;

  constructor(
    private readonly room: RoomDefinition,
    private readonly resources: Resources,
  ) {
    this.color = room.backgroundColor;
    this.setBackground(room.backgroundIndex);
  }

  /** Also applies the background's scroll speeds. A negative `backgroundIndex` means none. */
  setBackground(backgroundIndex: number): void {
    if (backgroundIndex === this.backgroundIndex) return;
    const background =
      backgroundIndex < 0 ? undefined : this.resources.getBackground(backgroundIndex);
    this.backgroundIndex = background ? backgroundIndex : NO_RESOURCE;
    this.horizontalSpeed = background?.hSpeed ?? 0;
    this.verticalSpeed = background?.vSpeed ?? 0;
  }

  advanceScroll(): void {
    this.x += this.horizontalSpeed;
    this.y += this.verticalSpeed;
  }

  /** Draws the image, in room coordinates, where it shows within `bounds`. */
  drawImage(list: DrawList, bounds: Bounds): void {
    if (this.backgroundIndex === NO_RESOURCE || !this.isVisible) return;
    const { tile, fitsHeight } = this.resources.getBackground(this.backgroundIndex);
    const { textureIndex, width, height } = this.resources.getBackgroundFrame(this.backgroundIndex);
    const repeatsVertically = tile && !fitsHeight;
    const scaleY = repeatsVertically ? 1 : this.room.height / height;
    const scaleX = tile ? scaleY : this.room.width / width;

    // A stretched image repeats only once it scrolls, since repeating blends its opposite edges.
    if (!tile && this.x === 0 && this.y === 0) {
      list.drawTransformedImage(textureIndex, scaleX, 0, 0, scaleY, 0, 0, WHITE, 1);
      return;
    }
    const top = repeatsVertically ? bounds.top : 0;
    const bottom = repeatsVertically ? bounds.bottom : this.room.height;
    list.pushTransform(scaleX, 0, 0, scaleY, 0, 0);
    list.drawTiledImage(
      textureIndex,
      bounds.left / scaleX,
      top / scaleY,
      (bounds.right - bounds.left) / scaleX,
      (bottom - top) / scaleY,
      (this.x / scaleX) % width,
      (this.y / scaleY) % height,
      WHITE,
      1,
    );
    list.popState();
  }
}
