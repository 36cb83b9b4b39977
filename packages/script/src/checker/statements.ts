import type { Declarator, Statement, StatementOf } from '../parser/syntaxTree';
import type { CheckedStatement } from './checkedTree';
import { checkExpression, checkTarget } from './expressions';
import type { FunctionScope } from './FunctionScope';
import { getDeclaredType } from './treeQueries';

export function checkStatements(scope: FunctionScope, body: Statement[]): CheckedStatement[] {
  // Not `flatMap`: Hermes allows only about 128 nested calls through its built-in functions.
  const checkedBody: (CheckedStatement | CheckedStatement[])[] = [];
  for (const statement of body) checkedBody.push(checkStatement(scope, statement));
  return checkedBody.flat();
}

function checkBranch(scope: FunctionScope, body: Statement[]): CheckedStatement[] {
  return scope.checkBranch(() => checkStatements(scope, body));
}

function checkDeclarator(
  scope: FunctionScope,
  { value, ...identifier }: Declarator,
): CheckedStatement[] {
  const checkedValue = value && checkExpression(scope, value);
  scope.declareLocal(identifier.name);
  if (!checkedValue) return [];
  const target = checkTarget(scope, { kind: 'name', ...identifier });
  scope.recordAssignment({ target, value: checkedValue });
  return [{ kind: 'assignment', target, value: checkedValue, site: checkedValue.site }];
}

function checkFor(scope: FunctionScope, statement: StatementOf<'for'>): CheckedStatement[] {
  const site = scope.getSite(statement);
  const initializer = checkStatements(scope, statement.initializer);
  const condition = statement.condition
    ? checkExpression(scope, statement.condition)
    : ({ kind: 'constant', value: 1, site } as const);
  const body = checkBranch(scope, statement.body);
  const update = checkBranch(scope, statement.update);
  return [...initializer, { kind: 'while', condition, body, update, site }];
}

function checkStatement(
  scope: FunctionScope,
  statement: Statement,
): CheckedStatement | CheckedStatement[] {
  const site = scope.getSite(statement);
  switch (statement.kind) {
    case 'block':
      return checkStatements(scope, statement.body);
    case 'fragment':
      return scope.checkFragment(statement.sourceId, () => checkStatements(scope, statement.body));
    case 'var':
      return statement.declarators.flatMap((declarator) => checkDeclarator(scope, declarator));
    case 'assignment': {
      const target = checkTarget(scope, statement.target);
      const value = checkExpression(scope, statement.value, getDeclaredType(target));
      const assignment = { target, operator: statement.operator, value };
      scope.recordAssignment(assignment);
      return { kind: 'assignment', ...assignment, site };
    }
    case 'call':
      return { kind: 'call', call: checkExpression(scope, statement.call), site };
    case 'if':
      return {
        kind: 'if',
        condition: checkExpression(scope, statement.condition),
        body: checkBranch(scope, statement.body),
        elseBody: checkBranch(scope, statement.elseBody),
        site,
      };
    case 'while': {
      const condition = checkExpression(scope, statement.condition);
      const body = checkBranch(scope, statement.body);
      return { kind: 'while', condition, body, update: [], site };
    }
    case 'doUntil': {
      const body = checkBranch(scope, statement.body);
      const condition = checkExpression(scope, statement.condition);
      return { kind: 'doUntil', body, condition, site };
    }
    case 'for':
      return checkFor(scope, statement);
    case 'repeat':
    case 'with':
    case 'after': {
      const expectedType = statement.kind === 'with' ? 'object' : 'number';
      const subject = checkExpression(scope, statement.subject, expectedType);
      return { kind: statement.kind, subject, body: checkBranch(scope, statement.body), site };
    }
    case 'switch': {
      const subject = checkExpression(scope, statement.subject);
      const cases = statement.cases.map(({ label, body }) => ({
        label: label && checkExpression(scope, label, getDeclaredType(subject)),
        body: checkBranch(scope, body),
      }));
      return { kind: 'switch', subject, cases, site };
    }
    case 'break':
    case 'continue':
      return { kind: statement.kind, site };
    case 'return': {
      const value = statement.value && checkExpression(scope, statement.value);
      const result = scope.options.scriptType?.result;
      if (value && result) scope.project.types.addConstraint(result, value);
      return { kind: 'return', value, site };
    }
  }
}
