import { fromByteArray, toByteArray } from 'base64-js';

import { createMemorySource } from '@/core/document/file/scanJson';
import type { FileService, IncomingFile } from '@/services/files/FileService';

export interface FakeFile {
  name: string;
  base64: string;
}

export interface FakeFiles extends FileService {
  /** What the next `pickFiles` or `openFile` returns. Without it, the picker is cancelled. */
  setNextPickedFile: (file: FakeFile) => void;
  setNextPickedFiles: (files: FakeFile[]) => void;
  sharedFiles: (FakeFile & { text: string })[];
  savedFiles: (FakeFile & { text: string })[];
}

function joinChunks(name: string, chunks: readonly Uint8Array[]): FakeFile & { text: string } {
  const decoder = new TextDecoder();
  const text = chunks.map((chunk) => decoder.decode(chunk, { stream: true })).join('');
  return {
    name,
    text,
    get base64() {
      return fromByteArray(new TextEncoder().encode(text));
    },
  };
}

export function createFakeFiles(): FakeFiles {
  let nextFiles: FakeFile[] = [];

  function takeNextFiles(): IncomingFile[] {
    return nextFiles.splice(0).map(({ name, base64 }) => {
      const bytes = toByteArray(base64);
      return { ...createMemorySource(bytes), name, readBytes: () => Promise.resolve(bytes) };
    });
  }

  const files: FakeFiles = {
    sharedFiles: [],
    savedFiles: [],
    setNextPickedFile(file) {
      nextFiles = [file];
    },
    setNextPickedFiles(pickedFiles) {
      nextFiles = [...pickedFiles];
    },
    pickFiles: () => Promise.resolve(takeNextFiles()),
    openFile(uri) {
      const [file] = takeNextFiles();
      if (!file) throw new Error(`no file exists at uri "${uri}"`);
      return file;
    },
    createFile(name) {
      const chunks: Uint8Array[] = [];
      return {
        appendBytes: (bytes) => void chunks.push(bytes),
        share: () => Promise.resolve(void files.sharedFiles.push(joinChunks(name, chunks))),
        save() {
          files.savedFiles.push(joinChunks(name, chunks));
          return Promise.resolve('saved');
        },
        discard: () => void chunks.splice(0),
      };
    },
  };
  return files;
}
