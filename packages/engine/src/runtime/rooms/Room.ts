import type { GameDefinition, RoomDefinition } from '../GameDefinition';
import { FIRST_INSTANCE_ID } from '../handles';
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
  /** Undefined in a 2D room. */
  readonly scene3d: Scene3d | undefined;
  /** Where collision queries collect their matches, so that they need not allocate. */
  readonly queryBuffer: Instance[] = [];
  ticksPerSecond: number;
  /** Set by `pause_game`. From the next tick on, only the HUD layer runs. */
  isPaused = false;
  /** The keys that were down when the current pause began. */
  keyCodesBeforePause: number[] | undefined = undefined;

  /** Instance ids and time continue from `previousRoom`, as persistent instances need. */
  constructor(
    readonly index: number,
    gameDefinition: GameDefinition,
    resources: Resources,
    previousRoom?: Room,
  ) {
    const definition = resources.getRoom(index);
    const objectCount = gameDefinition.objects.length;
    const firstInstanceId = previousRoom?.instances.nextId ?? FIRST_INSTANCE_ID;
    this.definition = definition;
    this.view = new View(definition);
    this.backdrop = new Backdrop(definition, resources);
    this.world = new Layer(definition, resources, previousRoom?.world.clock);
    this.hud = new Layer(this.view, resources, previousRoom?.hud.clock);
    this.instances = new InstanceRegistry(objectCount, this.world, this.hud, firstInstanceId);
    this.scene3d = definition.is3d ? new Scene3d(definition) : undefined;
    this.ticksPerSecond = gameDefinition.settings.fps;
  }

  updateView(): void {
    const target = this.instances.find(this.view.followHandle);
    if (target !== undefined) this.view.followTarget(target);
  }
}
