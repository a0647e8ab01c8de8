import { MAX_HELP_TEXT_LENGTH, MAX_NAME_LENGTH } from '@/core/document/limits';
import { MAX_14_BIT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { cleanText, isIntegerInRange, parseNumber } from '../importText';

/** Cells by column name, in lower case and with letters only. */
export type ChartRow = Partial<Record<string, string>>;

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
  /** The description and the notes. */
  helpText: string;
  usage: string;
  isCentered: boolean;
  cc?: ParameterAddress;
  nrpn?: ParameterAddress;
  /** For the user: why a CC or NRPN that the row gives cannot be used. */
  addressProblems: string[];
}

/** Undefined for a blank cell, and NaN for one that is not a number. */
function parseCell(text: string | undefined): number | undefined {
  if (!text) return undefined;
  // Spreadsheets write 16383 as "16,383" or "16.383", and 127 as "127,0". No value has a fraction.
  const ungrouped = text.normalize('NFKC').replace(/^(\d{1,2})[,.'’\s](\d{3})(?!\d)/, '$1$2');
  return parseNumber(ungrouped.replace('−', '-').replace(',', '.')) ?? Number.NaN;
}

/** The address, a problem for the user, or undefined when the row has none of this `type`. */
function readAddress(row: ChartRow, type: 'cc' | 'nrpn'): ParameterAddress | string | undefined {
  const msb = parseCell(row[`${type}msb`]);
  const lsb = parseCell(row[`${type}lsb`]);
  if (msb === undefined && lsb === undefined) return undefined;
  const subject = type.toUpperCase();
  if (![msb ?? 0, lsb ?? 0].every((byte) => isIntegerInRange(byte, 0, MAX_7_BIT))) {
    return `Its ${subject} number is not a whole number from 0 to 127.`;
  }
  const isPair = type === 'cc' && msb !== undefined && lsb !== undefined && msb !== lsb;
  const limit = type === 'nrpn' || isPair ? MAX_14_BIT : MAX_7_BIT;
  const min = parseCell(row[`${type}minvalue`]) ?? 0;
  const max = parseCell(row[`${type}maxvalue`]) ?? MAX_7_BIT;
  if (!isIntegerInRange(min, 0, limit) || !isIntegerInRange(max, min, limit)) {
    return `Its ${subject} range does not fit between 0 and ${limit}.`;
  }
  return {
    type,
    number: type === 'nrpn' ? (msb ?? 0) * 128 + (lsb ?? 0) : (msb ?? lsb ?? 0),
    lsbNumber: isPair ? lsb : undefined,
    min,
    max,
    defaultValue: parseCell(row[`${type}defaultvalue`]),
  };
}

export function readParameter(row: ChartRow, index: number): ChartParameter {
  const cc = readAddress(row, 'cc');
  const nrpn = readAddress(row, 'nrpn');
  const { manufacturer = '', device = '', parameterdescription = '', notes = '' } = row;
  return {
    deviceName: cleanText(`${manufacturer} ${device}`),
    section: cleanText(row.section ?? '', MAX_NAME_LENGTH),
    name: cleanText(row.parametername ?? '') || `Parameter ${index + 1}`,
    helpText: cleanText(`${parameterdescription} ${notes}`, MAX_HELP_TEXT_LENGTH),
    usage: row.usage ?? '',
    isCentered: /^cent/i.test(row.orientation ?? ''),
    cc: typeof cc === 'string' ? undefined : cc,
    nrpn: typeof nrpn === 'string' ? undefined : nrpn,
    addressProblems: [cc, nrpn].filter((address) => typeof address === 'string'),
  };
}
