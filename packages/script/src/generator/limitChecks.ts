import type { Site } from '../checker/checkedTree';
import { MAX_CALL_DEPTH } from '../runtimeContract';
import type { FunctionContext } from './FunctionContext';

function generateCountdown(context: FunctionContext): string {
  const cost = context.timedCalls.reduce((sum, call) => sum + call.cost, 1);
  return `(countdown -= ${cost}) < 0`;
}

/** Generates a loop body, preceded by the check that stops an infinite loop at `site`. */
export function generateTimedBody(
  context: FunctionContext,
  site: Site,
  generateBody: () => string,
): string {
  const outerCalls = context.timedCalls;
  context.timedCalls = [];
  const body = generateBody();
  const test = generateCountdown(context);
  context.timedCalls = outerCalls;
  return `if (${test}) countdown = ${context.callSupportAt(site, 'checkLimits', '0')};\n${body}`;
}

/** Returns the check that starts a function, once its body is generated. */
export function generateEntryCheck(context: FunctionContext): string {
  const site = context.timedCalls[0]?.site ?? context.scriptCallSite;
  if (!site) return '';
  const mayRecurse = context.options.isScript && context.scriptCallSite;
  const depthTest = mayRecurse ? ` || callDepth > ${MAX_CALL_DEPTH}` : '';
  const check = context.callSupportAt(site, 'checkLimits', mayRecurse ? 'callDepth' : '0');
  return `if (${generateCountdown(context)}${depthTest}) countdown = ${check};\n`;
}
