import { useEffect } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useIsLandscapeWindow } from '../../hooks/useIsLandscapeWindow';
import type { PlaySession } from '../../services/play/PlaySession';
import { DebuggerPanel } from './debugger/DebuggerPanel';
import { GameView } from './GameView';
import { type PlayControl, PlayControls, useExitControl } from './PlayControls';
import { ProblemOverlay } from './ProblemOverlay';
import { usePointerRouting } from './usePointerRouting';

interface RunningGameProps {
  session: PlaySession;
}

export function RunningGame({ session }: RunningGameProps) {
  const { snapshot, error, dialogText } = useStore(session.store);
  const isLandscape = useIsLandscapeWindow();
  const isPaused = snapshot !== undefined;
  const exitControl = useExitControl();
  const controls: PlayControl[] = [
    { icon: 'pause', label: 'Pause', onPress: () => session.setPaused(true) },
    { icon: 'restart', label: 'Restart', onPress: () => session.restart() },
    exitControl,
  ];
  const routePointer = usePointerRouting(isPaused ? [] : controls, (event) =>
    session.handlePointer(event),
  );

  useEffect(() => {
    session.setBackgrounded(AppState.currentState === 'background');
    const subscription = AppState.addEventListener('change', (appState) =>
      session.setBackgrounded(appState !== 'active'),
    );
    return () => subscription.remove();
  }, [session]);

  return (
    <>
      <View
        aria-hidden={error !== undefined}
        collapsable={false}
        style={[styles.container, isLandscape && styles.landscapeContainer]}
      >
        <GameView
          session={session}
          dialogText={dialogText}
          isFullScreen={!isPaused}
          onPointer={routePointer}
        />
        {isPaused ? (
          <DebuggerPanel session={session} snapshot={snapshot} isBesideGame={isLandscape} />
        ) : (
          <PlayControls controls={controls} />
        )}
      </View>
      {error && <ProblemOverlay title="The game stopped" problems={[error]} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscapeContainer: { flexDirection: 'row' },
});
