import type { FormatCall } from '../definition';
import { COMPARISON_PARAMETER, formatComparison, summarizeComparison } from './comparison';
import { defineAction, defineCondition, type UngroupedDefinition } from './defineAction';
import { defineSetter } from './defineSetter';
import { defineExpression, defineNumber, defineText, defineVariable } from './parameterFactories';

const BEST_SCORE_NAME = '"best_score"';

const SAVED_NAME_PARAMETER = defineText('Name', 'progress', {
  isLookupKey: true,
  help: 'Save and load with the same name.',
});

const SCOREBOARD_FIELDS = { supportsAppliesTo: false, isRelativeByDefault: true };

/** Returns an expression for the score that Record best score saved. */
export function formatBestScore(formatCall: FormatCall): string {
  return formatCall('load_value', BEST_SCORE_NAME, 0);
}

interface ScoreboardConditionFields {
  type: string;
  icon: string;
  variable: string;
  noun: string;
  defaultComparison: string;
  defaultValue: number;
}

function defineScoreboardCondition(fields: ScoreboardConditionFields): UngroupedDefinition {
  const { type, icon, variable, noun, defaultComparison, defaultValue } = fields;
  return defineCondition({
    type,
    label: `If ${variable}`,
    icon,
    description: `Run actions depending on ${noun}.`,
    keywords: ['condition', 'compare', 'check'],
    parameters: {
      comparison: {
        ...COMPARISON_PARAMETER,
        label: `When ${noun} is`,
        defaultValue: defaultComparison,
      },
      value: defineNumber('Value', defaultValue),
    },
    summary: (context) => summarizeComparison(noun, context),
    generateExpression: (context) => formatComparison(variable, context),
  });
}

export const SCORE_ACTIONS = [
  defineSetter({
    type: 'setScore',
    label: 'Score',
    icon: 'star-outline',
    description: 'Add points to the score, or set it.',
    keywords: ['reward', 'coins'],
    ...SCOREBOARD_FIELDS,
    variable: 'score',
    noun: 'the score',
    value: defineNumber('Points', 10),
  }),
  defineSetter({
    type: 'setLives',
    label: 'Lives',
    icon: 'heart-outline',
    description: 'Give or take lives, or set how many there are.',
    keywords: ['life', 'die', 'lose', 'extra'],
    ...SCOREBOARD_FIELDS,
    variable: 'lives',
    noun: 'the lives',
    value: defineNumber('Lives', -1),
  }),
  defineSetter({
    type: 'setHealth',
    label: 'Health',
    icon: 'heart-pulse',
    description: 'Give or take health, or set it. It starts at 100.',
    keywords: ['damage', 'hurt', 'heal', 'energy'],
    ...SCOREBOARD_FIELDS,
    variable: 'health',
    noun: 'the health',
    value: defineNumber('Health', -10),
  }),
  defineAction({
    type: 'recordBestScore',
    label: 'Record best score',
    icon: 'trophy-outline',
    description: 'Save the score if it is the best so far. Draw best score shows it.',
    keywords: ['high score', 'highscore'],
    summary: 'Record the best score',
    generateCode: ({ formatCall }) => {
      const bestScore = formatCall('max', 'score', formatBestScore(formatCall));
      return `${formatCall('save_value', BEST_SCORE_NAME, bestScore)};`;
    },
  }),
  defineScoreboardCondition({
    type: 'testScore',
    icon: 'star-check-outline',
    variable: 'score',
    noun: 'the score',
    defaultComparison: 'greaterOrEqual',
    defaultValue: 100,
  }),
  defineScoreboardCondition({
    type: 'testLives',
    icon: 'heart-multiple-outline',
    variable: 'lives',
    noun: 'the number of lives',
    defaultComparison: 'equal',
    defaultValue: 1,
  }),
  defineScoreboardCondition({
    type: 'testHealth',
    icon: 'heart-half-full',
    variable: 'health',
    noun: 'the health',
    defaultComparison: 'lessOrEqual',
    defaultValue: 0,
  }),
  defineAction({
    type: 'saveValue',
    label: 'Save value',
    icon: 'content-save-outline',
    description: 'Keep a value for the next time that the game is played.',
    keywords: ['store', 'remember', 'progress'],
    parameters: { value: defineExpression('Value', 'score'), name: SAVED_NAME_PARAMETER },
    summary: 'Save {value} as {name}',
    generateCode: ({ args, formatCall }) => `${formatCall('save_value', args.name, args.value)};`,
  }),
  defineAction({
    type: 'loadValue',
    label: 'Load value',
    icon: 'tray-arrow-up',
    description: 'Put a saved value into a variable.',
    keywords: ['restore', 'read', 'progress'],
    parameters: {
      name: SAVED_NAME_PARAMETER,
      variable: defineVariable(),
      fallback: defineExpression('If nothing is saved', 0),
    },
    supportsAppliesTo: true,
    summary: 'Load {name} into {variable}',
    generateCode: ({ args, formatCall }) =>
      `${args.variable} = ${formatCall('load_value', args.name, args.fallback)};`,
  }),
];
