import { formatArithmeticOperand } from '../code/expressions';
import type { CodeContext, SummaryContext } from '../definition';
import { defineChoice } from './parameterFactories';

export const COMPARISON_PARAMETER = defineChoice('Is', [
  { value: 'equal', label: 'Equal to', code: '==' },
  { value: 'greater', label: 'Above', code: '>' },
  { value: 'less', label: 'Below', code: '<' },
  { value: 'greaterOrEqual', label: 'At least', code: '>=' },
  { value: 'lessOrEqual', label: 'At most', code: '<=' },
]);

/** With Not on, these replace "is not at least" and "is not at most". */
const NEGATED_PHRASES = new Map([
  ['greaterOrEqual', 'is below'],
  ['lessOrEqual', 'is above'],
]);

/** Returns the template of "If `subject` is above [value]". */
export function summarizeComparison(
  subject: string,
  { values, is }: SummaryContext<'comparison' | 'not'> & { is: string },
): string {
  const option = COMPARISON_PARAMETER.options.find(({ value }) => value === values.comparison);
  const negatedPhrase = values.not && NEGATED_PHRASES.get(String(values.comparison));
  const phrase = negatedPhrase || `${is} ${option?.label.toLowerCase()}`;
  return `If ${subject} ${phrase} {value}`;
}

export function formatComparison(
  leftOperand: string,
  { args }: CodeContext<'comparison' | 'value'>,
): string {
  return `${leftOperand} ${args.comparison} ${formatArithmeticOperand(args.value)}`;
}
