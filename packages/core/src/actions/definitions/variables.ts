import { formatAssignment } from '../code/expressions';
import { COMPARISON_PARAMETER, formatComparison, summarizeComparison } from './comparison';
import { defineAction, defineCondition } from './defineAction';
import { summarizeAssignment } from './defineSetter';
import { defineExpression, defineVariable } from './parameterFactories';

export const VARIABLE_ACTIONS = [
  defineAction({
    type: 'setVariable',
    label: 'Set variable',
    icon: 'variable',
    description: 'Remember a value, or add to it.',
    keywords: ['assign', 'change', 'count', 'store'],
    parameters: { variable: defineVariable(), value: defineExpression('Value', 1) },
    supportsAppliesTo: true,
    relativeDescription: 'Add to the current value',
    summary: (context) => summarizeAssignment('{variable}', context),
    generateCode: ({ args, isRelative }) => formatAssignment(args.variable, args.value, isRelative),
  }),
  defineCondition({
    type: 'testVariable',
    label: 'If variable',
    icon: 'help-rhombus-outline',
    description: 'Run actions depending on the value of a variable.',
    keywords: ['condition', 'compare', 'equal', 'check', 'falling', 'stomp'],
    parameters: {
      variable: defineVariable(),
      comparison: COMPARISON_PARAMETER,
      value: defineExpression('Value', 0),
    },
    supportsAppliesTo: true,
    summary: (context) =>
      summarizeComparison(context.appliesToSelf ? '{variable}' : '{variable} of {target}', context),
    generateExpression: (context) => {
      const { args, values, target, formatCall } = context;
      if (target === 'self' || args.variable.startsWith('global.')) {
        return formatComparison(args.variable, context);
      }
      const comparison = formatComparison(`${target}.${values.variable}`, context);
      if (target === 'other') return comparison;
      return `${formatCall('instance_exists', target)} && ${comparison}`;
    },
  }),
];
