import type { CheckedFunction, Site } from '../checker/checkedTree';
import type { ProjectScope } from '../checker/ProjectScope';
import { LIMIT_CHECK_INTERVAL } from '../runtimeContract';
import { getScriptFunctionName } from './calls';
import { generateExpression } from './expressions';
import { generateHandler, generateScript } from './functions';
import { ProgramContext } from './ProgramContext';
import { generateStatements } from './statements';

/**
 * Generates one JavaScript source for checked scripts and event handlers. The source reaches only
 * `PROGRAM_PARAMETERS`: identifiers are prefixed, strings go through `JSON.stringify`, and no
 * script value but a number becomes a property key.
 */
export class ProgramGenerator {
  private readonly context: ProgramContext;
  private readonly scriptCodes: string[];

  /** All code of `project` must be checked already. `scripts` is indexed by handle. */
  constructor(project: ProjectScope, scripts: readonly CheckedFunction[]) {
    project.types.inferTypes();
    this.context = new ProgramContext(scripts, { generateExpression, generateStatements });
    this.scriptCodes = scripts.map((_script, handle) => generateScript(this.context, handle));
  }

  /** The error sites of the code generated so far, by id. */
  get sites(): Site[] {
    return this.context.sites;
  }

  /** Returns a function expression that takes `self` and `other`. */
  generateHandler(handler: CheckedFunction): string {
    return generateHandler(this.context, handler);
  }

  /**
   * Returns the body of a function of `PROGRAM_PARAMETERS`. That function returns an object with
   * `scriptCount`, and with the value of each JavaScript expression in `properties`.
   */
  generateSource(properties: Record<string, string>): string {
    const { bindings, scripts } = this.context;
    const scriptNames = scripts.map((_script, handle) => getScriptFunctionName(handle));
    return [
      '"use strict";',
      `var globals = game.script.globals, countdown = ${LIMIT_CHECK_INTERVAL};`,
      ...[...bindings].map(([name, initializer]) => `var ${name} = ${initializer};`),
      ...this.scriptCodes,
      `var scripts = [${scriptNames.join(', ')}];`,
      'return {\nscriptCount: scripts.length,',
      ...Object.entries(properties).map(([name, code]) => `${name}: ${code},`),
      '};',
    ].join('\n');
  }
}
