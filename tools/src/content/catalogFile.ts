import {
  CATALOG_KINDS,
  CATALOG_LEVELS,
  type CatalogKind,
  type CatalogLevel,
} from '@spritefold/core';
import { SLUG_PATTERN } from '@spritefold/server/publishing';
import { IsIn, IsInt, IsString, Matches, Min, validateSync } from 'class-validator';

/** An element of `catalog.json`. */
export class CatalogEntry {
  /** Also the name of the project's directory. */
  @Matches(SLUG_PATTERN) id!: string;
  @IsIn(CATALOG_KINDS) kind!: CatalogKind;
  @IsIn(CATALOG_LEVELS) level!: CatalogLevel;

  /** The cover shows the game `coverTickCount` ticks after it starts in the room of this name. */
  @IsString() coverRoom!: string;
  @Min(0) @IsInt() coverTickCount!: number;
  /** The area of the screen that the cover shows, in view pixels. Its height is half its width. */
  @Min(0) @IsInt() coverX!: number;
  @Min(0) @IsInt() coverY!: number;
  @Min(2) @IsInt() coverWidth!: number;
}

function readEntry(fields: unknown, index: number): CatalogEntry {
  const entry = Object.assign(new CatalogEntry(), fields);
  const [error] = validateSync(entry, { stopAtFirstError: true });
  if (error) throw new Error(`entry ${index}: ${Object.values(error.constraints ?? {})}`);
  return entry;
}

export function parseCatalogFile(text: string): CatalogEntry[] {
  const elements: unknown = JSON.parse(text);
  if (!Array.isArray(elements)) throw new Error('the top-level value is not an array');
  const entries = elements.map(readEntry);
  const ids = entries.map((entry) => entry.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new Error(`id "${duplicateId}" occurs more than once`);
  return entries;
}
