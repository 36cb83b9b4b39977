import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, type ColorName, getTint, SPACING, useColors } from '../../theme';
import { AppText } from '../shared';

interface ValueChipProps {
  text?: string;
  color: ColorName;
  leading?: ReactNode;
  isDashed?: boolean;
}

/** A parameter's value inside an action's sentence. */
export function ValueChip({ text, color, leading, isDashed }: ValueChipProps) {
  const borderColor = useColors()[color];
  const backgroundColor = getTint(borderColor);
  return (
    <View style={[styles.chip, { backgroundColor, borderColor }, isDashed && styles.dashedChip]}>
      {leading}
      {text !== undefined && (
        <AppText variant="codeSmall" color={color} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 6,
    borderRadius: 4,
  },
  dashedChip: { borderWidth: BORDER_WIDTH, borderStyle: 'dashed' },
  text: { flexShrink: 1 },
});
