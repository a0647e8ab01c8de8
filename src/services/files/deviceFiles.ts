import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createUniqueFileName } from '../../core/controllerFile/fileNames';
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

export const deviceFiles: FileService = {
  async pickFile() {
    // Most importable formats have no registered MIME type, so the picker filters nothing.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return asset && describeFile(new File(asset.uri), asset.name);
  },

  openFile(uri) {
    const file = new File(uri);
    return describeFile(file, file.name);
  },

  async shareFile(fileName, text) {
    const file = new File(Paths.cache, 'shared', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
  },

  async saveFile(fileName, text) {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const existingNames = directory.list().map((entry) => entry.name);
    directory.createFile(createUniqueFileName(fileName, existingNames), JSON_MIME_TYPE).write(text);
    return 'saved';
  },
};
