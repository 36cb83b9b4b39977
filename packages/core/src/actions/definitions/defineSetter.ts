import type { ActionParamValue } from '../../model';
import { formatAssignment } from '../code/expressions';
import type { SummaryContext } from '../definition';
import type { NumberParameter } from '../parameter';
import { defineAction, type UngroupedDefinition } from './defineAction';

interface SetterFields
  extends
    Pick<UngroupedDefinition, 'type' | 'label' | 'icon' | 'description' | 'keywords'>,
    Partial<Pick<UngroupedDefinition, 'supportsAppliesTo' | 'isRelativeByDefault' | 'requires3d'>> {
  /** The built-in variable that the action assigns. */
  variable: string;
  /** What sentences call the variable, for example "the score". */
  noun: string;
  value: NumberParameter;
}

export function isNegativeNumber(value: ActionParamValue): boolean {
  return typeof value === 'number' && value < 0;
}

export function summarizeAssignment(
  noun: string,
  { values, isRelative }: SummaryContext<'value'>,
): string {
  if (!isRelative) return `Set ${noun} to {value}`;
  return isNegativeNumber(values.value) ? `Take {|value|} from ${noun}` : `Add {value} to ${noun}`;
}

/** Defines an action that sets one built-in variable to its `value` or, if relative, adds to it. */
export function defineSetter({
  variable,
  noun,
  value,
  ...fields
}: SetterFields): UngroupedDefinition {
  return defineAction({
    supportsAppliesTo: true,
    ...fields,
    parameters: { value },
    relativeDescription: `Add to ${noun}`,
    summary: (context) => summarizeAssignment(noun, context),
    generateCode: ({ args, isRelative }) => formatAssignment(variable, args.value, isRelative),
  });
}
