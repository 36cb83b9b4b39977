// The functions that generated code calls. Those that take a `siteId` report their errors there.

import {
  LIMIT_CHECK_INTERVAL,
  LONG_STRING_LENGTH,
  MAX_ARGUMENT_COUNT,
  MAX_CALL_DEPTH,
  type SupportFunctionName,
} from '@spritefold/script';

import type { Game } from '../Game';
import { FIRST_INSTANCE_ID, NO_INSTANCE } from '../handles';
import type { Instance } from '../instances/Instance';
import { createArray, createIndexError, storeElement } from './arrays';
import { GameError } from './GameError';
import { createHandleError } from './HandleTable';
import * as numbers from './numbers';
import { checkStringLength, formatValue } from './strings';
import { compareValues, createTypeError, type ScriptValueType, type ScriptValue } from './values';
import { createCallDepthError } from './Watchdog';
import { wrapError } from './wrapError';

/** A variable's content, which is undefined while it is unset. */
type VariableContent = ScriptValue | undefined;

function locateError(siteId: number, error: unknown): GameError {
  const gameError = wrapError(error);
  gameError.siteIds.push(siteId);
  return gameError;
}

function runAtSite(siteId: number, check: () => void): void {
  try {
    check();
  } catch (error) {
    throw locateError(siteId, error);
  }
}

function rejectValue(
  siteId: number,
  value: VariableContent,
  type: ScriptValueType,
  name?: string,
): never {
  if (value !== undefined) throw locateError(siteId, createTypeError(value, type));
  throw locateError(siteId, new GameError('unsetVariable', `variable ${name} is unset`, { name }));
}

function rejectAddend(siteId: number, value: VariableContent, name?: string): never {
  if (typeof value !== 'string') rejectValue(siteId, value, 'number', name);
  throw locateError(siteId, new GameError('textPlusNumber', 'operands are a string and a number'));
}

function rejectDivisor(siteId: number): never {
  throw locateError(siteId, new GameError('divisionByZero', 'divisor is 0'));
}

function rejectOverflow(siteId: number): never {
  throw locateError(siteId, numbers.createOverflowError());
}

function rejectScript(siteId: number, handle: number): never {
  throw locateError(siteId, createHandleError('script', handle));
}

function rejectInstance(siteId: number, handle: number, name?: string): never {
  const message = `handle ${handle} selects no instance`;
  throw locateError(siteId, new GameError('noSuchInstance', message, { name }));
}

/** Generated code compares two numbers itself. */
function compareStrings(siteId: number, left: ScriptValue, right: ScriptValue): number {
  if (typeof left === 'string' && typeof right === 'string') return compareValues(left, right);
  return rejectValue(siteId, typeof left === 'number' ? right : left, 'number');
}

function findElement(array: VariableContent, index: number): VariableContent {
  return typeof array === 'object' ? (array[index] ?? array[Math.trunc(index)]) : undefined;
}

function getElement(siteId: number, array: ScriptValue[], index: number): ScriptValue {
  const element = findElement(array, index);
  if (element === undefined) throw locateError(siteId, createIndexError(index, array.length));
  return element;
}

function checkIndex(siteId: number, index: number, length: number): number {
  if (index >= 0 && index < length) return Math.trunc(index);
  throw locateError(siteId, createIndexError(index, length));
}

function collectArguments(
  callArguments: ArrayLike<ScriptValue>,
  firstIndex: number,
): ScriptValue[] {
  const values: ScriptValue[] = [];
  const endIndex = Math.max(callArguments.length, firstIndex + MAX_ARGUMENT_COUNT);
  for (let index = firstIndex; index < endIndex; index++) values.push(callArguments[index] ?? 0);
  return values;
}

export function createSupport(game: Game): Record<SupportFunctionName, CallableFunction> {
  const { memory, watchdog } = game.script;

  function recordString(siteId: number, text: string): string {
    runAtSite(siteId, () => {
      checkStringLength(text.length);
      watchdog.recordWork(text.length);
      memory.recordString(text);
    });
    return text;
  }

  /** Tuned for `player.x` and `target.x`: on Hermes, a call takes longer than the lookup. */
  function getInstance(siteId: number, handle: number, name?: string): Instance {
    const { instances } = game.room;
    const instance =
      handle < FIRST_INSTANCE_ID
        ? instances.listsByObject[handle]?.first
        : instances.instancesById.get(handle);
    return instance || game.findInstance(handle) || rejectInstance(siteId, handle, name);
  }

  return {
    ...numbers,
    truncate: Math.trunc,
    rejectValue,
    rejectAddend,
    rejectDivisor,
    rejectOverflow,
    rejectScript,
    locateError,
    recordString,
    compareStrings,
    formatValue,
    getElement,
    findElement,
    checkIndex,
    collectArguments,
    getInstance,

    /** Takes the operands of a sum whose types are unknown, unless both are numbers. */
    joinStrings(siteId: number, left: ScriptValue, right: ScriptValue): string {
      if (typeof left !== 'string' || typeof right !== 'string') {
        rejectAddend(siteId, [left, right].find(Array.isArray) ?? '');
      }
      const text = left + right;
      return text.length < LONG_STRING_LENGTH ? text : recordString(siteId, text);
    },

    /** Returns the count until the next check. */
    checkLimits(siteId: number, callDepth: number): number {
      if (callDepth > MAX_CALL_DEPTH) throw locateError(siteId, createCallDepthError());
      runAtSite(siteId, () => watchdog.checkTimeout());
      return LIMIT_CHECK_INTERVAL;
    },

    reserveArray(array: ScriptValue[]): ScriptValue[] {
      memory.reserveContainer(array.length);
      array.forEach((element) => memory.reserveValue(element));
      return array;
    },

    /** Returns the array, which is new if `content` is not one. */
    setElement(content: VariableContent, index: number, value: ScriptValue): ScriptValue[] {
      const array = typeof content === 'object' ? content : createArray(memory, 0);
      // Only growth and strings count toward the memory limit, so the usual case saves a call.
      if (typeof value !== 'string' && array[index] !== undefined) array[index] = value;
      else storeElement(memory, array, index, value);
      return array;
    },

    /** Returns the instances that an assignment sets. An object may have none, but an id may not. */
    listOwners(siteId: number, handle: number, name?: string): Instance[] {
      const isId = handle >= FIRST_INSTANCE_ID || handle === NO_INSTANCE;
      if (isId || game.room.instances.listsByObject[handle]?.count === 1) {
        return [getInstance(siteId, handle, name)];
      }
      const instances = game.room.instances.listActive(handle);
      runAtSite(siteId, () => watchdog.recordWork(instances.length));
      return instances;
    },
  };
}
