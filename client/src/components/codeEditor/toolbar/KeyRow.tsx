import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

/** Scrolls keys sideways. A tap on one leaves the keyboard open. */
export function KeyRow({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
});
