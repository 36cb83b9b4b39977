import { Particles } from '../drawing/Particles';
import type { GameDefinition, RoomDefinition } from '../GameDefinition';
import type { Instance } from '../instances/Instance';
import { InstanceRegistry } from '../instances/InstanceRegistry';
import type { Resources } from '../Resources';
import { Scene3d } from '../scene3d/Scene3d';
import { Backdrop } from './Backdrop';
import { Layer } from './Layer';
import { View } from './View';

/** The state that lasts from the start of a room until the next room change. */
export class Room {
  readonly definition: RoomDefinition;
  readonly view: View;
  readonly backdrop: Backdrop;
  readonly world: Layer;
  readonly hud: Layer;
  readonly instances: InstanceRegistry;
  readonly particles: Particles;
  /** Undefined in a 2D room. */
  readonly scene3d: Scene3d | undefined;
  /** Where collision queries collect their matches, so that they need not allocate. */
  readonly queryBuffer: Instance[] = [];
  ticksPerSecond: number;
  /** Set by `pause_game`. From the next tick on, only the HUD layer runs. */
  isPaused = false;

  constructor(
    readonly index: number,
    gameDefinition: GameDefinition,
    resources: Resources,
    firstInstanceId: number,
  ) {
    const definition = resources.getRoom(index);
    const objectCount = gameDefinition.objects.length;
    this.definition = definition;
    this.view = new View(definition);
    this.backdrop = new Backdrop(definition, resources);
    this.world = new Layer(definition, resources);
    this.hud = new Layer(this.view, resources);
    this.instances = new InstanceRegistry(objectCount, this.world, this.hud, firstInstanceId);
    this.particles = new Particles(this.world.clock);
    this.scene3d = definition.is3d ? new Scene3d(definition) : undefined;
    this.ticksPerSecond = gameDefinition.settings.fps;
  }

  updateView(): void {
    const target = this.instances.find(this.view.followHandle);
    if (target !== undefined) this.view.followTarget(target);
  }
}
