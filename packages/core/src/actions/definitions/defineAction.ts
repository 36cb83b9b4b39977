import { negateExpression } from '../code/expressions';
import type { ActionDefinition, CodeContext, SummaryContext } from '../definition';
import type { ParameterSpecification } from '../parameter';
import { defineToggle } from './parameterFactories';

/** A definition before the registry assigns it to a palette group. */
export type UngroupedDefinition = Omit<ActionDefinition, 'group'>;

interface CommonFields<Name extends string>
  extends
    Pick<ActionDefinition, 'type' | 'label' | 'icon' | 'description' | 'keywords'>,
    Partial<
      Pick<
        ActionDefinition,
        | 'targetLabels'
        | 'supportsAppliesTo'
        | 'relativeDescription'
        | 'isRelativeByDefault'
        | 'eventRequirement'
        | 'requires3d'
      >
    > {
  parameters?: Record<Name, ParameterSpecification>;
}

interface ActionFields<Name extends string> extends CommonFields<Name> {
  structure?: ActionDefinition['structure'];
  summary: string | ((context: SummaryContext<Name>) => string);
  generateCode(context: CodeContext<Name>): string;
}

interface ConditionFields<Name extends string> extends CommonFields<Name> {
  /** `is` holds "is" or, when Not is on, "is not". */
  summary(context: SummaryContext<Name | 'not'> & { is: string }): string;
  generateExpression(context: CodeContext<Name>): string;
}

export function defineAction<Name extends string = never>({
  parameters,
  summary,
  ...fields
}: ActionFields<Name>): UngroupedDefinition {
  return {
    structure: 'statement',
    supportsAppliesTo: false,
    isRelativeByDefault: false,
    requires3d: false,
    parameters: Object.entries<ParameterSpecification>(parameters ?? {}).map(
      ([name, specification]) => ({ name, ...specification }),
    ),
    getSummaryTemplate: typeof summary === 'string' ? () => summary : summary,
    ...fields,
  };
}

const NOT_PARAMETER = defineToggle('Not', false, 'Run the actions when this is not true.');

/** Defines an `if` over `generateExpression`, with a `not` parameter that negates it. */
export function defineCondition<Name extends string = never>({
  parameters,
  summary,
  generateExpression,
  ...fields
}: ConditionFields<Name>): UngroupedDefinition {
  return defineAction<string>({
    ...fields,
    structure: 'condition',
    parameters: { ...parameters, not: NOT_PARAMETER },
    summary: (context) => summary({ ...context, is: context.values.not ? 'is not' : 'is' }),
    generateCode: (context) => {
      const expression = generateExpression(context);
      return `if (${context.values.not ? negateExpression(expression) : expression})`;
    },
  });
}
