import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../../theme';
import { ScrollFade } from '../../shared';

/** Scrolls keys sideways. A tap on one leaves the keyboard open. */
export function KeyRow({ children }: PropsWithChildren) {
  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.keys}
      >
        {children}
      </ScrollView>
      <ScrollFade edge="right" />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  keys: { paddingRight: SPACING.lg },
});
