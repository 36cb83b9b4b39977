import { sortNearlySorted } from '../collections/sortNearlySorted';
import type { Instance } from '../instances/Instance';
import { createLimitError, MAX_TIMER_COUNT } from '../limits';
import type { ScriptValue } from '../script/values';

/** The body of an `after` block. */
export interface ScheduledCall {
  run(): void;
  /** The contents of the local variables that `run` keeps. */
  readonly capturedValues: (ScriptValue | undefined)[];
}

/** An alarm, or an `after` block if it has a `call`. */
export interface Timer {
  readonly instance: Instance;
  /** The alarm's index. The keys of `after` blocks follow, in the order of scheduling. */
  readonly key: number;
  readonly call: ScheduledCall | undefined;
  /** Changes only while the timer is in no queue. */
  dueTick: number;
}

const NO_TIMERS: readonly Timer[] = [];

function compareTimers(left: Timer, right: Timer): number {
  return left.instance.id - right.instance.id || left.key - right.key;
}

/** Holds timers by the tick in which they are due, so a waiting timer costs nothing per tick. */
export class TimerQueue {
  /** The number of alarm phases that have begun. */
  currentTick = 0;
  private readonly timersByTick = new Map<number, Set<Timer>>();
  private timerCount = 0;

  add(timer: Timer): void {
    if (++this.timerCount > MAX_TIMER_COUNT) {
      throw createLimitError('tooManyTimers', MAX_TIMER_COUNT);
    }
    const timers = this.timersByTick.get(timer.dueTick);
    if (timers === undefined) this.timersByTick.set(timer.dueTick, new Set<Timer>().add(timer));
    else timers.add(timer);
  }

  remove(timer: Timer): void {
    if (timer.dueTick <= this.currentTick) return;
    const timers = this.timersByTick.get(timer.dueTick);
    if (!timers?.delete(timer)) return;
    this.timerCount--;
    if (timers.size === 0) this.timersByTick.delete(timer.dueTick);
  }

  /** Begins an alarm phase. Removes and returns its timers, in the creation order of instances. */
  advance(): readonly Timer[] {
    const timers = this.timersByTick.get(++this.currentTick);
    if (timers === undefined) return NO_TIMERS;
    this.timersByTick.delete(this.currentTick);
    this.timerCount -= timers.size;
    return sortNearlySorted(Array.from(timers), compareTimers);
  }
}
