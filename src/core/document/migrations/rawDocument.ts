// A document as an earlier version stored it. The current schemas cannot describe it, so only its
// outline is known. Any other value may be invalid: the schemas check the result of the migration.

export type JsonObject = Record<string, unknown>;

export interface RawPage extends JsonObject {
  modules: JsonObject[];
}

export interface RawDocument extends JsonObject {
  controller: JsonObject;
  pages: RawPage[];
  presets: JsonObject[];
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isObjectList(value: unknown): value is JsonObject[] {
  return Array.isArray(value) && value.every(isJsonObject);
}

/** The path of the first value that does not fit the outline of RawDocument. */
export function findOutlineProblem(document: unknown): (string | number)[] | undefined {
  if (!isJsonObject(document)) return [];
  if (!isJsonObject(document.controller)) return ['controller'];
  if (!isObjectList(document.presets)) return ['presets'];
  if (!isObjectList(document.pages)) return ['pages'];
  const pageIndex = document.pages.findIndex((page) => !isObjectList(page.modules));
  return pageIndex < 0 ? undefined : ['pages', pageIndex, 'modules'];
}

export function isRawDocument(document: unknown): document is RawDocument {
  return findOutlineProblem(document) === undefined;
}

/** Maps the objects of `list`. A `list` that is not a list of objects is returned unchanged. */
export function mapObjects(list: unknown, map: (item: JsonObject) => JsonObject): unknown {
  return isObjectList(list) ? list.map((item) => map(item)) : list;
}

/** Maps the values of `record`. A `record` that is not an object is returned unchanged. */
export function mapValues(record: unknown, map: (value: unknown, key: string) => unknown): unknown {
  if (!isJsonObject(record)) return record;
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, map(value, key)]));
}

export function mapModules(
  document: RawDocument,
  map: (module: JsonObject) => JsonObject
): RawDocument {
  const pages = document.pages.map((page) => ({
    ...page,
    modules: page.modules.map((module) => map(module)),
  }));
  return { ...document, pages };
}

/** Maps the events of modules, keyswitch entries and custom DAW buttons. */
export function mapEvents(
  document: RawDocument,
  map: (event: JsonObject) => JsonObject
): RawDocument {
  const mapOwner = (owner: JsonObject): JsonObject =>
    'events' in owner ? { ...owner, events: mapObjects(owner.events, map) } : owner;
  const mapped = mapModules(document, (module) => {
    const { keyswitch } = module;
    if (!isJsonObject(keyswitch)) return mapOwner(module);
    const entries = mapObjects(keyswitch.entries, mapOwner);
    return { ...mapOwner(module), keyswitch: { ...keyswitch, entries } };
  });
  const { daw } = document;
  if (!isJsonObject(daw)) return mapped;
  const customButtons = mapValues(daw.customButtons, (button) =>
    isJsonObject(button) ? mapOwner(button) : button
  );
  return { ...mapped, daw: { ...daw, customButtons } };
}
