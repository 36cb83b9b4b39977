import type { CheckedStatement, CheckedStatementOf } from '../checker/checkedTree';
import { generateCondition, generateNumber } from './conversions';
import type { FunctionContext } from './FunctionContext';
import { generateTimedBody } from './limitChecks';

/** `continue` leaves a labelled block, so that the code after the body still runs. */
function generateLoopBody(context: FunctionContext, body: CheckedStatement[]): string {
  const label = context.allocateLabel();
  const jumps = { break: 'break;', continue: `break ${label};` };
  return `${label}: {\n${context.scopeBlock(jumps, () => context.generateStatements(body))}}\n`;
}

export function generateWhile(context: FunctionContext, loop: CheckedStatementOf<'while'>): string {
  let condition = '';
  const body = generateTimedBody(context, loop.site, () => {
    condition = generateCondition(context, loop.condition);
    return generateLoopBody(context, loop.body) + generateLoopBody(context, loop.update);
  });
  return `while (${condition}) {\n${body}}`;
}

export function generateDoUntil(
  context: FunctionContext,
  loop: CheckedStatementOf<'doUntil'>,
): string {
  const body = generateTimedBody(context, loop.site, () => {
    const statements = generateLoopBody(context, loop.body);
    return `${statements}if (${generateCondition(context, loop.condition)}) break;\n`;
  });
  return `for (;;) {\n${body}}`;
}

export function generateRepeat(
  context: FunctionContext,
  loop: CheckedStatementOf<'repeat'>,
): string {
  const count = context.callSupport('roundToEven', generateNumber(context, loop.subject));
  const remaining = context.allocateTemporary();
  const body = generateTimedBody(context, loop.site, () => generateLoopBody(context, loop.body));
  return `for (${remaining} = ${count}; ${remaining} > 0; ${remaining} -= 1) {\n${body}}`;
}

/** Visits the instances that exist when it starts, except those destroyed before their turn. */
export function generateWith(context: FunctionContext, loop: CheckedStatementOf<'with'>): string {
  const { subject } = loop;
  const generateBodyFor = (self: string) =>
    context.scopeBlock({ self, other: context.block.self }, () =>
      generateLoopBody(context, loop.body),
    );
  if (subject.kind === 'instanceId') {
    return `do {\n${generateBodyFor(context.block[subject.owner])}} while (false);`;
  }

  const handle = generateNumber(context, subject);
  const list = context.allocateTemporary();
  const count = context.allocateTemporary();
  const index = context.allocateTemporary();
  const instance = context.allocateTemporary();
  const body = generateTimedBody(context, loop.site, () => generateBodyFor(instance));
  return `${list} = game.listInstances(${handle});
for (${index} = 0, ${count} = ${list}.length; ${index} < ${count}; ${index} += 1) {
if ((${instance} = ${list}[${index}]).isRemoved) continue;
${body}}`;
}
