import { z } from 'zod';

import type { CreateId } from '@/core/document/createDocument';
import { dawStateSchema } from '@/core/document/dawStateSchema';
import {
  type Controller,
  type ControllerDocument,
  markModulesValid,
  memoizedPageSchema,
  pageSchema,
  presetSchema,
} from '@/core/document/documentSchema';
import { gridStateSchema } from '@/core/document/gridStateSchema';
import type { KeyValueStorage } from './KeyValueStorage';
import { parseRecord, readPart, serializeRecord, writePart } from './storedJson';

const partKeysSchema = z.array(z.string());

/** The record that commits a save: it names the keys of the parts that belong to it. */
function createManifestSchema<THeader>(
  headerSchema: z.ZodType<THeader>
): z.ZodType<Manifest<THeader>> {
  return z.object({
    header: headerSchema,
    pageKeys: z.array(partKeysSchema),
    presetKeys: z.array(partKeysSchema),
    dawKeys: partKeysSchema.optional(),
    gridKeys: partKeysSchema.optional(),
  });
}

interface PartKeys {
  pageKeys: string[][];
  presetKeys: string[][];
  dawKeys?: string[];
  gridKeys?: string[];
}

interface Manifest<THeader> extends PartKeys {
  header: THeader;
}

export interface RepositoryIndex<THeader> {
  headers: THeader[];
  /** The ids of the records that failed to parse. They are left untouched. */
  damagedIds: string[];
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
  const { pageKeys, presetKeys, dawKeys = [], gridKeys = [] } = manifest;
  return [...pageKeys, ...presetKeys, dawKeys, gridKeys].flat();
}

/** Manifests are stored under `<namespace>/<id>`, and parts under `<namespace>-part/<id>/…`. */
export function createDocumentRepository<THeader extends { controller: Controller }>(
  storage: KeyValueStorage,
  namespace: string,
  headerSchema: z.ZodType<THeader>,
  createId: CreateId
): DocumentRepository<THeader> {
  const manifestSchema = createManifestSchema(headerSchema);
  const manifestPrefix = `${namespace}/`;
  const partPrefix = `${namespace}-part/`;
  const manifests = new Map<string, Manifest<THeader>>();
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
    const { controller, pages, presets, daw, grid } = document;
    const previousParts = storedParts.get(controller.id);
    const parts = new WeakMap<object, string[]>();
    const newKeys: string[] = [];
    function createKey(): string {
      const key = `${partPrefix}${controller.id}/${createId()}`;
      newKeys.push(key);
      return key;
    }
    async function writeAll<TPart extends object>(
      values: readonly TPart[],
      schema: z.ZodType<TPart>
    ): Promise<string[][]> {
      const keyLists: string[][] = [];
      for (const value of values) {
        const keys =
          previousParts?.get(value) ?? (await writePart(storage, createKey, value, schema));
        parts.set(value, keys);
        keyLists.push(keys);
      }
      return keyLists;
    }
    try {
      const pageKeys = await writeAll(pages, memoizedPageSchema);
      const presetKeys = await writeAll(presets, presetSchema);
      const [dawKeys] = await writeAll(daw ? [daw] : [], dawStateSchema);
      const [gridKeys] = await writeAll(grid ? [grid] : [], gridStateSchema);
      storedParts.set(controller.id, parts);
      uncommittedKeys.set(controller.id, newKeys.concat(uncommittedKeys.get(controller.id) ?? []));
      return { pageKeys, presetKeys, dawKeys, gridKeys };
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
      manifestKeys.forEach((key, index) => {
        const id = key.slice(manifestPrefix.length);
        try {
          const manifest = parseRecord(key, texts[index] ?? '', manifestSchema);
          if (manifest.header.controller.id === id) manifests.set(id, manifest);
          else damagedIds.add(id);
        } catch {
          damagedIds.add(id);
        }
      });
      await removeOrphanParts(allKeys);
      const headers = [...manifests.values()].map((manifest) => manifest.header);
      return { headers, damagedIds: [...damagedIds] };
    },

    async loadDocument(id) {
      const manifest = manifests.get(id);
      if (!manifest) throw new Error(`no ${namespace} record has id "${id}"`);
      const parts = new WeakMap<object, string[]>();
      async function readTrackedPart<TPart extends object>(
        keys: string[],
        schema: z.ZodType<TPart>
      ) {
        const part = await readPart(storage, keys, schema);
        parts.set(part, keys);
        return part;
      }
      const { pageKeys, presetKeys, dawKeys, gridKeys } = manifest;
      const [pages, presets, daw, grid] = await Promise.all([
        Promise.all(pageKeys.map((keys) => readTrackedPart(keys, pageSchema))),
        Promise.all(presetKeys.map((keys) => readTrackedPart(keys, presetSchema))),
        dawKeys && readTrackedPart(dawKeys, dawStateSchema),
        gridKeys && readTrackedPart(gridKeys, gridStateSchema),
      ]);
      pages.forEach(markModulesValid);
      if (manifests.get(id) === manifest) storedParts.set(id, parts);
      return {
        controller: manifest.header.controller,
        pages,
        presets,
        ...(daw && { daw }),
        ...(grid && { grid }),
      };
    },

    async save(header, document) {
      const { id } = header.controller;
      if (damagedIds.has(id)) throw new Error(`${namespace} record "${id}" is damaged and is kept`);
      const previous = manifests.get(id);
      const keys = document ? await writeParts(document) : previous;
      if (!keys) throw new Error(`document is required for the new ${namespace} record "${id}"`);
      const manifest = { ...keys, header };
      await storage.writeValue(manifestPrefix + id, serializeRecord(manifest, manifestSchema));
      manifests.set(id, manifest);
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
