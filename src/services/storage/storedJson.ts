import { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import type { KeyValueStorage } from './KeyValueStorage';

export const STORAGE_SCHEMA_VERSION = 1;

/** Android cannot read back a value of about 2 MB. A UTF-16 unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 480_000;

const envelopeSchema = z.object({
  schemaVersion: z.literal(STORAGE_SCHEMA_VERSION),
  data: z.unknown(),
});

/** A stored value that is missing, malformed, or from a newer version of the app. */
export class DamagedRecordError extends Error {}

/** Throws when `data` does not match `schema`, because such a record could never be read back. */
export function serializeRecord<TData>(data: TData, schema: z.ZodType<TData>): string {
  const { error } = schema.safeParse(data);
  if (error) throw new Error(z.prettifyError(error));
  return JSON.stringify({ schemaVersion: STORAGE_SCHEMA_VERSION, data });
}

export function parseRecord<TData>(key: string, text: string, schema: z.ZodType<TData>): TData {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch (cause) {
    throw new DamagedRecordError(`record "${key}" does not match its schema`, { cause });
  }
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const chunk = truncateText(text.slice(start), MAX_CHUNK_LENGTH);
    chunks.push(chunk);
    start += chunk.length;
  }
  return chunks;
}

/** Writes `data` under new keys from `createKey`, and returns those keys. */
export async function writePart<TData>(
  storage: KeyValueStorage,
  createKey: () => string,
  data: TData,
  schema: z.ZodType<TData>
): Promise<string[]> {
  const keys: string[] = [];
  for (const chunk of splitIntoChunks(serializeRecord(data, schema))) {
    const key = createKey();
    await storage.writeValue(key, chunk);
    keys.push(key);
  }
  return keys;
}

export async function readPart<TData>(
  storage: KeyValueStorage,
  keys: readonly string[],
  schema: z.ZodType<TData>
): Promise<TData> {
  const chunks = await storage.readValues(keys);
  return parseRecord(keys.join(), chunks.join(''), schema);
}
