import type { Action } from '@spritefold/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

interface ActionClipboardState {
  actions: readonly Action[];
}

/** The actions that were copied last. They can be pasted into any object of any project. */
export type ActionClipboardStore = StoreApi<ActionClipboardState>;

export function createActionClipboardStore(): ActionClipboardStore {
  return createStore<ActionClipboardState>(() => ({ actions: [] }));
}
