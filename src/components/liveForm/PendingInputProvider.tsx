import { type PropsWithChildren, type ReactElement, useState } from 'react';

import { createPendingFieldStore, PendingFieldsContext } from '@/hooks/usePendingInput';

/** Any button below it first commits the text of the buffered fields below it. */
export function PendingInputProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(createPendingFieldStore);
  return <PendingFieldsContext value={store}>{children}</PendingFieldsContext>;
}
