import { defineAction } from './defineAction';
import { defineExpression, defineResource } from './parameterFactories';

const ARGUMENT_HELP = 'Leave empty if the script does not need it.';

export const CODE_ACTIONS = [
  defineAction({
    type: 'runCode',
    label: 'Code',
    icon: 'code-braces',
    description: 'Run a piece of code.',
    keywords: ['script', 'program', 'execute'],
    parameters: { code: { kind: 'code', label: 'Code', defaultValue: '' } },
    supportsAppliesTo: true,
    summary: 'Code {code}',
    generateCode: ({ args }) => args.code,
  }),
  defineAction({
    type: 'runScript',
    label: 'Run script',
    icon: 'script-text-play-outline',
    description: 'Run one of the scripts of this project.',
    keywords: ['call', 'function', 'execute'],
    parameters: {
      script: defineResource('Script', 'scripts'),
      argument0: defineExpression('argument0', '', ARGUMENT_HELP),
      argument1: defineExpression('argument1', '', ARGUMENT_HELP),
      argument2: defineExpression('argument2', '', ARGUMENT_HELP),
    },
    supportsAppliesTo: true,
    summary: 'Run {script}',
    generateCode: ({ args }) => {
      const scriptArguments = [args.argument0, args.argument1, args.argument2];
      const argumentCount = scriptArguments.findLastIndex(Boolean) + 1;
      const passedArguments = scriptArguments.slice(0, argumentCount).map((code) => code || '0');
      return `${args.script}(${passedArguments.join(', ')});`;
    },
  }),
];
