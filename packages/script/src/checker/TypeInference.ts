import { MAX_ARGUMENT_COUNT } from '../runtimeContract';
import type { CheckedExpression, StaticType, TypeVariable } from './checkedTree';
import { inferType, joinTypes } from './types';

/** Real code converges in a few passes. Past this many, every type becomes unknown. */
const MAX_PASS_COUNT = 50;

export interface ScriptType {
  arguments: TypeVariable[];
  result: TypeVariable;
}

/**
 * Gives each variable, argument and script result the type of all the values that reach it,
 * so that generated code checks only the operands whose type is unknown.
 */
export class TypeInference {
  /** True if the project runs scripts through their handles, with arguments that are not seen. */
  hasIndirectCalls = false;

  private readonly variableTypes = new Map<string, TypeVariable>();
  private readonly scriptTypes: ScriptType[] = [];
  private readonly constraints: {
    variable: TypeVariable;
    source: CheckedExpression | StaticType;
  }[] = [];

  /** All instance and global variables of one name share a type. */
  getVariableType(name: string): TypeVariable {
    const variable = this.variableTypes.get(name) ?? {};
    this.variableTypes.set(name, variable);
    return variable;
  }

  /** Records a value that a variable gets from outside the code. */
  addInitialValue(name: string, value: number | string): void {
    const variable = this.getVariableType(name);
    variable.type = joinTypes(variable.type, typeof value === 'number' ? 'number' : 'string');
  }

  getScriptType(handle: number): ScriptType {
    // Any script may end without `return`, which gives 0.
    this.scriptTypes[handle] ??= {
      arguments: Array.from({ length: MAX_ARGUMENT_COUNT }, () => ({})),
      result: { type: 'number' },
    };
    return this.scriptTypes[handle];
  }

  /** Records that `variable` can receive the value of an expression, or any value of a type. */
  addConstraint(variable: TypeVariable, source: CheckedExpression | StaticType): void {
    this.constraints.push({ variable, source });
  }

  widenArguments(script: ScriptType): void {
    script.arguments.forEach((variable) => (variable.type = 'unknown'));
  }

  /** Call this once all code of the project is checked. */
  inferTypes(): void {
    if (this.hasIndirectCalls) this.scriptTypes.forEach((script) => this.widenArguments(script));
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
      if (!this.applyConstraints()) return;
      // Alternating the direction lets a long chain converge quickly, whichever way it runs.
      this.constraints.reverse();
    }
    this.constraints.forEach(({ variable }) => (variable.type = 'unknown'));
  }

  /** Returns whether any type changed. */
  private applyConstraints(): boolean {
    let hasChanged = false;
    for (const { variable, source } of this.constraints) {
      const sourceType = typeof source === 'string' ? source : inferType(source);
      const type = joinTypes(variable.type, sourceType);
      hasChanged ||= type !== variable.type;
      variable.type = type;
    }
    return hasChanged;
  }
}
