import { type GameEvent, getEventKey } from './events';
import type { Project } from './project';
import type { GameObject } from './resources';
import { findResource } from './resourceTypes';
import type { VariableDeclaration } from './variables';

/** Returns the parent, its parent and so on. An object in a cycle is among its own ancestors. */
export function listAncestors(project: Project, object: GameObject): GameObject[] {
  const ancestors: GameObject[] = [];
  let parent = findResource(project, 'objects', object.parentId);
  while (parent && !ancestors.includes(parent)) {
    ancestors.push(parent);
    parent = findResource(project, 'objects', parent.parentId);
  }
  return ancestors;
}

/** Returns the children of `object`, their children and so on. */
function listDescendants(project: Project, object: GameObject): GameObject[] {
  const subtree = [object];
  // The loop also visits the children that it appends.
  for (const parent of subtree) {
    subtree.push(...project.objects.filter((child) => child.parentId === parent.id));
  }
  return subtree.slice(1);
}

/** Returns the objects that can become the parent of `object` without creating a cycle. */
export function listParentCandidates(project: Project, object: GameObject): GameObject[] {
  const descendants = new Set(listDescendants(project, object));
  return project.objects.filter((other) => other.id !== object.id && !descendants.has(other));
}

export interface Inherited<Item> {
  item: Item;
  /** The nearest ancestor that defines `item`. */
  owner: GameObject;
}

function listInheritedItems<Item>(
  project: Project,
  object: GameObject,
  getItems: (owner: GameObject) => Item[],
  getKey: (item: Item) => string,
): Inherited<Item>[] {
  const definedKeys = new Set(getItems(object).map(getKey));
  return listAncestors(project, object).flatMap((owner) => {
    const items = getItems(owner).filter((item) => !definedKeys.has(getKey(item)));
    for (const item of items) definedKeys.add(getKey(item));
    return items.map((item) => ({ item, owner }));
  });
}

/** Returns the ancestors' events that `object` does not define itself. */
export function listInheritedEvents(project: Project, object: GameObject): Inherited<GameEvent>[] {
  return listInheritedItems(project, object, (owner) => owner.events, getEventKey);
}

/** Returns the ancestors' variables that `object` does not declare itself. */
export function listInheritedVariables(
  project: Project,
  object: GameObject,
): Inherited<VariableDeclaration>[] {
  return listInheritedItems(
    project,
    object,
    (owner) => owner.variables,
    (variable) => variable.name,
  );
}

/** Returns every variable that an instance of `object` starts with: its own, then inherited. */
export function listObjectVariables(project: Project, object: GameObject): VariableDeclaration[] {
  return [...object.variables, ...listInheritedVariables(project, object).map(({ item }) => item)];
}
