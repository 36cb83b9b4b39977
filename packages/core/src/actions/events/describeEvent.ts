import {
  type EventTrigger,
  findResource,
  getEventParam,
  getEventPhase,
  type Project,
} from '../../model';
import { getKeyLabel } from '../keyLabels';
import { EVENT_DEFINITIONS } from './eventDefinitions';

export interface EventDescription {
  /** Unique among the events of one object: "Collision with slime", "Key Left held". */
  label: string;
  icon: string;
  explanation: string;
  /** The other object of a Collision event, for its picture. */
  objectId?: string;
}

function describeSubject(project: Project, trigger: EventTrigger): string {
  const { label } = EVENT_DEFINITIONS[trigger.kind];
  const param = getEventParam(trigger);
  if (trigger.kind === 'collision') {
    return `${label} with ${findResource(project, 'objects', param)?.name ?? 'a deleted object'}`;
  }
  if (param === undefined || param === 'any') return label;
  return trigger.kind === 'key' ? `Key ${getKeyLabel(param)}` : `${label} ${param}`;
}

/** The default phase is omitted, except for keys, where users cannot guess it. */
function describePhase(trigger: EventTrigger): string | undefined {
  const { phases = [] } = EVENT_DEFINITIONS[trigger.kind];
  const phase = phases.find((option) => option.value === getEventPhase(trigger));
  const isImplied = phase === phases[0] && trigger.kind !== 'key';
  return isImplied ? undefined : phase?.label.toLowerCase();
}

export function describeEvent(project: Project, trigger: EventTrigger): EventDescription {
  const { icon, explanation } = EVENT_DEFINITIONS[trigger.kind];
  return {
    label: [describeSubject(project, trigger), describePhase(trigger)].filter(Boolean).join(' '),
    icon,
    explanation,
    objectId: trigger.kind === 'collision' ? trigger.param : undefined,
  };
}
