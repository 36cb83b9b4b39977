import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Slider } from '../Slider';

it.each([
  { actionName: 'increment', value: 0.2, expected: 0.3 },
  { actionName: 'decrement', value: 0.2, expected: 0.1 },
  { actionName: 'increment', value: 1, expected: 1 },
])(
  'a screen reader’s $actionName changes $value to $expected',
  ({ actionName, value, expected }) => {
    const onChange = jest.fn();
    render(
      <Slider
        label="Volume"
        value={value}
        minimum={0}
        maximum={1}
        step={0.1}
        onChange={onChange}
      />,
      { wrapper: GestureHandlerRootView },
    );

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName },
    });

    expect(onChange).toHaveBeenCalledWith(expected);
  },
);
