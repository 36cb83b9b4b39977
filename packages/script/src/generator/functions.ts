import type { CheckedFunction, CheckedStatement } from '../checker/checkedTree';
import { getScriptFunctionName } from './calls';
import { FunctionContext } from './FunctionContext';
import { generateEntryCheck } from './limitChecks';
import type { ProgramContext } from './ProgramContext';

const HANDLER_PARAMETERS = ['self', 'other'];
const SCRIPT_PARAMETERS = [...HANDLER_PARAMETERS, 'callDepth'];

/** Uses `var`, because Hermes gives evaluated code no block scoping. */
function generateVar(names: string[]): string {
  return names.length > 0 ? `var ${names.join(', ')};\n` : '';
}

function generateBody(context: FunctionContext, body: CheckedStatement[]): string {
  const statements = context.generateStatements(body);
  const names = [...context.localNames, ...context.temporaryNames];
  return generateVar(names) + generateEntryCheck(context) + statements;
}

export function generateHandler(program: ProgramContext, { body }: CheckedFunction): string {
  const context = new FunctionContext(program, { isScript: false, isVariadic: false });
  return `function (${HANDLER_PARAMETERS.join(', ')}) {\n${generateBody(context, body)}}`;
}

export function generateScript(program: ProgramContext, handle: number): string {
  const { body, argumentCount, isVariadic } = program.scripts[handle];
  const context = new FunctionContext(program, { isScript: true, isVariadic });
  const parameters = [...SCRIPT_PARAMETERS];
  let prologue = '';
  if (isVariadic) {
    const firstIndex = SCRIPT_PARAMETERS.length;
    prologue = `var argumentCount = arguments.length - ${firstIndex};
var argumentArray = ${context.callSupport('collectArguments', 'arguments', firstIndex)};\n`;
  } else {
    for (let index = 0; index < argumentCount; index++) parameters.push(`argument${index}`);
  }
  return `function ${getScriptFunctionName(handle)}(${parameters.join(', ')}) {
${prologue}${generateBody(context, body)}return 0;
}`;
}

/** Generates the call that `after` schedules. It keeps the current values of the locals. */
export function generateScheduledCall(outer: FunctionContext, body: CheckedStatement[]): string {
  const context = new FunctionContext(outer.program, { ...outer.options, isScript: false });
  const statements = context.generateStatements(body);
  const localNames = [...context.localNames].map((name) => outer.useLocal(name));
  const parameters = [...HANDLER_PARAMETERS, ...localNames];
  const values = [outer.block.self, outer.block.other, ...localNames];
  return `(function (${parameters.join(', ')}) {
return { capturedValues: [${localNames.join(', ')}], run: function () {
${generateVar([...context.temporaryNames])}${generateEntryCheck(context)}${statements}} };
})(${values.join(', ')})`;
}
