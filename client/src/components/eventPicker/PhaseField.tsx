import {
  EVENT_DEFINITIONS,
  type EventPhase,
  type EventTrigger,
  getEventPhase,
} from '@spritefold/core';

import { ChoiceField } from '../shared';

const PHASE_EXPLANATIONS: Record<EventPhase, string> = {
  pressed: 'Once, as the finger goes down.',
  held: 'On every tick while the finger stays down.',
  released: 'Once, as the finger lifts.',
  enter: 'Once, when the two first touch.',
  stay: 'On every tick while the two are touching.',
  exit: 'Once, when the two stop touching.',
};

interface PhaseFieldProps {
  trigger: EventTrigger;
  onChange: (trigger: EventTrigger) => void;
}

/** Renders nothing for a kind of event that has no phases. */
export function PhaseField({ trigger, onChange }: PhaseFieldProps) {
  const { phases } = EVENT_DEFINITIONS[trigger.kind];
  const phase = getEventPhase(trigger);
  if (!phases || !phase) return null;
  return (
    <ChoiceField
      label="When"
      hint={PHASE_EXPLANATIONS[phase]}
      options={phases}
      value={phase}
      onChange={(nextPhase) => onChange({ ...trigger, phase: nextPhase })}
    />
  );
}
