import type {
  CheckedExpression,
  CheckedFunction,
  CheckedStatement,
  Site,
} from '../checker/checkedTree';
import type { SupportFunctionName } from '../runtimeContract';
import type { FunctionContext } from './FunctionContext';

/** The functions that select a generator by a node's kind. Importing them would be circular. */
interface Dispatchers {
  generateExpression(context: FunctionContext, expression: CheckedExpression): string;
  generateStatements(context: FunctionContext, body: CheckedStatement[]): string;
}

/** The generator's state that all functions of a program share. */
export class ProgramContext {
  readonly sites: Site[] = [];
  /** Maps each program-level variable to its initializer. */
  readonly bindings = new Map<string, string>();
  /** The highest `parameterCount` of `scripts`. */
  readonly maxParameterCount: number;

  constructor(
    readonly scripts: readonly CheckedFunction[],
    readonly dispatchers: Dispatchers,
  ) {
    this.maxParameterCount = scripts.reduce(
      (max, script) => Math.max(max, script.parameterCount),
      0,
    );
  }

  /** Returns the id by which generated code reports an error at `site`. */
  addSite(site: Site): number {
    return this.sites.push(site) - 1;
  }

  bindSupport(name: SupportFunctionName): string {
    this.bindings.set(name, `support.${name}`);
    return name;
  }

  bindBuiltin(name: string, member: 'call' | 'get' | 'set'): string {
    const binding = `${member}_${name}`;
    this.bindings.set(binding, `builtins.get(${JSON.stringify(name)}).${member}`);
    return binding;
  }
}
