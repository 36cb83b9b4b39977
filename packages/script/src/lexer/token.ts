import type { SourceRange } from '../problem';

export type TokenKind =
  | 'number'
  | 'string'
  | 'unterminatedString'
  | 'identifier'
  | 'keyword'
  | 'symbol'
  | 'comment'
  | 'invalid';

export interface Token extends SourceRange {
  kind: TokenKind;
  /** The token exactly as it is written. */
  text: string;
}

/** Reserved words. `after`, `enum` and `function` are contextual, so they are identifiers. */
export const KEYWORDS: ReadonlySet<string> = new Set(
  `if then else while do until for repeat with switch case default break continue exit return
   var globalvar begin end and or xor not div mod self other global true false`.split(/\s+/),
);
