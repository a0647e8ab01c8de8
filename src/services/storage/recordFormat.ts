import type { z } from 'zod';

import { FORMAT_VERSION, migrateRecord } from '@/core/document/migrations/migrate';
import { isJsonObject } from '@/core/document/migrations/rawDocument';
import type { KeyValueStorage } from './KeyValueStorage';
import { assertStorable, type Envelope, readOrThrowDamage, serializeEnvelope } from './storedJson';

/** How the data of one record is laid out in storage. */
export interface RecordFormat<TData> {
  /** Migrates and validates the stored record. Fails with UnreadableRecordError. */
  read: (envelope: Envelope) => TData | Promise<TData>;
  write: (data: TData) => Promise<void>;
}

/** A record that fits one storage value. The top-level fields that `schema` lacks are kept. */
export function createSingleValueFormat<TData>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<TData>
): RecordFormat<TData> {
  let unknownFields = {};
  return {
    read({ schemaVersion, data }) {
      const parsed = readOrThrowDamage(key, () =>
        schema.parse(migrateRecord(data, schemaVersion, key))
      );
      if (schemaVersion === FORMAT_VERSION && isJsonObject(data) && isJsonObject(parsed)) {
        unknownFields = Object.fromEntries(
          Object.entries(data).filter(([field]) => !(field in parsed))
        );
      }
      return parsed;
    },
    async write(data) {
      assertStorable(data, schema);
      const merged = isJsonObject(data) ? { ...unknownFields, ...data } : data;
      await storage.writeValue(key, serializeEnvelope(merged));
    },
  };
}
