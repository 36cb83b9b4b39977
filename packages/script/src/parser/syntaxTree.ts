import type { SourceRange } from '../problem';

type ArithmeticOperator = '+' | '-' | '*' | '/' | 'div' | '%';
type BitwiseOperator = '&' | '|' | '^' | '<<' | '>>';
type ComparisonOperator = '==' | '!=' | '<' | '<=' | '>' | '>=';
type LogicalOperator = '&&' | '||' | '^^';
export type BinaryOperator =
  ArithmeticOperator | BitwiseOperator | ComparisonOperator | LogicalOperator;
export type UnaryOperator = '-' | '+' | '!' | '~';

/** What square brackets index: `[` and `[@` an array, `[|` a list, `[?` a map, `[#` a grid. */
export type Collection = 'array' | 'list' | 'map' | 'grid';

export interface Identifier extends SourceRange {
  name: string;
}

export type Expression = SourceRange &
  (
    | { kind: 'literal'; value: number | string }
    | { kind: 'array'; elements: Expression[] }
    | { kind: 'name'; name: string }
    | { kind: 'member'; owner: Expression; member: Identifier }
    | { kind: 'index'; owner: Expression; collection: Collection; indices: Expression[] }
    | { kind: 'call'; qualifier?: string; callee: Identifier; arguments: Expression[] }
    | { kind: 'unary'; operator: UnaryOperator; operand: Expression }
    | { kind: 'binary'; operator: BinaryOperator; left: Expression; right: Expression }
    | { kind: 'conditional'; condition: Expression; whenTrue: Expression; whenFalse: Expression }
    | { kind: 'update'; operator: '+' | '-'; isPrefix: boolean; target: Expression }
  );

export type ExpressionOf<Kind extends Expression['kind']> = Extract<Expression, { kind: Kind }>;

/** A name with an optional value: a local variable, a parameter or an enum member. */
export interface Declarator extends Identifier {
  value?: Expression;
}

export interface SwitchCase {
  /** Undefined for `default`. */
  label?: Expression;
  body: Statement[];
}

/** The range of a statement that has a body covers only its header. */
export type Statement = SourceRange &
  (
    | { kind: 'block'; body: Statement[] }
    | { kind: 'var'; declarators: Declarator[] }
    | { kind: 'assignment'; target: Expression; operator?: BinaryOperator; value: Expression }
    | { kind: 'call'; call: Expression }
    | { kind: 'if'; condition: Expression; body: Statement[]; elseBody: Statement[] }
    | { kind: 'while' | 'doUntil'; condition: Expression; body: Statement[] }
    | {
        kind: 'for';
        initializer: Statement[];
        condition?: Expression;
        update: Statement[];
        body: Statement[];
      }
    | { kind: 'repeat' | 'with' | 'after'; subject: Expression; body: Statement[] }
    | { kind: 'switch'; subject: Expression; cases: SwitchCase[] }
    | { kind: 'break' | 'continue' }
    | { kind: 'return'; value?: Expression }
    // The parser never produces a fragment. It joins separately parsed sources into one tree:
    // its body has its own local variables, and ranges that refer to source `sourceId`.
    | { kind: 'fragment'; sourceId: number; body: Statement[] }
  );

export type StatementOf<Kind extends Statement['kind']> = Statement & { kind: Kind };

/** A declaration that the whole project can use, wherever it is written. */
export type Declaration = Identifier &
  (
    | { kind: 'globalvar' }
    | { kind: 'enum'; members: Declarator[] }
    | { kind: 'macro'; value: Expression }
    // `define` is the section after a `#define name` line.
    | { kind: 'function' | 'define'; parameters: Declarator[]; body: Statement[] }
  );

export interface Program {
  body: Statement[];
  declarations: Declaration[];
}
