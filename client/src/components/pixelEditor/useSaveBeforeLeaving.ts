import { useEffect } from 'react';

import type { SpriteDocument } from '../../editing/pixels/SpriteDocument';
import { useAppNavigation } from '../../navigation/routes';
import { showDialog } from '../../stores/feedbackStore';

function confirmDiscarding(): Promise<boolean> {
  return showDialog({
    title: 'Leave without saving?',
    message: 'Your latest strokes couldn’t be saved, and will be lost.',
    icon: 'content-save-alert-outline',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
    isDestructive: true,
  });
}

/** Delays closing the screen until every stroke is saved, and asks first if that fails. */
export function useSaveBeforeLeaving(spriteDocument: SpriteDocument): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    let isLeaving = false;
    return navigation.addListener('beforeRemove', async (event) => {
      if (!spriteDocument.hasUnsavedStrokes) return;
      event.preventDefault();
      if (isLeaving) return;
      isLeaving = true;
      const canLeave = (await spriteDocument.saveStrokes()) || (await confirmDiscarding());
      isLeaving = false;
      // React Navigation does not emit `beforeRemove` again for the same action.
      if (canLeave) navigation.dispatch(event.data.action);
    });
  }, [navigation, spriteDocument]);
}
