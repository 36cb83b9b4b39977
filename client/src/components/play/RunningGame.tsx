import { useEffect } from 'react';
import { AppState, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import type { PlaySession } from '../../services/play/PlaySession';
import { IconButton } from '../shared';
import { DebuggerPanel } from './debugger/DebuggerPanel';
import { GameView } from './GameView';
import { PlayControls } from './PlayControls';
import { ProblemOverlay } from './ProblemOverlay';

interface RunningGameProps {
  session: PlaySession;
}

export function RunningGame({ session }: RunningGameProps) {
  const { snapshot, error, dialogText } = useStore(session.store);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isPaused = snapshot !== undefined;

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
        <GameView session={session} label={dialogText ?? 'Game'} />
        {snapshot && (
          <DebuggerPanel session={session} snapshot={snapshot} isBesideGame={isLandscape} />
        )}
        <PlayControls>
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Resume' : 'Pause'}
            color="onScrim"
            onPress={() => session.setPaused(!isPaused)}
          />
          <IconButton
            icon="restart"
            label="Restart"
            color="onScrim"
            onPress={() => session.restart()}
          />
        </PlayControls>
      </View>
      {error && <ProblemOverlay title="The game stopped" problems={[error]} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  landscapeContainer: { flexDirection: 'row' },
});
