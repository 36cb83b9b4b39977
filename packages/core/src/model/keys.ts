const NAMED_KEY_CODES: [string, number][] = [
  ['left', 37],
  ['right', 39],
  ['up', 38],
  ['down', 40],
  ['space', 32],
  ['enter', 13],
  ['shift', 16],
  ['control', 17],
  ['escape', 27],
];

const CHARACTER_KEY_CODES = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789'].map(
  (character): [string, number] => [character, character.charCodeAt(0)],
);

/** Maps the key names that events and actions store to the key codes that scripts use. */
export const KEY_CODES: ReadonlyMap<string, number> = new Map([
  ...NAMED_KEY_CODES,
  ...CHARACTER_KEY_CODES,
]);
