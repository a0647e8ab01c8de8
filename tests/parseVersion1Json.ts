const TYPES_WITHOUT_NUMBER = ['programChange', 'pitchBend', 'mmc', 'realtime', 'osc', 'sysex'];

/**
 * Parses a version 1 fixture without the `number` that it stored for event types that have none,
 * and with button ids in place of notes.
 */
export function parseVersion1Json(text: string) {
  return JSON.parse(text, function (key, value) {
    // The fixtures have one custom button, on note 54.
    if (key === 'customButtons' && '54' in value) return { f1: value['54'] };
    return key === 'number' && TYPES_WITHOUT_NUMBER.includes(this.type) ? undefined : value;
  });
}
