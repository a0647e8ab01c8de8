export interface IncomingFile {
  name: string;
  /** In bytes. Known before reading, so that an oversized file is refused at once. */
  size: number;
  readBytes: () => Promise<Uint8Array>;
}

/** The system's document picker and share sheet. */
export interface FileService {
  /** Resolves to undefined when the user cancels. */
  pickFile: () => Promise<IncomingFile | undefined>;
  /** A `file:` or `content:` URI that another app handed over. */
  openFile: (uri: string) => IncomingFile;
  shareFile: (fileName: string, text: string) => Promise<void>;
  /** Lets the user choose a destination, such as a cloud drive. */
  saveFile: (fileName: string, text: string) => Promise<'saved' | 'cancelled'>;
}
