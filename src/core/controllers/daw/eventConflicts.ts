import type { DawTemplate } from './DawTemplate';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { eventSchema } from '@/core/eventTypes/eventValidation';
import {
  CONTROL_CHANGE,
  MAX_7_BIT,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  SYSEX_START,
} from '@/core/protocols/midi/messages';
import { encodeEvent } from '@/core/eventTypes/encodeEvent';
import { getButtonName } from './buttonMap';
import type { DawSettings } from './dawSettings';
import { MACKIE_BUTTON_IDS } from '@/core/protocols/mackie/buttonNoteNumbers';
import {
  FADER_COUNT,
  FADER_TOUCH_BASE_NOTE,
  JOG_CONTROLLER,
  MASTER_FADER_INDEX,
  PEDAL_CONTROLLER,
  STRIP_COUNT,
  VPOT_BASE_CONTROLLER,
} from '@/core/protocols/mackie/protocol';

const OTHER_CHANNEL_ADVICE = 'Use a channel from 10 to 16, unless you want that.';

function describeFader(faderIndex: number): string {
  return faderIndex === MASTER_FADER_INDEX ? 'the master fader' : `fader ${faderIndex + 1}`;
}

function describeNote(note: number, template: DawTemplate): string | undefined {
  const id = MACKIE_BUTTON_IDS[note];
  if (id) return `the ${getButtonName(template, id)} button`;
  if (note < FADER_TOUCH_BASE_NOTE) return 'a foot switch';
  const faderIndex = note - FADER_TOUCH_BASE_NOTE;
  return faderIndex < FADER_COUNT ? `a touch on ${describeFader(faderIndex)}` : undefined;
}

function describeController(controller: number): string | undefined {
  if (controller === JOG_CONTROLLER) return 'the jog wheel';
  if (controller === PEDAL_CONTROLLER) return 'the pedal';
  const stripIndex = controller - VPOT_BASE_CONTROLLER;
  return stripIndex >= 0 && stripIndex < STRIP_COUNT ? `V-pot ${stripIndex + 1}` : undefined;
}

/** The input of the template's protocol that `message` is identical to, if any. */
function describeInput(message: Uint8Array, template: DawTemplate): string | undefined {
  const [status = 0, data1 = 0] = message;
  if (template.protocolId === 'hui') {
    const isHuiInput = status === CONTROL_CHANGE || (status === NOTE_ON && data1 === 0);
    return isHuiInput ? 'a switch, fader or knob of the HUI' : undefined;
  }
  if (status === NOTE_ON || status === NOTE_OFF) return describeNote(data1, template);
  if (status === CONTROL_CHANGE) return describeController(data1);
  const faderIndex = status - PITCH_BEND;
  return faderIndex >= 0 && faderIndex < FADER_COUNT ? describeFader(faderIndex) : undefined;
}

/** A warning for the user when the host would misread `event` on its control surface port. */
export function getConflictWarning(
  event: ControlEvent,
  baseChannel: number,
  template: DawTemplate
): string | undefined {
  if (event.type === 'osc' || !event.sends || !eventSchema.safeParse(event).success) {
    return undefined;
  }
  const messages = encodeEvent(event, { baseChannel, min: 0, max: MAX_7_BIT }, [1]);
  if (messages[0]?.[0] === SYSEX_START) {
    return 'Most DAWs ignore SysEx and MMC on a control surface port, and in Ardour they stop the displays until you reconnect.';
  }
  const input = messages.map((message) => describeInput(message, template)).find(Boolean);
  return input && `Your DAW will read this as ${input}. ${OTHER_CHANNEL_ADVICE}`;
}

/** A warning for the user when `event` is OSC and the controller has no host to send it to. */
export function getOscHostWarning(
  event: ControlEvent,
  { hasOscHost }: DawSettings
): string | undefined {
  if (event.type !== 'osc' || !event.sends || hasOscHost) return undefined;
  return 'This event is not sent until you turn on OSC and enter a host in Connections.';
}
