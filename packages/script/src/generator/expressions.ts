import type { CheckedExpression } from '../checker/checkedTree';
import { generateUpdate } from './assignments';
import { generateBuiltinCall, generateIndirectCall, generateScriptCall } from './calls';
import { generateCondition, generateValue } from './conversions';
import type { FunctionContext } from './FunctionContext';
import { generateBinary, generateUnary } from './operators';
import { generateBuiltinRead, generateElementRead, generateReference } from './variables';

/**
 * Returns JavaScript that is valid as an operand. It gives a boolean if `isBoolean(expression)`,
 * and may give undefined if `mayBeUnset(expression)`; the functions in conversions.ts handle both.
 */
export function generateExpression(
  context: FunctionContext,
  expression: CheckedExpression,
): string {
  switch (expression.kind) {
    case 'constant': {
      const code = JSON.stringify(expression.value);
      return code.startsWith('-') ? `(${code})` : code;
    }
    case 'generated':
      return expression.code;
    case 'array': {
      context.failureSites.push(expression.site);
      const elements = expression.elements.map((element) => generateValue(context, element));
      return context.callSupport('reserveArray', `[${elements.join(', ')}]`);
    }
    case 'instanceId':
      return `${context.block[expression.owner]}.id`;
    case 'argumentArray':
    case 'argumentCount':
      return context.useLocal(expression.kind);
    case 'local':
    case 'argument':
    case 'globalVariable':
    case 'instanceVariable':
      return generateReference(context, expression);
    case 'builtinVariable':
      return generateBuiltinRead(context, expression);
    case 'element':
      return generateElementRead(context, expression);
    case 'builtinCall': {
      const code = generateBuiltinCall(context, expression);
      return expression.signature.returns === 'void' ? `(${code}, 0)` : code;
    }
    case 'scriptCall':
      return generateScriptCall(context, expression);
    case 'indirectCall':
      return generateIndirectCall(context, expression);
    case 'unary':
      return generateUnary(context, expression);
    case 'binary':
      return generateBinary(context, expression);
    case 'conditional': {
      const condition = generateCondition(context, expression.condition);
      const whenTrue = generateValue(context, expression.whenTrue);
      return `(${condition} ? ${whenTrue} : ${generateValue(context, expression.whenFalse)})`;
    }
    case 'update':
      return generateUpdate(context, expression);
  }
}
