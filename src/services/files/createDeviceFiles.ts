import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { AppIntegrationModule } from '@modules/app-integration/AppIntegrationModule';
import { createUniqueFileName } from '@/core/document/file/fileNames';
import type { FileService, IncomingFile } from './FileService';

const JSON_MIME_TYPE = 'application/json';

/** The codes of expo-file-system's cancellation errors on iOS and on Android. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

function describeFile(file: File, name: string): IncomingFile {
  return { name, size: file.size, readBytes: () => file.bytes() };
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

export function createDeviceFiles(native: AppIntegrationModule): FileService {
  return {
    async pickFile() {
      // Most importable formats have no registered MIME type, so the picker filters nothing.
      const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
      return asset && describeFile(new File(asset.uri), asset.name);
    },

    openFile(uri) {
      const file = new File(uri);
      // The path of a content: URI is often only a row id.
      const contentName = uri.startsWith('content:') ? native.getContentName(uri) : null;
      return describeFile(file, contentName ?? file.name);
    },

    async shareFile(fileName, text) {
      // expo-file-system leaves [, ] and ^ unescaped in a path segment, and Android rejects that URI.
      const directory = new Directory(Paths.cache, 'shared');
      const file = new File(`${directory.uri}/${encodeURIComponent(fileName)}`);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
    },

    async saveFile(fileName, text) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      const existingNames = directory.list().map((entry) => entry.name);
      directory
        .createFile(createUniqueFileName(fileName, existingNames), JSON_MIME_TYPE)
        .write(text);
      return 'saved';
    },
  };
}
