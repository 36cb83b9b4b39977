import { StyleSheet } from 'react-native';

import { useProjectStore } from '../../stores/useProject';
import { SCREEN_PADDING, SPACING } from '../../theme';
import { Banner } from './Banner';

export function NotSavedBanner() {
  const hasSaveFailed = useProjectStore((state) => state.hasSaveFailed);
  const saveProject = useProjectStore((state) => state.saveProject);
  if (!hasSaveFailed) return null;
  return (
    <Banner
      tone="error"
      icon="content-save-alert-outline"
      title="Not saved."
      message="Your phone may be out of space. Keep the app open."
      action={{ label: 'Retry', onPress: saveProject }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SCREEN_PADDING, marginTop: SPACING.xs },
});
