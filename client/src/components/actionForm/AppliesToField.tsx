import { useResource } from '../../stores/useProject';
import { ResourcePickerRow } from '../resources';
import { FormField, RowGroup, SegmentedControl, type SegmentOption } from '../shared';

/** What `Action.appliesTo` holds until an object is chosen. */
const NO_OBJECT = '';

const TARGET_OPTIONS: SegmentOption<string>[] = [
  { value: 'self', label: 'Self' },
  { value: 'other', label: 'Other' },
  { value: NO_OBJECT, label: 'An object' },
];

function describeOther(otherObjectName: string | undefined): string {
  return otherObjectName === undefined
    ? 'There is no other instance here. Use Other in a Collision event or inside For each.'
    : `Here that is the ${otherObjectName}.`;
}

interface AppliesToFieldProps {
  appliesTo: string;
  otherObjectId: string | undefined;
  onChange: (appliesTo: string) => void;
}

export function AppliesToField({ appliesTo, otherObjectId, onChange }: AppliesToFieldProps) {
  const otherObjectName = useResource('objects', otherObjectId)?.name;
  const target = appliesTo === 'self' || appliesTo === 'other' ? appliesTo : NO_OBJECT;
  return (
    <FormField
      label="Applies to"
      hint={target === 'other' ? describeOther(otherObjectName) : undefined}
    >
      <SegmentedControl
        label="Applies to"
        options={TARGET_OPTIONS}
        value={target}
        onChange={(nextTarget) => onChange(nextTarget === target ? appliesTo : nextTarget)}
      />
      {target === NO_OBJECT && (
        <RowGroup>
          <ResourcePickerRow
            label="Instances of"
            type="objects"
            selectedId={appliesTo}
            onSelect={(objectId = NO_OBJECT) => onChange(objectId)}
          />
        </RowGroup>
      )}
    </FormField>
  );
}
