import { isIn, isInt, isObject, isPositive, isString } from 'class-validator';

import { BYTES_PER_MEGABYTE } from '../model';

export const CATALOG_LEVELS = ['beginner', 'advanced'] as const;
export type CatalogLevel = (typeof CATALOG_LEVELS)[number];

export const CATALOG_KINDS = ['sample', 'tutorial'] as const;
export type CatalogKind = (typeof CATALOG_KINDS)[number];

/** The app holds a download in memory, so a catalogue package is far smaller than a project can be. */
export const MAX_CATALOG_PACKAGE_BYTES = 32 * BYTES_PER_MEGABYTE;

/** An element of the response to `GET /catalog`. */
export interface CatalogItem {
  id: string;
  title: string;
  level: CatalogLevel;
  kind: CatalogKind;
  sizeBytes: number;
  /** Names the file at `GET /packages/{packageKey}`. */
  packageKey: string;
}

export function isCatalogItem(value: unknown): value is CatalogItem {
  return (
    isObject<Record<keyof CatalogItem, unknown>>(value) &&
    [value.id, value.title, value.packageKey].every(isString) &&
    isIn(value.level, CATALOG_LEVELS) &&
    isIn(value.kind, CATALOG_KINDS) &&
    isInt(value.sizeBytes) &&
    isPositive(value.sizeBytes)
  );
}
