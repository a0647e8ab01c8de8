import { useEffect, useState } from 'react';

import { createSlicedTask } from '@/core/common/slicedTask';
import { runSteps } from '@/core/common/steps';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { FileEntry } from '@/core/document/file/controllerFile';
import { useAppContext } from '@/hooks/useAppContext';

/**
 * The document of `entry`. While one of a large backup is read, it is the previous document, with
 * `isOutdated`. The first entry of a file always has its document in memory.
 */
export function useEntryDocument(
  entry: FileEntry | undefined,
  firstEntry: FileEntry | undefined
): { document: ControllerDocument | undefined; isOutdated: boolean } {
  const { clock } = useAppContext().services;
  const [lastRead, setLastRead] = useState(firstEntry?.document);

  useEffect(() => {
    if (!entry) return undefined;
    const reading = new AbortController();
    // After a failure the preview stays dimmed, and adding the controller reports the cause.
    runSteps(entry.readDocument(), createSlicedTask(clock, reading.signal)).then(
      setLastRead,
      () => undefined
    );
    return () => reading.abort();
  }, [entry, clock]);

  const document = entry?.document ?? lastRead;
  return { document, isOutdated: document?.controller.id !== entry?.controller.id };
}
