import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { AppIntegrationModule } from '@modules/app-integration/AppIntegrationModule';
import { createUniqueFileName } from '@/core/document/file/fileNames';
import type { FileService, IncomingFile, OutgoingFile } from './FileService';

const JSON_MIME_TYPE = 'application/json';

/** The codes of expo-file-system's cancellation errors on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function readRange(file: File, start: number, end: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

function describeFile(file: File, name: string): IncomingFile {
  return {
    name,
    size: file.size,
    readBytes: () => file.bytes(),
    readRange: (start, end) => readRange(file, start, end),
  };
}

async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    const isCancellation =
      error instanceof Error && 'code' in error && CANCELLATION_CODES.includes(error.code);
    if (isCancellation) return undefined;
    throw error;
  }
}

function createOutgoingFile(directory: Directory, fileName: string): OutgoingFile {
  // expo-file-system leaves [, ] and ^ unescaped in a path segment, and Android rejects that URI.
  const file = new File(`${directory.uri.replace(/\/$/, '')}/${encodeURIComponent(fileName)}`);
  file.create({ intermediates: true, overwrite: true });
  return {
    appendBytes: (bytes) => file.write(bytes, { append: true }),
    share: () => shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' }),
    async save() {
      const destination = await pickDirectory();
      if (!destination) return 'cancelled';
      const bytes = await file.bytes();
      const existingNames = destination.list().map((entry) => entry.name);
      destination
        .createFile(createUniqueFileName(fileName, existingNames), JSON_MIME_TYPE)
        .write(bytes);
      return 'saved';
    },
    discard() {
      if (file.exists) file.delete();
    },
  };
}

export function createDeviceFiles(native: AppIntegrationModule): FileService {
  let hasCreatedFile = false;
  return {
    async pickFiles() {
      // Most importable formats have no registered MIME type, so the picker filters nothing.
      const { assets } = await getDocumentAsync({ type: '*/*', multiple: true });
      return (assets ?? []).map(({ uri, name }) => describeFile(new File(uri), name));
    },

    openFile(uri) {
      const file = new File(uri);
      // The path of a content: URI is often only a row id.
      const contentName = uri.startsWith('content:') ? native.getContentName(uri) : null;
      return describeFile(file, contentName ?? file.name);
    },

    createFile(fileName) {
      const directory = new Directory(Paths.cache, 'shared');
      // The receiving app may read a shared file at any time, so only earlier launches' are deleted.
      if (!hasCreatedFile && directory.exists) directory.delete();
      hasCreatedFile = true;
      return createOutgoingFile(directory, fileName);
    },
  };
}
