import type { CheckedExpressionOf } from '../checker/checkedTree';
import { getParameter } from '../signatures';
import { isArithmetic } from './analysis';
import {
  generateArgument,
  generateFinite,
  generateNumber,
  generateRecordedString,
  generateValue,
} from './conversions';
import type { FunctionContext } from './FunctionContext';

/** A built-in may take milliseconds, so it counts as this many loop iterations. */
const BUILTIN_CALL_COST = 128;

export function getScriptFunctionName(handle: number): string {
  return `script${handle}`;
}

/** Gives whatever the implementation returns. */
export function generateBuiltinCall(
  context: FunctionContext,
  call: CheckedExpressionOf<'builtinCall'>,
): string {
  const { signature, site } = call;
  const isFast = isArithmetic(signature);
  context.failureSites.push(site);
  if (!isFast) context.timedCalls.push({ site, cost: BUILTIN_CALL_COST });

  const { self, other } = context.block;
  const contextCodes = { none: [], instance: ['game', self], event: ['game', self, other] };
  const argumentCodes: string[] = contextCodes[signature.context];
  for (const [index, argument] of call.arguments.entries()) {
    const type = getParameter(signature, index)?.type ?? 'any';
    const acceptsOverflow = isFast && type === 'number';
    argumentCodes.push(
      acceptsOverflow
        ? generateNumber(context, argument)
        : generateArgument(context, argument, type),
    );
  }
  const code = `${context.program.bindBuiltin(signature.name, 'call')}(${argumentCodes.join(', ')})`;
  return signature.returns === 'string' ? generateRecordedString(context, code, site) : code;
}

/** As in classic GML, each of the `parameterCount` arguments that the call omits is 0. */
function generateInvocation(
  context: FunctionContext,
  call: CheckedExpressionOf<'scriptCall' | 'indirectCall'>,
  calleeCode: string,
  parameterCount: number,
): string {
  // An error names its own site and the action that led to it, but not the scripts in between.
  if (!context.options.isScript) context.failureSites.push(call.site);
  context.timedCalls.push({ site: call.site, cost: 1 });
  context.scriptCallSite = call.site;

  const argumentCodes = call.arguments.map((argument) => generateValue(context, argument));
  while (argumentCodes.length < parameterCount) argumentCodes.push('0');

  const { self, other } = context.block;
  const callDepth = context.options.isScript ? 'callDepth + 1' : '1';
  const codes = [self, other, callDepth, call.arguments.length, ...argumentCodes];
  return `${calleeCode}(${codes.join(', ')})`;
}

export function generateScriptCall(
  context: FunctionContext,
  call: CheckedExpressionOf<'scriptCall'>,
): string {
  const { parameterCount } = context.program.scripts[call.handle];
  return generateInvocation(context, call, getScriptFunctionName(call.handle), parameterCount);
}

export function generateIndirectCall(
  context: FunctionContext,
  call: CheckedExpressionOf<'indirectCall'>,
): string {
  const handle = context.reuseValue(generateFinite(context, call.script));
  const rejection = context.callSupportAt(call.script.site, 'rejectScript', handle.value);
  const calleeCode = `(scripts[${handle.evaluation}] || ${rejection})`;
  return generateInvocation(context, call, calleeCode, context.program.maxParameterCount);
}
