import type { Size } from '@spritefold/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DRAWING_SIZE } from '../../editing/pixels/bitmap';
import { SPACING } from '../../theme';
import {
  BottomBar,
  Button,
  FormField,
  FormScrollView,
  Header,
  parseNumberText,
  TextField,
  validateNumberText,
} from '../shared';
import { SizeTile } from './SizeTile';

const PRESETS = [
  { sideLength: 16, description: 'Bullets and coins' },
  { sideLength: 32, description: 'Heroes and blocks' },
  { sideLength: 48, description: 'More detail' },
  { sideLength: 64, description: 'Bosses and trees' },
];
const DIMENSIONS = [
  { dimension: 'width', label: 'Width' },
  { dimension: 'height', label: 'Height' },
] as const;

function validateLength(text: string): string | undefined {
  return validateNumberText(text, { minimum: 1, maximum: MAX_DRAWING_SIZE, isInteger: true });
}

interface SizeFormProps {
  title: string;
  onConfirm: (size: Size) => void;
}

export function SizeForm({ title, onConfirm }: SizeFormProps) {
  const [texts, setTexts] = useState({ width: '32', height: '32' });
  const size = {
    width: parseNumberText(texts.width) ?? 0,
    height: parseNumberText(texts.height) ?? 0,
  };
  const isValid = Object.values(texts).every((text) => validateLength(text) === undefined);

  return (
    <>
      <Header title={title} subtitle="How big is your drawing?" />
      <FormScrollView>
        <View role="radiogroup" aria-label="Size" style={styles.tiles}>
          {PRESETS.map(({ sideLength, description }) => (
            <SizeTile
              key={sideLength}
              sideLength={sideLength}
              description={description}
              isSelected={size.width === sideLength && size.height === sideLength}
              onPress={() => setTexts({ width: String(sideLength), height: String(sideLength) })}
            />
          ))}
        </View>
        <FormField
          hint={`Any size up to ${MAX_DRAWING_SIZE} × ${MAX_DRAWING_SIZE} pixels. Small drawings are the quickest to finish.`}
        >
          <View style={styles.fields}>
            {DIMENSIONS.map(({ dimension, label }) => (
              <TextField
                key={dimension}
                label={label}
                isCode
                selectTextOnFocus
                keyboardType="number-pad"
                trailing="px"
                value={texts[dimension]}
                error={validateLength(texts[dimension])}
                onChangeText={(text) => setTexts({ ...texts, [dimension]: text })}
                style={styles.stretched}
              />
            ))}
          </View>
        </FormField>
      </FormScrollView>
      <BottomBar>
        <Button
          label="Start drawing"
          icon="pencil"
          isDisabled={!isValid}
          onPress={() => onConfirm(size)}
          style={styles.stretched}
        />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  fields: { flexDirection: 'row', gap: SPACING.sm },
  stretched: { flex: 1 },
});
