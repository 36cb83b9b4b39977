import type { GameObject } from '@spritefold/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, SPACING } from '../../theme';
import { IconButton } from '../shared';
import { SettingsCard } from './SettingsCard';
import { SettingsSheet } from './SettingsSheet';

interface ObjectSettingsProps {
  object: GameObject;
  isInGame: boolean;
  /** Shows a button before `children` instead of a card above them. */
  isCompact: boolean;
  children: ReactNode;
}

export function ObjectSettings({ object, isInGame, isCompact, children }: ObjectSettingsProps) {
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);
  return (
    <>
      {!isCompact && <SettingsCard object={object} isInGame={isInGame} onPress={openSheet} />}
      <View style={styles.row}>
        {isCompact && (
          <IconButton
            icon="tune-variant"
            label="Object settings"
            onPress={openSheet}
            style={styles.button}
          />
        )}
        {children}
      </View>
      <SettingsSheet isOpen={isOpen} object={object} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: SPACING.xs, paddingLeft: SCREEN_PADDING },
  button: { marginLeft: -SPACING.sm },
});
