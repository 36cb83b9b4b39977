import type { Point, Size } from '@spritefold/core';

import { sortNearlySorted } from '../collections/sortNearlySorted';
import { BlendMode, DrawList, FILLED } from '../drawList';
import type { Game } from '../Game';
import type { Bounds } from '../geometry/Box';
import type { Layer } from '../rooms/Layer';
import { renderRoomScene } from '../scene3d/renderRoomScene';
import type { Scene3d } from '../scene3d/Scene3d';
import { compareDrawOrder, type DrawSprite } from './DrawOrder';
import { drawScoreDisplay } from './scoreDisplay';
import { addInstanceToScene, drawInstanceSprite } from './sprites';

/** A 3D scene does its own culling. */
const UNBOUNDED: Bounds = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };

/** Records the frames of a game, in view pixels. */
export class FrameRecorder {
  readonly drawList = new DrawList();
  size: Size = { width: 0, height: 0 };
  /** The top-left corner of the part of the view that nothing on the screen covers. */
  safeAreaCorner: Point = { x: 0, y: 0 };
  /** What Draw events draw in 2D in a 3D room, which goes on top of the scene. */
  private readonly overlayList = new DrawList();
  private readonly scoreList = new DrawList();
  private runsEvents = false;

  constructor(private readonly game: Game) {}

  /** Without `runsEvents` no code runs, and every visible instance draws its sprite. */
  recordFrame(runsEvents: boolean): void {
    const { drawList } = this;
    const { room, painter } = this.game;
    const { width, height } = room.view;
    const screenBounds = { left: 0, top: 0, right: width, bottom: height };
    this.runsEvents = runsEvents;
    this.size = { width, height };

    drawList.clear();
    drawList.drawRectangle(0, 0, width, height, 0, FILLED, room.backdrop.color, 1);
    if (room.scene3d) this.drawWorld3d(room.scene3d, screenBounds);
    else this.drawWorld2d();
    this.drawHud(screenBounds);
    painter.target = undefined;

    this.updateScoreDisplay();
    if (this.scoreList.length > 0) drawList.drawNestedList(this.scoreList);
  }

  /** Updates the score and lives in the recorded frame. */
  updateScoreDisplay(): void {
    if (this.scoreList.length > 0) this.scoreList.clear();
    drawScoreDisplay(this.game, this.scoreList, this.safeAreaCorner);
  }

  private drawWorld2d(): void {
    const { drawList } = this;
    const { room, painter } = this.game;
    const bounds = room.view.getVisibleBounds();
    painter.target = drawList;
    painter.visibleBounds = bounds;
    drawList.pushTransform(1, 0, 0, 1, 0 - bounds.left, 0 - bounds.top);
    room.backdrop.drawImage(drawList, bounds);
    this.drawLayer(room.world, bounds, drawList, drawInstanceSprite);
    this.drawParticles(room.world, bounds);
    drawList.popState();
  }

  private drawWorld3d(scene: Scene3d, screenBounds: Bounds): void {
    const { room, painter } = this.game;
    painter.target = this.overlayList;
    painter.visibleBounds = screenBounds;
    this.overlayList.clear();
    this.drawLayer(room.world, UNBOUNDED, scene, addInstanceToScene);
    room.world.particles.forEachVisible(UNBOUNDED, scene.addParticle.bind(scene));
    renderRoomScene(this.game, scene, this.drawList);
    this.drawList.drawNestedList(this.overlayList);
  }

  private drawHud(screenBounds: Bounds): void {
    const { room, painter } = this.game;
    painter.target = this.drawList;
    painter.visibleBounds = screenBounds;
    painter.isDrawingHud = true;
    this.drawLayer(room.hud, screenBounds, this.drawList, drawInstanceSprite);
    this.drawParticles(room.hud, screenBounds);
    if (this.runsEvents) this.runDrawHudEvents();
    painter.isDrawingHud = false;
  }

  private drawLayer<Target>(
    layer: Layer,
    bounds: Bounds,
    target: Target,
    drawSprite: DrawSprite<Target>,
  ): void {
    const { events, painter } = this.game;
    if (layer.groups.length === 0) return;
    for (const group of layer.groups) group.updateBoxes();
    layer.drawOrder.drawInstances(bounds, this.runsEvents ? events : undefined, target, drawSprite);
    painter.setBlendMode(BlendMode.Normal);
  }

  private drawParticles({ particles }: Layer, bounds: Bounds): void {
    const { drawList } = this;
    particles.forEachVisible(bounds, (x, y, _z, size, color, alpha) =>
      drawList.drawRectangle(x - size / 2, y - size / 2, size, size, 0, FILLED, color, alpha),
    );
  }

  private runDrawHudEvents(): void {
    const { room, events, painter } = this.game;
    const instances = room.instances.listWithEvent('drawHud');
    if (instances.length === 0) return;
    for (const instance of sortNearlySorted(instances.slice(), compareDrawOrder)) {
      const event = instance.type.findEvent('drawHud');
      if (event && instance.isVisible && !instance.isRemoved) events.run(event, instance, instance);
    }
    painter.setBlendMode(BlendMode.Normal);
  }
}
