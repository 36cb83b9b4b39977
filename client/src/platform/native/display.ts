import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { Display } from '../device';

let nextLockId = 0;

export const display: Display = {
  acquireWakeLock() {
    // The screen stays on until every tag is deactivated.
    const tag = `wakeLock${nextLockId++}`;
    // Android rejects both calls when it has destroyed the activity, which needs no recovery.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
