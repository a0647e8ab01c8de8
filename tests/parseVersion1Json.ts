const TYPES_WITHOUT_NUMBER = ['programChange', 'pitchBend', 'mmc', 'realtime', 'osc', 'sysex'];

/** Parses a version 1 fixture without the `number` that it stored for event types that have none. */
export function parseVersion1Json(text: string) {
  return JSON.parse(text, function (key, value) {
    return key === 'number' && TYPES_WITHOUT_NUMBER.includes(this.type) ? undefined : value;
  });
}
