import type { ALARM_COUNT as MODEL_ALARM_COUNT } from '@spritefold/core';

import type { Instance } from '../instances/Instance';
import type { ScheduledCall, Timer, TimerQueue } from './TimerQueue';

export const ALARM_COUNT: typeof MODEL_ALARM_COUNT = 12;

const IDLE_ALARM = -1;

/** The waiting alarms and `after` blocks of one instance. */
export class InstanceTimers {
  private readonly timersByKey = new Map<number, Timer>();
  private nextCallKey: number = ALARM_COUNT;
  private firingKey: number | undefined = undefined;

  /** Without a `queue` the timers are suspended, and each `dueTick` is the time remaining. */
  constructor(
    private readonly instance: Instance,
    private queue: TimerQueue | undefined,
  ) {}

  /** Returns the ticks remaining: 0 during the alarm's event, and -1 when it is idle. */
  getAlarm(alarmIndex: number): number {
    const timer = this.timersByKey.get(alarmIndex);
    if (timer !== undefined) return timer.dueTick - this.getCurrentTick();
    return alarmIndex === this.firingKey ? 0 : IDLE_ALARM;
  }

  /** A `tickCount` of 0 or less cancels the alarm. */
  setAlarm(alarmIndex: number, tickCount: number): void {
    const timer = this.timersByKey.get(alarmIndex);
    if (timer !== undefined) this.queue?.remove(timer);
    if (tickCount > 0) this.startTimer(alarmIndex, tickCount, undefined);
    else this.timersByKey.delete(alarmIndex);
  }

  copyAlarms(source: InstanceTimers): void {
    for (let index = 0; index < ALARM_COUNT; index++) this.setAlarm(index, source.getAlarm(index));
  }

  scheduleCall(tickCount: number, call: ScheduledCall): void {
    this.startTimer(this.nextCallKey++, tickCount, call);
  }

  listCapturedValues(): ScheduledCall['capturedValues'] {
    return [...this.timersByKey.values()].flatMap(({ call }) => call?.capturedValues ?? []);
  }

  /** Begins running a due `timer`. Returns false if it was cancelled, replaced or suspended. */
  beginFiring(timer: Timer): boolean {
    if (this.queue === undefined || this.timersByKey.get(timer.key) !== timer) return false;
    // It is queued again if an earlier event of this phase called `setQueue`.
    this.queue.remove(timer);
    this.timersByKey.delete(timer.key);
    this.firingKey = timer.key;
    return true;
  }

  endFiring(): void {
    this.firingKey = undefined;
  }

  /** Moves the timers to `queue`, or suspends them, keeping the time that remains. */
  setQueue(queue: TimerQueue | undefined): void {
    const previousQueue = this.queue;
    const previousTick = this.getCurrentTick();
    this.queue = queue;
    this.timersByKey.forEach((timer) => {
      previousQueue?.remove(timer);
      timer.dueTick = this.getDueTick(timer.dueTick - previousTick);
      queue?.add(timer);
    });
  }

  private getCurrentTick(): number {
    return this.queue === undefined ? 0 : this.queue.currentTick;
  }

  private getDueTick(tickCount: number): number {
    return this.getCurrentTick() + (tickCount < 1 ? 1 : Math.round(tickCount));
  }

  private startTimer(key: number, tickCount: number, call: Timer['call']): void {
    const timer = { instance: this.instance, key, call, dueTick: this.getDueTick(tickCount) };
    this.timersByKey.set(key, timer);
    this.queue?.add(timer);
  }
}
