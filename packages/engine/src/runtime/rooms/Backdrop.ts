import { drawBackgroundImage } from '../drawing/drawBackgroundImage';
import type { Color, DrawList } from '../drawList';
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

  drawImage(list: DrawList, bounds: Bounds): void {
    if (this.backgroundIndex === NO_RESOURCE || !this.isVisible) return;
    const background = this.resources.getBackground(this.backgroundIndex);
    const image = this.resources.getBackgroundFrame(this.backgroundIndex);
    drawBackgroundImage(list, image, background, this.room, bounds, this);
  }
}
