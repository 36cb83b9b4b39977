import { createLimitError, MAX_STRUCTURE_COUNT } from '../limits';
import { GameError } from './GameError';

export function createHandleError(typeName: string, handle: number): GameError {
  const message = `handle ${handle} refers to no ${typeName}`;
  return new GameError('noSuchResource', message, { expected: typeName, actual: handle });
}

/** The live data structures of one type. A destroyed structure's handle is reused. */
export class HandleTable<Structure> {
  /** The most frequent accessors read it directly, since a call is slow on Hermes. */
  readonly byHandle: (Structure | undefined)[] = [];
  private readonly freeHandles: number[] = [];

  /** `typeName` is the creator's word for the structure, such as "list". */
  constructor(private readonly typeName: string) {}

  add(structure: Structure): number {
    const handle = this.freeHandles.pop() ?? this.byHandle.length;
    if (handle >= MAX_STRUCTURE_COUNT) {
      throw createLimitError('tooManyStructures', MAX_STRUCTURE_COUNT);
    }
    this.byHandle[handle] = structure;
    return handle;
  }

  has(handle: number): boolean {
    return this.byHandle[handle] !== undefined;
  }

  get(handle: number): Structure {
    const structure = this.byHandle[handle];
    if (structure !== undefined) return structure;
    throw createHandleError(this.typeName, handle);
  }

  replace(handle: number, structure: Structure): void {
    this.get(handle);
    this.byHandle[handle] = structure;
  }

  remove(handle: number): void {
    if (!this.has(handle)) return;
    this.byHandle[handle] = undefined;
    this.freeHandles.push(handle);
  }

  listStructures(): Structure[] {
    return this.byHandle.filter((structure) => structure !== undefined);
  }
}
