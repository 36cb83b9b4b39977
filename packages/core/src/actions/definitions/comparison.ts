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

/** Returns the template of "If `subject` is above [value]". */
export function summarizeComparison(
  subject: string,
  { values, is }: SummaryContext<'comparison'> & { is: string },
): string {
  const option = COMPARISON_PARAMETER.options.find(({ value }) => value === values.comparison);
  return `If ${subject} ${is} ${option?.label.toLowerCase()} {value}`;
}

export function formatComparison(
  leftOperand: string,
  { args }: CodeContext<'comparison' | 'value'>,
): string {
  return `${leftOperand} ${args.comparison} ${formatArithmeticOperand(args.value)}`;
}
