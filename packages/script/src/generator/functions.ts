import type { CheckedFunction, CheckedStatement } from '../checker/checkedTree';
import { getScriptFunctionName } from './calls';
import { FunctionContext } from './FunctionContext';
import { generateEntryCheck } from './limitChecks';
import type { ProgramContext } from './ProgramContext';

const HANDLER_PARAMETERS = ['self', 'other'];
const SCRIPT_PARAMETERS = [...HANDLER_PARAMETERS, 'callDepth', 'argumentCount'];

/**
 * Returns the start of a function, once its statements are generated. It uses `var`, because Hermes
 * gives evaluated code no block scoping.
 */
function generatePrologue(context: FunctionContext, localNames: Iterable<string>): string {
  const declarators = [...localNames, ...context.temporaryNames];
  if (context.usesSelfVariables) declarators.push('selfVariables = self.variables');
  const declaration = declarators.length > 0 ? `var ${declarators.join(', ')};\n` : '';
  return declaration + generateEntryCheck(context);
}

function generateBody(context: FunctionContext, body: CheckedStatement[]): string {
  const statements = context.generateStatements(body);
  return generatePrologue(context, context.localNames) + statements;
}

export function generateHandler(program: ProgramContext, { body }: CheckedFunction): string {
  const context = new FunctionContext(program, { isScript: false, isVariadic: false });
  return `function (${HANDLER_PARAMETERS.join(', ')}) {\n${generateBody(context, body)}}`;
}

export function generateScript(program: ProgramContext, handle: number): string {
  const { body, parameterCount, isVariadic } = program.scripts[handle];
  const context = new FunctionContext(program, { isScript: true, isVariadic });
  const parameters = [...SCRIPT_PARAMETERS];
  let arrayDeclaration = '';
  if (isVariadic) {
    const array = context.callSupport('collectArguments', 'arguments', SCRIPT_PARAMETERS.length);
    arrayDeclaration = `var argumentArray = ${array};\n`;
  } else {
    for (let index = 0; index < parameterCount; index++) parameters.push(`argument${index}`);
  }
  return `function ${getScriptFunctionName(handle)}(${parameters.join(', ')}) {
${arrayDeclaration}${generateBody(context, body)}return 0;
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
${generatePrologue(context, [])}${statements}} };
})(${values.join(', ')})`;
}
