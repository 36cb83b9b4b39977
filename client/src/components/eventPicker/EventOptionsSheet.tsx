import { EVENT_DEFINITIONS, type EventTrigger } from '@spritefold/core';

import { NewResourceButton, ResourcePickerSheet } from '../resources';
import { Button, ChoiceField, Sheet } from '../shared';
import { KeyChoices } from './KeyChoices';
import { PhaseField } from './PhaseField';

interface EventOptionsSheetProps {
  isOpen: boolean;
  trigger: EventTrigger;
  confirmLabel: string;
  onChange: (trigger: EventTrigger) => void;
  onConfirm: (trigger: EventTrigger) => void;
  onClose: () => void;
}

/** Asks for an event's object, key, alarm, direction or side, and for its phase. */
export function EventOptionsSheet({
  trigger,
  confirmLabel,
  onChange,
  onConfirm,
  ...sheetProps
}: EventOptionsSheetProps) {
  const { label, explanation, parameter } = EVENT_DEFINITIONS[trigger.kind];
  const phaseField = <PhaseField trigger={trigger} onChange={onChange} />;

  function confirmTrigger(confirmedTrigger: EventTrigger): void {
    sheetProps.onClose();
    onConfirm(confirmedTrigger);
  }

  if (parameter?.kind === 'object') {
    return (
      <ResourcePickerSheet
        {...sheetProps}
        title={`${label} with`}
        subtitle="Choose the object that it runs into."
        type="objects"
        selectedId={trigger.param}
        footer={
          <>
            {phaseField}
            <NewResourceButton
              type="objects"
              onAdded={(objectId) => confirmTrigger({ ...trigger, param: objectId })}
            />
          </>
        }
        onSelect={(objectId) => onConfirm({ ...trigger, param: objectId })}
      />
    );
  }

  const choiceProps = {
    value: trigger.param ?? '',
    onChange: (param: string) => onChange({ ...trigger, param }),
  };

  return (
    <Sheet
      {...sheetProps}
      title={label}
      subtitle={explanation}
      footer={<Button label={confirmLabel} onPress={() => confirmTrigger(trigger)} />}
    >
      {phaseField}
      {parameter?.kind === 'key' && <KeyChoices {...choiceProps} />}
      {parameter?.kind === 'choice' && (
        <ChoiceField {...choiceProps} label={parameter.label} options={parameter.options} />
      )}
    </Sheet>
  );
}
