import type { ReactElement } from 'react';
import { Text, TextInput } from 'react-native';

import type { HighlightedTextInputProps } from '../views';

export function HighlightedTextInput({
  spans,
  ...inputProps
}: HighlightedTextInputProps): ReactElement {
  return (
    <TextInput
      {...inputProps}
      multiline
      textAlignVertical="top"
      disableFullscreenUI
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      // No prop controls smart quotes and dashes on iOS; this keyboard has none. Android ignores it.
      keyboardType="ascii-capable"
    >
      <Text>
        {spans.map(({ text, style }, index) =>
          style ? (
            <Text key={index} style={style}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </TextInput>
  );
}
