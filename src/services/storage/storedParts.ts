// A part is one immutable piece of a document, such as a page, stored under one or more keys.

import type { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { isUnchanged, serializeWithChecksum } from './checksum';
import type { KeyValueStorage } from './KeyValueStorage';
import { checkStoredData, DamagedRecordError, parseEnvelope } from './storedJson';

/** Android cannot read back a value of about 2 MB. A UTF-16 unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 480_000;

export interface StoredPart {
  keys: string[];
  text: string;
}

/** Writes `data`, which must be valid, under new keys from `createKey`, and returns those keys. */
export async function writePart(
  storage: KeyValueStorage,
  createKey: () => string,
  data: unknown
): Promise<string[]> {
  const text = serializeWithChecksum(data);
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

/** Parses a part of the current version. */
export function parsePart<TData>({ keys, text }: StoredPart, schema: z.ZodType<TData>): TData {
  const envelope = parseEnvelope(keys.join(), text);
  const { data } = envelope;
  return isUnchanged(text, envelope) ? (data as TData) : checkStoredData(keys.join(), data, schema);
}
