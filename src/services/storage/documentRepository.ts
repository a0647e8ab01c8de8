import { z } from 'zod';

import type { CreateId } from '@/core/document/createDocument';
import {
  type Controller,
  type ControllerDocument,
  controllerDocumentSchema,
  markModulesValid,
  memoizedPageSchema,
  presetSchema,
} from '@/core/document/documentSchema';
import { FORMAT_VERSION, migrateDocument } from '@/core/document/migrations/migrate';
import { isRawDocument } from '@/core/document/migrations/rawDocument';
import type { KeyValueStorage } from './KeyValueStorage';
import {
  parseEnvelope,
  readChunks,
  readOrThrowDamage,
  serializeRecord,
  writeChunks,
} from './storedJson';

const partKeysSchema = z.array(z.string());
const FIELD_SCHEMAS: Record<string, z.ZodType> = controllerDocumentSchema.shape;

const manifestSchema = z.object({
  header: z.looseObject({ controller: z.looseObject({ id: z.string() }) }),
  pageKeys: z.array(partKeysSchema),
  presetKeys: z.array(partKeysSchema),
  fieldKeys: z.record(z.string(), partKeysSchema).default({}),
  dawKeys: partKeysSchema.optional(),
  gridKeys: partKeysSchema.optional(),
});

interface PartKeys {
  pageKeys: string[][];
  presetKeys: string[][];
  fieldKeys: Record<string, string[]>;
}

/** The record that commits a save: it names the keys of the parts that belong to it. */
interface Manifest extends PartKeys {
  version: number;
  header: { controller: { id: string } };
}

function parseManifest(key: string, text: string): Manifest {
  const { schemaVersion, data } = parseEnvelope(key, text);
  const { dawKeys, gridKeys, ...manifest } = manifestSchema.parse(data);
  const fieldKeys = {
    ...manifest.fieldKeys,
    ...(dawKeys && { daw: dawKeys }),
    ...(gridKeys && { grid: gridKeys }),
  };
  return { ...manifest, fieldKeys, version: schemaVersion };
}

export interface RepositoryIndex<THeader> {
  headers: THeader[];
  /** The ids of the records that failed to parse. They are left untouched. */
  damagedIds: string[];
  /** The ids of the records of an earlier version. `loadDocument` migrates them. */
  outdatedIds: string[];
}

/**
 * Stores documents as one manifest plus one part per page and preset. A save writes the changed
 * parts under new keys, then the manifest, then removes the old parts. An interruption therefore
 * leaves the old document or the new one, whole.
 */
export interface DocumentRepository<THeader> {
  /** Reads every manifest and no part. Call it once, before anything else. */
  loadIndex: () => Promise<RepositoryIndex<THeader>>;
  /** Rejects with DamagedRecordError when a part cannot be parsed. */
  loadDocument: (id: string) => Promise<ControllerDocument>;
  /** Without `document`, rewrites the manifest alone. */
  save: (header: THeader, document?: ControllerDocument) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

function listPartKeys(manifest: PartKeys | undefined): string[] {
  if (!manifest) return [];
  const { pageKeys, presetKeys, fieldKeys } = manifest;
  return [...pageKeys, ...presetKeys, ...Object.values(fieldKeys)].flat();
}

/** Manifests are stored under `<namespace>/<id>`, and parts under `<namespace>-part/<id>/…`. */
export function createDocumentRepository<THeader extends { controller: Controller }>(
  storage: KeyValueStorage,
  namespace: string,
  headerSchema: z.ZodType<THeader>,
  createId: CreateId
): DocumentRepository<THeader> {
  const manifestPrefix = `${namespace}/`;
  const partPrefix = `${namespace}-part/`;
  const manifests = new Map<string, Manifest>();
  const damagedIds = new Set<string>();
  // Parts are immutable, so an object that is already stored needs no new write.
  const storedParts = new Map<string, WeakMap<object, string[]>>();
  // The keys of parts whose manifest could not be written. A retry uses them again.
  const uncommittedKeys = new Map<string, string[]>();

  async function removeUnreferencedKeys(keys: readonly string[]): Promise<void> {
    // After a failure here, the next loadIndex removes the keys.
    await storage.removeKeys(keys).catch(() => undefined);
  }

  async function removeReplacedParts(id: string, previous: PartKeys | undefined): Promise<void> {
    const currentKeys = new Set(listPartKeys(manifests.get(id)));
    const ownedKeys = [...listPartKeys(previous), ...(uncommittedKeys.get(id) ?? [])];
    uncommittedKeys.delete(id);
    await removeUnreferencedKeys(ownedKeys.filter((key) => !currentKeys.has(key)));
  }

  /** Removes the parts of interrupted saves, but none of a document that is damaged. */
  async function removeOrphanParts(allKeys: readonly string[]): Promise<void> {
    const orphanKeys = new Set(allKeys.filter((key) => key.startsWith(partPrefix)));
    const keptIds = new Set(damagedIds);
    for (const [id, manifest] of manifests) {
      for (const key of listPartKeys(manifest)) if (!orphanKeys.delete(key)) keptIds.add(id);
    }
    await removeUnreferencedKeys(
      [...orphanKeys].filter((key) => !keptIds.has(key.split('/')[1] ?? ''))
    );
  }

  async function writeParts(document: ControllerDocument): Promise<PartKeys> {
    const { controller, pages, presets, ...otherFields } = document;
    const previousParts = storedParts.get(controller.id);
    const parts = new WeakMap<object, string[]>();
    const newKeys: string[] = [];
    function createKey(): string {
      const key = `${partPrefix}${controller.id}/${createId()}`;
      newKeys.push(key);
      return key;
    }
    async function writeAll(values: readonly unknown[], schema: z.ZodType): Promise<string[][]> {
      const keyLists: string[][] = [];
      for (const value of values) {
        const keys =
          previousParts?.get(Object(value)) ??
          (await writeChunks(storage, createKey, serializeRecord(value, schema)));
        parts.set(Object(value), keys);
        keyLists.push(keys);
      }
      return keyLists;
    }
    try {
      const pageKeys = await writeAll(pages, memoizedPageSchema);
      const presetKeys = await writeAll(presets, presetSchema);
      const fieldKeys: PartKeys['fieldKeys'] = {};
      for (const [field, value] of Object.entries(otherFields)) {
        if (value === undefined) continue;
        fieldKeys[field] = (await writeAll([value], FIELD_SCHEMAS[field] ?? z.unknown())).flat();
      }
      storedParts.set(controller.id, parts);
      uncommittedKeys.set(controller.id, newKeys.concat(uncommittedKeys.get(controller.id) ?? []));
      return { pageKeys, presetKeys, fieldKeys };
    } catch (error) {
      // On a full disk, each retry would otherwise take the space that the user has freed.
      await removeUnreferencedKeys(newKeys);
      throw error;
    }
  }

  return {
    async loadIndex() {
      const allKeys = await storage.listKeys();
      const manifestKeys = allKeys.filter((key) => key.startsWith(manifestPrefix));
      const texts = await storage.readValues(manifestKeys);
      const headers: THeader[] = [];
      const outdatedIds: string[] = [];
      manifestKeys.forEach((key, index) => {
        const id = key.slice(manifestPrefix.length);
        try {
          const manifest = parseManifest(key, texts[index] ?? '');
          if (manifest.header.controller.id !== id)
            throw new Error(`record "${key}" has another id`);
          if (manifest.version < FORMAT_VERSION) outdatedIds.push(id);
          else headers.push(headerSchema.parse(manifest.header));
          manifests.set(id, manifest);
        } catch {
          damagedIds.add(id);
        }
      });
      await removeOrphanParts(allKeys);
      return { headers, outdatedIds, damagedIds: [...damagedIds] };
    },

    async loadDocument(id) {
      const manifest = manifests.get(id);
      if (!manifest) throw new Error(`no ${namespace} record has id "${id}"`);
      const { version, header, pageKeys, presetKeys, fieldKeys } = manifest;
      const readPart = async (keys: string[]): Promise<unknown> =>
        parseEnvelope(keys.join(), await readChunks(storage, keys)).data;
      const stored: Record<string, unknown> = {
        controller: header.controller,
        pages: await Promise.all(pageKeys.map(readPart)),
        presets: await Promise.all(presetKeys.map(readPart)),
      };
      for (const [field, keys] of Object.entries(fieldKeys)) stored[field] = await readPart(keys);
      const document = readOrThrowDamage(manifestPrefix + id, () =>
        controllerDocumentSchema.parse(isRawDocument(stored) && migrateDocument(stored, version))
      );
      document.pages.forEach(markModulesValid);
      if (version === FORMAT_VERSION && manifests.get(id) === manifest) {
        const parts = new WeakMap<object, string[]>();
        document.pages.forEach((page, index) => parts.set(page, pageKeys[index] ?? []));
        document.presets.forEach((preset, index) => parts.set(preset, presetKeys[index] ?? []));
        for (const [field, value] of Object.entries(document)) {
          if (fieldKeys[field]) parts.set(Object(value), fieldKeys[field]);
        }
        storedParts.set(id, parts);
      }
      return document;
    },

    async save(header, document) {
      const { id } = header.controller;
      if (damagedIds.has(id)) throw new Error(`${namespace} record "${id}" is damaged and is kept`);
      const previous = manifests.get(id);
      const keys = document ? await writeParts(document) : previous;
      if (!keys) throw new Error(`document is required for the new ${namespace} record "${id}"`);
      const { pageKeys, presetKeys, fieldKeys } = keys;
      const manifest = { pageKeys, presetKeys, fieldKeys, header };
      const text = serializeRecord(manifest, z.object({ header: headerSchema }));
      await storage.writeValue(manifestPrefix + id, text);
      manifests.set(id, { ...manifest, version: FORMAT_VERSION });
      if (document) await removeReplacedParts(id, previous);
    },

    async remove(id) {
      const previous = manifests.get(id);
      // Even if the removal fails, the record need not be kept from being overwritten any more.
      damagedIds.delete(id);
      await storage.removeKeys([manifestPrefix + id]);
      manifests.delete(id);
      storedParts.delete(id);
      await removeReplacedParts(id, previous);
    },
  };
}
