import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props with which a screen reader steps the value of a slider or dial. */
export function getAdjustableProps(onStep: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // `role="slider"` gives the view no trait on iOS, so VoiceOver could not adjust it.
    accessibilityRole: 'adjustable',
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onStep(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
