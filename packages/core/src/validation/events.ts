import { isIn } from 'class-validator';

import {
  ALARM_COUNT,
  COLLISION_PHASES,
  EVENT_KINDS,
  type EventKind,
  type EventTrigger,
  flattenActions,
  type GameEvent,
  getEventKey,
  getEventParam,
  getEventPhase,
  INPUT_PHASES,
  KEY_CODES,
  type Project,
  ROOM_SIDES,
  SWIPE_DIRECTIONS,
} from '../model';
import { assertValidActions } from './actions';
import { ValidationError } from './ValidationError';
import { assertUnique, formatValue, requireResource } from './values';

type AllowedValues = Partial<Record<EventKind, readonly string[]>>;

const ALLOWED_PARAMS: AllowedValues = {
  key: [...KEY_CODES.keys()],
  alarm: Array.from({ length: ALARM_COUNT }, (_, index) => String(index)),
  swipe: SWIPE_DIRECTIONS,
  roomEdge: ROOM_SIDES,
};

const ALLOWED_PHASES: AllowedValues = {
  tap: INPUT_PHASES,
  globalTap: INPUT_PHASES,
  key: INPUT_PHASES,
  collision: COLLISION_PHASES,
};

/** Without `allowedValues`, the field must be absent. */
function assertTriggerField(
  fieldName: keyof EventTrigger,
  value: string | undefined,
  allowedValues: readonly unknown[] = [undefined],
): void {
  if (!isIn(value, allowedValues)) {
    throw new ValidationError(
      'invalidData',
      `event ${fieldName} ${formatValue(value)} is not one of [${allowedValues.join(', ')}]`,
    );
  }
}

function assertValidTrigger(project: Project, trigger: EventTrigger): void {
  assertTriggerField('kind', trigger.kind, EVENT_KINDS);
  assertTriggerField('phase', getEventPhase(trigger), ALLOWED_PHASES[trigger.kind]);
  if (trigger.kind === 'collision') {
    requireResource(project, 'objects', trigger.param);
  } else {
    assertTriggerField('param', getEventParam(trigger), ALLOWED_PARAMS[trigger.kind]);
  }
}

/** Checks the events of one object. Those also in `previousEvents` are known to be valid. */
export function assertValidEvents(
  project: Project,
  events: readonly GameEvent[],
  previousEvents: readonly GameEvent[] = [],
): void {
  for (const event of events) {
    if (previousEvents.includes(event)) continue;
    assertValidTrigger(project, event);
    assertValidActions(project, event.actions);
  }
  assertUnique('duplicateEvent', 'event key', events.map(getEventKey));
  const actionIds = events.flatMap((event) => flattenActions(event.actions)).map(({ id }) => id);
  assertUnique('invalidData', 'action id', actionIds);
}
