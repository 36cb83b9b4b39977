import { describeEvent, type EventTrigger, findResource, type Project } from '@spritefold/core';

/** Says when an event runs. For a collision it names the object, which its chip may only picture. */
export function explainEvent(project: Project, trigger: EventTrigger): string {
  const { explanation, objectId } = describeEvent(project, trigger);
  const name = findResource(project, 'objects', objectId)?.name;
  if (name === undefined) return explanation;
  if (trigger.phase === 'stay') return `While it touches ${name}.`;
  if (trigger.phase === 'exit') return `When it stops touching ${name}.`;
  return `When it runs into ${name}.`;
}
