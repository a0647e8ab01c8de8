import type { MigrationStep } from '../MigrationStep';
import { type JsonObject, mapEvents } from '../rawDocument';

/** Version 1 ignored all white space, so it sent `1 4` as the byte 14. */
function joinSplitBytes(sysexHex: unknown): unknown {
  if (typeof sysexHex !== 'string' || sysexHex.replace(/\s/g, '').length % 2 !== 0) return sysexHex;
  return sysexHex.replace(/(\S)\s*(\S)/g, '$1$2');
}

function completeEvent(event: JsonObject): JsonObject {
  switch (event.type) {
    case 'osc':
      return { oscAddress: '', oscArguments: [], ...event };
    case 'sysex':
      return { ...event, sysexHex: joinSplitBytes(event.sysexHex ?? '') };
    default:
      return event;
  }
}

/** Adds the fields that an event's type now requires. The schema drops those of other types. */
export const completeEvents: MigrationStep = {
  migrateDocument: (document) => mapEvents(document, completeEvent),
};
