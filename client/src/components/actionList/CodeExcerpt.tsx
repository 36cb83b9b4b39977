import { StyleSheet, View } from 'react-native';

import { formatLineCount } from '../../text/formatting';
import { CodeText } from '../code';
import { AppText } from '../shared';

const MAX_LINE_COUNT = 3;
const MAX_CHARACTER_COUNT = 300;

interface CodeExcerptProps {
  code: string;
}

/** The length and first lines of a Code action, as items of its sentence. */
export function CodeExcerpt({ code }: CodeExcerptProps) {
  return (
    <>
      <AppText variant="caption" color="textSecondary">
        {formatLineCount(code)}
      </AppText>
      <View style={styles.excerpt}>
        <CodeText code={code.slice(0, MAX_CHARACTER_COUNT)} numberOfLines={MAX_LINE_COUNT} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  excerpt: { width: '100%' },
});
