import { STARTER_CATEGORY_LABELS } from '@spritefold/content/starter';
import { matchesQuery } from '@spritefold/core';

import type { StarterImage } from '../../services/images/starterImages';

export type StarterCategory = StarterImage['category'];

interface StarterSection {
  key: StarterCategory;
  /** The rows of the grid. */
  data: StarterImage[][];
}

export function listCategories(starters: readonly StarterImage[]): StarterCategory[] {
  return [...new Set(starters.map(({ category }) => category))];
}

/** Returns the `starters` in whose label, name or category every word of `query` occurs. */
export function searchStarters(starters: readonly StarterImage[], query: string): StarterImage[] {
  return starters.filter(({ label, name, category }) =>
    matchesQuery(`${label} ${name} ${STARTER_CATEGORY_LABELS[category]}`, query),
  );
}

export function groupIntoSections(
  starters: readonly StarterImage[],
  getColumnCount: (category: StarterCategory) => number,
): StarterSection[] {
  return listCategories(starters).map((category) => {
    const members = starters.filter((starter) => starter.category === category);
    const columnCount = getColumnCount(category);
    const data = Array.from({ length: Math.ceil(members.length / columnCount) }, (_, rowIndex) =>
      members.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
    );
    return { key: category, data };
  });
}
