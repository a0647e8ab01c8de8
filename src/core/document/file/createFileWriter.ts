import { MAX_IMPORT_BYTES } from '@/core/common/limits';
import type { Steps } from '@/core/common/steps';
import type { ControllerDocument } from '../documentSchema';
import { FORMAT_VERSION } from '../migrations/migrate';
import { FILE_FORMAT_NAME } from './controllerFile';
import { FileProblemError, formatMegabytes } from './FileProblemError';

/** Text is collected up to this length, because each write is a native call. */
const WRITE_LENGTH = 256 * 1024;

const SECTIONS = {
  pages: { name: 'Its pages', remedy: 'Delete some pages' },
  presets: { name: 'Its presets', remedy: 'Clear some presets' },
  images: { name: 'Its background images', remedy: 'Remove some images' },
};

/** Writes a controller file as a stream: first every controller, then every image, then `finish`. */
export interface ControllerFileWriter {
  writeDocument: (document: ControllerDocument) => Steps<void>;
  writeImage: (imageUri: string, base64: string) => Steps<void>;
  /** Throws FileProblemError when a file that is no backup is too large to be imported. */
  finish: () => void;
}

function createSizeError(byteCount: number, sectionLengths: Map<string, number>): FileProblemError {
  const getLength = (section: string): number => sectionLengths.get(section) ?? 0;
  const [section, { name, remedy }] = Object.entries(SECTIONS).reduce((largest, other) =>
    getLength(other[0]) > getLength(largest[0]) ? other : largest
  );
  return new FileProblemError(
    `The file would be ${formatMegabytes(byteCount)}, and a shared controller can have up to ` +
      `${formatMegabytes(MAX_IMPORT_BYTES)}. ${name} take about ${formatMegabytes(getLength(section))}. ` +
      `${remedy}, or use Back up library in Settings, which has no limit.`
  );
}

export function createFileWriter(
  writeBytes: (bytes: Uint8Array) => void,
  { isBackup }: { isBackup: boolean }
): ControllerFileWriter {
  const header = { format: FILE_FORMAT_NAME, schemaVersion: FORMAT_VERSION };
  const headerJson = JSON.stringify(isBackup ? { ...header, isBackup } : header);
  const sectionLengths = new Map<string, number>();
  let pendingText = `${headerJson.slice(0, -1)},"controllers":[`;
  let byteCount = 0;
  let documentCount = 0;
  let imageCount = 0;

  function flushText(): void {
    const bytes = new TextEncoder().encode(pendingText);
    pendingText = '';
    byteCount += bytes.length;
    writeBytes(bytes);
  }

  function writeText(text: string, section = 'syntax'): void {
    sectionLengths.set(section, (sectionLengths.get(section) ?? 0) + text.length);
    pendingText += text;
    if (pendingText.length >= WRITE_LENGTH) flushText();
  }

  return {
    *writeDocument({ pages, presets, ...otherFields }) {
      if (documentCount++ > 0) writeText(',');
      writeText(JSON.stringify(otherFields).slice(0, -1));
      let writtenCount = 0;
      for (const [section, parts] of Object.entries({ pages, presets })) {
        writeText(`,"${section}":[`);
        for (const [index, part] of parts.entries()) {
          writeText((index > 0 ? ',' : '') + JSON.stringify(part), section);
          yield ++writtenCount / (pages.length + presets.length);
        }
        writeText(']');
      }
      writeText('}');
      yield 1;
    },

    *writeImage(imageUri, base64) {
      writeText(`${imageCount++ > 0 ? ',' : '],"images":{'}${JSON.stringify(imageUri)}:"`);
      for (let start = 0; start < base64.length; start += WRITE_LENGTH) {
        writeText(base64.slice(start, start + WRITE_LENGTH), 'images');
        yield start / base64.length;
      }
      writeText('"');
    },

    finish() {
      writeText(imageCount > 0 ? '}}' : '],"images":{}}');
      flushText();
      if (!isBackup && byteCount > MAX_IMPORT_BYTES)
        throw createSizeError(byteCount, sectionLengths);
    },
  };
}
