import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { Logo } from '../app/Logo';
import { AppText, Button } from '../shared';
import { FirstGameIllustration } from './FirstGameIllustration';

interface FirstGameStateProps {
  onNew: () => void;
  onImport: () => void;
}

export function FirstGameState({ onNew, onImport }: FirstGameStateProps) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent}>
      <View style={styles.brand}>
        <Logo size={28} />
        <AppText variant="title">Spritefold</AppText>
      </View>
      <View style={styles.content}>
        <FirstGameIllustration />
        <AppText variant="headline" role="heading" style={styles.text}>
          Create your first game
        </AppText>
        <AppText color="textSecondary" style={[styles.text, styles.message]}>
          Add a picture, drag in a few actions and press Play. No code needed.
        </AppText>
        <Button label="New" icon="plus" onPress={onNew} />
        <Button
          label="Import package"
          icon="tray-arrow-down"
          variant="secondary"
          onPress={onImport}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SCREEN_PADDING },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 460,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xl,
  },
  text: { textAlign: 'center' },
  message: { marginBottom: SPACING.md },
});
