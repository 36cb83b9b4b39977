import type { Action } from '@spritefold/core';
import { useStore } from 'zustand';

import { useAppServices } from '../../services/AppServicesContext';
import { showToast } from '../../stores/feedbackStore';
import { formatCount } from '../../text/formatting';

interface ActionClipboard {
  copiedActions: readonly Action[];
  copyActions: (actions: readonly Action[]) => void;
}

export function useActionClipboard(): ActionClipboard {
  const { actionClipboardStore } = useAppServices();
  return {
    copiedActions: useStore(actionClipboardStore, (state) => state.actions),
    copyActions: (actions) => {
      actionClipboardStore.setState({ actions });
      showToast(`Copied ${formatCount(actions.length, 'action')}. Paste into any event.`);
    },
  };
}
