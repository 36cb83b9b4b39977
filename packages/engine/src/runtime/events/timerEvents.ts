import type { Layer } from '../rooms/Layer';
import type { EventRunner } from './EventRunner';

/** Counts one tick down, and runs the Alarm events and `after` blocks that reach 0. */
export function runTimerEvents(events: EventRunner, layer: Layer): void {
  for (const timer of layer.timerQueue.advance()) {
    // The remaining timers stay set, so those of a persistent instance run in the next room.
    if (events.pendingTransition !== undefined) return;
    const { instance, call } = timer;
    const timers = instance.getTimers();
    if (!timers.beginFiring(timer)) continue;
    if (call === undefined) {
      events.dispatch(instance.type.alarmEvents[timer.key], instance);
    } else if (events.canReceiveEvents(instance)) {
      events.runningEvent = undefined;
      call.run();
    }
    timers.endFiring();
  }
}
