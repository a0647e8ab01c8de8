import { z } from 'zod';

import { type ControllerDocument, controllerDocumentSchema } from '@/core/document/documentSchema';
import { isUnchanged } from './checksum';
import { NewerRecordError, parseEnvelope, readOrThrowDamage } from './storedJson';

/** Every field of a document that the manifest does not name. Each is stored as one part. */
export type OtherFields = Omit<ControllerDocument, 'controller' | 'pages' | 'presets'>;

const OTHER_FIELD_SCHEMAS: Record<keyof OtherFields, z.ZodType> = controllerDocumentSchema.shape;

const partKeysSchema = z.array(z.string());

const manifestSchema = z.object({
  header: z.looseObject({ controller: z.looseObject({ id: z.string() }) }),
  pageKeys: z.array(partKeysSchema),
  presetKeys: z.array(partKeysSchema),
  presetSummaries: z.array(z.unknown()).default([]),
  fieldKeys: z.record(z.string(), partKeysSchema).default({}),
  // Version 1 has these two in place of `fieldKeys`.
  dawKeys: partKeysSchema.optional(),
  gridKeys: partKeysSchema.optional(),
});

export interface PartIndex {
  pageKeys: string[][];
  presetKeys: string[][];
  /** Each preset without its values, in the order of `presetKeys`. */
  presetSummaries: unknown[];
  /** By the name of a field of OtherFields. */
  fieldKeys: Record<string, string[]>;
}

/** The record that commits a save: it names the keys of the parts that belong to it. */
export interface Manifest {
  version: number;
  header: { controller: { id: string } };
  parts: PartIndex;
  /** `header` is known to match its schema. */
  isValidated: boolean;
}

export function findFieldSchema(field: string): z.ZodType | undefined {
  return Object.entries(OTHER_FIELD_SCHEMAS).find(([name]) => name === field)?.[1];
}

/** A part that this version does not know would be lost by a save, so it counts as newer data. */
export function parseManifest(key: string, text: string): Manifest {
  const envelope = parseEnvelope(key, text);
  const { schemaVersion, data } = envelope;
  const isValidated = isUnchanged(text, envelope);
  const { header, dawKeys, gridKeys, ...parts } = isValidated
    ? (data as z.infer<typeof manifestSchema>)
    : readOrThrowDamage(key, () => manifestSchema.parse(data));
  const unknownName =
    Object.keys(data ?? {}).find((name) => !(name in manifestSchema.shape)) ??
    Object.keys(parts.fieldKeys).find((field) => !findFieldSchema(field));
  if (unknownName !== undefined) {
    throw new NewerRecordError(`record "${key}" has the unknown part "${unknownName}"`);
  }
  if (dawKeys) parts.fieldKeys.daw = dawKeys;
  if (gridKeys) parts.fieldKeys.grid = gridKeys;
  return { version: schemaVersion, header, parts, isValidated };
}

export function listPartKeys(parts: PartIndex | undefined): string[] {
  if (!parts) return [];
  return [...parts.pageKeys, ...parts.presetKeys, ...Object.values(parts.fieldKeys)].flat();
}
