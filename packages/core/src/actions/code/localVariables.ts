import {
  type Declarator,
  type Expression,
  type Identifier,
  parseProgram,
  type Statement,
  tokenize,
} from '@spritefold/script';

type SyntaxNode = Statement | Expression;

function listNodes(value: unknown): SyntaxNode[] {
  if (typeof value !== 'object' || value === null) return [];
  const descendants = Object.values(value).flatMap(listNodes);
  return 'kind' in value ? [value as SyntaxNode, ...descendants] : descendants;
}

/** A `var` applies from the end of its initializer on. */
function isInScope(use: Identifier, declarator: Declarator): boolean {
  return use.name === declarator.name && use.start >= (declarator.value ?? declarator).end;
}

function collectIdentifiers(code: string): Set<string> {
  const identifiers = tokenize(code).filter((token) => token.kind === 'identifier');
  return new Set(identifiers.map((token) => token.text));
}

function findUnusedName(name: string, usedNames: ReadonlySet<string>): string {
  let suffix = 2;
  while (usedNames.has(`${name}_${suffix}`)) suffix++;
  return `${name}_${suffix}`;
}

/**
 * Renames each `var` of `code` whose name `otherCode` also uses, so that the two can share one
 * scope and still mean the same.
 */
export function renameConflictingLocals(code: string, otherCode: string): string {
  const nodes = listNodes(parseProgram(code).tree?.body);
  const declarators = nodes.flatMap((node) => (node.kind === 'var' ? node.declarators : []));
  const otherNames = collectIdentifiers(otherCode);
  const usedNames = new Set([...otherNames, ...collectIdentifiers(code)]);

  const localUses = nodes
    .filter((node) => node.kind === 'name')
    .filter((use) => declarators.some((declarator) => isInScope(use, declarator)));
  return [...declarators, ...localUses]
    .filter(({ name }) => otherNames.has(name))
    .sort((first, second) => second.start - first.start)
    .reduce(
      (text, { name, start }) =>
        text.slice(0, start) + findUnusedName(name, usedNames) + text.slice(start + name.length),
      code,
    );
}
