import { KEYWORDS } from '../lexer/token';
import { tokenize } from '../lexer/tokenize';
import { parseExpression, parseProgram } from '../parser/parse';
import type { Expression, Program, Statement } from '../parser/syntaxTree';
import type { SourceRange } from '../problem';
import type { BuiltinSignatures, ResourceQualifier } from '../signatures';
import { checkFunction } from './check';
import { getDeclaredBody } from './declarations';
import { FunctionScope } from './FunctionScope';
import { ProjectScope, type ResourceNames } from './ProjectScope';

/** The range covers the name, without a qualifier. */
export interface ResourceMention extends SourceRange {
  qualifier: ResourceQualifier;
  name: string;
  isQualified: boolean;
}

/** True if a bare `name` always means a keyword or built-in variable, and never a creator's. */
export function isReservedName(name: string, builtins: BuiltinSignatures): boolean {
  return KEYWORDS.has(name) || builtins.get(name)?.kind === 'variable';
}

function createReturn(value: Expression): Statement {
  return { kind: 'return', value, start: value.start, end: value.end };
}

function parseProgramOrExpression(source: string): Program | undefined {
  const program = parseProgram(source).tree;
  if (program) return program;
  const value = parseExpression(source).tree;
  return value && { body: [createReturn(value)], declarations: [] };
}

/** Finds mentions in a source that has a syntax error, where only tokens are available. */
function findTokenMentions(source: string, project: ProjectScope): ResourceMention[] {
  const tokens = tokenize(source).filter((token) => token.kind !== 'comment');
  return tokens.flatMap(({ text, start, end }, index) => {
    const isQualified = tokens[index - 1]?.text === '.';
    if (!isQualified && isReservedName(text, project.builtins)) return [];
    return project
      .findResources(text)
      .filter(({ qualifier }) => !isQualified || qualifier === tokens[index - 2]?.text)
      .map(({ qualifier, name }) => ({ qualifier, name, isQualified, start, end }));
  });
}

/**
 * Returns the names in `source`, a program or an expression, that refer to resources, in source
 * order. A name that stays ambiguous is returned once for each resource that it may mean. Without
 * `builtins`, no built-in's parameter or variable helps to resolve a name.
 */
export function findResourceMentions(
  source: string,
  resourceNames: ResourceNames,
  builtins: BuiltinSignatures = new Map(),
): ResourceMention[] {
  const project = new ProjectScope(builtins, resourceNames);
  const program = parseProgramOrExpression(source);
  if (!program) return findTokenMentions(source, project);

  checkFunction(project, program.body);
  for (const declaration of program.declarations) {
    if (declaration.kind === 'macro') checkFunction(project, [createReturn(declaration.value)]);
    if (declaration.kind !== 'function' && declaration.kind !== 'define') continue;
    const resource = project.findResource('scripts', declaration.name);
    if (resource) new FunctionScope(project, {}).mentionResource(resource, declaration);
    checkFunction(project, getDeclaredBody(declaration));
  }
  return project.mentions
    .map(({ resource: { qualifier, name }, isQualified, site: [, start, end] }) => {
      return { qualifier, name, isQualified, start, end };
    })
    .sort((first, second) => first.start - second.start);
}
