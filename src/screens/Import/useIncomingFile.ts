import { useCallback, useEffect, useState } from 'react';

import { getErrorMessage } from '../../core/common/errors';
import { MAX_IMPORT_BYTES } from '../../core/controller/limits';
import type { ControllerFile } from '../../core/controllerFile/controllerFile';
import { FileProblemError, formatMegabytes } from '../../core/controllerFile/FileProblemError';
import { parseControllerFile } from '../../core/controllerFile/parseControllerFile';
import { useAppContext } from '../../hooks/useAppContext';
import type { IncomingFile } from '../../services/files/FileService';

export type IncomingFileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string }
  | { status: 'failed'; fileName?: string; message: string }
  | { status: 'ready'; fileName: string; file: ControllerFile };

async function readFile({ size, readBytes }: IncomingFile): Promise<ControllerFile> {
  if (size > MAX_IMPORT_BYTES) {
    throw new FileProblemError(
      `This file is ${formatMegabytes(size)}. The limit is ${formatMegabytes(MAX_IMPORT_BYTES)}.`
    );
  }
  return parseControllerFile(await readBytes());
}

/** Reads the file at `uri`, or without one opens the picker at once. */
export function useIncomingFile(uri: string | undefined): {
  state: IncomingFileState;
  pickFile: () => void;
} {
  const { files } = useAppContext().services;
  const [state, setState] = useState<IncomingFileState>({ status: 'idle' });

  const loadFile = useCallback(
    async (sourceUri?: string) => {
      let fileName: string | undefined;
      try {
        const incoming = await (sourceUri ? files.openFile(sourceUri) : files.pickFile());
        if (!incoming) return;
        fileName = incoming.name;
        setState({ status: 'reading', fileName });
        setState({ status: 'ready', fileName, file: await readFile(incoming) });
      } catch (error) {
        const prefix = error instanceof FileProblemError ? '' : 'The file could not be read: ';
        setState({ status: 'failed', fileName, message: prefix + getErrorMessage(error) });
      }
    },
    [files]
  );

  useEffect(() => void loadFile(uri), [loadFile, uri]);
  return { state, pickFile: () => void loadFile() };
}
