import { StyleSheet, View } from 'react-native';

import { useProject } from '../../stores/useProject';
import { SPACING } from '../../theme';
import { AppText, ProgressBar } from '../shared';
import { PlayControls } from './PlayControls';

interface LoadingGameProps {
  fraction: number;
}

export function LoadingGame({ fraction }: LoadingGameProps) {
  const title = useProject((project) => project.settings.title);
  return (
    <View aria-busy style={styles.container}>
      <AppText variant="headline" color="onScrim" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.progress}>
        <ProgressBar label="Loading the game" fraction={fraction} />
      </View>
      <PlayControls />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  title: { textAlign: 'center' },
  progress: { width: 200 },
});
