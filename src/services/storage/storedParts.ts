// A part is one immutable piece of a document, such as a page, stored under one or more keys.

import type { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { FORMAT_VERSION } from '@/core/document/migrations/migrate';
import type { KeyValueStorage } from './KeyValueStorage';
import { checkStoredData, DamagedRecordError, parseEnvelope } from './storedJson';

/** Android cannot read back a value of about 2 MB. A UTF-16 unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 480_000;
const DATA_PREFIX = '"data":';

export interface StoredPart {
  keys: string[];
  text: string;
}

/** The XOR variant of the djb2 hash over 32-bit words, which takes a quarter of the iterations. */
function computeChecksum(text: string): number {
  // The spaces complete the last word.
  const bytes = new TextEncoder().encode(`${text}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  let hash = 5381;
  for (let index = 0, wordCount = words.length; index < wordCount; index++) {
    hash = ((hash << 5) + hash) ^ (words[index] ?? 0);
  }
  return hash;
}

function serializePart(data: unknown): string {
  const json = JSON.stringify(data);
  const checksum = computeChecksum(json);
  return `{"schemaVersion":${FORMAT_VERSION},"checksum":${checksum},${DATA_PREFIX}${json}}`;
}

/** Writes `data`, which must be valid, under new keys from `createKey`, and returns those keys. */
export async function writePart(
  storage: KeyValueStorage,
  createKey: () => string,
  data: unknown
): Promise<string[]> {
  const text = serializePart(data);
  const keys: string[] = [];
  for (let start = 0; start < text.length;) {
    const chunk = truncateText(text.slice(start), MAX_CHUNK_LENGTH);
    const key = createKey();
    await storage.writeValue(key, chunk);
    keys.push(key);
    start += chunk.length;
  }
  return keys;
}

export async function readPart(storage: KeyValueStorage, keys: string[]): Promise<StoredPart> {
  const chunks = await storage.readValues(keys);
  if (chunks.includes(undefined)) throw new DamagedRecordError(`part "${keys.join()}" is missing`);
  return { keys, text: chunks.join('') };
}

/**
 * Parses a part of the current version. It was valid when it was written, so `schema`, which costs
 * many times more than the checksum, runs only when the checksum differs.
 */
export function parsePart<TData>({ keys, text }: StoredPart, schema: z.ZodType<TData>): TData {
  const { checksum, data } = parseEnvelope(keys.join(), text);
  const dataStart = text.indexOf(DATA_PREFIX) + DATA_PREFIX.length;
  const isUnchanged = checksum === computeChecksum(text.slice(dataStart, -1));
  return isUnchanged ? (data as TData) : checkStoredData(keys.join(), data, schema);
}
