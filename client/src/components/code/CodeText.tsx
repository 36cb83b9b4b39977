import { tokenize } from '@spritefold/script';
import { useMemo } from 'react';
import { Text } from 'react-native';

import { useColors } from '../../theme';
import { AppText, type AppTextProps } from '../shared';
import { highlightCode } from './highlighting';
import { useResourceNames } from './useResourceNames';

/** Each coloured span is a view, so text beyond this length stays plain. */
const MAX_HIGHLIGHTED_LENGTH = 20_000;

interface CodeTextProps extends Omit<AppTextProps, 'children'> {
  code: string;
}

/** Read-only script text with syntax colours. */
export function CodeText({ code, ...textProps }: CodeTextProps) {
  const colors = useColors();
  const resourceNames = useResourceNames();
  const spans = useMemo(
    () => highlightCode(code, tokenize(code.slice(0, MAX_HIGHLIGHTED_LENGTH)), resourceNames),
    [code, resourceNames],
  );
  return (
    <AppText variant="codeSmall" {...textProps}>
      {spans.map(({ text, color }, index) =>
        color ? (
          <Text key={index} style={{ color: colors[color] }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </AppText>
  );
}
