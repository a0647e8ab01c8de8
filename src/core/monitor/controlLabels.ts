import {
  getDestinationName,
  getMidiDestination,
  hasAddedDestinations,
} from '@/core/document/destinations/destinations';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { EventType } from '@/core/eventTypes/eventSchema';
import { encodeControlChange, encodeNoteOn, encodePitchBend } from '@/core/protocols/midi/messages';
import { getStateKey } from '@/core/protocols/rtpMidi/journalFormat';
import type { TrafficEntry } from '@/core/runtime/ports';

type EncodeMessage = (channel: number, number: number, value: number) => Uint8Array;

const ENCODERS_BY_EVENT_TYPE: Partial<Record<EventType, EncodeMessage>> = {
  cc: encodeControlChange,
  note: encodeNoteOn,
  pitchBend: encodePitchBend,
};

export type FindControlLabel = (entry: TrafficEntry) => string | undefined;

/**
 * Looks up the label of the module in `document` that a CC, note or pitch bend belongs to. With
 * added destinations, every message's label starts with the name of its destination.
 */
export function createControlLabelFinder(
  document: ControllerDocument | undefined
): FindControlLabel {
  if (!document) return () => undefined;
  const labelsByKey = new Map<string, string>();
  for (const { label, events } of document.pages.flatMap((page) => page.modules)) {
    for (const event of events) {
      const { id, baseChannel } = getMidiDestination(document.controller, event.destinationId);
      const { type, channel = baseChannel, number = 0 } = event;
      const message = ENCODERS_BY_EVENT_TYPE[type]?.(channel, number, 0);
      if (message && label !== '') labelsByKey.set(`${id} ${getStateKey(message)}`, label);
    }
  }
  const namedDestinations = hasAddedDestinations(document.controller)
    ? document.controller.destinations
    : [];
  return ({ protocol, destinationId, bytes }) => {
    const label =
      protocol === 'midi' ? labelsByKey.get(`${destinationId} ${getStateKey(bytes)}`) : undefined;
    const destination = namedDestinations.find(({ id }) => id === destinationId);
    if (!destination) return label;
    const name = getDestinationName(destination);
    return label === undefined ? name : `${name} · ${label}`;
  };
}
