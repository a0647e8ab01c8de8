import { clamp } from '@/core/common/math';
import { MAX_HELP_TEXT_LENGTH, MAX_NAME_LENGTH } from '@/core/common/limits';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { cleanText, isIntegerInRange, parseNumber } from '../importText';
import type { ChartRow } from './chartColumns';

const MIDDLE_C = 60;
/** A longer range of notes is one sound at several pitches, and not a bank of pads. */
const MAX_PADS_PER_ROW = 16;

export interface ParameterAddress {
  type: 'cc' | 'nrpn';
  number: number;
  /** The second controller of a CC pair. */
  lsbNumber?: number;
  min: number;
  max: number;
  defaultValue?: number;
}

export interface ChartParameter {
  deviceName: string;
  section: string;
  name: string;
  /** The description and the comment. */
  helpText: string;
  usage: string;
  isCentered: boolean;
  /** Absent: the channel of the controller's device. */
  channel?: number;
  cc?: ParameterAddress;
  nrpn?: ParameterAddress;
  note?: number;
  /** For the user: what the row gives that cannot be used. */
  addressProblems: string[];
}

/** Undefined for a blank cell, and NaN for one that is not a number. */
function parseCell(text: string | undefined): number | undefined {
  if (!text) return undefined;
  if (/^\d{1,5}$/.test(text)) return Number(text);
  const digits = text.normalize('NFKC').replace(/^(cc|nrpn|ch)?[\s#.]*(?=\d)/i, '');
  // Spreadsheets write 16383 as "16,383" or "16.383", and 127 as "127,0". No value has a fraction.
  const ungrouped = digits.replace(/^(\d{1,2})[,.'’\s](\d{3})(?!\d)/, '$1$2');
  return parseNumber(ungrouped.replace('−', '-').replace(',', '.')) ?? Number.NaN;
}

/** The high and low byte of the row's number. One NRPN column holds "160" or "1:32". */
function readNumberBytes(row: ChartRow, type: 'cc' | 'nrpn'): (number | undefined)[] {
  if (type === 'cc' || !row.nrpnNumber)
    return [row[`${type}Msb`], row[`${type}Lsb`]].map(parseCell);
  const [first = Number.NaN, second] = row.nrpnNumber.split(/\s*[:/]\s*/).map(parseCell);
  return second === undefined ? [Math.floor(first / 128), first % 128] : [first, second];
}

/** The address, a problem for the user, or undefined when the row has none of this `type`. */
function readAddress(row: ChartRow, type: 'cc' | 'nrpn'): ParameterAddress | string | undefined {
  const [msb, lsb] = readNumberBytes(row, type);
  if (msb === undefined && lsb === undefined) return undefined;
  const subject = type.toUpperCase();
  if (![msb ?? 0, lsb ?? 0].every((byte) => isIntegerInRange(byte, 0, MAX_7_BIT))) {
    const maxNumber = type === 'nrpn' && row.nrpnNumber ? MAX_14_BIT : MAX_7_BIT;
    return `Its ${subject} number is not a whole number from 0 to ${maxNumber}.`;
  }
  const isPair = type === 'cc' && msb !== undefined && lsb !== undefined && msb !== lsb;
  const limit = type === 'nrpn' || isPair ? MAX_14_BIT : MAX_7_BIT;
  const [, rangeMin, rangeMax] =
    /^(\d+)\s*(?:[-–~…]|\.{2,3}|to)\s*(\d+)$/.exec(row.range ?? '') ?? [];
  const min = parseCell(row[`${type}Min`] || row.min || rangeMin) ?? 0;
  const max = parseCell(row[`${type}Max`] || row.max || rangeMax) ?? MAX_7_BIT;
  if (!isIntegerInRange(min, 0, limit) || !isIntegerInRange(max, min, limit)) {
    return `Its ${subject} range does not fit between 0 and ${limit}.`;
  }
  return {
    type,
    number: type === 'nrpn' ? (msb ?? 0) * 128 + (lsb ?? 0) : (msb ?? lsb ?? 0),
    lsbNumber: isPair ? lsb : undefined,
    min,
    max,
    defaultValue: parseCell(row[`${type}Default`] || row.default),
  };
}

/** A channel that is a word, such as "basic" or "omni", is the channel of the controller's device. */
function readCommonFields(row: ChartRow, fallbackName: string): ChartParameter {
  const { manufacturer = '', device = '', description = '', comment = '' } = row;
  const channel = parseCell(row.channel) ?? Number.NaN;
  const isValidChannel = isIntegerInRange(channel, 1, 16);
  const hasInvalidChannel = !isValidChannel && /\d/.test(row.channel ?? '');
  return {
    deviceName: cleanText(`${manufacturer} ${device}`),
    section: cleanText(row.section ?? '', MAX_NAME_LENGTH),
    name: cleanText(row.name ?? '') || fallbackName,
    helpText: cleanText(`${description} ${comment}`, MAX_HELP_TEXT_LENGTH),
    usage: row.usage ?? '',
    isCentered: /^cent/i.test(row.orientation ?? ''),
    channel: isValidChannel ? channel : undefined,
    addressProblems: hasInvalidChannel ? ['Its channel is not one number from 1 to 16.'] : [],
  };
}

export function readParameter(row: ChartRow, index: number): ChartParameter {
  const parameter = readCommonFields(row, `Parameter ${index + 1}`);
  if (parameter.addressProblems.length > 0) return parameter;
  const cc = readAddress(row, 'cc');
  const nrpn = readAddress(row, 'nrpn');
  parameter.cc = typeof cc === 'string' ? undefined : cc;
  parameter.nrpn = typeof nrpn === 'string' ? undefined : nrpn;
  parameter.addressProblems = [cc, nrpn].filter((address) => typeof address === 'string');
  return parameter;
}

/** One sound, or one for each note of a short range that has no default note. */
export function readSounds(row: ChartRow, index: number): ChartParameter[] {
  const sound = readCommonFields(row, `Sound ${index + 1}`);
  if (sound.addressProblems.length > 0) return [sound];
  const defaultNote = parseCell(row.note);
  const min = parseCell(row.noteMin) ?? defaultNote ?? Number.NaN;
  const max = parseCell(row.noteMax) ?? min;
  const note = defaultNote ?? clamp(MIDDLE_C, min, max);
  if (![min, max, note].every((number) => isIntegerInRange(number, 0, MAX_7_BIT))) {
    return [{ ...sound, addressProblems: ['Its note is not a whole number from 0 to 127.'] }];
  }
  const noteCount = max - min + 1;
  if (noteCount <= 1) return [{ ...sound, note }];
  if (defaultNote !== undefined || noteCount > MAX_PADS_PER_ROW) {
    const addressProblems = ['It responds to a range of notes. Its pad plays one of them.'];
    return [{ ...sound, note, addressProblems }];
  }
  return Array.from({ length: noteCount }, (_, offset) => ({
    ...sound,
    name: cleanText(`${sound.name} ${offset + 1}`),
    note: min + offset,
  }));
}
