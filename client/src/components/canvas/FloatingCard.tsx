import type { ViewProps } from 'react-native';

import { createThemedStyles, getFloatingShadow } from '../../theme';
import { Card } from '../shared';

/** Holds controls that lie over the canvas. */
export function FloatingCard({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <Card style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { position: 'absolute', boxShadow: getFloatingShadow(colors.shadow) },
}));
