import type { Project, ResourceType } from '@spritefold/core';
import { StyleSheet } from 'react-native';

import { useEditorNavigation } from '../../navigation/useEditorNavigation';
import { useProject } from '../../stores/useProject';
import { SCREEN_PADDING } from '../../theme';
import { Banner } from '../shared';

type NextStep = 'objects' | 'rooms';

const HINTS: Record<NextStep, { title: string; message: string; actionLabel: string }> = {
  objects: { title: 'First,', message: 'choose the hero of your game.', actionLabel: 'Start' },
  rooms: {
    title: 'Now',
    message: 'place your object in a room, then press Play.',
    actionLabel: 'Place it',
  },
};

function findNextStep(project: Project): NextStep | undefined {
  if (project.rooms.some((room) => room.instances.length > 0 || room.startCode !== ''))
    return undefined;
  return project.objects.length > 0 ? 'rooms' : 'objects';
}

interface NextStepHintProps {
  onAdd: (type: ResourceType) => void;
}

/** Leads a newcomer from an empty project to one in which Play shows something. */
export function NextStepHint({ onAdd }: NextStepHintProps) {
  const step = useProject(findNextStep);
  const firstRoomId = useProject((project) => project.settings.firstRoomId);
  const { openResource } = useEditorNavigation();
  if (!step) return null;

  const { title, message, actionLabel } = HINTS[step];
  return (
    <Banner
      tone="info"
      title={title}
      message={message}
      action={{
        label: actionLabel,
        onPress: () => (step === 'rooms' ? openResource(step, firstRoomId) : onAdd(step)),
      }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING },
});
