import type { CheckProblemCode, Problem, ProblemDetails } from '../problem';
import { type BuiltinSignatures, RESOURCE_QUALIFIERS, type ResourceQualifier } from '../signatures';
import type { Site } from './checkedTree';
import { KeyUsage } from './KeyUsage';
import { TypeInference } from './TypeInference';

/** The names of a project's resources. A name's index is its handle. */
export type ResourceNames = Record<ResourceQualifier, readonly { name: string }[]>;

export interface ResourceSymbol {
  qualifier: ResourceQualifier;
  name: string;
  handle: number;
}

export interface SourceProblem extends Problem {
  sourceId: number;
}

/** The names that all code of a project can use, and what checking that code has found. */
export class ProjectScope {
  readonly globalNames = new Set<string>();
  readonly enums = new Map<string, Map<string, number | string>>();
  readonly macros = new Map<string, number | string>();

  readonly problems: SourceProblem[] = [];
  readonly mentions: { resource: ResourceSymbol; site: Site; isQualified: boolean }[] = [];
  /** The variables that some code assigns. A global is written `global.name`. */
  readonly assignedNames = new Set<string>();
  readonly keyUsage = new KeyUsage();
  readonly types = new TypeInference();

  private readonly resourcesByName = new Map<string, ResourceSymbol[]>();

  constructor(
    readonly builtins: BuiltinSignatures,
    resourceNames: ResourceNames,
  ) {
    for (const qualifier of RESOURCE_QUALIFIERS) {
      resourceNames[qualifier].forEach(({ name }, handle) => {
        this.addResource({ qualifier, name, handle });
      });
    }
  }

  addResource(resource: ResourceSymbol): void {
    this.resourcesByName.set(resource.name, [...this.findResources(resource.name), resource]);
  }

  findResources(name: string): ResourceSymbol[] {
    return this.resourcesByName.get(name) ?? [];
  }

  findResource(qualifier: ResourceQualifier, name: string): ResourceSymbol | undefined {
    return this.findResources(name).find((resource) => resource.qualifier === qualifier);
  }

  listResourceNames(qualifier: ResourceQualifier): string[] {
    return [...this.resourcesByName.keys()].filter((name) => this.findResource(qualifier, name));
  }

  addProblem(code: CheckProblemCode, site: Site, details: ProblemDetails = {}): void {
    const [sourceId, start, end] = site;
    this.problems.push({ code, details, sourceId, start, end });
  }
}
