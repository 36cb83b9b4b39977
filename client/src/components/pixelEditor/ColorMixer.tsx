import { colord, type HslColor } from 'colord';
import { useState } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, CORNER_RADIUS, createThemedStyles, SPACING } from '../../theme';
import { SliderRow } from '../shared';

const CHANNELS = [
  { channel: 'h', label: 'Hue', maximum: 360, unit: '°' },
  { channel: 's', label: 'Saturation', maximum: 100, unit: '%' },
  { channel: 'l', label: 'Lightness', maximum: 100, unit: '%' },
] as const;

function convertToHex(hsl: HslColor): string {
  return colord(hsl).toHex().toUpperCase();
}

interface ColorMixerProps {
  /** `#RRGGBB`. */
  color: string;
  onChange: (color: string) => void;
}

export function ColorMixer({ color, onChange }: ColorMixerProps) {
  const styles = useStyles();
  // A grey has no hue, so the sliders' own values are kept while they still give `color`.
  const [mixedHsl, setMixedHsl] = useState<HslColor>();
  const [draggedHsl, setDraggedHsl] = useState<HslColor>();
  const hsl = mixedHsl && convertToHex(mixedHsl) === color ? mixedHsl : colord(color).toHsl();

  function mixColor(newHsl: HslColor): void {
    setMixedHsl(newHsl);
    onChange(convertToHex(newHsl));
  }

  return (
    <View style={styles.mixer}>
      <View
        style={[styles.sample, { backgroundColor: draggedHsl ? convertToHex(draggedHsl) : color }]}
      />
      <View style={styles.sliders}>
        {CHANNELS.map(({ channel, label, maximum, unit }) => (
          <SliderRow
            key={channel}
            isFlush
            label={label}
            value={hsl[channel]}
            minimum={0}
            maximum={maximum}
            formatValue={(value) => `${value}${unit}`}
            onPreview={(value) =>
              setDraggedHsl(value === undefined ? undefined : { ...hsl, [channel]: value })
            }
            onChange={(value) => mixColor({ ...hsl, [channel]: value })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mixer: { flexDirection: 'row', gap: SPACING.lg },
  sample: {
    width: 64,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    borderRadius: CORNER_RADIUS,
  },
  sliders: { flex: 1 },
}));
