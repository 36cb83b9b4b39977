import type { StarterSound } from '@spritefold/content/starter';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '../../text/formatDuration';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { AppText, Button, IconCircle, rowStyles, Touchable } from '../shared';

interface StarterSoundRowProps {
  sound: StarterSound;
  isPlaying: boolean;
  onPlay: () => void;
  onStop: () => void;
  onSelect: () => void;
}

export function StarterSoundRow({
  sound,
  isPlaying,
  onPlay,
  onStop,
  onSelect,
}: StarterSoundRowProps) {
  return (
    <View style={styles.row}>
      <Touchable
        label={`${isPlaying ? 'Stop' : 'Listen to'} ${sound.label}`}
        onPress={isPlaying ? onStop : onPlay}
        style={[rowStyles.row, styles.listenButton]}
      >
        <IconCircle
          icon={isPlaying ? 'stop' : 'play'}
          color={isPlaying ? 'accent' : 'moveActions'}
        />
        <View style={rowStyles.labels}>
          <AppText
            variant="bodyStrong"
            color={isPlaying ? 'accent' : 'textPrimary'}
            numberOfLines={1}
          >
            {sound.label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDuration(sound.durationMs)}
          </AppText>
        </View>
      </Touchable>
      <Button
        label="Use"
        accessibilityLabel={`Use ${sound.label}`}
        variant="secondary"
        onPress={onSelect}
        style={styles.useButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  listenButton: { flex: 1 },
  useButton: { minHeight: MIN_TARGET_SIZE },
});
