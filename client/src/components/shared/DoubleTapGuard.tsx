import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '../../theme';

interface DoubleTapGuardProps extends ViewProps {
  /** Changes whenever other controls replace those in `children`. */
  contentKey: string | number;
}

/** A view whose new controls ignore the second tap of a double tap on the previous ones. */
export function DoubleTapGuard({ contentKey, style, ...viewProps }: DoubleTapGuardProps) {
  const [interactiveKey, setInteractiveKey] = useState<string | number>();

  useEffect(() => {
    const timer = setTimeout(() => setInteractiveKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return (
    <View
      collapsable={false}
      style={[style, contentKey !== interactiveKey && styles.blocked]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  blocked: { pointerEvents: 'none' },
});
