import { useEffect } from 'react';
import { View } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { createThemedStyles } from '../../theme';
import { LoadingGame } from './LoadingGame';
import { ProblemOverlay } from './ProblemOverlay';
import { RunningGame } from './RunningGame';
import { usePlaySession } from './usePlaySession';

interface PlayProps {
  /** The room to start in, instead of the first. */
  roomId?: string;
}

export function Play({ roomId }: PlayProps) {
  const styles = useStyles();
  const { display } = usePlatform();
  const state = usePlaySession(roomId);
  useEffect(() => display.acquireWakeLock(), [display]);

  return (
    <View style={styles.screen}>
      {state.status === 'loading' && <LoadingGame fraction={state.fraction} />}
      {state.status === 'ready' && <RunningGame session={state.session} />}
      {state.status === 'failed' && (
        <ProblemOverlay title="The game can’t start" problems={state.problems} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.letterbox },
}));
