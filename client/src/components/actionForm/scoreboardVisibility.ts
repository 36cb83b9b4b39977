import { type Action, flattenActions, type Project } from '@spritefold/core';

interface ScoreboardValue {
  variableName: string;
  /** The game setting that shows it. */
  settingName: 'showScore' | 'showLives';
  drawActionType: string;
}

const VALUES_BY_ACTION_TYPE: Partial<Record<string, ScoreboardValue>> = {
  setScore: { variableName: 'score', settingName: 'showScore', drawActionType: 'drawScore' },
  setLives: { variableName: 'lives', settingName: 'showLives', drawActionType: 'drawLives' },
};

function listDrawEventActions(project: Project): Action[] {
  return project.objects
    .flatMap(({ events }) => events.filter(({ kind }) => kind === 'draw' || kind === 'drawHud'))
    .flatMap(({ actions }) => flattenActions(actions));
}

/** Returns the value that an action of `actionType` changes, if nothing in the game shows it. */
export function findHiddenValue(project: Project, actionType: string): ScoreboardValue | undefined {
  const value = VALUES_BY_ACTION_TYPE[actionType];
  if (!value || project.settings[value.settingName]) return undefined;
  const namePattern = new RegExp(`\\b${value.variableName}\\b`);
  const isDrawnByAction = listDrawEventActions(project).some(
    ({ type, params }) =>
      type === value.drawActionType || namePattern.test(Object.values(params).join()),
  );
  const isDrawnByScript = project.scripts.some(
    ({ code }) => code.includes('draw_') && namePattern.test(code),
  );
  return isDrawnByAction || isDrawnByScript ? undefined : value;
}
