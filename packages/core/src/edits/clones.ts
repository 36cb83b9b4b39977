import { type Action, generateId, type Resource } from '../model';

/** Returns a copy of `action` in which it and its descendants have new ids. */
export function cloneAction(action: Action): Action {
  const clone = { ...action, id: generateId() };
  if (action.children) clone.children = action.children.map(cloneAction);
  if (action.elseChildren) clone.elseChildren = action.elseChildren.map(cloneAction);
  return clone;
}

/** Returns a copy of `resource` in which its actions or instances have new ids. */
export function cloneResourceContent(resource: Resource): Resource {
  if ('events' in resource) {
    const events = resource.events.map((event) => ({
      ...event,
      actions: event.actions.map(cloneAction),
    }));
    return { ...resource, events };
  }
  if ('instances' in resource) {
    const instances = resource.instances.map((instance) => ({ ...instance, id: generateId() }));
    return { ...resource, instances };
  }
  return resource;
}
