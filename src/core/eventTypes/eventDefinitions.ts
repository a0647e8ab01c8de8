import { actionDefinition } from './definitions/action';
import { aftertouchDefinition } from './definitions/aftertouch';
import { ccDefinition } from './definitions/cc';
import { mmcDefinition } from './definitions/mmc';
import { noteDefinition } from './definitions/note';
import { oscDefinition } from './definitions/osc';
import { nrpnDefinition, rpnDefinition } from './definitions/parameter';
import { pitchBendDefinition } from './definitions/pitchBend';
import { programChangeDefinition } from './definitions/programChange';
import { realtimeDefinition } from './definitions/realtime';
import { sysexDefinition } from './definitions/sysex';
import type { EventOfType, EventType } from './eventSchema';
import type { EventTypeDefinition } from './EventTypeDefinition';

const EVENT_DEFINITIONS: { [TType in EventType]: EventTypeDefinition<EventOfType<TType>> } = {
  cc: ccDefinition,
  note: noteDefinition,
  programChange: programChangeDefinition,
  pitchBend: pitchBendDefinition,
  aftertouch: aftertouchDefinition,
  mmc: mmcDefinition,
  realtime: realtimeDefinition,
  rpn: rpnDefinition,
  nrpn: nrpnDefinition,
  osc: oscDefinition,
  sysex: sysexDefinition,
  action: actionDefinition,
};

export function getEventDefinition<TType extends EventType>(
  type: TType
): EventTypeDefinition<EventOfType<TType>> {
  return EVENT_DEFINITIONS[type];
}
