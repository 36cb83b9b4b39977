/** Returns `expression`, in parentheses unless it binds tighter than any binary operator. */
export function formatOperand(expression: string): string {
  return /^-?[\w.]+(\([^()]*\))?$/.test(expression) ? expression : `(${expression})`;
}
