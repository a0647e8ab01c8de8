import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import type { ControlEvent, EventType } from './eventSchema';

const FIELDS_BY_TYPE: Record<EventType, Partial<ControlEvent>> = {
  cc: { number: 1 },
  note: { number: 60 },
  programChange: {},
  pitchBend: { min: 0, max: MAX_14_BIT },
  aftertouch: {},
  mmc: { mmcCommand: 'play' },
  realtime: { realtimeCommand: 'start' },
  rpn: { isHighResolution: true, min: 0, max: MAX_14_BIT },
  nrpn: { isHighResolution: true, min: 0, max: MAX_14_BIT },
  osc: { oscAddress: '/control', oscArguments: [{ oscArgType: 'f' }], min: 0, max: 1 },
  sysex: { sysexHex: 'F0 7D VV F7' },
};

/** A valid event of `type`, with `fields` applied on top. */
export function createEvent(
  id: string,
  type: EventType,
  fields: Partial<ControlEvent> = {}
): ControlEvent {
  return {
    id,
    trigger: 'change',
    type,
    number: 0,
    valueMode: 'direct',
    sends: true,
    receives: true,
    ...FIELDS_BY_TYPE[type],
    ...fields,
  };
}
