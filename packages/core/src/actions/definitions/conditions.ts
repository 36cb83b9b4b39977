import { defineCondition } from './defineAction';
import { defineExpression } from './parameterFactories';

export const CONDITION_ACTIONS = [
  defineCondition({
    type: 'testExpression',
    label: 'If expression',
    icon: 'function-variant',
    description: 'Run actions when an expression is true.',
    keywords: ['condition', 'check', 'formula'],
    parameters: { expression: defineExpression('Expression', 'x > 100') },
    summary: ({ is }) => `If {expression} ${is} true`,
    generateExpression: ({ args }) => args.expression,
  }),
];
