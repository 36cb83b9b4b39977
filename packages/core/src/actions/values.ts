import { type Action, type ActionParamValue, KEY_CODES } from '../model';
import type { SummaryContext } from './definition';
import type { ActionParameter } from './parameter';
import { getActionDefinition } from './registry';

const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;
const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;
const VARIABLE_PATTERN = /^(global\.)?[A-Za-z_]\w*$/;

/**
 * Returns what a number field stores for `text`: a number when it is one, written with a decimal
 * point or comma, and otherwise the text, as an expression.
 */
export function parseNumberInput(text: string): number | string {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : trimmedText;
}

/** Returns undefined when `parameter` cannot hold `value`. */
function normalizeValue(
  parameter: ActionParameter,
  value: ActionParamValue,
): ActionParamValue | undefined {
  const text = String(value);
  switch (parameter.kind) {
    case 'number':
    case 'direction':
    case 'expression':
      if (typeof value === 'number') return value;
      return text.trim() === '' ? undefined : parseNumberInput(text);
    case 'toggle':
      return typeof value === 'boolean' ? value : undefined;
    case 'color':
      return COLOR_PATTERN.test(text) ? text : undefined;
    case 'choice':
      return parameter.options.find((option) => option.value === text)?.value;
    case 'key':
      return KEY_CODES.has(text) ? text : undefined;
    case 'variable':
      return VARIABLE_PATTERN.test(text) ? text : '';
    case 'resource':
    case 'text':
    case 'code':
      return text;
  }
}

/** Returns the value of `parameter` in `action`, or its default if that is missing or invalid. */
export function getParameterValue(action: Action, parameter: ActionParameter): ActionParamValue {
  const storedValue = action.params[parameter.name] ?? parameter.defaultValue;
  return normalizeValue(parameter, storedValue) ?? parameter.defaultValue;
}

/** Returns `action.appliesTo`, or `'self'` for an action to which Applies to means nothing. */
export function getAppliesTo(action: Action): string {
  return getActionDefinition(action.type).supportsAppliesTo ? action.appliesTo : 'self';
}

/** Returns the id of the object that `action` applies to; undefined for self and other. */
export function getTargetObjectId(action: Action): string | undefined {
  const appliesTo = getAppliesTo(action);
  return appliesTo === 'self' || appliesTo === 'other' ? undefined : appliesTo;
}

export function createSummaryContext(action: Action): SummaryContext {
  const { parameters, relativeDescription } = getActionDefinition(action.type);
  return {
    values: Object.fromEntries(
      parameters.map((parameter) => [parameter.name, getParameterValue(action, parameter)]),
    ),
    isRelative: action.relative && relativeDescription !== undefined,
    appliesToSelf: getAppliesTo(action) === 'self',
  };
}
