/** Collects CC, 14-bit CC, RPN and NRPN. Notes are ignored, so the user can play while turning. */

import { LSB_CONTROLLER_OFFSET } from '@/core/eventTypes/definitions/cc';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import {
  CONTROL_CHANGE,
  getMessageType,
  MAX_7_BIT,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import type { LearnedMessage } from '../learn/LearnedMessage';
import { createMidiLearner } from '../learn/learnMidi';
import {
  createTurnedParameter,
  MAX_SAMPLE_COUNT,
  type ParameterCollector,
  type TurnedParameter,
} from '../learn/TurnedParameter';

const { bankMsb, bankLsb, dataEntryMsb, dataEntryLsb, rpnMsb, rpnLsb } = CONTROLLERS;
const SELECTOR_NUMBERS: readonly number[] = [
  CONTROLLERS.nrpnMsb,
  CONTROLLERS.nrpnLsb,
  rpnMsb,
  rpnLsb,
];
const PARAMETER_NUMBERS: readonly number[] = [...SELECTOR_NUMBERS, dataEntryMsb, dataEntryLsb];
/** All Sound Off and the other channel mode messages start here. */
const FIRST_MODE_NUMBER = 120;

interface ControllerRecord {
  id: number;
  message: LearnedMessage;
  /** In 14 bits, because the first LSB may arrive late. */
  values: number[];
  /** Absent after a new value. */
  inferred?: TurnedParameter;
}

export interface ControllerCollector extends ParameterCollector {
  /** Ends the group that is arriving. Call it when the input has paused. */
  flushGroup: () => void;
}

const getNumber = (message: Uint8Array | undefined): number => message?.[1] ?? -1;

const getRecordKey = ({ type, channel, number }: LearnedMessage): string =>
  `${type} ${channel} ${number}`;

/** A group is the messages of one value: a CC, an MSB and its LSB, or an RPN or NRPN sequence. */
function continuesGroup(group: readonly Uint8Array[], message: Uint8Array): boolean {
  const numbers = group.map(getNumber);
  const number = getNumber(message);
  if (group[0]?.[0] !== message[0] || numbers.includes(number)) return false;
  if ([...numbers, number].every((candidate) => PARAMETER_NUMBERS.includes(candidate))) {
    return number !== dataEntryMsb || !numbers.includes(dataEntryLsb);
  }
  return number < 2 * LSB_CONTROLLER_OFFSET && numbers[0] === number - LSB_CONTROLLER_OFFSET;
}

function endsWithNullTerminator(group: readonly Uint8Array[]): boolean {
  const isNullSelector = ([, number, value]: Uint8Array): boolean =>
    (number === rpnMsb || number === rpnLsb) && value === MAX_7_BIT;
  return group.length > 2 && group.slice(-2).every(isNullSelector);
}

function inferParameter({ id, message, values }: ControllerRecord): TurnedParameter {
  const shift = message.isHighResolution ? 0 : 7;
  const sentValues = values.map((value) => value >> shift);
  return createTurnedParameter(id, message, sentValues);
}

export function createControllerCollector(
  destinationId: string,
  createParameterId: () => number
): ControllerCollector {
  const records = new Map<string, ControllerRecord>();
  const learnMidi = createMidiLearner();
  let group: Uint8Array[] = [];

  /** The record of the 14-bit CC whose LSB `message` is. */
  function findPairRecord(message: LearnedMessage): ControllerRecord | undefined {
    const number = (message.number ?? 0) - LSB_CONTROLLER_OFFSET;
    const record = message.type === 'cc' && records.get(getRecordKey({ ...message, number }));
    return record && record.message.isHighResolution ? record : undefined;
  }

  function addValue(record: ControllerRecord, value: number): void {
    if (record.values.length >= MAX_SAMPLE_COUNT) return;
    record.values.push(value);
    record.inferred = undefined;
  }

  function recordGroup(messages: readonly Uint8Array[], learned: LearnedMessage): void {
    const { value = 0, isHighResolution, type, number = 0 } = learned;
    const key = getRecordKey(learned);
    // A device may leave out an MSB that has not changed.
    const isDataLsbAlone =
      type !== 'cc' && !messages.some((message) => getNumber(message) === dataEntryMsb);
    const lsbRecord = isDataLsbAlone ? records.get(key) : findPairRecord(learned);
    if (lsbRecord)
      return addValue(lsbRecord, ((lsbRecord.values.at(-1) ?? 0) & ~MAX_7_BIT) | value);

    const message = { ...learned, destinationId };
    const record = records.get(key) ?? { id: createParameterId(), message, values: [] };
    records.set(key, record);
    if (endsWithNullTerminator(messages)) record.message.sendsNullTerminator = true;
    record.message.isHighResolution ||= isHighResolution;
    if (type === 'cc' && isHighResolution) {
      records.delete(getRecordKey({ ...learned, number: number + LSB_CONTROLLER_OFFSET }));
    }
    addValue(record, isHighResolution ? value : value << 7);
  }

  function flushGroup(): void {
    const messages = group;
    group = [];
    const learned = learnMidi(messages);
    const isSelector = learned?.type === 'cc' && SELECTOR_NUMBERS.includes(learned.number ?? -1);
    if (learned && !isSelector) recordGroup(messages, learned);
  }

  return {
    flushGroup,
    receiveMessage(message) {
      const type = getMessageType(message);
      const firstNumber = getNumber(group[0]);
      // The Bank Select of a program is not a knob.
      if (type === PROGRAM_CHANGE && (firstNumber === bankMsb || firstNumber === bankLsb))
        group = [];
      if (type !== CONTROL_CHANGE || getNumber(message) >= FIRST_MODE_NUMBER) return;
      if (!continuesGroup(group, message)) flushGroup();
      group.push(message);
    },
    listParameters: () =>
      [...records.values()].map((record) => (record.inferred ??= inferParameter(record))),
    removeParameter(id) {
      for (const [key, record] of records) if (record.id === id) records.delete(key);
    },
  };
}
