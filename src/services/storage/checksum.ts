// A value was valid when it was written. Its schema costs many times more than a checksum, so a
// reader runs the schema only when the checksum differs.

import { FORMAT_VERSION } from '@/core/document/migrations/migrate';
import type { Envelope } from './storedJson';

const DATA_PREFIX = '"data":';

/** The XOR variant of the djb2 hash over 32-bit words, which takes a quarter of the iterations. */
function computeChecksum(text: string): number {
  // The spaces complete the last word.
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  return words.reduce((hash, word) => (hash * 33) ^ word, 5381);
}

export function serializeWithChecksum(data: unknown): string {
  const json = JSON.stringify(data);
  const checksum = computeChecksum(json);
  return `{"schemaVersion":${FORMAT_VERSION},"checksum":${checksum},${DATA_PREFIX}${json}}`;
}

/** Whether `text`, whose parse is `envelope`, is as this format version wrote it. */
export function isUnchanged(text: string, { schemaVersion, checksum }: Envelope): boolean {
  if (schemaVersion !== FORMAT_VERSION) return false;
  return (
    checksum === computeChecksum(text.slice(text.indexOf(DATA_PREFIX) + DATA_PREFIX.length, -1))
  );
}
