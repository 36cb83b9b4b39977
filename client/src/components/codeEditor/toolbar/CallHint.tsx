import { formatParameter } from '@spritefold/engine';
import { getParameter } from '@spritefold/script';
import { Fragment } from 'react';
import { Text } from 'react-native';

import { createThemedStyles, SPACING } from '../../../theme';
import { AppText } from '../../shared';
import type { EnclosingCall } from '../editing/enclosingCall';

/** Earlier parameters are left out, so that the current one fits on a phone. */
const MAX_PRECEDING_COUNT = 2;

/** Shows the parameters of the call being typed, and marks the current one. */
export function CallHint({ signature, argumentIndex }: EnclosingCall) {
  const styles = useStyles();
  const { name, parameters } = signature;
  const currentParameter = getParameter(signature, argumentIndex);
  const firstIndex = Math.max(
    0,
    Math.min(argumentIndex, parameters.length - 1) - MAX_PRECEDING_COUNT,
  );
  return (
    <AppText variant="codeSmall" color="textSecondary" numberOfLines={1} style={styles.hint}>
      {`${name}(${firstIndex > 0 ? '…, ' : ''}`}
      {parameters.slice(firstIndex).map((parameter, index) => (
        <Fragment key={index}>
          {index > 0 && ', '}
          <Text style={parameter === currentParameter && styles.currentParameter}>
            {formatParameter(parameter)}
          </Text>
        </Fragment>
      ))}
      )
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hint: { paddingHorizontal: SPACING.xs, paddingVertical: 2 },
  currentParameter: {
    color: colors.accent,
    textDecorationLine: 'underline',
  },
}));
