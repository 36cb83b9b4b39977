import { getParameterValue } from '@spritefold/core';

import { ResourcePickerRow } from '../resources';
import { ChoiceField, ColorField, SwitchRow, ValidatedTextField } from '../shared';
import { ExpressionField } from './ExpressionField';
import type { ParameterFieldProps } from './formState';
import { KeyPickerRow } from './KeyPickerRow';
import { RangeField } from './RangeField';
import { VariablePickerRow } from './VariablePickerRow';

/** The control for one parameter. Statements have none: they are edited in the Code editor. */
export function ParameterField({ parameter, form }: ParameterFieldProps) {
  const { name, label, help } = parameter;
  const value = getParameterValue(form.action, parameter);
  const text = String(value);

  function setValue(nextValue: string | boolean, mergeKey?: string): void {
    form.setValue(name, nextValue, mergeKey);
  }

  switch (parameter.kind) {
    case 'number':
      return parameter.range ? (
        <RangeField parameter={parameter} range={parameter.range} form={form} />
      ) : (
        <ExpressionField parameter={parameter} form={form} />
      );
    case 'direction':
    case 'expression':
      return <ExpressionField parameter={parameter} form={form} />;
    case 'color':
      return <ColorField label={label} value={text} onChange={setValue} />;
    case 'choice':
      return (
        <ChoiceField
          label={label}
          hint={help}
          options={parameter.options}
          value={text}
          onChange={setValue}
        />
      );
    case 'toggle':
      return (
        <SwitchRow
          isFlush
          label={label}
          description={help}
          value={value === true}
          onChange={setValue}
        />
      );
    case 'key':
      return <KeyPickerRow label={label} keyName={text} onSelect={setValue} />;
    case 'resource':
      return (
        <ResourcePickerRow
          label={label}
          description={help}
          type={parameter.resourceType}
          selectedId={text}
          noneLabel={parameter.isOptional ? 'None' : undefined}
          onSelect={(resourceId = '') => setValue(resourceId)}
        />
      );
    case 'variable':
      return (
        <VariablePickerRow
          label={label}
          objectId={form.subjectObjectId}
          variableName={text}
          onSelect={setValue}
        />
      );
    case 'text':
      return (
        <ValidatedTextField
          label={label}
          hint={help}
          multiline={parameter.isMultiline}
          isCode={parameter.isLookupKey}
          value={text}
          onChange={setValue}
        />
      );
    case 'code':
      return null;
  }
}
