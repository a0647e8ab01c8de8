import type { ByteSource } from '@/core/document/file/scanJson';

/** `size` is known before reading, so that an oversized file is refused at once. */
export interface IncomingFile extends ByteSource {
  name: string;
  readBytes: () => Promise<Uint8Array>;
}

/** A temporary file that is written piece by piece, and then leaves the app or is discarded. */
export interface OutgoingFile {
  appendBytes: (bytes: Uint8Array) => void;
  share: () => Promise<void>;
  /** Lets the user choose a destination, such as a cloud drive. */
  save: () => Promise<'saved' | 'cancelled'>;
  discard: () => void;
}

/** The system's document picker and share sheet. */
export interface FileService {
  /** Resolves to an empty list when the user cancels. */
  pickFiles: () => Promise<IncomingFile[]>;
  /** A `file:` or `content:` URI that another app handed over. */
  openFile: (uri: string) => IncomingFile;
  createFile: (fileName: string) => OutgoingFile;
}
