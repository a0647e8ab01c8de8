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

function hasCapacity({ entries }: Segment): boolean {
  let entryCount = 0;
  for (const { size } of entries.values()) entryCount += size;
  return entryCount < MAX_SEGMENT_ENTRIES;
}

/** By field, then by entry key: the segment that has the entry. */
type SegmentIndex = Map<string, Map<string, Segment>>;

function indexSegments(segments: readonly Segment[]): SegmentIndex {
  const index: SegmentIndex = new Map();
  for (const segment of segments) {
    segment.entries.forEach((fieldEntries, field) => {
      const segmentsByKey = getOrCreateMap(index, field);
      for (const key of fieldEntries.keys()) segmentsByKey.set(key, segment);
    });
  }
  return index;
}

function getOrCreateMap<TValue>(
  maps: Map<string, Map<string, TValue>>,
  field: string
): Map<string, TValue> {
  const map = maps.get(field) ?? new Map<string, TValue>();
  maps.set(field, map);
  return map;
}

/** An undefined `value` removes the entry. Values must be replaced, never mutated. */
function setEntry(segment: Segment, field: string, key: string, value: unknown): void {
  const fieldEntries = getOrCreateMap(segment.entries, field);
  const storedValue = fieldEntries.get(key);
  if (value === storedValue) return;
  if (value === undefined) fieldEntries.delete(key);
  else fieldEntries.set(key, value);
  segment.isChanged ||= JSON.stringify(value) !== JSON.stringify(storedValue);
}

/**
 * Segments are stored under `<segmentPrefix><index><slot>`. A field that is the same object as in
 * the last write is compared only at `changedKeys`, which each write empties.
 */
export function createSplitFormat(
  storage: KeyValueStorage,
  key: string,
  segmentPrefix: string,
  changedKeys: Set<string>,
  migrate: (data: unknown, version: number) => unknown
): RecordFormat<unknown> {
  let segments = [createSegment()];
  let segmentIndex: SegmentIndex = new Map();
  let lastFields: JsonObject = {};
  let storedText: string | undefined;
  const getSegmentKey = (index: number, slot: Slot): string => `${segmentPrefix}${index}${slot}`;

  function serializeRecord(data: unknown, slots: readonly Slot[]): string {
    if (!isJsonObject(data)) return serializeEnvelope(data);
    return serializeEnvelope(joinSegments(data, segments.slice(0, 1)), { slots: slots.slice(1) });
  }

  /** A new entry goes into the first segment with capacity. */
  function updateField(field: string, record: JsonObject): void {
    const segmentsByKey = getOrCreateMap(segmentIndex, field);
    const keys =
      record === lastFields[field]
        ? changedKeys
        : new Set([...segmentsByKey.keys(), ...Object.keys(record)]);
    let freeIndex = 0;
    function findFreeSegment(): Segment {
      for (; ; freeIndex++) {
        const segment = (segments[freeIndex] ??= createSegment());
        if (hasCapacity(segment)) return segment;
      }
    }
    for (const entryKey of keys) {
      const value = record[entryKey];
      if (value !== undefined && !segmentsByKey.has(entryKey)) {
        segmentsByKey.set(entryKey, findFreeSegment());
      }
      const segment = segmentsByKey.get(entryKey);
      if (segment) setEntry(segment, field, entryKey, value);
      if (value === undefined) segmentsByKey.delete(entryKey);
    }
  }

  function updateSegments(fields: JsonObject): void {
    for (const field of new Set([...segmentIndex.keys(), ...Object.keys(fields)])) {
      updateField(field, isJsonObject(fields[field]) ? fields[field] : {});
    }
    lastFields = fields;
    changedKeys.clear();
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
      segmentIndex = indexSegments(segments);
      lastFields = {};
      return migrated;
    },

    async write(data) {
      updateSegments(isJsonObject(data) ? data : {});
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
