import type { ResourceType } from '../../model';
import type {
  ChoiceOption,
  ChoiceParameter,
  ColorParameter,
  DirectionParameter,
  ExpressionParameter,
  KeyParameter,
  NumberParameter,
  ResourceParameter,
  TextParameter,
  ToggleParameter,
  VariableParameter,
} from '../parameter';

export function defineNumber(
  label: string,
  defaultValue: number | string,
  options: Pick<NumberParameter, 'unit' | 'range' | 'help'> = {},
): NumberParameter {
  return { kind: 'number', label, defaultValue, ...options };
}

export function definePixels(label: string, defaultValue: number | string): NumberParameter {
  return defineNumber(label, defaultValue, { unit: 'pixels' });
}

export function defineSpeed(defaultValue: number, label = 'Speed'): NumberParameter {
  return defineNumber(label, defaultValue, { help: 'Pixels per tick.' });
}

export function defineSeconds(label: string, defaultValue: number): NumberParameter {
  return defineNumber(label, defaultValue, { unit: 'seconds' });
}

export function defineDirection(defaultValue: number, label = 'Direction'): DirectionParameter {
  return { kind: 'direction', label, defaultValue };
}

export function defineColor(defaultValue: string, label = 'Colour'): ColorParameter {
  return { kind: 'color', label, defaultValue };
}

/** The first of `options` is the default. */
export function defineChoice(label: string, options: readonly ChoiceOption[]): ChoiceParameter {
  return { kind: 'choice', label, defaultValue: options[0].value, options };
}

export function defineToggle(label: string, defaultValue: boolean, help?: string): ToggleParameter {
  return { kind: 'toggle', label, defaultValue, help };
}

export function defineKey(label: string, defaultValue: string): KeyParameter {
  return { kind: 'key', label, defaultValue };
}

export function defineResource(label: string, resourceType: ResourceType): ResourceParameter {
  return { kind: 'resource', label, defaultValue: '', resourceType, isOptional: false };
}

export function defineOptionalResource(
  label: string,
  resourceType: ResourceType,
  help?: string,
): ResourceParameter {
  return { ...defineResource(label, resourceType), isOptional: true, help };
}

export function defineVariable(defaultValue = ''): VariableParameter {
  return { kind: 'variable', label: 'Variable', defaultValue };
}

export function defineText(
  label: string,
  defaultValue: string,
  options: Partial<Pick<TextParameter, 'isMultiline' | 'isLookupKey' | 'help'>> = {},
): TextParameter {
  return { kind: 'text', label, defaultValue, isMultiline: false, ...options };
}

export function defineExpression(
  label: string,
  defaultValue: number | string,
  help = 'A number, a calculation, or text in quotes.',
): ExpressionParameter {
  return { kind: 'expression', label, defaultValue, help };
}

/** The option's code is two arguments: whether the horizontal and the vertical axis are included. */
export function defineAxes(label: string): ChoiceParameter {
  return defineChoice(label, [
    { value: 'both', label: 'Both ways', code: 'true, true' },
    { value: 'horizontal', label: 'Left and right', code: 'true, false' },
    { value: 'vertical', label: 'Up and down', code: 'false, true' },
  ]);
}

export function defineOpacity(defaultValue: number): NumberParameter {
  const range = { min: 0, max: 1, step: 0.05 };
  return defineNumber('Opacity', defaultValue, {
    range,
    help: '0 is invisible and 1 is fully visible.',
  });
}
