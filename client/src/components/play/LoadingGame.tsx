import { View } from 'react-native';

import { useProject } from '../../stores/useProject';
import { createThemedStyles, SPACING } from '../../theme';
import { AppText, ProgressBar } from '../shared';
import { PlayControls, useExitControl } from './PlayControls';

interface LoadingGameProps {
  fraction: number;
}

export function LoadingGame({ fraction }: LoadingGameProps) {
  const styles = useStyles();
  const title = useProject((project) => project.settings.title);
  const exitControl = useExitControl();
  return (
    <View aria-busy style={styles.container}>
      <AppText variant="headline" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar label="Loading the game" fraction={fraction} />
      </View>
      <AppText variant="caption" color="textSecondary">
        Loading…
      </AppText>
      <PlayControls controls={[exitControl]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
    backgroundColor: colors.background,
  },
  title: { textAlign: 'center' },
  progress: { width: 200 },
}));
