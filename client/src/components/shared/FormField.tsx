import type { ReactNode, Ref } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme';
import { AppText } from './AppText';

interface FormFieldProps {
  label?: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children?: ReactNode;
}

/** Puts a label above a control, and its hint or error below. */
export function FormField({ label, hint, error, style, ref, children }: FormFieldProps) {
  return (
    <View ref={ref} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && <AppText variant="bodyStrong">{label}</AppText>}
      {children}
      {error !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="error">
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
});
