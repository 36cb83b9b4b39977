/** Maps each resource qualifier (`sprites.player`) to the type of its handles. */
export const RESOURCE_VALUE_TYPES = {
  sprites: 'sprite',
  sounds: 'sound',
  backgrounds: 'background',
  objects: 'object',
  rooms: 'room',
  scripts: 'script',
} as const;

export type ResourceQualifier = keyof typeof RESOURCE_VALUE_TYPES;

export const RESOURCE_QUALIFIERS = Object.keys(RESOURCE_VALUE_TYPES) as ResourceQualifier[];

/**
 * Types whose values are numbers. A resource type decides which resource a bare name means, and
 * `object` also takes an instance id, `all` and `noone`. A constant `key` appears on the pad.
 */
export type NumericType =
  'number' | 'color' | 'key' | (typeof RESOURCE_VALUE_TYPES)[ResourceQualifier];

/**
 * A `boolean` is a number in scripts and a JavaScript boolean in implementations. A `text`
 * parameter takes any value and converts it as `string()` does.
 */
export type ValueType = NumericType | 'boolean' | 'string' | 'text' | 'array' | 'any';

export interface Parameter {
  readonly name: string;
  readonly type: ValueType;
  /** An omitted argument reaches the implementation as `undefined`. */
  readonly isOptional?: boolean;
  /** Takes zero or more arguments. Only the last parameter may set it. */
  readonly isRest?: boolean;
  /** For a `key` parameter: what the key does, in a player's word. The pad's button shows it. */
  readonly keyRole?: string;
}

/** The leading arguments of an implementation: none, `game, self`, or `game, self, other`. */
export type CallContext = 'none' | 'instance' | 'event';

export interface FunctionSignature {
  readonly kind: 'function';
  readonly name: string;
  readonly parameters: readonly Parameter[];
  /** A call of a `void` function evaluates to 0. */
  readonly returns: ValueType | 'void';
  readonly context: CallContext;
  /** Key codes that the function reads without taking them as arguments. */
  readonly usedKeys?: readonly number[];
}

export interface VariableSignature {
  readonly kind: 'variable';
  readonly name: string;
  readonly type: ValueType;
  readonly scope: 'instance' | 'game';
  /** The `Instance` property that generated code reads directly, instead of calling `get`. */
  readonly field?: string;
  /**
   * `direct` stores into `field`. `tracked` does so too, then calls `markChanged()` unless
   * `isChanged` is set. `setter` calls `set`. A variable without `write` is read-only.
   */
  readonly write?: 'direct' | 'tracked' | 'setter';
  /** The element count of an indexed variable such as `alarm`. Its bare name means index 0. */
  readonly length?: number;
}

export interface ConstantSignature {
  readonly kind: 'constant';
  readonly name: string;
  readonly value: number;
  readonly type?: NumericType;
}

export type BuiltinSignature = FunctionSignature | VariableSignature | ConstantSignature;

/** Every built-in, by name. */
export type BuiltinSignatures = ReadonlyMap<string, BuiltinSignature>;

/** Returns the parameter that receives the argument at `index`; undefined if there is none. */
export function getParameter(
  { parameters }: Pick<FunctionSignature, 'parameters'>,
  index: number,
): Parameter | undefined {
  return parameters[index] ?? parameters.find((parameter) => parameter.isRest);
}
