import type { CheckedStatement, CheckedStatementOf } from '../checker/checkedTree';
import { generateAssignment } from './assignments';
import { generateCondition, generateFinite, generateValue } from './conversions';
import type { FunctionContext } from './FunctionContext';
import { generateScheduledCall } from './functions';
import { generateDoUntil, generateRepeat, generateWhile, generateWith } from './loops';

function generateIf(context: FunctionContext, statement: CheckedStatementOf<'if'>): string {
  const condition = generateCondition(context, statement.condition);
  const code = `if (${condition}) {\n${generateStatements(context, statement.body)}}`;
  if (statement.elseBody.length === 0) return code;
  return `${code} else {\n${generateStatements(context, statement.elseBody)}}`;
}

function generateSwitch(context: FunctionContext, statement: CheckedStatementOf<'switch'>): string {
  let code = `switch (${generateValue(context, statement.subject)}) {\n`;
  for (const { label, body } of statement.cases) {
    code += label ? `case ${generateValue(context, label)}:\n` : 'default:\n';
    code += context.scopeBlock({ break: 'break;' }, () => generateStatements(context, body));
  }
  return `${code}}`;
}

function generateAfter(context: FunctionContext, statement: CheckedStatementOf<'after'>): string {
  context.failureSites.push(statement.site);
  const seconds = generateFinite(context, statement.subject);
  const call = generateScheduledCall(context, statement.body);
  return `game.scheduleCall(${context.block.self}, ${seconds}, ${call});`;
}

function generateStatement(context: FunctionContext, statement: CheckedStatement): string {
  switch (statement.kind) {
    case 'assignment':
      return generateAssignment(context, statement);
    case 'call':
      return `${context.generateExpression(statement.call)};`;
    case 'if':
      return generateIf(context, statement);
    case 'while':
      return generateWhile(context, statement);
    case 'doUntil':
      return generateDoUntil(context, statement);
    case 'repeat':
      return generateRepeat(context, statement);
    case 'with':
      return generateWith(context, statement);
    case 'after':
      return generateAfter(context, statement);
    case 'switch':
      return generateSwitch(context, statement);
    case 'break':
    case 'continue':
      return context.block[statement.kind];
    case 'return':
      return `return ${statement.value ? generateValue(context, statement.value) : 0};`;
  }
}

/**
 * Wraps a statement whose calls can fail in a handler that adds the site to the error. Unlike
 * storing the current line, a `try` costs nothing until something is thrown.
 */
function generateLocatedStatement(context: FunctionContext, statement: CheckedStatement): string {
  const outerSites = context.failureSites;
  context.failureSites = [];
  const code = context.scopeTemporaries(() => generateStatement(context, statement));
  const sites = context.failureSites;
  context.failureSites = outerSites;
  if (sites.length === 0) return code;

  const site = sites.length === 1 ? sites[0] : statement.site;
  const locatedError = context.callSupportAt(site, 'locateError', 'error');
  return `try {\n${code}\n} catch (error) { throw ${locatedError}; }`;
}

export function generateStatements(context: FunctionContext, body: CheckedStatement[]): string {
  let code = '';
  for (const statement of body) code += `${generateLocatedStatement(context, statement)}\n`;
  return code;
}
