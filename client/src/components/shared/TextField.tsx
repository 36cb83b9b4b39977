import { type ReactNode, useContext, useLayoutEffect, useRef, useState } from 'react';
import {
  Platform,
  type StyleProp,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import {
  BORDER_WIDTH,
  CORNER_RADIUS,
  createThemedStyles,
  FONT_FAMILIES,
  getTint,
  MAX_FONT_SCALE,
  MIN_TARGET_SIZE,
  SPACING,
  TEXT_STYLES,
  useColors,
} from '../../theme';
import { AppText } from './AppText';
import { FormField } from './FormField';
import { FocusedFieldContext } from './FormScrollView';

const CODE_INPUT_PROPS: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'off',
  spellCheck: false,
};

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onChange'> {
  label: string;
  /** Leaves `label` to screen readers, where `leading` or a placeholder names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  /** Monospace, with no autocorrection: for names, numbers and expressions. */
  isCode?: boolean;
  /** Inside the border. A string is shown as a muted prefix. */
  leading?: ReactNode;
  /** Inside the border. A string is shown as a muted unit. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isCode,
  leading,
  trailing,
  textAlign,
  style,
  value,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const fieldRef = useRef<View>(null);
  const setFocusedField = useContext(FocusedFieldContext);
  const [isFocused, setIsFocused] = useState(false);

  // In an `Overlay`, a new `value` arrives one render after its keystroke. Given the old one in
  // between, the native input would rewrite its text, which moves the caret and ends composition.
  const [typedText, setTypedText] = useState<string>();
  useLayoutEffect(() => setTypedText(undefined), [typedText]);

  // iOS applies `selectTextOnFocus` when `focus` is called, but not for `autoFocus`.
  const inputRef = useRef<TextInput>(null);
  const { autoFocus } = inputProps;
  useLayoutEffect(() => {
    if (autoFocus && Platform.OS === 'ios') inputRef.current?.focus();
  }, [autoFocus]);

  return (
    <FormField
      ref={fieldRef}
      label={isLabelHidden ? undefined : label}
      hint={hint}
      error={error}
      style={style}
    >
      <View
        style={[
          styles.box,
          isFocused && styles.focusedBox,
          error !== undefined && styles.invalidBox,
        ]}
      >
        <FieldAccessory content={leading} />
        <TextInput
          ref={inputRef}
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          disableFullscreenUI
          style={[styles.input, isCode && styles.codeInput, { textAlign }]}
          value={typedText ?? value}
          onChangeText={(text) => {
            setTypedText(text);
            onChangeText?.(text);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            setFocusedField?.(fieldRef.current);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            setFocusedField?.(null);
            onBlur?.(event);
          }}
          {...(isCode && CODE_INPUT_PROPS)}
          {...inputProps}
        />
        <FieldAccessory content={trailing} />
      </View>
    </FormField>
  );
}

function FieldAccessory({ content }: { content: ReactNode }) {
  if (typeof content !== 'string') return content;
  return (
    <AppText variant="caption" color="textSecondary">
      {content}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.accent },
  invalidBox: { borderColor: colors.error, backgroundColor: getTint(colors.error) },
  input: {
    flex: 1,
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    fontFamily: FONT_FAMILIES.sans,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.textPrimary,
  },
  codeInput: { fontFamily: FONT_FAMILIES.monospace },
}));
