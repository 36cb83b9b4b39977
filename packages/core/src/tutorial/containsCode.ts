import { parseProgram, tokenize } from '@spritefold/script';

/** Returns the tokens that matter to a comparison, each between two spaces. */
function normalizeCode(code: string): string {
  const tokenTexts = tokenize(code)
    .filter((token) => token.kind !== 'comment' && token.text !== ';')
    .map((token) => (token.kind === 'number' ? '0' : token.text));
  return ` ${tokenTexts.join(' ')} `;
}

/**
 * Returns whether `code` has valid syntax and contains `expectedCode`. Layout, comments, semicolons
 * and the values of numbers may differ, so that a learner is free to experiment.
 */
export function containsCode(code: string, expectedCode: string): boolean {
  return normalizeCode(code).includes(normalizeCode(expectedCode)) && !parseProgram(code).problem;
}
