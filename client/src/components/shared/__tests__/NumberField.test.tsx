import { fireEvent, render, screen } from '@testing-library/react-native';

import { NumberField } from '../NumberField';

function renderField(props = {}) {
  const onChange = jest.fn();
  const buildField = (value) => (
    <NumberField label="Speed" value={value} onChange={onChange} {...props} />
  );
  const setValue = (value) => screen.rerender(buildField(value));
  onChange.mockImplementation(setValue);
  render(buildField(4));
  return { onChange, setValue, input: screen.getByLabelText('Speed') };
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

  it('restores the initial value when a valid prefix becomes invalid', () => {
    const { input, onChange } = renderField({ maximum: 50 });

    fireEvent.changeText(input, '9');
    fireEvent.changeText(input, '90');

    expect(onChange).toHaveBeenLastCalledWith(4, expect.any(String));
  });

  it('keeps the typed form of the value', () => {
    const { input } = renderField();

    fireEvent.changeText(input, '0,50');

    expect(input).toHaveDisplayValue('0,50');
  });

  it('shows a value that another control sets during typing', () => {
    const { input, setValue } = renderField();
    fireEvent.changeText(input, '7');

    setValue(12);

    expect(input).toHaveDisplayValue('12');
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
