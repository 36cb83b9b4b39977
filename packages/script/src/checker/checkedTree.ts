// The syntax tree with every name resolved. The code generator reads nothing else.

import type { BinaryOperator, UnaryOperator } from '../parser/syntaxTree';
import type { FunctionSignature, VariableSignature } from '../signatures';

/** A range of one of the sources that are compiled together. */
export type Site = [sourceId: number, start: number, end: number];

export type StaticType = 'number' | 'string' | 'array' | 'unknown';

/** The type of a variable, or of a script's argument or result. */
export interface TypeVariable {
  /** Undefined until `inferTypes` finds a value that it can have. */
  type?: StaticType;
}

export interface LocalVariable extends TypeVariable {
  /** Unique within a function. */
  index: number;
}

/**
 * The instance whose variable is meant. An expression gives its id or its object. Only the
 * generator creates a `generatedInstance`, for an instance that it has already looked up.
 */
export type Owner =
  'self' | 'other' | CheckedExpression | { kind: 'generatedInstance'; code: string };

export type CheckedExpression = { site: Site } &
  // Only a resource has a `name`.
  (
    | { kind: 'constant'; value: number | string; name?: string }
    | { kind: 'array'; elements: CheckedExpression[] }
    | { kind: 'instanceId'; owner: 'self' | 'other' }
    | { kind: 'local'; name: string; variable: LocalVariable; isAssigned: boolean }
    | { kind: 'argument'; index: number; variable: TypeVariable }
    | { kind: 'argumentArray' }
    | { kind: 'argumentCount' }
    | { kind: 'globalVariable'; name: string; variable: TypeVariable }
    | { kind: 'instanceVariable'; name: string; variable: TypeVariable; owner: Owner }
    | {
        kind: 'builtinVariable';
        signature: VariableSignature;
        owner: Owner;
        index?: CheckedExpression;
      }
    | { kind: 'element'; array: CheckedExpression; index: CheckedExpression }
    | {
        kind: 'builtinCall';
        signature: FunctionSignature;
        arguments: CheckedExpression[];
        /** Makes an accessor such as `list[| 0]` assignable: takes `arguments`, then the value. */
        setter?: FunctionSignature;
      }
    | { kind: 'scriptCall'; handle: number; arguments: CheckedExpression[]; result: TypeVariable }
    // `script_execute`, whose `script` gives the handle.
    | { kind: 'indirectCall'; script: CheckedExpression; arguments: CheckedExpression[] }
    | { kind: 'unary'; operator: UnaryOperator; operand: CheckedExpression }
    | {
        kind: 'binary';
        operator: BinaryOperator;
        left: CheckedExpression;
        right: CheckedExpression;
      }
    | {
        kind: 'conditional';
        condition: CheckedExpression;
        whenTrue: CheckedExpression;
        whenFalse: CheckedExpression;
      }
    | { kind: 'update'; operator: '+' | '-'; isPrefix: boolean; target: CheckedExpression }
    // Only the generator creates this, for a value whose JavaScript it already has.
    | { kind: 'generated'; code: string; type: StaticType }
  );

export type CheckedExpressionOf<Kind extends CheckedExpression['kind']> = Extract<
  CheckedExpression,
  { kind: Kind }
>;

export interface CheckedAssignment {
  target: CheckedExpression;
  operator?: BinaryOperator;
  value: CheckedExpression;
}

export type CheckedStatement = { site: Site } & (
  | ({ kind: 'assignment' } & CheckedAssignment)
  | { kind: 'call'; call: CheckedExpression }
  | {
      kind: 'if';
      condition: CheckedExpression;
      body: CheckedStatement[];
      elseBody: CheckedStatement[];
    }
  | {
      kind: 'while';
      condition: CheckedExpression;
      body: CheckedStatement[];
      /** The last part of a `for` header. */
      update: CheckedStatement[];
    }
  | { kind: 'doUntil'; condition: CheckedExpression; body: CheckedStatement[] }
  | { kind: 'repeat'; subject: CheckedExpression; body: CheckedStatement[] }
  | { kind: 'with'; subject: CheckedExpression; body: CheckedStatement[] }
  | { kind: 'after'; subject: CheckedExpression; body: CheckedStatement[] }
  | {
      kind: 'switch';
      subject: CheckedExpression;
      cases: { label?: CheckedExpression; body: CheckedStatement[] }[];
    }
  | { kind: 'break' | 'continue' }
  | { kind: 'return'; value?: CheckedExpression }
);

export type CheckedStatementOf<Kind extends CheckedStatement['kind']> = Extract<
  CheckedStatement,
  { kind: Kind }
>;

/** A script or an event handler. */
export interface CheckedFunction {
  body: CheckedStatement[];
  /** One more than the highest N of the `argumentN` that it uses. */
  parameterCount: number;
  /** True if it uses `argument[i]` with a computed index. */
  isVariadic: boolean;
}
