import { fireEvent, render, screen } from '@testing-library/react-native';

import { NumberField } from '../NumberField';

function renderField(props = {}) {
  const onChange = jest.fn();
  render(<NumberField label="Speed" value={4} onChange={onChange} {...props} />);
  return { onChange, input: screen.getByLabelText('Speed') };
}

describe('NumberField', () => {
  it.each([
    ['-0.5', -0.5],
    ['0,5', 0.5],
    [' 12 ', 12],
    ['−3', -3],
  ])('reads "%s" as %d', (text, expected) => {
    const { input, onChange } = renderField();

    fireEvent.changeText(input, text);

    expect(onChange).toHaveBeenCalledWith(expected, expect.any(String));
  });

  it.each([
    ['', 'Enter a number.'],
    ['1.5', 'Enter a whole number.'],
    ['0', 'Enter 1 or more.'],
    ['11', 'Enter 10 or less.'],
  ])('explains why "%s" is refused', (text, message) => {
    const { input } = renderField({ isInteger: true, minimum: 1, maximum: 10 });

    fireEvent.changeText(input, text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('does not report invalid text', () => {
    const { input, onChange } = renderField();

    fireEvent.changeText(input, 'fast');

    expect(onChange).not.toHaveBeenCalled();
  });

  it('keeps invalid text after losing focus', () => {
    const { input } = renderField();

    fireEvent.changeText(input, 'fast');
    fireEvent(input, 'blur');

    expect(input).toHaveDisplayValue('fast');
  });

  it('uses one merge key per run of typing', () => {
    const { input, onChange } = renderField();

    fireEvent.changeText(input, '1');
    fireEvent.changeText(input, '12');
    fireEvent(input, 'blur');
    fireEvent.changeText(input, '123');

    const [firstKey, secondKey, thirdKey] = onChange.mock.calls.map(([, mergeKey]) => mergeKey);
    expect(secondKey).toBe(firstKey);
    expect(thirdKey).not.toBe(firstKey);
  });
});
