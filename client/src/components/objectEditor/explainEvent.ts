import {
  EVENT_DEFINITIONS,
  type EventKind,
  type EventPhase,
  type EventTrigger,
  findResource,
  getEventPhase,
  getKeyLabel,
  type Project,
} from '@spritefold/core';

/** `{name}` stands for the event's object or key. */
const PHASE_TEMPLATES: Partial<Record<EventKind, Partial<Record<EventPhase, string>>>> = {
  collision: {
    enter: 'When it runs into {name}.',
    stay: 'While it touches {name}.',
    exit: 'When it stops touching {name}.',
  },
  key: {
    pressed: 'Once, when {name} is pressed.',
    held: 'On every tick while {name} is held.',
    released: 'Once, when {name} is released.',
  },
  tap: {
    held: 'On every tick while a finger is on this instance.',
    released: 'When a finger lifts from this instance.',
  },
  globalTap: {
    held: 'On every tick while a finger is on the screen.',
    released: 'When a finger lifts from the screen.',
  },
};

/** Returns a sentence on when the event runs, which accounts for its parameter and phase. */
export function explainEvent(project: Project, trigger: EventTrigger): string {
  const { kind, param = '' } = trigger;
  const phase = getEventPhase(trigger);
  const template = phase && PHASE_TEMPLATES[kind]?.[phase];
  if (!template) return EVENT_DEFINITIONS[kind].explanation;
  const name = kind === 'key' ? getKeyLabel(param) : findResource(project, 'objects', param)?.name;
  return template.replace('{name}', name ?? '');
}
