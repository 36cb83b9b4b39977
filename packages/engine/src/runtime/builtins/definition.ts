import type {
  CallContext,
  ConstantSignature,
  FunctionSignature,
  NumericType,
  Parameter,
  ValueType,
  VariableSignature,
} from '@spritefold/script';

import type { Game } from '../Game';
import type { Instance } from '../instances/Instance';
import type { ScriptValue } from '../script/values';

interface Documentation {
  /** One or two sentences for creators. */
  readonly description: string;
  /**
   * Script text that a test runs in the Draw event of `player`, in a game that has the sprite
   * `hero`, the sounds `jump` and `theme`, the background `sky`, the objects `player`, `enemy`,
   * `coin`, `bullet` and `wall` with an instance each, the rooms `level1` and `level2`, and the
   * script `add_points`. The room is 3D if the text contains `d3d_`. A line of the form
   * `name = …; // 42` or `// "text"` also asserts the variable's value.
   */
  readonly example: string;
  /** The name that lists show instead of this one. */
  readonly aliasOf?: string;
}

export interface BuiltinFunction extends FunctionSignature, Documentation {
  /**
   * Generated code checks the count and types of the arguments before it calls this. Only
   * `script_execute` has none, because it compiles to a call of the script itself.
   */
  readonly call?: (...values: never[]) => unknown;
}

export interface BuiltinVariable extends VariableSignature, Documentation {
  readonly get?: (game: Game, self: Instance, index: number) => unknown;
  readonly set?: (game: Game, self: Instance, value: never, index: number) => void;
}

export interface BuiltinConstant extends ConstantSignature, Omit<Documentation, 'example'> {}

export type Builtin = BuiltinFunction | BuiltinVariable | BuiltinConstant;

/** A section of the function list and of the reference page. */
export interface BuiltinFamily {
  readonly title: string;
  readonly builtins: readonly Builtin[];
}

interface ImplementationTypes extends Record<NumericType, number> {
  boolean: boolean;
  string: string;
  text: string;
  array: ScriptValue[];
  any: ScriptValue;
  void: unknown;
}

/** Maps a list of parameters to the argument types of their implementation. */
type ArgumentsOf<Parameters> = Parameters extends readonly [
  infer First extends Parameter,
  ...infer Rest,
]
  ? First extends { isRest: true }
    ? ImplementationTypes[First['type']][]
    : [
        (
          | ImplementationTypes[First['type']]
          | (First extends { isOptional: true } ? undefined : never)
        ),
        ...ArgumentsOf<Rest>,
      ]
  : [];

function createFunctionDefiner<Context extends unknown[]>(context: CallContext) {
  return <const Parameters extends readonly Parameter[], Returns extends ValueType | 'void'>(
    definition: Documentation & {
      name: string;
      parameters: Parameters;
      returns: Returns;
      usedKeys?: readonly number[];
      call: NoInfer<
        (...values: [...Context, ...ArgumentsOf<Parameters>]) => ImplementationTypes[Returns]
      >;
    },
  ) => ({ kind: 'function', context, ...definition }) as unknown as BuiltinFunction;
}

/** Defines a function implemented as `call(...arguments)`. */
export const definePureFunction = createFunctionDefiner<[]>('none');

/** Defines a function implemented as `call(game, self, ...arguments)`. Numbers are finite. */
export const defineFunction = createFunctionDefiner<[game: Game, self: Instance]>('instance');

/** Defines a function implemented as `call(game, self, other, ...arguments)`. */
export const defineEventFunction =
  createFunctionDefiner<[game: Game, self: Instance, other: Instance]>('event');

/** Returns a required `number` parameter for each of `names`. */
export function declareNumbers<const Names extends readonly string[]>(...names: Names) {
  return names.map((name) => ({ name, type: 'number' })) as {
    [Index in keyof Names]: { name: Names[Index]; type: 'number' };
  };
}

interface VariableDefinition<Type extends ValueType> extends Documentation {
  name: string;
  type: Type;
  scope: VariableSignature['scope'];
  field?: keyof Instance;
  write?: 'direct' | 'tracked';
  length?: number;
  get?: (game: Game, self: Instance, index: number) => ImplementationTypes[Type];
  set?: (game: Game, self: Instance, value: ImplementationTypes[Type], index: number) => void;
}

/**
 * Defines a variable that is read through `field` or `get`, and written through `write` or `set`;
 * with neither it is read-only. A written number is finite, and `index` is within `length`.
 */
export function defineVariable<Type extends ValueType>(
  definition: VariableDefinition<Type>,
): BuiltinVariable {
  return { kind: 'variable', ...definition, write: definition.set ? 'setter' : definition.write };
}

export function defineConstant(definition: Omit<BuiltinConstant, 'kind'>): BuiltinConstant {
  return { kind: 'constant', ...definition };
}

/** Defines another name for `original`. Code can use it, but lists of built-ins leave it out. */
export function defineAlias<Original extends Builtin>(name: string, original: Original): Original {
  return { ...original, name, aliasOf: original.name };
}
