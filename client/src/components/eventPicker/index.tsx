import type { EventKind, EventTrigger } from '@spritefold/core';
import { useState } from 'react';

import { Sheet } from '../shared';
import { EventKindList } from './EventKindList';
import { createDefaultTrigger, hasEventOptions } from './eventOptions';
import { EventOptionsSheet } from './EventOptionsSheet';

export { KeyChoices } from './KeyChoices';

interface EventPickerProps {
  isOpen: boolean;
  /** Also labels the button that confirms an event's options. */
  title: string;
  subtitle: string;
  /** The events that the object has. */
  events: readonly EventTrigger[];
  /** The event that is being changed. Its options are preselected. */
  currentTrigger?: EventTrigger;
  onSelect: (trigger: EventTrigger) => void;
  onClose: () => void;
}

/** Asks for a kind of event, then for its options if it has any. */
export function EventPicker({ events, currentTrigger, onSelect, ...sheetProps }: EventPickerProps) {
  const [draft, setDraft] = useState<{ trigger: EventTrigger; isOpen: boolean }>();

  function selectKind(kind: EventKind): void {
    sheetProps.onClose();
    if (hasEventOptions(kind)) {
      const trigger =
        currentTrigger?.kind === kind ? currentTrigger : createDefaultTrigger(kind, events);
      setDraft({ trigger, isOpen: true });
    } else {
      onSelect({ kind });
    }
  }

  return (
    <>
      <Sheet {...sheetProps}>
        <EventKindList usedKinds={events.map(({ kind }) => kind)} onSelect={selectKind} />
      </Sheet>
      {draft && (
        <EventOptionsSheet
          {...draft}
          confirmLabel={sheetProps.title}
          onChange={(trigger) => setDraft({ ...draft, trigger })}
          onConfirm={onSelect}
          onClose={() => setDraft({ ...draft, isOpen: false })}
        />
      )}
    </>
  );
}
