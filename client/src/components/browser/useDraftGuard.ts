import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import { showDialog } from '../../stores/feedbackStore';

/** Asks before the screen closes while its page has unsent text. Returns the setter of that state. */
export function useDraftGuard(): (hasDraft: boolean) => void {
  const navigation = useAppNavigation();
  const [hasDraft, setHasDraft] = useState(false);

  usePreventRemove(hasDraft, async ({ data }) => {
    const isConfirmed = await showDialog({
      title: 'Leave without sending?',
      message: 'What you wrote will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return setHasDraft;
}
