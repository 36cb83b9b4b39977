import type { CheckProblemCode, ProblemDetails, SourceRange } from '../problem';
import type { CheckedAssignment, CheckedExpression, LocalVariable, Site } from './checkedTree';
import type { ProjectScope, ResourceSymbol } from './ProjectScope';
import { getRootVariable } from './treeQueries';
import type { ScriptType } from './TypeInference';

export interface FunctionOptions {
  /** The source that ranges outside every fragment refer to. */
  sourceId?: number;
  /** Absent for an event handler, which has no arguments and no result. */
  scriptType?: ScriptType;
  /** The variables that the handler's object declares. They hide resources of the same name. */
  declaredNames?: readonly string[];
}

/** The checker's state within one script or event handler. */
export class FunctionScope {
  parameterCount = 0;
  isVariadic = false;

  private sourceId: number;
  private localCount = 0;
  private locals = new Map<string, LocalVariable>();
  /** The locals that have a value on every path to the code being checked. */
  private readonly assignedLocals = new Set<LocalVariable>();
  /** Those of `assignedLocals` that the innermost branch added. */
  private branchLocals: LocalVariable[] = [];

  constructor(
    readonly project: ProjectScope,
    readonly options: FunctionOptions,
  ) {
    this.sourceId = options.sourceId ?? 0;
  }

  getSite(range: SourceRange): Site {
    return [this.sourceId, range.start, range.end];
  }

  /** Records a problem, and returns a placeholder with which checking can continue. */
  reject(code: CheckProblemCode, range: SourceRange, details?: ProblemDetails): CheckedExpression {
    const site = this.getSite(range);
    this.project.addProblem(code, site, details);
    return { kind: 'globalVariable', name: '', variable: {}, site };
  }

  /** Records that the name at `range` means `resource`, and returns its handle. */
  mentionResource(
    resource: ResourceSymbol,
    range: SourceRange,
    isQualified = false,
  ): CheckedExpression {
    const site = this.getSite(range);
    this.project.mentions.push({ resource, site, isQualified });
    return { kind: 'constant', value: resource.handle, name: resource.name, site };
  }

  declareLocal(name: string): void {
    if (!this.locals.has(name)) this.locals.set(name, { index: this.localCount++ });
  }

  findLocal(name: string, range: SourceRange): CheckedExpression | undefined {
    const variable = this.locals.get(name);
    if (!variable) return undefined;
    const isAssigned = this.assignedLocals.has(variable);
    return { kind: 'local', name, variable, isAssigned, site: this.getSite(range) };
  }

  recordAssignment({ target, operator, value }: CheckedAssignment): void {
    const root = getRootVariable(target);
    // A compound assignment fails unless it keeps the type that the target already has.
    if ('variable' in root && !operator) {
      this.project.types.addConstraint(root.variable, root === target ? value : 'array');
    }
    if (target.kind === 'local' && !target.isAssigned) {
      this.assignedLocals.add(target.variable);
      this.branchLocals.push(target.variable);
    }
  }

  /** Checks code that may not run, so its assignments do not count afterwards. */
  checkBranch<Result>(check: () => Result): Result {
    const outerLocals = this.branchLocals;
    this.branchLocals = [];
    const result = check();
    this.branchLocals.forEach((variable) => this.assignedLocals.delete(variable));
    this.branchLocals = outerLocals;
    return result;
  }

  /** Checks code from source `sourceId`, which has its own local variables. */
  checkFragment<Result>(sourceId: number, check: () => Result): Result {
    const { sourceId: outerSourceId, locals: outerLocals } = this;
    this.sourceId = sourceId;
    this.locals = new Map();
    const result = check();
    this.sourceId = outerSourceId;
    this.locals = outerLocals;
    return result;
  }
}
