import type { ResourceType } from '../model';

interface ParameterBase {
  label: string;
  /** One sentence that the form shows under the control. */
  help?: string;
}

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

/** Holds a number or, as a string, an expression. */
export interface NumberParameter extends ParameterBase {
  kind: 'number';
  defaultValue: number | string;
  unit?: string;
  /** The span of a slider. Typed values may lie outside it. */
  range?: NumberRange;
}

/** Holds degrees, counterclockwise from the right, or an expression. Its control is a dial. */
export interface DirectionParameter extends ParameterBase {
  kind: 'direction';
  defaultValue: number | string;
}

/** Holds `#RRGGBB`. */
export interface ColorParameter extends ParameterBase {
  kind: 'color';
  defaultValue: string;
}

export interface ChoiceOption {
  /** What the action stores. */
  value: string;
  label: string;
  /** The script text that the option stands for. */
  code: string;
}

export interface ChoiceParameter extends ParameterBase {
  kind: 'choice';
  defaultValue: string;
  options: readonly ChoiceOption[];
}

export interface ToggleParameter extends ParameterBase {
  kind: 'toggle';
  defaultValue: boolean;
}

/** Holds a name from `KEY_CODES`. */
export interface KeyParameter extends ParameterBase {
  kind: 'key';
  defaultValue: string;
}

/** Holds a resource id, or `''` for none. */
export interface ResourceParameter extends ParameterBase {
  kind: 'resource';
  defaultValue: '';
  resourceType: ResourceType;
  /** Without a required resource the action does nothing. */
  isOptional: boolean;
}

/** Holds `name` for an instance or built-in variable, `global.name` for a global one, or `''`. */
export interface VariableParameter extends ParameterBase {
  kind: 'variable';
  defaultValue: string;
}

/** Holds literal text, which is never evaluated. */
export interface TextParameter extends ParameterBase {
  kind: 'text';
  defaultValue: string;
  isMultiline: boolean;
  /** True for text that must match other text exactly, so the keyboard must not correct it. */
  isLookupKey?: boolean;
}

/** Holds a number or an expression of any type. */
export interface ExpressionParameter extends ParameterBase {
  kind: 'expression';
  defaultValue: number | string;
}

/** Holds statements. */
export interface CodeParameter extends ParameterBase {
  kind: 'code';
  defaultValue: string;
}

export type ParameterSpecification =
  | NumberParameter
  | DirectionParameter
  | ColorParameter
  | ChoiceParameter
  | ToggleParameter
  | KeyParameter
  | ResourceParameter
  | VariableParameter
  | TextParameter
  | ExpressionParameter
  | CodeParameter;

/** `name` is the parameter's key in `Action.params`. */
export type ActionParameter = ParameterSpecification & { name: string };

/** Returns whether a string stored in `parameter` is a script expression. */
export function isExpressionParameter(parameter: ParameterSpecification): boolean {
  return ['number', 'direction', 'expression'].includes(parameter.kind);
}
