import type { ProjectLocation, TypedResource } from '../model';

export interface ResourceReference {
  /**
   * Tells what deleting the resource does. A `field` is cleared, `instances` and an `event` are
   * removed, an `action` stays but lacks a value, and `code` stays as it is.
   */
  kind: 'field' | 'instances' | 'event' | 'action' | 'code';
  location: ProjectLocation;
  /** The resource that holds the reference; undefined for the game's settings. */
  holder: TypedResource | undefined;
  /** In the user's words: "The object’s sprite", "Step › Change sprite". */
  description: string;
}

/** Where in a resource a reference, or a piece of code, is. */
export type ReferenceSite = Omit<ResourceReference, 'kind'> & { holder: TypedResource };

/** The optional fields of an object that hold a resource id, with the user's words for them. */
export const OBJECT_REFERENCE_FIELDS = [
  { name: 'spriteId', description: 'The object’s sprite' },
  { name: 'parentId', description: 'The object’s parent' },
] as const;

export const ROOM_REFERENCE_FIELDS = [
  { name: 'backgroundId', description: 'The room’s background' },
  { name: 'musicId', description: 'The room’s music' },
  { name: 'followObjectId', description: 'The object that the view follows' },
] as const;
