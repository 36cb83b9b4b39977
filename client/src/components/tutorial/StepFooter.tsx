import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { TextButton } from '../shared';

interface StepFooterProps {
  onPrevious?: () => void;
  onSkip?: () => void;
  /** The main button. */
  children: ReactNode;
}

export function StepFooter({ onPrevious, onSkip, children }: StepFooterProps) {
  return (
    <View style={styles.row}>
      {onPrevious && (
        <TextButton
          text="Previous"
          label="Previous step"
          color="textSecondary"
          onPress={onPrevious}
        />
      )}
      {onSkip && (
        <TextButton text="Skip" label="Skip step" color="textSecondary" onPress={onSkip} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
