import { LSB_CONTROLLER_OFFSET } from '@/core/eventTypes/definitions/cc';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import {
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  NOTE_ON,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import type { LearnedMessage } from './LearnedMessage';

const { bankMsb, bankLsb, dataEntryMsb, dataEntryLsb } = CONTROLLERS;
const BANK_SELECT_NUMBERS: readonly number[] = [bankMsb, bankLsb];
const DATA_ENTRY_NUMBERS: readonly number[] = [dataEntryMsb, dataEntryLsb];
const SELECTORS: Record<number, { type: 'rpn' | 'nrpn'; byte: 'msb' | 'lsb' } | undefined> = {
  [CONTROLLERS.nrpnMsb]: { type: 'nrpn', byte: 'msb' },
  [CONTROLLERS.nrpnLsb]: { type: 'nrpn', byte: 'lsb' },
  [CONTROLLERS.rpnMsb]: { type: 'rpn', byte: 'msb' },
  [CONTROLLERS.rpnLsb]: { type: 'rpn', byte: 'lsb' },
};

/** As much of a channel's RPN or NRPN selection as has arrived. */
interface ParameterSelection {
  type?: 'rpn' | 'nrpn';
  msb?: number;
  lsb?: number;
}

export type MidiLearner = (burst: readonly Uint8Array[]) => LearnedMessage | undefined;

const isControlChange = (message: Uint8Array): boolean =>
  getMessageType(message) === CONTROL_CHANGE;

/** Clock, Active Sensing and Note Off arrive without the user moving anything. */
export function isLearnableMessage(message: Uint8Array): boolean {
  const type = getMessageType(message);
  return type >= NOTE_ON && type <= PITCH_BEND && !(type === NOTE_ON && message[2] === 0);
}

/** True when `message` is the value of an RPN or NRPN whose selection did not arrive. */
export function isUnselectedDataEntry(message: LearnedMessage): boolean {
  return message.type === 'cc' && DATA_ENTRY_NUMBERS.includes(message.number ?? -1);
}

/** The first value of each controller, in order of arrival. */
function collectFirstValues(controlChanges: readonly Uint8Array[]): Map<number, number> {
  const values = new Map<number, number>();
  for (const [, number = 0, value = 0] of controlChanges) {
    if (!values.has(number)) values.set(number, value);
  }
  return values;
}

function learnResolution(
  msb: number | undefined,
  lsb: number | undefined
): Partial<LearnedMessage> {
  if (msb === undefined || lsb === undefined) return { isHighResolution: false, value: msb };
  return { isHighResolution: true, value: (msb << 7) | lsb };
}

function learnController(number: number, values: Map<number, number>): LearnedMessage {
  const msbNumber = number % LSB_CONTROLLER_OFFSET;
  const resolution = learnResolution(
    values.get(msbNumber),
    values.get(msbNumber + LSB_CONTROLLER_OFFSET)
  );
  const isPair = number < 2 * LSB_CONTROLLER_OFFSET && resolution.isHighResolution;
  if (isPair) return { type: 'cc', number: msbNumber, ...resolution };
  return { type: 'cc', number, isHighResolution: false, value: values.get(number) };
}

function learnControlChange(
  values: Map<number, number>,
  { type, msb, lsb }: ParameterSelection
): LearnedMessage | undefined {
  const [firstNumber = 0] = values.keys();
  if (!SELECTORS[firstNumber] && !DATA_ENTRY_NUMBERS.includes(firstNumber)) {
    return learnController(firstNumber, values);
  }
  const dataNumber = DATA_ENTRY_NUMBERS.find((number) => values.has(number));
  if (dataNumber === undefined) {
    // One selector alone is a knob that is assigned to that controller. A pair precedes a value.
    return values.size === 1 ? learnController(firstNumber, values) : undefined;
  }
  const isNull = msb === MAX_7_BIT && lsb === MAX_7_BIT;
  if (!type || msb === undefined || lsb === undefined || isNull) {
    return learnController(dataNumber, values);
  }
  const valueMsb = values.get(dataEntryMsb) ?? 0;
  return { type, number: (msb << 7) | lsb, ...learnResolution(valueMsb, values.get(dataEntryLsb)) };
}

/** `messages` start with `first` and have its channel. */
function learnBurst(
  first: Uint8Array,
  messages: readonly Uint8Array[],
  selection: ParameterSelection
): LearnedMessage | undefined {
  const [, data1 = 0, data2 = 0] = first;
  switch (getMessageType(first)) {
    case NOTE_ON:
      return { type: 'note', number: data1, value: data2 };
    case POLY_PRESSURE:
      return { type: 'aftertouch', number: data1, isPolyphonic: true, value: data2 };
    case CHANNEL_PRESSURE:
      return { type: 'aftertouch', isPolyphonic: false, value: data1 };
    case PITCH_BEND:
      return { type: 'pitchBend', value: decodePitchBend(first) };
    default: {
      const values = collectFirstValues(messages.filter(isControlChange));
      const program = messages.find((message) => getMessageType(message) === PROGRAM_CHANGE);
      if (!program || (first !== program && !BANK_SELECT_NUMBERS.includes(data1))) {
        return learnControlChange(values, selection);
      }
      const bank = { bankMsb: values.get(bankMsb), bankLsb: values.get(bankLsb) };
      return { type: 'programChange', ...bank, value: program[1] };
    }
  }
}

/**
 * Returns a function that identifies the control that sent one burst of learnable messages. It
 * keeps each channel's RPN or NRPN selection, because many devices send that only when it changes.
 */
export function createMidiLearner(): MidiLearner {
  const selections = new Map<number, ParameterSelection>();

  function followSelector(channel: number, number: number, value: number): void {
    const selector = SELECTORS[number];
    if (!selector) return;
    const previous = selections.get(channel);
    const kept = previous?.type === selector.type ? previous : { type: selector.type };
    selections.set(channel, { ...kept, [selector.byte]: value });
  }

  return (burst) => {
    const [first] = burst;
    if (!first) return undefined;
    const channel = getMessageChannel(first);
    const messages = burst.filter((message) => getMessageChannel(message) === channel);
    // The selection at the first value counts, because a null terminator may follow it.
    let selection: ParameterSelection | undefined;
    for (const [, number = 0, value = 0] of messages.filter(isControlChange)) {
      if (DATA_ENTRY_NUMBERS.includes(number)) selection ??= selections.get(channel) ?? {};
      followSelector(channel, number, value);
    }
    const learned = learnBurst(first, messages, selection ?? {});
    return learned && { ...learned, channel };
  };
}
