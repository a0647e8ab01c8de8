import { SYSEX_START } from '@/core/protocols/midi/messages';
import { formatSysexTemplate } from '@/core/protocols/sysex/formatTemplate';
import {
  findChecksum,
  type InferredSysex,
  inferSysex,
  listChangedIndexes,
  readNextValue,
} from './inferSysex';
import { findSysexFormat } from './sysexFormats';
import {
  createTurnedParameter,
  MAX_SAMPLE_COUNT,
  type ParameterCollector,
  type TurnedParameter,
} from './TurnedParameter';

/** F0, a manufacturer, a value and F7. */
const MIN_MESSAGE_LENGTH = 4;
/** A longer message is a dump. */
const MAX_MESSAGE_LENGTH = 32;
/** Messages that follow each other sooner come from one movement of one knob. */
const GESTURE_GAP_MS = 250;

interface SysexRecord {
  id: number;
  samples: [Uint8Array, ...Uint8Array[]];
  changedIndexes: Set<number>;
  lastTimeMs: number;
  /** Absent after a sample that could change it. */
  inferred?: InferredSysex;
  /** Absent after any new sample. */
  parameters?: TurnedParameter[];
}

export function isParameterSysex(message: Uint8Array): boolean {
  const { length } = message;
  return message[0] === SYSEX_START && length >= MIN_MESSAGE_LENGTH && length <= MAX_MESSAGE_LENGTH;
}

/**
 * In an unknown format, a changed address byte looks like a changed value byte. So a byte joins the
 * value only during one movement, or as the last data byte.
 */
function isSameParameter(record: SysexRecord, message: Uint8Array, timeMs: number): boolean {
  const [first] = record.samples;
  if (first.length !== message.length || first[1] !== message[1]) return false;
  const indexes = listChangedIndexes([first, message]);
  const format = findSysexFormat(first);
  if (format) {
    const hasSameAddress = indexes.every((index) => index >= format.data.startIndex);
    return hasSameAddress && findSysexFormat(message) !== undefined;
  }
  if (indexes.every((index) => record.changedIndexes.has(index))) return true;
  if (timeMs - record.lastTimeMs < GESTURE_GAP_MS) {
    return inferSysex([...record.samples, message]) !== undefined;
  }
  const lastDataIndex = message.length - (findChecksum([first, message]) ? 3 : 2);
  return record.changedIndexes.size === 0 && indexes[0] === lastDataIndex;
}

function addSample(record: SysexRecord, message: Uint8Array): void {
  for (const index of listChangedIndexes([record.samples[0], message])) {
    record.changedIndexes.add(index);
  }
  record.samples.push(message);
  const value = record.inferred && readNextValue(record.inferred, message);
  if (value === undefined) record.inferred = undefined;
  else record.inferred?.values.push(value);
  record.parameters = undefined;
}

function inferParameter(record: SysexRecord, destinationId: string): TurnedParameter[] {
  record.inferred ??= inferSysex(record.samples);
  const { id, inferred } = record;
  if (!inferred) return [];
  const sysexHex = formatSysexTemplate(inferred.template);
  return [createTurnedParameter(id, { type: 'sysex', sysexHex, destinationId }, inferred.values)];
}

export function createSysexCollector(
  destinationId: string,
  createParameterId: () => number
): ParameterCollector {
  let records: SysexRecord[] = [];

  return {
    receiveMessage(message, timeMs) {
      if (!isParameterSysex(message)) return;
      const record = records.find((candidate) => isSameParameter(candidate, message, timeMs));
      if (!record) {
        const id = createParameterId();
        records.push({ id, samples: [message], changedIndexes: new Set(), lastTimeMs: timeMs });
        return;
      }
      if (record.samples.length >= MAX_SAMPLE_COUNT) return;
      addSample(record, message);
      record.lastTimeMs = timeMs;
    },
    listParameters: () =>
      records.flatMap((record) => (record.parameters ??= inferParameter(record, destinationId))),
    removeParameter(id) {
      records = records.filter((record) => record.id !== id);
    },
  };
}
