import type { Steps } from '@/core/common/steps';
import type { ControllerFile } from '@/core/document/file/controllerFile';
import { openControllerFile } from '@/core/document/file/openControllerFile';
import { createMemorySource } from '@/core/document/file/scanJson';
import { exportControllers } from '@/stores/exportControllers';
import { importControllers } from '@/stores/importControllers';
import type { TestApp } from './testStores';
import { UNSLICED_TASK } from './unslicedTask';

type App = Pick<TestApp, 'services' | 'stores'>;

export function finishSteps<TResult>(steps: Steps<TResult>): TResult {
  for (let step = steps.next(); ; step = steps.next()) if (step.done) return step.value;
}

export function openFile(content: string | Uint8Array): ControllerFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return finishSteps(openControllerFile(createMemorySource(bytes)));
}

/** Everything in a controller file that its controllers use, in memory. */
export function parseControllerFile(content: string | Uint8Array) {
  const { entries, readImage } = openFile(content);
  const imageUris = entries.flatMap((entry) => entry.imageUris);
  return {
    controllers: entries.map((entry) => finishSteps(entry.readDocument())),
    images: Object.fromEntries(imageUris.map((uri) => [uri, finishSteps(readImage(uri))])),
  };
}

export function importFile({ services, stores }: App, file: ControllerFile, task = UNSLICED_TASK) {
  return importControllers(services, stores, file, task);
}

/** Shares controller `controllerId`, or without one a backup, and returns the file's text. */
export async function exportText({ services, stores }: App, controllerId?: string) {
  const request = { title: 'Export', controllerId };
  const { file, warnings } = await exportControllers(
    services,
    stores.library,
    request,
    UNSLICED_TASK
  );
  await file.share();
  return { text: services.files.sharedFiles.pop()!.text, warnings };
}
