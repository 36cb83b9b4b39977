import type { CheckedExpression, CheckedStatement, Site } from '../checker/checkedTree';
import type { SupportFunctionName } from '../runtimeContract';
import type { ProgramContext } from './ProgramContext';

/** What enclosing statements determine about the code being generated. */
interface BlockState {
  /** The JavaScript variables that hold the two instances. */
  self: string;
  other: string;
  /** The JavaScript for `break` and `continue`. */
  break: string;
  continue: string;
}

/** A value that generated code computes once, in `evaluation`, and then reads as `value`. */
interface ReusedValue {
  evaluation: string;
  value: string;
}

/** As in classic GML, `break` and `continue` outside a loop end the script or event. */
const EXIT_CODE = 'return 0;';

/** The generator's state within one JavaScript function. */
export class FunctionContext {
  block: BlockState = { self: 'self', other: 'other', break: EXIT_CODE, continue: EXIT_CODE };
  /** The variables that hold the locals and arguments that the function uses. */
  readonly localNames = new Set<string>();
  readonly temporaryNames = new Set<string>();
  /** The calls in the current statement that can throw an error that has no site yet. */
  failureSites: Site[] = [];
  /** The calls in the current loop body or function that count toward the next limit check. */
  timedCalls: { site: Site; cost: number }[] = [];
  /** Set if the function calls a script. */
  scriptCallSite?: Site;
  /** True if the function needs `selfVariables`, which saves a property lookup in each access. */
  usesSelfVariables = false;

  private temporaryCount = 0;
  private labelCount = 0;

  constructor(
    readonly program: ProgramContext,
    readonly options: { isScript: boolean; isVariadic: boolean },
  ) {}

  generateExpression(expression: CheckedExpression): string {
    return this.program.dispatchers.generateExpression(this, expression);
  }

  generateStatements(body: CheckedStatement[]): string {
    return this.program.dispatchers.generateStatements(this, body);
  }

  useLocal(name: string): string {
    this.localNames.add(name);
    return name;
  }

  /** Returns the variable for a value that is read before any other is evaluated. */
  useScratch(): string {
    this.temporaryNames.add('t');
    return 't';
  }

  /** Returns a variable that is reserved until the enclosing `scopeTemporaries` returns. */
  allocateTemporary(): string {
    const name = `t${this.temporaryCount++}`;
    this.temporaryNames.add(name);
    return name;
  }

  reuseValue(code: string): ReusedValue {
    if (/^\d+$/.test(code)) return { evaluation: code, value: code };
    const value = this.allocateTemporary();
    return { evaluation: `(${value} = ${code})`, value };
  }

  allocateLabel(): string {
    return `body${this.labelCount++}`;
  }

  scopeTemporaries(generate: () => string): string {
    const outerCount = this.temporaryCount;
    const code = generate();
    this.temporaryCount = outerCount;
    return code;
  }

  scopeBlock(changes: Partial<BlockState>, generate: () => string): string {
    const outerBlock = this.block;
    this.block = { ...outerBlock, ...changes };
    const code = generate();
    this.block = outerBlock;
    return code;
  }

  callSupport(name: SupportFunctionName, ...argumentCodes: (string | number)[]): string {
    return `${this.program.bindSupport(name)}(${argumentCodes.join(', ')})`;
  }

  /** Calls a support function whose first parameter is the id of the site to report. */
  callSupportAt(site: Site, name: SupportFunctionName, ...argumentCodes: string[]): string {
    return this.callSupport(name, this.program.addSite(site), ...argumentCodes);
  }
}
