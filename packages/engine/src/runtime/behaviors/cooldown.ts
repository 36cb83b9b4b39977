import type { Instance } from '../instances/Instance';
import { createStateGetter, getElapsedSeconds } from './instanceState';

/** Absorbs the rounding error in a sum of tick durations. */
const TOLERANCE_SECONDS = 1e-6;

const getExpirySecondsByName = createStateGetter(() => new Map<string, number>());

/** Starts the cooldown `name` of `instance` unless it is running. Returns whether it started. */
export function startCooldown(instance: Instance, name: string, seconds: number): boolean {
  const expirySecondsByName = getExpirySecondsByName(instance);
  const elapsedSeconds = getElapsedSeconds(instance);
  if (elapsedSeconds < (expirySecondsByName.get(name) ?? 0)) return false;
  expirySecondsByName.set(name, elapsedSeconds + seconds - TOLERANCE_SECONDS);
  return true;
}
