import { useState } from 'react';

import type { SurfaceNotice } from '@/components/host/useHostNotice';

/** A dismissal lasts until the notice changes, so that the next problem is reported again. */
export function useDismissibleNotice(
  notice: SurfaceNotice | undefined
): [SurfaceNotice | undefined, () => void] {
  const [dismissedTitle, setDismissedTitle] = useState<string>();
  if (dismissedTitle !== undefined && dismissedTitle !== notice?.title) {
    setDismissedTitle(undefined);
  }
  return [
    dismissedTitle === undefined ? notice : undefined,
    () => setDismissedTitle(notice?.title),
  ];
}
