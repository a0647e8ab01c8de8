import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { SlicedTask } from '@/core/common/slicedTask';

const DECODE_STEP_BYTES = 16 * 1024;

/** Decodes `chunks` as UTF-8 without a byte-order mark, and passes the text on in small parts. */
export async function decodeText(
  chunks: readonly Uint8Array[],
  task: SlicedTask,
  onText: (text: string) => void
): Promise<void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  function decodeBytes(bytes?: Uint8Array): string {
    try {
      return decoder.decode(bytes, { stream: bytes !== undefined });
    } catch {
      throw new FileProblemError(
        'This file is damaged, or its text is not UTF-8. Save it as UTF-8.'
      );
    }
  }

  const byteCount = chunks.reduce((count, chunk) => count + chunk.length, 0);
  let decodedCount = 0;
  for (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += DECODE_STEP_BYTES) {
      const bytes = chunk.subarray(offset, offset + DECODE_STEP_BYTES);
      onText(decodeBytes(bytes));
      decodedCount += bytes.length;
      await task.reportProgress(decodedCount / byteCount);
    }
  }
  onText(decodeBytes());
}
