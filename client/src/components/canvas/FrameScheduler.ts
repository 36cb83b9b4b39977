/** Merges any number of redraw requests into one call of `drawFrame` per display frame. */
export class FrameScheduler {
  private requestId: number | undefined;

  constructor(private readonly drawFrame: () => void) {}

  requestFrame(): void {
    this.requestId ??= requestAnimationFrame(() => {
      this.requestId = undefined;
      this.drawFrame();
    });
  }

  cancelFrame(): void {
    if (this.requestId !== undefined) cancelAnimationFrame(this.requestId);
    this.requestId = undefined;
  }
}
