import type { EventType } from '@/core/eventTypes/eventSchema';
import { actionView } from './actionView';
import { aftertouchView } from './aftertouchView';
import { ccView } from './ccView';
import type { EventTypeView } from './EventTypeView';
import { mmcView } from './mmcView';
import { noteView } from './noteView';
import { oscView } from './oscView';
import { nrpnView, rpnView } from './parameterView';
import { pitchBendView } from './pitchBendView';
import { programChangeView } from './programChangeView';
import { realtimeView } from './realtimeView';
import { sysexView } from './sysexView';

export const EVENT_VIEWS: Record<EventType, EventTypeView> = {
  cc: ccView,
  note: noteView,
  programChange: programChangeView,
  pitchBend: pitchBendView,
  aftertouch: aftertouchView,
  mmc: mmcView,
  realtime: realtimeView,
  rpn: rpnView,
  nrpn: nrpnView,
  osc: oscView,
  sysex: sysexView,
  action: actionView,
};
