/** A literal value: a string is text, never an expression. */
export type VariableValue = number | string;

export interface VariableDeclaration {
  name: string;
  initialValue: VariableValue;
}
