import { useIsFocused } from '@react-navigation/native';
import { findResource } from '@spritefold/core';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { showToast } from '../../stores/feedbackStore';
import { useApplyEdit, useProject } from '../../stores/useProject';
import { useRoomChoice } from '../resources';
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
  const { chooseRoom, pickerElement } = useRoomChoice({
    title: 'Run at room start',
    subtitle: 'Choose the room that runs this script.',
    onSelect: addCall,
  });
  const script = project && findResource(project, 'scripts', scriptId);
  const isUnused = useMemo(
    () => project && script && isScriptUnused(project, script),
    [project, script],
  );

  function addCall(roomId: string | undefined): void {
    const room = project && findResource(project, 'rooms', roomId);
    if (room && script && applyEdit((current) => addRoomStartCall(current, room.id, script))) {
      showToast(`This script now runs when ${room.name} starts.`);
    }
  }

  if (!script) return null;

  return (
    <>
      {isUnused && (
        <Banner
          tone="info"
          message="Nothing runs it yet."
          action={{ label: 'Run at room start', onPress: chooseRoom }}
          style={styles.banner}
        />
      )}
      {pickerElement}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0 },
});
