import { z } from 'zod';

import { FORMAT_VERSION } from '@/core/document/migrations/migrate';

const envelopeSchema = z.looseObject({
  schemaVersion: z.int().min(1),
  data: z.unknown().optional(),
});

export type Envelope = z.infer<typeof envelopeSchema>;

/** A stored value that this version of the app cannot read. */
export class UnreadableRecordError extends Error {}

/** A stored value that is missing or malformed. */
export class DamagedRecordError extends UnreadableRecordError {}

/** A stored value that a newer version of the app wrote. It must stay as it is. */
export class NewerRecordError extends UnreadableRecordError {}

/** Throws when `data` does not match `schema`, because such a record could never be read back. */
export function assertStorable(data: unknown, schema: z.ZodType): void {
  const { error } = schema.safeParse(data);
  if (error) throw new Error(z.prettifyError(error));
}

export function serializeEnvelope(data: unknown, otherFields?: object): string {
  return JSON.stringify({ schemaVersion: FORMAT_VERSION, ...otherFields, data });
}

/** Runs `read`, and reports any error of its own as damage to the record `key`. */
export function readOrThrowDamage<TData>(key: string, read: () => TData): TData {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof UnreadableRecordError) throw cause;
    throw new DamagedRecordError(`record "${key}" does not match its schema`, { cause });
  }
}

/** The data is neither migrated nor validated. Throws UnreadableRecordError. */
export function parseEnvelope(key: string, text: string): Envelope {
  const envelope = readOrThrowDamage(key, () => envelopeSchema.parse(JSON.parse(text)));
  if (envelope.schemaVersion > FORMAT_VERSION) {
    throw new NewerRecordError(`record "${key}" has schemaVersion ${envelope.schemaVersion}`);
  }
  return envelope;
}

/** Validates `data` and returns it unchanged, so the fields that `schema` lacks are kept. */
export function checkStoredData<TData>(
  key: string,
  data: unknown,
  schema: z.ZodType<TData>
): TData {
  readOrThrowDamage(key, () => schema.parse(data));
  return data as TData;
}
