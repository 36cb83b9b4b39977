import { View } from 'react-native';

import { createThemedStyles } from '../../theme';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  label: string;
  /** Between 0 and 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { alignSelf: 'stretch', borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.border },
  fill: { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.accent },
}));
