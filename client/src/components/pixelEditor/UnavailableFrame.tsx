import type { Size } from '@spritefold/core';

import { MAX_DRAWING_SIZE } from '../../editing/pixels/bitmap';
import { useAppNavigation } from '../../navigation/routes';
import { formatSize } from '../../text/formatting';
import { Button, EmptyState } from '../shared';

interface UnavailableFrameProps {
  status: 'tooLarge' | 'unreadable';
  size: Size;
}

export function UnavailableFrame({ status, size }: UnavailableFrameProps) {
  const navigation = useAppNavigation();
  const backButton = <Button label="Go back" variant="secondary" onPress={navigation.goBack} />;
  return status === 'tooLarge' ? (
    <EmptyState
      icon="image-size-select-large"
      title="Too big to draw on"
      message={`You can draw on frames of up to ${MAX_DRAWING_SIZE} × ${MAX_DRAWING_SIZE} pixels, and this one is ${formatSize(size)}. Bigger frames still work in your game.`}
    >
      {backButton}
    </EmptyState>
  ) : (
    <EmptyState
      icon="image-broken-variant"
      color="error"
      title="This frame can’t be opened"
      message="Its file is missing or damaged. Go back to replace or delete it."
    >
      {backButton}
    </EmptyState>
  );
}
