import { EVENT_DEFINITIONS, EVENT_SECTIONS, type EventKind } from '@spritefold/core';

import { getIconName } from '../actionAppearance';
import { Badge, FormField, Icon, IconCircle, ListRow, RowGroup } from '../shared';
import { hasEventOptions } from './eventOptions';

interface EventKindListProps {
  usedKinds: readonly EventKind[];
  onSelect: (kind: EventKind) => void;
}

export function EventKindList({ usedKinds, onSelect }: EventKindListProps) {
  return EVENT_SECTIONS.map(({ title, kinds }) => (
    <FormField key={title} label={title}>
      <RowGroup>
        {kinds.map((kind) => {
          const definition = EVENT_DEFINITIONS[kind];
          return (
            <ListRow
              key={kind}
              title={definition.label}
              description={definition.explanation}
              leading={<IconCircle icon={getIconName(definition)} color="accent" size={40} />}
              trailing={
                hasEventOptions(kind) ? (
                  <Icon name="chevron-right" color="textSecondary" />
                ) : (
                  usedKinds.includes(kind) && <Badge text="Added" color="success" />
                )
              }
              onPress={() => onSelect(kind)}
            />
          );
        })}
      </RowGroup>
    </FormField>
  ));
}
