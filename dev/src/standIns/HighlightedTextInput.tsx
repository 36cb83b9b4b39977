import type { HighlightedTextInputProps } from '@spritefold/client/src/platform';
import { StyleSheet, Text, TextInput, View } from 'react-native';

/** A textarea cannot style parts of its text, so a transparent one lies over the styled text. */
export function HighlightedTextInput({ spans, style, ...inputProps }: HighlightedTextInputProps) {
  const invisibleText = { color: 'transparent', caretColor: inputProps.cursorColor };
  return (
    <View style={styles.container}>
      <Text aria-hidden allowFontScaling={inputProps.allowFontScaling} style={style}>
        {spans.map((span, index) => (
          <Text key={index} style={span.style}>
            {span.text}
          </Text>
        ))}
        {'\n'}
      </Text>
      <TextInput
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        {...inputProps}
        value={spans.map((span) => span.text).join('')}
        style={[style, styles.input, invisibleText]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
