import { parseExpression, parseProgram, tokenize } from '@spritefold/script';

import { type Action, flattenActions, type Project } from '../../model';
import { type ActionSource, getActionSources } from '../contents';
import { findMissingValue } from '../missingValues';
import { createAction } from '../registry';
import { getActionSummaryText } from '../summary';
import { type ActionCode, generateActionsCode } from './actionCode';
import { renameConflictingLocals } from './localVariables';

const INDENT = '  ';

/** Indents every line of `code` except those that continue a string, whose value would change. */
function indentCode(code: string): string {
  const strings = tokenize(code).filter((token) => token.kind === 'string');
  return code.replace(/^(?=.)/gm, (_match, offset: number) =>
    strings.some(({ start, end }) => start < offset && offset < end) ? '' : INDENT,
  );
}

/** Ends the last statement and comment of `code`, so that neither continues into the next action. */
function terminateCode(code: string): string {
  const tokens = tokenize(code);
  const lastText = tokens.at(-1)?.text ?? '';
  const isCommentOpen = lastText.startsWith('/*') && !lastText.includes('*/', 2);
  const closedCode = isCommentOpen ? `${code} */` : code;
  const lastToken = tokens.findLast((token) => token.kind !== 'comment');
  if (!lastToken || [';', '}'].includes(lastToken.text)) return closedCode.trimEnd();
  return `${closedCode.slice(0, lastToken.end)};${closedCode.slice(lastToken.end)}`.trimEnd();
}

function printBody(nodes: ActionCode[]): string {
  const body = printCode(nodes);
  return body === '' ? '{\n}' : `{\n${indentCode(body)}\n}`;
}

function printCode(nodes: ActionCode[]): string {
  const statements = nodes.map((node) => {
    if (node.kind === 'statements') return terminateCode(node.code);
    const block = `${node.header} ${printBody(node.body)}`;
    return node.elseBody.length > 0 ? `${block} else ${printBody(node.elseBody)}` : block;
  });
  return statements.filter(Boolean).join('\n');
}

function flattenCode(nodes: ActionCode[]): ActionCode[] {
  return nodes.flatMap((node) =>
    node.kind === 'block' ? [node, ...flattenCode([...node.body, ...node.elseBody])] : [node],
  );
}

/** A `var` lasts for its Code action, but in one text it would last for the whole event. */
function isolateLocals(tree: ActionCode[]): void {
  const nodes = flattenCode(tree);
  for (const node of [...nodes].reverse()) {
    if (node.kind !== 'statements' || node.action.type !== 'runCode') continue;
    const otherTexts = nodes
      .filter((other) => other !== node)
      .map((other) => (other.kind === 'block' ? other.header : terminateCode(other.code)));
    node.code = renameConflictingLocals(node.code, otherTexts.join('\n'));
  }
}

/** Replaces each action that does not run with a comment that shows what it was. */
function commentOutInactiveActions(project: Project, actions: readonly Action[] = []): Action[] {
  return actions.map((action) => {
    const { children = [], elseChildren = [] } = action;
    if (findMissingValue(project, action)) {
      const childText = generateActionsText(project, [...children, ...elseChildren]);
      const text = `${getActionSummaryText(project, action)}\n${indentCode(childText)}`;
      return createAction('addComment', { text: text.trimEnd() });
    }
    if (action.disabled) {
      const text = generateActionsText(project, [{ ...action, disabled: false }]);
      return createAction('addComment', { text });
    }
    return {
      ...action,
      children: commentOutInactiveActions(project, children),
      elseChildren: commentOutInactiveActions(project, elseChildren),
    };
  });
}

/** Returns `actions` as one script, with disabled and incomplete actions as comments. */
export function generateActionsText(project: Project, actions: readonly Action[]): string {
  const tree = generateActionsCode(project, commentOutInactiveActions(project, actions));
  isolateLocals(tree);
  return printCode(tree);
}

function isSelfContained({ kind, text }: ActionSource): boolean {
  if (kind === 'expression') return !parseExpression(text).problem;
  const { tree } = parseProgram(text);
  // A `#define` section runs to the end of the text, so it would include the actions after it.
  return (
    tree !== undefined && tree.declarations.every((declaration) => declaration.kind !== 'define')
  );
}

export type ConversionResult =
  | { kind: 'converted'; codeAction: Action }
  /** The text in this action must be corrected first, since it would change how the others parse. */
  | { kind: 'invalid'; actionId: string };

/** Returns one Code action that behaves as `actions` do. */
export function convertActionsToCode(
  project: Project,
  actions: readonly Action[],
): ConversionResult {
  const invalidAction = flattenActions(commentOutInactiveActions(project, actions)).find(
    (action) => !getActionSources(action).every(isSelfContained),
  );
  if (invalidAction) return { kind: 'invalid', actionId: invalidAction.id };
  const code = generateActionsText(project, actions);
  return { kind: 'converted', codeAction: createAction('runCode', { code }) };
}
