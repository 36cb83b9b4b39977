import { type Action, flattenActions, type GameObject, type Project } from '../../model';
import { cacheByReference } from '../../model/cacheByReference';

const TIMER_NAME_PATTERN = /\b\w+_timer_\d+/g;

function listActions({ events }: GameObject): Action[] {
  return events.flatMap((event) => flattenActions(event.actions));
}

/** Returns the names matching `TIMER_NAME_PATTERN` in the code and parameters of `project`. */
function collectTypedNames({ objects, rooms, scripts }: Project): Set<string> {
  const texts = [
    ...objects.flatMap(listActions).flatMap(({ params }) => Object.values(params).map(String)),
    ...rooms.map(({ startCode }) => startCode),
    ...scripts.map(({ code }) => code),
  ];
  return new Set(texts.flatMap((text) => text.match(TIMER_NAME_PATTERN) ?? []));
}

const getTimerNamesByActionId = cacheByReference((project: Project) => {
  const typedNames = collectTypedNames(project);
  const timerNames = new Map<string, string>();
  for (const object of project.objects) {
    const prefix = `${object.name}_timer_`;
    let timerNumber = 1;
    for (const { id, type, params } of listActions(object)) {
      if (type !== 'limitRate' || params.timerName) continue;
      while (typedNames.has(prefix + timerNumber)) timerNumber++;
      timerNames.set(id, prefix + timerNumber);
      timerNumber++;
    }
  }
  return timerNames;
});

/**
 * Returns the timer of a `limitRate` action whose `timerName` is empty, such as `player_timer_1`.
 * It is unique in `project`, because an instance can run the actions of any object. An action
 * that is not in `project` gets `timer`.
 */
export function getDefaultTimerName(project: Project, actionId: string): string {
  return getTimerNamesByActionId(project).get(actionId) ?? 'timer';
}
