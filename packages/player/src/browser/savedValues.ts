import type { SavedValueStore } from '@spritefold/engine/runtime';

type SavedValues = Map<string, number | string>;

function readValues(storageKey: string): SavedValues {
  try {
    return new Map(JSON.parse(localStorage.getItem(storageKey) ?? '[]'));
  } catch (error) {
    console.warn('Reading the saved values failed', error);
    return new Map();
  }
}

/**
 * Keeps a game's saved values in local storage, under its title: hosts give each upload a new path.
 * Where the browser refuses storage, as in some embedded frames, they last until the page closes.
 */
export function createSavedValueStore(gameTitle: string): SavedValueStore {
  const storageKey = `saved-values:${gameTitle}`;
  const values = readValues(storageKey);
  return {
    get size() {
      return values.size;
    },
    get: (name) => values.get(name),
    set(name, value) {
      if (values.get(name) === value) return;
      values.set(name, value);
      try {
        localStorage.setItem(storageKey, JSON.stringify([...values]));
      } catch (error) {
        console.warn('Writing the saved values failed', error);
      }
    },
  };
}
