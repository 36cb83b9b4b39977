const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

export interface NumberRules {
  minimum?: number;
  maximum?: number;
  isInteger?: boolean;
}

/** Parses a typed number with a decimal point or comma; undefined when `text` is not one. */
export function parseNumberText(text: string): number | undefined {
  const normalizedText = text.trim().replace(',', '.').replace('−', '-');
  const value = Number(normalizedText);
  return DECIMAL_PATTERN.test(normalizedText) && Number.isFinite(value) ? value : undefined;
}

/** Returns the message for the first of `rules` that `text` breaks. */
export function validateNumberText(text: string, rules: NumberRules): string | undefined {
  const { minimum = -Infinity, maximum = Infinity, isInteger } = rules;
  const value = parseNumberText(text);
  if (value === undefined) return 'Enter a number.';
  if (isInteger && !Number.isInteger(value)) return 'Enter a whole number.';
  if (value < minimum) return `Enter ${minimum} or more.`;
  if (value > maximum) return `Enter ${maximum} or less.`;
  return undefined;
}
