import { colord } from 'colord';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles, MIN_TARGET_SIZE, SPACING, SWATCHES } from '../../theme';
import { ColorSwatch, Icon, Touchable } from '../shared';
import { ColorSheet } from './ColorSheet';

function getColorName(color: string): string {
  return SWATCHES.find((swatch) => swatch.color === color)?.name ?? `Colour ${color}`;
}

interface PaletteRowProps {
  palette: readonly string[];
  color: string;
  onChange: (color: string) => void;
}

export function PaletteRow({ palette, color, onChange }: PaletteRowProps) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Touchable
        label="More colours"
        onPress={() => setIsSheetOpen(true)}
        style={[styles.currentColor, { backgroundColor: color }]}
      >
        <Icon name="palette-outline" color={colord(color).isDark() ? 'onScrim' : 'letterbox'} />
      </Touchable>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Palette"
        showsHorizontalScrollIndicator={false}
      >
        {palette.map((paletteColor) => (
          <ColorSwatch
            key={paletteColor}
            label={getColorName(paletteColor)}
            color={paletteColor}
            isSelected={paletteColor === color}
            onPress={() => onChange(paletteColor)}
          />
        ))}
      </ScrollView>
      <ColorSheet
        isOpen={isSheetOpen}
        color={color}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.xs },
  currentColor: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: MIN_TARGET_SIZE / 2,
  },
}));
