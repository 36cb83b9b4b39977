import { StyleSheet, View } from 'react-native';

import type { DebuggerSnapshot } from '../../../services/play/debuggerSnapshot';
import { formatCount } from '../../../text/formatting';
import { AppText, IconButton } from '../../shared';
import { usePlayNavigation } from '../usePlayNavigation';

interface DebuggerHeaderProps {
  snapshot: DebuggerSnapshot;
  onResume: () => void;
  onRestart: () => void;
}

export function DebuggerHeader({ snapshot, onResume, onRestart }: DebuggerHeaderProps) {
  const { tickCount, ticksPerSecond, instances } = snapshot;
  const { exitGame } = usePlayNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="heading" role="heading" numberOfLines={1}>{`Tick ${tickCount}`}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${ticksPerSecond} fps · ${formatCount(instances.length, 'instance')}`}
        </AppText>
      </View>
      <IconButton icon="play" label="Resume" variant="primary" onPress={onResume} />
      <IconButton icon="restart" label="Restart" onPress={onRestart} />
      <IconButton icon="close" label="Exit" onPress={exitGame} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1 },
});
