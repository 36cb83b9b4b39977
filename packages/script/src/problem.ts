/** Offsets into a source text; `end` is exclusive. */
export interface SourceRange {
  start: number;
  end: number;
}

export type SyntaxProblemCode =
  | 'invalidCharacter'
  | 'unterminatedString'
  | 'numberTooLarge'
  | 'expectedExpression'
  | 'expectedStatement'
  | 'expectedAssignment'
  | 'expectedName'
  | 'expectedSeparator'
  | 'expectedSymbol'
  | 'reservedName'
  | 'unclosedBracket'
  | 'unexpectedToken'
  | 'nestingTooDeep';

export type CheckProblemCode =
  | 'unknownFunction'
  | 'unknownResource'
  | 'unknownMember'
  | 'missingMember'
  | 'ambiguousName'
  | 'duplicateName'
  | 'wrongArgumentCount'
  | 'notAssignable'
  | 'notConstant';

export type ProblemCode = SyntaxProblemCode | CheckProblemCode;

/** The values that the wording of a problem or runtime error mentions. */
export interface ProblemDetails {
  /** The variable, function, parameter or token concerned. */
  name?: string;
  expected?: string | number;
  actual?: string | number;
  limit?: number;
  /** The token before a missing value; empty at the start of the source. */
  precedingText?: string;
  /** The answer to "did you mean". */
  suggestion?: string;
}

export interface Problem extends SourceRange {
  code: ProblemCode;
  details: ProblemDetails;
}
