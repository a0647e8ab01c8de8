import type { EventFields, EventType } from '@/core/document/eventSchema';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  NOTE_ON,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';

/** The fields of an event that say which message it is. */
export type LearnedAddress = EventFields & { type: EventType };

const LSB_OFFSET = 32;
const BANK_SELECT_NUMBERS: number[] = [CONTROLLERS.bankMsb, CONTROLLERS.bankLsb];
const PARAMETER_SELECTORS = [
  { type: 'nrpn', msbNumber: CONTROLLERS.nrpnMsb, lsbNumber: CONTROLLERS.nrpnLsb },
  { type: 'rpn', msbNumber: CONTROLLERS.rpnMsb, lsbNumber: CONTROLLERS.rpnLsb },
] as const;

function learnControlChange(channel: number, messages: Uint8Array[]): LearnedAddress | undefined {
  // The first value of each controller: a null terminator follows the real parameter number.
  const values = new Map<number, number>();
  for (const [, number = 0, value = 0] of messages) {
    if (!values.has(number)) values.set(number, value);
  }
  for (const { type, msbNumber, lsbNumber } of PARAMETER_SELECTORS) {
    const msb = values.get(msbNumber);
    const lsb = values.get(lsbNumber);
    if (msb === undefined || lsb === undefined) continue;
    if (msb === MAX_7_BIT && lsb === MAX_7_BIT) continue;
    if (!values.has(CONTROLLERS.dataEntryMsb)) continue;
    return {
      type,
      channel,
      number: (msb << 7) | lsb,
      isHighResolution: values.has(CONTROLLERS.dataEntryLsb),
    };
  }
  const [number] = values.keys();
  if (number === undefined) return undefined;
  const msbNumber = number % LSB_OFFSET;
  const isPair =
    number < 2 * LSB_OFFSET && values.has(msbNumber) && values.has(msbNumber + LSB_OFFSET);
  return { type: 'cc', channel, number: isPair ? msbNumber : number, isHighResolution: isPair };
}

/** Clock, Active Sensing and Note Off arrive without the user moving anything. */
export function isLearnableMessage(message: Uint8Array): boolean {
  const type = getMessageType(message);
  return type >= NOTE_ON && type <= PITCH_BEND && !(type === NOTE_ON && message[2] === 0);
}

/** Identifies the control that sent `messages`, which arrived in one burst. */
export function learnMidiAddress(messages: readonly Uint8Array[]): LearnedAddress | undefined {
  const first = messages.find(isLearnableMessage);
  if (!first) return undefined;
  const channel = getMessageChannel(first);
  const [, number = 0] = first;
  const listMessages = (type: number): Uint8Array[] =>
    messages.filter(
      (message) => getMessageType(message) === type && getMessageChannel(message) === channel
    );
  switch (getMessageType(first)) {
    case NOTE_ON:
      return { type: 'note', channel, number };
    case POLY_PRESSURE:
      return { type: 'aftertouch', channel, number, isPolyphonic: true };
    case CHANNEL_PRESSURE:
      return { type: 'aftertouch', channel, isPolyphonic: false };
    case PITCH_BEND:
      return { type: 'pitchBend', channel };
    default: {
      const [program] = listMessages(PROGRAM_CHANGE);
      const selectsProgram = first === program || BANK_SELECT_NUMBERS.includes(number);
      return program && selectsProgram
        ? { type: 'programChange', channel, fixedValue: program[1] }
        : learnControlChange(channel, listMessages(CONTROL_CHANGE));
    }
  }
}
