import type { Game } from '../../Game';
import type { Instance } from '../../instances/Instance';
import { createLimitError, MAX_SAVED_STRING_LENGTH, MAX_SAVED_VALUE_COUNT } from '../../limits';
import { createTypeError, type ScriptValue } from '../../script/values';
import { type Builtin, defineFunction } from '../definition';

const NAME = { name: 'name', type: 'string' } as const;
const INI_ENTRY = [
  { name: 'section', type: 'text' },
  { name: 'key', type: 'text' },
] as const;

function saveValue({ host }: Game, _self: Instance, name: string, value: ScriptValue): void {
  if (Array.isArray(value)) throw createTypeError(value, 'number');
  if (Math.max(name.length, String(value).length) > MAX_SAVED_STRING_LENGTH) {
    throw createLimitError('stringTooLong', MAX_SAVED_STRING_LENGTH);
  }
  const savedValue = host.savedValues.get(name);
  if (savedValue === undefined && host.savedValues.size >= MAX_SAVED_VALUE_COUNT) {
    throw createLimitError('tooManySavedValues', MAX_SAVED_VALUE_COUNT);
  }
  if (value !== savedValue) host.savedValues.set(name, value);
}

/** The INI files of classic GML are groups of saved values. */
function getIniValueName({ script }: Game, section: string, key: string): string {
  return JSON.stringify([script.iniFileName, section, key]);
}

/** Returns the example of an INI function, which needs an open file. */
function wrapIniExample(statements: string): string {
  return `ini_open("save.ini");\n${statements}\nini_close();`;
}

export const SAVED_VALUE_BUILTINS: readonly Builtin[] = [
  defineFunction({
    name: 'save_value',
    parameters: [NAME, { name: 'value', type: 'any' }],
    returns: 'void',
    call: saveValue,
    description: 'Keeps a number or text under a name, also after the game is closed.',
    example: 'save_value("best", max(score, load_value("best", 0)));',
  }),
  defineFunction({
    name: 'load_value',
    parameters: [NAME, { name: 'default', type: 'any', isOptional: true }],
    returns: 'any',
    call: (game, _self, name, defaultValue) => game.host.savedValues.get(name) ?? defaultValue ?? 0,
    description: 'Returns what save_value kept under a name, or else the default, or else 0.',
    example: 'level = load_value("level", 1); // 1',
  }),
  defineFunction({
    name: 'ini_open',
    parameters: [NAME],
    returns: 'void',
    call: (game, _self, name) => (game.script.iniFileName = name),
    description:
      'Chooses the group of saved values that the other ini functions use. No file is made.',
    example: wrapIniExample('ini_write_real("scores", "best", score);'),
  }),
  defineFunction({
    name: 'ini_close',
    parameters: [],
    returns: 'void',
    call: (game) => (game.script.iniFileName = ''),
    description: 'Leaves the group that ini_open chose.',
    example: wrapIniExample('best = ini_read_real("scores", "best", 0);'),
  }),
  defineFunction({
    name: 'ini_write_real',
    parameters: [...INI_ENTRY, { name: 'value', type: 'number' }],
    returns: 'void',
    call: (game, self, section, key, value) =>
      saveValue(game, self, getIniValueName(game, section, key), value),
    description: 'Keeps a number, also after the game is closed.',
    example: wrapIniExample(
      'ini_write_real("game", "level", 3);\nlevel = ini_read_real("game", "level", 1); // 3',
    ),
  }),
  defineFunction({
    name: 'ini_write_string',
    parameters: [...INI_ENTRY, { name: 'value', type: 'text' }],
    returns: 'void',
    call: (game, self, section, key, value) =>
      saveValue(game, self, getIniValueName(game, section, key), value),
    description: 'Keeps a text, also after the game is closed.',
    example: wrapIniExample(
      'ini_write_string("game", "name", "Fox");\nname = ini_read_string("game", "name", ""); // "Fox"',
    ),
  }),
  defineFunction({
    name: 'ini_read_real',
    parameters: [...INI_ENTRY, { name: 'default', type: 'number' }],
    returns: 'number',
    call(game, _self, section, key, defaultValue) {
      const value = Number(game.host.savedValues.get(getIniValueName(game, section, key)));
      return Number.isFinite(value) ? value : defaultValue;
    },
    description: 'Returns the number that was kept, or else the default.',
    example: wrapIniExample('level = ini_read_real("game", "level", 1); // 1'),
  }),
  defineFunction({
    name: 'ini_read_string',
    parameters: [...INI_ENTRY, { name: 'default', type: 'text' }],
    returns: 'string',
    call: (game, _self, section, key, defaultValue) =>
      String(game.host.savedValues.get(getIniValueName(game, section, key)) ?? defaultValue),
    description: 'Returns the text that was kept, or else the default.',
    example: wrapIniExample('name = ini_read_string("game", "name", "Player"); // "Player"'),
  }),
  defineFunction({
    name: 'ini_key_exists',
    parameters: INI_ENTRY,
    returns: 'boolean',
    call: (game, _self, section, key) =>
      game.host.savedValues.get(getIniValueName(game, section, key)) !== undefined,
    description: 'Whether a number or text was kept under a section and key.',
    example: wrapIniExample('has_played = ini_key_exists("game", "level"); // 0'),
  }),
];
