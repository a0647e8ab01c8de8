import { fromByteArray, toByteArray } from 'base64-js';

import type { FileService, IncomingFile } from '@/services/files/FileService';

export interface FakeFile {
  name: string;
  base64: string;
}

export interface FakeFiles extends FileService {
  /** What the next `pickFile` or `openFile` returns. Without it, the picker is cancelled. */
  setNextPickedFile: (file: FakeFile) => void;
  sharedFiles: (FakeFile & { text: string })[];
  savedFiles: (FakeFile & { text: string })[];
}

function createOutgoingFile(name: string, text: string): FakeFile & { text: string } {
  return {
    name,
    text,
    get base64() {
      return fromByteArray(new TextEncoder().encode(text));
    },
  };
}

export function createFakeFiles(): FakeFiles {
  let nextFile: FakeFile | undefined;

  function takeNextFile(): IncomingFile | undefined {
    if (!nextFile) return undefined;
    const { name, base64 } = nextFile;
    nextFile = undefined;
    const bytes = toByteArray(base64);
    return { name, size: bytes.length, readBytes: () => Promise.resolve(bytes) };
  }

  const files: FakeFiles = {
    sharedFiles: [],
    savedFiles: [],
    setNextPickedFile(file) {
      nextFile = file;
    },
    pickFile: () => Promise.resolve(takeNextFile()),
    openFile(uri) {
      const file = takeNextFile();
      if (!file) throw new Error(`no file exists at uri "${uri}"`);
      return file;
    },
    shareFile: (name, text) =>
      Promise.resolve(void files.sharedFiles.push(createOutgoingFile(name, text))),
    saveFile(name, text) {
      files.savedFiles.push(createOutgoingFile(name, text));
      return Promise.resolve('saved');
    },
  };
  return files;
}
