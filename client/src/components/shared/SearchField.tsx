import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<TextFieldProps, 'label' | 'autoFocus' | 'style'> {
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ query, onChange, ...fieldProps }: SearchFieldProps) {
  return (
    <TextField
      {...fieldProps}
      isLabelHidden
      placeholder={fieldProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      value={query}
      onChangeText={onChange}
      leading={<Icon name="magnify" size={20} color="textSecondary" />}
      trailing={
        query !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => onChange('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -SPACING.md },
});
