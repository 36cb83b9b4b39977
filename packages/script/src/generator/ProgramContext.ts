import type { CheckedFunction, Site } from '../checker/checkedTree';
import type { SupportFunctionName } from './runtimeContract';

/** The generator's state that all functions of a program share. */
export class ProgramContext {
  readonly sites: Site[] = [];
  /** Maps each program-level variable to its initializer. */
  readonly bindings = new Map<string, string>();

  constructor(readonly scripts: readonly CheckedFunction[]) {}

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
