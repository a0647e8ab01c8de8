import { useCallback, useEffect, useRef, useState } from 'react';

import { formatCount } from '@/core/common/formatCount';
import { MAX_IMPORT_BYTES } from '@/core/common/limits';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { FileProblemError, formatMegabytes } from '@/core/document/file/FileProblemError';
import { hasBackupHeader, openControllerFile } from '@/core/document/file/openControllerFile';
import { runSteps } from '@/core/common/steps';
import { type Conversion, convertSource, type ImportSource } from '@/core/importers/importSource';
import { createSlicedTask, createSubtask, type SlicedTask } from '@/core/common/slicedTask';
import { readImportFile, readTemplateFiles } from '@/core/importers/readImportFile';
import { useAppContext } from '@/hooks/useAppContext';
import type { AppServices } from '@/services/AppServices';
import type { IncomingFile } from '@/services/files/FileService';
import { describeImportError } from './describeImportError';

const READING_SHARE = 0.85;

export type IncomingFileState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; percent: number }
  | { status: 'failed'; fileName?: string; isTemplate: boolean; message: string }
  | { status: 'ready'; fileName: string; file: ControllerFile; readId: string }
  | { status: 'converted'; fileName: string; source: ImportSource; conversion: Conversion };

async function convertWithDefaults(
  source: ImportSource,
  fileName: string,
  { createId, clock }: AppServices,
  task: SlicedTask
): Promise<IncomingFileState> {
  const conversion = await convertSource(source, source.defaultOptions, {
    createId,
    timestamp: clock.getTimestamp(),
    task: createSubtask(task, READING_SHARE, 1),
  });
  return { status: 'converted', fileName, source, conversion };
}

async function readTemplate(
  files: readonly IncomingFile[],
  title: string,
  services: AppServices,
  task: SlicedTask
): Promise<IncomingFileState> {
  const size = files.reduce((byteCount, file) => byteCount + file.size, 0);
  if (size > MAX_IMPORT_BYTES) {
    throw new FileProblemError(
      `These files are ${formatMegabytes(size)} together. The limit is ${formatMegabytes(MAX_IMPORT_BYTES)}.`
    );
  }
  const source = await readTemplateFiles(files, createSubtask(task, 0, READING_SHARE));
  return convertWithDefaults(source, title, services, task);
}

async function readFile(
  incoming: IncomingFile,
  services: AppServices,
  task: SlicedTask
): Promise<IncomingFileState> {
  const { createId } = services;
  const { name: fileName, size, readBytes } = incoming;
  if (size > MAX_IMPORT_BYTES) {
    if (hasBackupHeader(incoming)) {
      const file = await runSteps(openControllerFile(incoming), task);
      return { status: 'ready', fileName, file, readId: createId() };
    }
    throw new FileProblemError(
      `This file is ${formatMegabytes(size)}. The limit is ${formatMegabytes(MAX_IMPORT_BYTES)}.`
    );
  }
  const imported = await readImportFile(
    await readBytes(),
    fileName,
    createSubtask(task, 0, READING_SHARE)
  );
  if (imported.kind === 'native') {
    return { status: 'ready', fileName, file: imported.file, readId: createId() };
  }
  return convertWithDefaults(imported.source, fileName, services, task);
}

/** Reads the file at `uri`, or without one opens the picker at once. Leaving the screen cancels. */
export function useIncomingFile(uri: string | undefined): {
  state: IncomingFileState;
  pickFile: () => void;
  cancelReading: () => void;
} {
  const { services } = useAppContext();
  const [state, setState] = useState<IncomingFileState>({ status: 'idle' });
  const currentRead = useRef<AbortController>(undefined);

  const loadFile = useCallback(
    async (sourceUri?: string) => {
      currentRead.current?.abort();
      currentRead.current = new AbortController();
      const { signal } = currentRead.current;
      const publishState = (next: IncomingFileState): void => {
        if (!signal.aborted) setState(next);
      };
      let fileName: string | undefined;
      let isTemplate = false;
      try {
        const { files, clock } = services;
        const picked = sourceUri ? [files.openFile(sourceUri)] : await files.pickFiles();
        const [first] = picked;
        if (!first) return;
        isTemplate = picked.length > 1;
        const title = isTemplate ? formatCount(picked.length, 'file') : first.name;
        fileName = title;
        const showProgress = (progress: number): void =>
          publishState({ status: 'reading', fileName: title, percent: Math.floor(progress * 100) });
        showProgress(0);
        const task = createSlicedTask(clock, signal, showProgress);
        publishState(
          await (isTemplate
            ? readTemplate(picked, title, services, task)
            : readFile(first, services, task))
        );
      } catch (error) {
        publishState({
          status: 'failed',
          fileName,
          isTemplate,
          message: describeImportError(error),
        });
      }
    },
    [services]
  );

  useEffect(() => void loadFile(uri), [loadFile, uri]);
  useEffect(() => () => currentRead.current?.abort(), []);
  return {
    state,
    pickFile: () => void loadFile(),
    cancelReading() {
      currentRead.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
