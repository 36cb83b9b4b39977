import type { CheckedExpressionOf } from '../checker/checkedTree';
import { getParameter } from '../signatures';
import { isArithmetic } from './analysis';
import {
  generateArgument,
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

/** As in classic GML, an argument that the script uses and the call omits is 0. */
export function generateScriptCall(
  context: FunctionContext,
  call: CheckedExpressionOf<'scriptCall'>,
): string {
  // An error names its own site and the action that led to it, but not the scripts in between.
  if (!context.options.isScript) context.failureSites.push(call.site);
  context.timedCalls.push({ site: call.site, cost: 1 });
  context.scriptCallSite = call.site;

  const { isVariadic, argumentCount } = context.program.scripts[call.handle];
  const argumentCodes = call.arguments.map((argument) => generateValue(context, argument));
  while (!isVariadic && argumentCodes.length < argumentCount) argumentCodes.push('0');

  const { self, other } = context.block;
  const callDepth = context.options.isScript ? 'callDepth + 1' : '1';
  const codes = [self, other, callDepth, ...argumentCodes];
  return `${getScriptFunctionName(call.handle)}(${codes.join(', ')})`;
}
