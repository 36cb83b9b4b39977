import { View } from 'react-native';

import { BORDER_WIDTH, createThemedStyles } from '../../theme';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: colors.border },
}));
