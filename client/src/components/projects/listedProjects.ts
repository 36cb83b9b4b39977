import type { ProjectSummary } from '@spritefold/core';

export interface ListedProject extends ProjectSummary {
  /** `'(2)'` for the second project that was created with its name, and empty for the first. */
  nameSuffix: string;
  /** `name` and `nameSuffix`. It is never stored, so an import stays identical to its package. */
  displayName: string;
}

/** Numbers the projects that have the same name, in the order of their creation. */
export function listProjects(summaries: readonly ProjectSummary[]): ListedProject[] {
  return summaries.map((summary) => {
    const olderCount = summaries.filter(
      ({ name, createdAt }) => name === summary.name && createdAt < summary.createdAt,
    ).length;
    const nameSuffix = olderCount === 0 ? '' : `(${olderCount + 1})`;
    return { ...summary, nameSuffix, displayName: `${summary.name} ${nameSuffix}`.trim() };
  });
}
