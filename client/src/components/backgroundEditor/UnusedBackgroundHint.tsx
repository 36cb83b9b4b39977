import { useIsFocused } from '@react-navigation/native';
import { updateResource } from '@spritefold/core';

import { useApplyEdit, useProject } from '../../stores/useProject';
import { useReferences } from '../resources/useReferences';
import { Banner } from '../shared';

interface UnusedBackgroundHintProps {
  backgroundId: string;
}

/** Offers an unused background to the first room that has none. */
export function UnusedBackgroundHint({ backgroundId }: UnusedBackgroundHintProps) {
  const applyEdit = useApplyEdit();
  const isUsed = useReferences(backgroundId, useIsFocused()).length > 0;
  const room = useProject(({ rooms }) => rooms.find((candidate) => !candidate.backgroundId));
  if (isUsed || !room) return null;

  return (
    <Banner
      tone="info"
      message={`“${room.name}” has no background yet.`}
      action={{
        label: 'Use this one',
        onPress: () =>
          applyEdit((project) => updateResource(project, 'rooms', room.id, { backgroundId })),
      }}
    />
  );
}
