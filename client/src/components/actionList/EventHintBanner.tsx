import {
  type Action,
  EVENT_DEFINITIONS,
  type EventKind,
  type EventTrigger,
  findEventHint,
} from '@spritefold/core';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '../shared';

interface EventHintBannerProps {
  action: Action;
  eventKind: EventKind;
  onMove: (action: Action, trigger: EventTrigger) => void;
  style?: StyleProp<ViewStyle>;
}

/** Offers to move an action that does not work in its event. Renders nothing for any other. */
export function EventHintBanner({ action, eventKind, onMove, style }: EventHintBannerProps) {
  const hint = findEventHint(action, eventKind);
  if (!hint || action.disabled) return null;
  const { message, suggestedTrigger } = hint;
  return (
    <Banner
      tone="warning"
      message={message}
      action={{
        label: `Move to ${EVENT_DEFINITIONS[suggestedTrigger.kind].label}`,
        onPress: () => onMove(action, suggestedTrigger),
      }}
      style={style}
    />
  );
}
