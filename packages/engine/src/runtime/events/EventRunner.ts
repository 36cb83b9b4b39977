import type { Contact } from '../collisions/ContactTracker';
import type { Transition } from '../GameState';
import type { Instance } from '../instances/Instance';
import type { ObjectEvent } from '../instances/ObjectType';
import type { Watchdog } from '../script/Watchdog';

/** Many events can overrun the tick's timeout without any loop in their code. */
const EVENTS_PER_TIMEOUT_CHECK = 128;

/** Calls event handlers, and knows which one is running. */
export class EventRunner {
  runningEvent: ObjectEvent | undefined = undefined;
  /** The pair whose Collision events are running. */
  runningContact: Contact | undefined = undefined;
  /** Once code has requested a transition, the rest of the tick's events are skipped. */
  pendingTransition: Transition | undefined = undefined;
  /** Whether the game was paused when the tick began. */
  isWorldPaused = false;
  private eventsUntilTimeoutCheck = EVENTS_PER_TIMEOUT_CHECK;

  constructor(private readonly watchdog: Watchdog) {}

  /** The last request wins, except that a room change does not replace an end or a restart. */
  requestTransition(transition: Transition): void {
    const isFinal = this.pendingTransition && this.pendingTransition.kind !== 'room';
    if (!isFinal || transition.kind !== 'room') this.pendingTransition = transition;
  }

  canReceiveEvents(instance: Instance): boolean {
    if (instance.isRemoved || this.pendingTransition !== undefined) return false;
    return !this.isWorldPaused || instance.type.definition.isHud;
  }

  /** Runs an event of the tick, if there is one and `instance` can receive it. */
  dispatch(event: ObjectEvent | undefined, instance: Instance): void {
    if (event !== undefined && this.canReceiveEvents(instance)) this.run(event, instance, instance);
  }

  /** Runs an event of the tick unconditionally. No other event may be running. */
  run(event: ObjectEvent, self: Instance, other: Instance): void {
    if (--this.eventsUntilTimeoutCheck === 0) this.checkTimeout();
    this.runningEvent = event;
    event.handler(self, other);
  }

  /** Runs an event, if there is one, from inside another. It counts toward the call depth. */
  trigger(event: ObjectEvent | undefined, self: Instance, other: Instance): void {
    if (event === undefined) return;
    const { runningEvent, watchdog } = this;
    watchdog.enterCall();
    this.run(event, self, other);
    watchdog.exitCall();
    this.runningEvent = runningEvent;
  }

  /** Equivalent to `dispatch` for each instance, inlined because it is the tick's hottest loop. */
  dispatchStepEvents(instances: readonly Instance[]): void {
    const { isWorldPaused } = this;
    const count = instances.length;
    for (let index = 0; index < count && this.pendingTransition === undefined; index++) {
      const instance = instances[index];
      const event = instance.type.stepEvent;
      if (event === undefined || instance.isRemoved) continue;
      if (isWorldPaused && !instance.type.definition.isHud) continue;
      if (--this.eventsUntilTimeoutCheck === 0) this.checkTimeout();
      this.runningEvent = event;
      event.handler(instance, instance);
    }
  }

  private checkTimeout(): void {
    this.eventsUntilTimeoutCheck = EVENTS_PER_TIMEOUT_CHECK;
    this.watchdog.checkTimeout();
  }
}
