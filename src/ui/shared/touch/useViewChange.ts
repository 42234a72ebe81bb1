import { useLayoutEffect } from 'react';

import { useTouchGuard } from './TouchGuardProvider';

/** Reports to the touch guard that the caller mounted, unmounted, or shows another `viewKey`. */
export function useViewChange(viewKey: unknown): void {
  const guard = useTouchGuard();
  useLayoutEffect(() => {
    guard.reportChange();
    return guard.reportChange;
  }, [guard, viewKey]);
}
