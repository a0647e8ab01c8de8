import type { PropsWithChildren, ReactElement } from 'react';

import { DraftPagesContext } from '@/components/eventEditor/actions/useActionTargets';
import { useWorkspaceState } from './workspace';

/** Lets actions name modules and pages that are not saved yet. */
export function DraftPagesProvider({ children }: PropsWithChildren): ReactElement {
  const pages = useWorkspaceState(({ layout }) => layout.pages);
  return <DraftPagesContext value={pages}>{children}</DraftPagesContext>;
}
