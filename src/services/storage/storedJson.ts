import { z } from 'zod';

import { truncateText } from '@/core/document/controllerNames';
import { FORMAT_VERSION } from '@/core/document/migrations/migrate';
import type { KeyValueStorage } from './KeyValueStorage';

/** Android cannot read back a value of about 2 MB. A UTF-16 unit takes at most 3 bytes. */
const MAX_CHUNK_LENGTH = 480_000;

const envelopeSchema = z.object({ schemaVersion: z.int().min(1), data: z.unknown().optional() });

export type Envelope = z.infer<typeof envelopeSchema>;

/** A stored value that is missing or malformed. */
export class DamagedRecordError extends Error {}

/** A stored value that a newer version of the app wrote. It must stay as it is. */
export class NewerRecordError extends Error {}

/** Throws when `data` does not match `schema`, because such a record could never be read back. */
export function serializeRecord<TData>(data: TData, schema: z.ZodType<TData>): string {
  const { error } = schema.safeParse(data);
  if (error) throw new Error(z.prettifyError(error));
  return JSON.stringify({ schemaVersion: FORMAT_VERSION, data });
}

/** Runs `read`, and reports whatever it throws as damage to the record `key`. */
export function readOrThrowDamage<TData>(key: string, read: () => TData): TData {
  try {
    return read();
  } catch (cause) {
    throw new DamagedRecordError(`record "${key}" does not match its schema`, { cause });
  }
}

/** The data is neither migrated nor validated. Throws DamagedRecordError or NewerRecordError. */
export function parseEnvelope(key: string, text: string): Envelope {
  const envelope = readOrThrowDamage(key, () => envelopeSchema.parse(JSON.parse(text)));
  if (envelope.schemaVersion > FORMAT_VERSION) {
    throw new NewerRecordError(`record "${key}" has schemaVersion ${envelope.schemaVersion}`);
  }
  return envelope;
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

/** Writes `text` under new keys from `createKey`, and returns those keys. */
export async function writeChunks(
  storage: KeyValueStorage,
  createKey: () => string,
  text: string
): Promise<string[]> {
  const keys: string[] = [];
  for (const chunk of splitIntoChunks(text)) {
    const key = createKey();
    await storage.writeValue(key, chunk);
    keys.push(key);
  }
  return keys;
}

export async function readChunks(
  storage: KeyValueStorage,
  keys: readonly string[]
): Promise<string> {
  return (await storage.readValues(keys)).join('');
}
