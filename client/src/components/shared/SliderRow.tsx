import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

interface SliderRowProps extends SliderProps {
  formatValue?: (value: number) => string;
  /** Removes the padding, for use outside a `RowGroup`. */
  isFlush?: boolean;
}

/** A slider under its label and current value. */
export function SliderRow({
  formatValue = String,
  isFlush,
  onPreview,
  ...sliderProps
}: SliderRowProps) {
  const [previewValue, setPreviewValue] = useState<number>();

  function handlePreview(value: number | undefined): void {
    setPreviewValue(value);
    onPreview?.(value);
  }

  return (
    <View style={!isFlush && styles.row}>
      <View style={styles.labels}>
        <AppText variant="bodyStrong">{sliderProps.label}</AppText>
        <AppText variant="code">{formatValue(previewValue ?? sliderProps.value)}</AppText>
      </View>
      <Slider {...sliderProps} onPreview={handlePreview} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  labels: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: -SPACING.xs },
});
