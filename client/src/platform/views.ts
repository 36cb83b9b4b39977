import type { Ref } from 'react';
import type { TextInput, TextInputProps, TextStyle } from 'react-native';

export interface BrowserViewProps {
  url: string;
  /** Decides every navigation that the page starts, new windows included. */
  isUrlAllowed: (url: string) => boolean;
  onLoadEnd: () => void;
  onLoadError: () => void;
  /** Reports whether a text area of the page holds text, after each load and each edit. */
  onDraftChange?: (hasDraft: boolean) => void;
}

export interface TextSpan {
  text: string;
  /** Colour and decoration only: a style that changes metrics would move the caret. */
  style?: TextStyle;
}

export interface HighlightedTextInputProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'children' | 'multiline'
> {
  /** Their texts, joined, are the input's value. */
  spans: readonly TextSpan[];
  ref?: Ref<TextInput>;
}
