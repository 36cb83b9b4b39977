import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { TextInput } from 'react-native';

import { HighlightedTextInput } from '../HighlightedTextInput';

const SPANS = [{ text: 'if', style: { color: 'red' } }, { text: ' (x)\n  y = 1;' }];

function renderInput(props = {}) {
  render(<HighlightedTextInput accessibilityLabel="Code" spans={SPANS} {...props} />);
  return screen.getByLabelText('Code');
}

it('contains the joined text of the spans', () => {
  expect(renderInput()).toHaveTextContent('if (x)\n  y = 1;', { normalizer: (text) => text });
});

it('styles a span', () => {
  renderInput();

  expect(screen.getByText('if')).toHaveStyle({ color: 'red' });
});

it('turns off the keyboard features that rewrite code', () => {
  expect(renderInput().props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
    smartInsertDelete: false,
    keyboardType: 'ascii-capable',
  });
});

it('passes its ref to the input', () => {
  const ref = createRef();

  renderInput({ ref });

  expect(ref.current).toBeInstanceOf(TextInput);
});
