// Converts between a document and its stored parts.

import { z } from 'zod';

import {
  type Controller,
  type ControllerDocument,
  controllerDocumentSchema,
  type ControllerPage,
  markModulesValid,
  memoizedPageSchema,
  pageSchema,
  type Preset,
  presetSchema,
} from '@/core/document/documentSchema';
import { migrateDocument } from '@/core/document/migrations/migrate';
import { isRawDocument } from '@/core/document/migrations/rawDocument';
import type { KeyValueStorage } from './KeyValueStorage';
import { findFieldSchema, type Manifest, type OtherFields, type PartIndex } from './manifest';
import { checkStoredData, parseEnvelope, readOrThrowDamage } from './storedJson';
import { parsePart, readPart, type StoredPart } from './storedParts';

const presetSummarySchema = presetSchema.omit({ values: true });

export interface ReadContext {
  storage: KeyValueStorage;
  /** Receives each part that was read, with its keys. */
  onPart: (value: unknown, keys: string[]) => void;
  onDamagedPreset: (name: string) => void;
}

/** Stores `value` unless it is stored already, and resolves to its keys. */
export type StorePart = (value: unknown, schema: z.ZodType) => Promise<string[]>;

/** Does not read `preset.values`, which would parse them. */
function summarizePreset(preset: Preset): unknown {
  const fields = Object.keys(preset).filter((field) => field !== 'values');
  return Object.fromEntries(fields.map((field) => [field, Reflect.get(preset, field)]));
}

export async function writeDocumentParts(
  { controller: _storedInHeader, pages, presets, ...otherFields }: ControllerDocument,
  storePart: StorePart
): Promise<PartIndex> {
  const presetSummaries = presets.map(summarizePreset);
  const parts: PartIndex = { pageKeys: [], presetKeys: [], presetSummaries, fieldKeys: {} };
  for (const page of pages) parts.pageKeys.push(await storePart(page, memoizedPageSchema));
  for (const preset of presets) parts.presetKeys.push(await storePart(preset, presetSchema));
  for (const [field, value] of Object.entries(otherFields)) {
    const schema = findFieldSchema(field);
    if (schema && value !== undefined) parts.fieldKeys[field] = await storePart(value, schema);
  }
  return parts;
}

async function readValue<TValue>(
  { storage, onPart }: ReadContext,
  keys: string[],
  schema: z.ZodType<TValue>
): Promise<TValue> {
  const value = parsePart(await readPart(storage, keys), schema);
  onPart(value, keys);
  return value;
}

async function readPage(context: ReadContext, keys: string[]): Promise<ControllerPage> {
  const page = await readValue(context, keys, pageSchema);
  markModulesValid(page);
  return page;
}

/**
 * A preset that parses `part` when `values` is first read. The text is in memory, so a recall never
 * waits for storage. A damaged part gives no values, because a recall must not throw.
 */
function createLazyPreset(
  summary: Omit<Preset, 'values'>,
  part: StoredPart,
  { onDamagedPreset }: ReadContext
): Preset {
  let values: Preset['values'] | undefined;
  function parseValues(): Preset['values'] {
    try {
      return parsePart(part, presetSchema).values;
    } catch {
      onDamagedPreset(summary.name);
      return {};
    }
  }
  // Babel compiles a spread to Object.assign, which would call a getter in the same literal.
  return Object.defineProperty({ ...summary, values: {} }, 'values', {
    get: () => (values ??= parseValues()),
  });
}

async function readPreset(context: ReadContext, keys: string[], summary: unknown): Promise<Preset> {
  const preset = createLazyPreset(
    checkStoredData(keys.join(), summary, presetSummarySchema),
    await readPart(context.storage, keys),
    context
  );
  context.onPart(preset, keys);
  return preset;
}

async function readOtherFields(context: ReadContext, parts: PartIndex): Promise<OtherFields> {
  const fields: Record<string, unknown> = {};
  for (const [field, keys] of Object.entries(parts.fieldKeys)) {
    fields[field] = await readValue(context, keys, findFieldSchema(field) ?? z.never());
  }
  return fields;
}

export async function readCurrentDocument(
  context: ReadContext,
  controller: Controller,
  parts: PartIndex
): Promise<ControllerDocument> {
  const { pageKeys, presetKeys, presetSummaries } = parts;
  const [pages, presets, otherFields] = await Promise.all([
    Promise.all(pageKeys.map((keys) => readPage(context, keys))),
    Promise.all(presetKeys.map((keys, index) => readPreset(context, keys, presetSummaries[index]))),
    readOtherFields(context, parts),
  ]);
  return { controller, pages, presets, ...otherFields };
}

/** Reads no preset, and no page after the first that has modules. */
export async function readPreviewDocument(
  context: ReadContext,
  controller: Controller,
  parts: PartIndex
): Promise<ControllerDocument> {
  const pages: ControllerPage[] = [];
  for (const keys of parts.pageKeys) {
    const page = await readPage(context, keys);
    pages.push(page);
    if (page.modules.length > 0) break;
  }
  return { controller, pages, presets: [], ...(await readOtherFields(context, parts)) };
}

/** Reads a document of an earlier version whole, migrates it, and validates the result. */
export async function readOutdatedDocument(
  storage: KeyValueStorage,
  { version, header, parts }: Manifest
): Promise<ControllerDocument> {
  const readData = async (keys: string[]): Promise<unknown> =>
    parseEnvelope(keys.join(), (await readPart(storage, keys)).text).data;
  const stored: Record<string, unknown> = {
    controller: header.controller,
    pages: await Promise.all(parts.pageKeys.map(readData)),
    presets: await Promise.all(parts.presetKeys.map(readData)),
  };
  for (const [field, keys] of Object.entries(parts.fieldKeys)) stored[field] = await readData(keys);
  const document = readOrThrowDamage(header.controller.id, () =>
    controllerDocumentSchema.parse(
      isRawDocument(stored) ? migrateDocument(stored, version) : stored
    )
  );
  document.pages.forEach(markModulesValid);
  return document;
}
