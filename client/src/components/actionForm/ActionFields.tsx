import {
  type Action,
  type ActionChanges,
  findMissingValue,
  type GameEvent,
  generateActionsText,
  getActionDefinition,
  updateAction,
} from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { CodePanel } from '../code';
import { Banner, SwitchRow } from '../shared';
import { getActionScope, getSubjectObjectId } from './actionScope';
import { AppliesToField } from './AppliesToField';
import type { ActionProblem, FormState } from './formState';
import { ParameterField } from './ParameterField';
import { ParameterGroup } from './ParameterGroup';
import { groupParameters } from './parameterGroups';
import { Room3dHint } from './Room3dHint';
import { ScoreboardHint } from './ScoreboardHint';
import { UndeclaredVariableHint } from './UndeclaredVariableHint';

export interface ActionFieldsProps {
  objectId: string;
  event: GameEvent;
  action: Action;
  problem?: ActionProblem;
  onOtherwiseChange: (hasOtherwise: boolean) => void;
}

export function ActionFields({
  objectId,
  event,
  action,
  problem,
  onOtherwiseChange,
}: ActionFieldsProps) {
  const applyEdit = useApplyEdit();
  const code = useProject((project) => generateActionsText(project, [action]));
  const missingPrompt = useProject((project) => findMissingValue(project, action)?.prompt);
  const definition = getActionDefinition(action.type);
  const scope = getActionScope(objectId, event, action.id);
  const subjectObjectId = getSubjectObjectId(action, scope);
  const isCondition = definition.structure === 'condition';
  const notParameter = definition.parameters.find(({ name }) => name === 'not');
  const valueParameters = definition.parameters.filter((parameter) => parameter !== notParameter);

  function changeAction(changes: ActionChanges, mergeKey?: string): void {
    applyEdit((project) => updateAction(project, objectId, action.id, changes), mergeKey);
  }

  const form: FormState = {
    action,
    problem,
    subjectObjectId,
    // A condition takes only its variable from the instance that it applies to.
    expressionObjectId: isCondition ? scope.selfObjectId : subjectObjectId,
    setValue: (name, value, mergeKey) => changeAction({ params: { [name]: value } }, mergeKey),
  };

  return (
    <>
      {definition.requires3d && <Room3dHint />}
      <ScoreboardHint actionType={action.type} />
      <UndeclaredVariableHint action={action} objectId={subjectObjectId} />
      {groupParameters(valueParameters).map((parameters) => (
        <ParameterGroup key={parameters[0].name} parameters={parameters} form={form} />
      ))}
      {problem && problem.paramName === undefined && (
        <Banner tone="error" message={problem.message} />
      )}
      {definition.supportsAppliesTo && (
        <AppliesToField
          appliesTo={action.appliesTo}
          otherObjectId={scope.otherObjectId}
          onChange={(appliesTo) => changeAction({ appliesTo })}
        />
      )}
      {definition.relativeDescription !== undefined && (
        <SwitchRow
          isFlush
          label="Relative"
          description={definition.relativeDescription}
          value={action.relative}
          onChange={(relative) => changeAction({ relative })}
        />
      )}
      {notParameter && <ParameterField parameter={notParameter} form={form} />}
      {isCondition && (
        <SwitchRow
          isFlush
          label="Otherwise"
          description="Add a second list of actions, for all other times."
          value={action.elseChildren !== undefined}
          onChange={onOtherwiseChange}
        />
      )}
      {missingPrompt === undefined ? (
        <CodePanel title="The same in code" code={code} />
      ) : (
        <Banner tone="info" message={`${missingPrompt}. Until then, this action does nothing.`} />
      )}
    </>
  );
}
