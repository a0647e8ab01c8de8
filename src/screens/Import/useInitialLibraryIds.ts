import { useState } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

/** The ids in the library at mount, so that adding a file does not mark it as already there. */
export function useInitialLibraryIds(): ReadonlySet<string> {
  const { library } = useAppContext().stores;
  const [ids] = useState(
    () => new Set(library.getState().entries.map((entry) => entry.controller.id))
  );
  return ids;
}
