import { StyleSheet, View } from 'react-native';

import type { DebuggerSnapshot } from '../../../services/play/debuggerSnapshot';
import { formatCount } from '../../../text/formatting';
import { MIN_TARGET_SIZE } from '../../../theme';
import { AppText } from '../../shared';

const PLAY_CONTROLS_WIDTH = 3 * MIN_TARGET_SIZE;

interface DebuggerHeaderProps {
  snapshot: DebuggerSnapshot;
  /** Leaves room for Resume, Restart and Exit, which stay where they were during play. */
  isUnderControls: boolean;
}

export function DebuggerHeader({ snapshot, isUnderControls }: DebuggerHeaderProps) {
  const { tickCount, ticksPerSecond, instances } = snapshot;
  return (
    <View style={[styles.header, isUnderControls && styles.narrowHeader]}>
      <AppText variant="heading" role="heading" numberOfLines={1}>{`Tick ${tickCount}`}</AppText>
      <AppText variant="caption" color="textSecondary">
        {`${ticksPerSecond} fps · ${formatCount(instances.length, 'instance')}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE },
  narrowHeader: { marginRight: PLAY_CONTROLS_WIDTH },
});
