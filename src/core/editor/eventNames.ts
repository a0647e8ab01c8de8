import type {
  ControlEvent,
  EventTrigger,
  EventType,
  MmcCommand,
  RealtimeCommand,
} from '@/core/document/eventSchema';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';

export const EVENT_TYPE_NAMES: Record<EventType, string> = {
  cc: 'Control Change',
  note: 'Note',
  programChange: 'Program Change',
  pitchBend: 'Pitch Bend',
  aftertouch: 'Aftertouch',
  mmc: 'MMC',
  realtime: 'Realtime',
  rpn: 'RPN',
  nrpn: 'NRPN',
  osc: 'OSC',
  sysex: 'SysEx',
};

export const TRIGGER_NAMES: Record<EventTrigger, string> = {
  change: 'On change',
  press: 'On press',
  release: 'On release',
  axisX: 'X axis',
  axisY: 'Y axis',
  attackStage: 'Attack',
  decayStage: 'Decay',
  sustainStage: 'Sustain',
  releaseStage: 'Release',
};

export const MMC_COMMAND_NAMES: Record<MmcCommand, string> = {
  stop: 'Stop',
  play: 'Play',
  deferredPlay: 'Deferred play',
  fastForward: 'Fast forward',
  rewind: 'Rewind',
  punchIn: 'Record (punch in)',
  punchOut: 'Punch out',
  recordPause: 'Record pause',
  pause: 'Pause',
  eject: 'Eject',
  chase: 'Chase',
  reset: 'Reset',
};

export const REALTIME_COMMAND_NAMES: Record<RealtimeCommand, string> = {
  clock: 'Clock',
  start: 'Start',
  continue: 'Continue',
  stop: 'Stop',
};

export function hasChannel({ type }: ControlEvent): boolean {
  return type !== 'mmc' && type !== 'realtime' && type !== 'osc' && type !== 'sysex';
}

function describeAddress(event: ControlEvent, middleC: MiddleC): string | undefined {
  const noteText = `${formatNoteName(event.number, middleC)} (${event.number})`;
  switch (event.type) {
    case 'cc':
      return `CC ${event.number}${event.isHighResolution ? ', 14-bit' : ''}`;
    case 'note':
      return noteText;
    case 'aftertouch':
      return event.isPolyphonic ? noteText : undefined;
    case 'rpn':
    case 'nrpn':
      return `no. ${event.number}`;
    case 'mmc':
      return event.mmcCommand && MMC_COMMAND_NAMES[event.mmcCommand];
    case 'realtime':
      return event.realtimeCommand && REALTIME_COMMAND_NAMES[event.realtimeCommand];
    case 'osc':
      return event.oscAddress;
    case 'sysex':
      return event.sysexHex;
    default:
      return undefined;
  }
}

/** As in "On change · channel 2 · CC 74". */
export function summarizeEvent(event: ControlEvent, baseChannel: number, middleC: MiddleC): string {
  return [
    TRIGGER_NAMES[event.trigger],
    hasChannel(event) && `channel ${event.channel ?? baseChannel}`,
    describeAddress(event, middleC),
    !event.sends && 'not sent',
  ]
    .filter(Boolean)
    .join(' · ');
}
