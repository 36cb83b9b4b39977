import { useIsFocused } from '@react-navigation/native';
import { findResource } from '@spritefold/core';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '../../stores/feedbackStore';
import { useApplyEdit, useProject } from '../../stores/useProject';
import { ResourcePickerSheet } from '../resources';
import { Banner } from '../shared';
import { addRoomStartCall, isScriptUnused } from './scriptUsage';

interface UnusedScriptBannerProps {
  scriptId: string;
}

/** Offers "Run at room start" for a script that nothing calls. */
export function UnusedScriptBanner({ scriptId }: UnusedScriptBannerProps) {
  // Searching for calls is slow, so an editor that another one covers does not follow edits.
  const isScreenFocused = useIsFocused();
  const project = useProject((currentProject) => (isScreenFocused ? currentProject : undefined));
  const applyEdit = useApplyEdit();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const script = project && findResource(project, 'scripts', scriptId);
  const isUnused = useMemo(
    () => project && script && isScriptUnused(project, script),
    [project, script],
  );
  if (!project || !script) return null;

  const addCall = (roomId: string | undefined) => {
    const room = findResource(project, 'rooms', roomId);
    if (room && applyEdit((current) => addRoomStartCall(current, room.id, script))) {
      showToast(`This script now runs when ${room.name} starts.`);
    }
  };
  const chooseRoom = () =>
    project.rooms.length === 1 ? addCall(project.rooms[0].id) : setIsPickerOpen(true);

  return (
    <>
      {isUnused && (
        <Banner
          tone="info"
          message="Nothing runs this script yet."
          action={{ label: 'Run at room start', onPress: chooseRoom }}
          style={styles.banner}
        />
      )}
      <ResourcePickerSheet
        isOpen={isPickerOpen}
        type="rooms"
        title="Run at room start"
        subtitle="Choose the room that runs this script."
        onSelect={addCall}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
