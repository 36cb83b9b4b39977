import type { Action, ActionParameter, ActionParamValue } from '@spritefold/core';

/** An error in the code or expressions of one action, in the user's words. */
export interface ActionProblem {
  message: string;
  /** Absent when the error cannot be traced to one parameter. */
  paramName?: string;
}

/** What every control of an action's form reads and changes. */
export interface FormState {
  action: Action;
  problem?: ActionProblem;
  /** The object that the action applies to; undefined when it is not known. */
  subjectObjectId?: string;
  /** The object whose variables the action's expressions read; undefined when it is not known. */
  expressionObjectId?: string;
  setValue: (paramName: string, value: ActionParamValue, mergeKey?: string) => void;
}

export interface ParameterFieldProps {
  parameter: ActionParameter;
  form: FormState;
}
