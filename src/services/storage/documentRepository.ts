import type { z } from 'zod';

import type { CreateId } from '@/core/document/createDocument';
import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { FORMAT_VERSION } from '@/core/document/migrations/migrate';
import {
  type ReadContext,
  readCurrentDocument,
  readOutdatedDocument,
  readPreviewDocument,
  writeDocumentParts,
} from './documentParts';
import { serializeWithChecksum } from './checksum';
import type { KeyValueStorage } from './KeyValueStorage';
import { listPartKeys, type Manifest, parseManifest, type PartIndex } from './manifest';
import {
  assertStorable,
  checkStoredData,
  DamagedRecordError,
  NewerRecordError,
} from './storedJson';
import { writePart } from './storedParts';

export interface RepositoryIndex<THeader> {
  headers: THeader[];
  /** The records of an earlier version. `loadDocument` migrates them. */
  outdatedIds: string[];
  /** The records that are damaged or newer. They are left untouched. */
  unreadableIds: string[];
  /** Those of `unreadableIds` that a newer version of the app wrote. */
  newerIds: string[];
}

/**
 * Stores documents as one manifest plus one part per page, preset and other field. A save writes
 * the changed parts under new keys, then the manifest, then removes the old parts. An interruption
 * therefore leaves the old document or the new one, whole.
 */
export interface DocumentRepository<THeader> {
  /** Reads every manifest and no part. Call it once, before anything else. */
  loadIndex: () => Promise<RepositoryIndex<THeader>>;
  /** Rejects with UnreadableRecordError. A `preview` has only what a thumbnail shows. */
  loadDocument: (id: string, extent?: 'whole' | 'preview') => Promise<ControllerDocument>;
  /** Without `document`, rewrites the manifest alone. `isValidated` skips the schemas of its parts. */
  save: (header: THeader, document?: ControllerDocument, isValidated?: boolean) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

interface RepositoryOptions<THeader> {
  storage: KeyValueStorage;
  /** Manifests are stored under `<namespace>/<id>`, and parts under `<namespace>-part/<id>/…`. */
  namespace: string;
  headerSchema: z.ZodType<THeader>;
  createId: CreateId;
  onDamagedPreset?: (name: string) => void;
}

function isObject(value: unknown): value is object {
  return typeof value === 'object' && value !== null;
}

export function createDocumentRepository<THeader extends { controller: Controller }>({
  storage,
  namespace,
  headerSchema,
  createId,
  onDamagedPreset = () => undefined,
}: RepositoryOptions<THeader>): DocumentRepository<THeader> {
  const manifestPrefix = `${namespace}/`;
  const partPrefix = `${namespace}-part/`;
  const manifests = new Map<string, Manifest>();
  // Only the records of the current version have a valid header.
  const headers = new Map<string, THeader>();
  const unreadableIds = new Set<string>();
  // Parts are immutable, so an object that is already stored needs no new write.
  const keysByPart = new WeakMap<object, string[]>();
  // The keys of parts whose manifest could not be written. A retry uses them again.
  const uncommittedKeys = new Map<string, string[]>();
  const readContext: ReadContext = {
    storage,
    onDamagedPreset,
    onPart: rememberKeys,
  };

  function rememberKeys(part: unknown, keys: string[]): void {
    if (isObject(part)) keysByPart.set(part, keys);
  }

  function listOwnedKeys(id: string): string[] {
    return [...listPartKeys(manifests.get(id)?.parts), ...(uncommittedKeys.get(id) ?? [])];
  }

  async function removeUnreferencedKeys(keys: readonly string[]): Promise<void> {
    // After a failure here, the next loadIndex removes the keys.
    await storage.removeKeys(keys).catch(() => undefined);
  }

  async function removeReplacedParts(id: string, previousKeys: readonly string[]): Promise<void> {
    uncommittedKeys.delete(id);
    const currentKeys = new Set(listOwnedKeys(id));
    await removeUnreferencedKeys(previousKeys.filter((key) => !currentKeys.has(key)));
  }

  /** Removes the parts of interrupted saves, but none of a document that is unreadable. */
  async function removeOrphanParts(allKeys: readonly string[]): Promise<void> {
    const orphanKeys = new Set(allKeys.filter((key) => key.startsWith(partPrefix)));
    const keptIds = new Set(unreadableIds);
    for (const [id, { parts }] of manifests) {
      for (const key of listPartKeys(parts)) if (!orphanKeys.delete(key)) keptIds.add(id);
    }
    await removeUnreferencedKeys(
      [...orphanKeys].filter((key) => !keptIds.has(key.split('/')[1] ?? ''))
    );
  }

  async function writeParts(
    document: ControllerDocument,
    isValidated: boolean
  ): Promise<PartIndex> {
    const { id } = document.controller;
    const ownedKeys = new Set(listOwnedKeys(id));
    const newKeys: string[] = [];
    function createKey(): string {
      const key = `${partPrefix}${id}/${createId()}`;
      newKeys.push(key);
      return key;
    }
    try {
      const parts = await writeDocumentParts(document, async (value, schema) => {
        const storedKeys = isObject(value) ? keysByPart.get(value) : undefined;
        if (storedKeys?.every((key) => ownedKeys.has(key))) return storedKeys;
        if (!isValidated) assertStorable(value, schema);
        const keys = await writePart(storage, createKey, value);
        rememberKeys(value, keys);
        return keys;
      });
      uncommittedKeys.set(id, newKeys.concat(uncommittedKeys.get(id) ?? []));
      return parts;
    } catch (error) {
      // On a full disk, each retry would otherwise take the space that the user has freed.
      await removeUnreferencedKeys(newKeys);
      throw error;
    }
  }

  function indexManifest(id: string, text: string): void {
    const key = manifestPrefix + id;
    const manifest = parseManifest(key, text);
    if (manifest.header.controller.id !== id) {
      throw new DamagedRecordError(`record "${key}" has id "${manifest.header.controller.id}"`);
    }
    if (manifest.version === FORMAT_VERSION) {
      const { header, isValidated } = manifest;
      headers.set(
        id,
        isValidated ? (header as THeader) : checkStoredData(key, header, headerSchema)
      );
    }
    manifests.set(id, manifest);
  }

  return {
    async loadIndex() {
      const allKeys = await storage.listKeys();
      const manifestKeys = allKeys.filter((key) => key.startsWith(manifestPrefix));
      const texts = await storage.readValues(manifestKeys);
      const newerIds: string[] = [];
      manifestKeys.forEach((key, index) => {
        const id = key.slice(manifestPrefix.length);
        try {
          indexManifest(id, texts[index] ?? '');
        } catch (error) {
          unreadableIds.add(id);
          if (error instanceof NewerRecordError) newerIds.push(id);
        }
      });
      await removeOrphanParts(allKeys);
      return {
        headers: [...headers.values()],
        outdatedIds: [...manifests.keys()].filter((id) => !headers.has(id)),
        unreadableIds: [...unreadableIds],
        newerIds,
      };
    },

    async loadDocument(id, extent = 'whole') {
      const manifest = manifests.get(id);
      if (!manifest) throw new Error(`no ${namespace} record has id "${id}"`);
      const header = headers.get(id);
      if (!header) return readOutdatedDocument(storage, manifest);
      const readDocument = extent === 'whole' ? readCurrentDocument : readPreviewDocument;
      return readDocument(readContext, header.controller, manifest.parts);
    },

    async save(header, document, isValidated = false) {
      const { id } = header.controller;
      if (unreadableIds.has(id)) throw new Error(`${namespace} record "${id}" is unreadable`);
      assertStorable(header, headerSchema);
      const storedParts = headers.has(id) ? manifests.get(id)?.parts : undefined;
      const parts = document ? await writeParts(document, isValidated) : storedParts;
      if (!parts) throw new Error(`document is required to save ${namespace} record "${id}"`);
      await storage.writeValue(manifestPrefix + id, serializeWithChecksum({ ...parts, header }));
      const previousKeys = listOwnedKeys(id);
      manifests.set(id, { version: FORMAT_VERSION, header, parts, isValidated: true });
      headers.set(id, header);
      await removeReplacedParts(id, previousKeys);
    },

    async remove(id) {
      // Even if the removal fails, the record may be overwritten from now on.
      unreadableIds.delete(id);
      await storage.removeKeys([manifestPrefix + id]);
      const previousKeys = listOwnedKeys(id);
      manifests.delete(id);
      headers.delete(id);
      await removeReplacedParts(id, previousKeys);
    },
  };
}
