// A record of any size whose writes cost only what changed. The entries of its object-valued
// fields are distributed over segments. The first segment is stored in the record itself, and
// each other one under one of two keys: a write fills the key that the record does not name, and
// then commits the record. An interruption therefore leaves the old data or the new.

import { z } from 'zod';

import { FORMAT_VERSION } from '@/core/document/migrations/migrate';
import { isJsonObject, type JsonObject } from '@/core/document/migrations/rawDocument';
import type { KeyValueStorage } from './KeyValueStorage';
import type { RecordFormat } from './recordFormat';
import { parseEnvelope, readOrThrowDamage, serializeEnvelope } from './storedJson';

/** With ids of 64 characters, a segment stays below 100 kB. */
const MAX_SEGMENT_ENTRIES = 500;

const slotSchema = z.enum(['a', 'b']);
const slotListSchema = z.array(slotSchema).default([]);
type Slot = z.infer<typeof slotSchema>;

interface Segment {
  /** By field, then by entry key. */
  entries: Map<string, Map<string, unknown>>;
  /** The slot that the stored record names. */
  slot: Slot;
  isChanged: boolean;
}

function createSegment(data: unknown = {}, slot: Slot = 'b'): Segment {
  const entries: Segment['entries'] = new Map();
  for (const [field, record] of Object.entries(isJsonObject(data) ? data : {})) {
    if (isJsonObject(record)) entries.set(field, new Map(Object.entries(record)));
  }
  return { entries, slot, isChanged: false };
}

function countEntries({ entries }: Segment): number {
  return [...entries.values()].reduce((count, fieldEntries) => count + fieldEntries.size, 0);
}

/** `data` with its object-valued fields replaced by the entries of `segments`. */
function joinSegments(data: JsonObject, segments: readonly Segment[]): JsonObject {
  const joinField = (field: string): JsonObject =>
    Object.fromEntries(segments.flatMap(({ entries }) => [...(entries.get(field) ?? [])]));
  return Object.fromEntries(
    Object.entries(data).map(([field, value]) => [
      field,
      isJsonObject(value) ? joinField(field) : value,
    ])
  );
}

function serializeSegment({ entries }: Segment): string {
  const fields = [...entries].map(([field, values]) => [field, Object.fromEntries(values)]);
  return serializeEnvelope(Object.fromEntries(fields));
}

/** Applies the changed and removed entries of `data`. Entries must be replaced, never mutated. */
function updateSegment(segment: Segment, data: JsonObject): void {
  segment.entries.forEach((fieldEntries, field) => {
    const record = isJsonObject(data[field]) ? data[field] : {};
    fieldEntries.forEach((storedValue, key) => {
      const value = record[key];
      if (value === storedValue) return;
      if (value === undefined) fieldEntries.delete(key);
      else fieldEntries.set(key, value);
      segment.isChanged ||= JSON.stringify(value) !== JSON.stringify(storedValue);
    });
  });
}

function findNewKeys(segments: readonly Segment[], field: string, record: JsonObject): string[] {
  const keys = Object.keys(record);
  const storedEntries = segments.flatMap(({ entries }) => entries.get(field) ?? []);
  if (keys.length === storedEntries.reduce((count, { size }) => count + size, 0)) return [];
  const newKeys = new Set(keys);
  for (const fieldEntries of storedEntries) fieldEntries.forEach((_, key) => newKeys.delete(key));
  return [...newKeys];
}

/** Puts the entries of `record` that no segment has into the first segments with capacity. */
function addNewEntries(segments: Segment[], field: string, record: JsonObject): void {
  const newKeys = findNewKeys(segments, field, record);
  for (let index = 0; newKeys.length > 0; index++) {
    const segment = (segments[index] ??= createSegment());
    const fieldEntries = segment.entries.get(field) ?? new Map<string, unknown>();
    segment.entries.set(field, fieldEntries);
    for (const key of newKeys.splice(0, MAX_SEGMENT_ENTRIES - countEntries(segment))) {
      fieldEntries.set(key, record[key]);
      segment.isChanged = true;
    }
  }
}

/** Segments are stored under `<segmentPrefix><index><slot>`. */
export function createSplitFormat(
  storage: KeyValueStorage,
  key: string,
  segmentPrefix: string,
  migrate: (data: unknown, version: number) => unknown
): RecordFormat<unknown> {
  let segments = [createSegment()];
  let storedText: string | undefined;
  const getSegmentKey = (index: number, slot: Slot): string => `${segmentPrefix}${index}${slot}`;

  function serializeRecord(data: unknown, slots: readonly Slot[]): string {
    if (!isJsonObject(data)) return serializeEnvelope(data);
    return serializeEnvelope(joinSegments(data, segments.slice(0, 1)), { slots: slots.slice(1) });
  }

  return {
    async read({ schemaVersion, data, slots: storedSlots }) {
      const slots = readOrThrowDamage(key, () => slotListSchema.parse(storedSlots));
      const texts = await storage.readValues(
        slots.map((slot, index) => getSegmentKey(index + 1, slot))
      );
      const stored = [
        createSegment(data),
        ...texts.map((text, index) =>
          createSegment(parseEnvelope(key, text ?? '').data, slots[index])
        ),
      ];
      const joined = isJsonObject(data) ? joinSegments(data, stored) : data;
      const migrated = readOrThrowDamage(key, () => migrate(joined, schemaVersion));
      if (schemaVersion === FORMAT_VERSION) {
        segments = stored;
        storedText = serializeRecord(data, ['b', ...slots]);
      } else {
        // The next write distributes the entries anew, and must not use the committed slots.
        segments = stored.map(({ slot }) => createSegment({}, slot));
        for (const segment of segments) segment.isChanged = true;
      }
      return migrated;
    },

    async write(data) {
      const fields = isJsonObject(data) ? data : {};
      for (const segment of segments) updateSegment(segment, fields);
      for (const [field, record] of Object.entries(fields)) {
        if (isJsonObject(record)) addNewEntries(segments, field, record);
      }
      const slots: Slot[] = [];
      for (const [index, segment] of segments.entries()) {
        const needsWrite = index > 0 && segment.isChanged;
        const otherSlot = segment.slot === 'a' ? 'b' : 'a';
        if (needsWrite) {
          await storage.writeValue(getSegmentKey(index, otherSlot), serializeSegment(segment));
        }
        slots.push(needsWrite ? otherSlot : segment.slot);
      }
      const text = serializeRecord(data, slots);
      if (text !== storedText) await storage.writeValue(key, text);
      storedText = text;
      segments.forEach((segment, index) => {
        segment.slot = slots[index] ?? segment.slot;
        segment.isChanged = false;
      });
    },
  };
}
