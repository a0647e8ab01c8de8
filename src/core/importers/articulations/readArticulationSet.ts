import { FileProblemError } from '@/core/document/file/FileProblemError';
import type { ReportEntry } from '../importReport';
import type { ImportSource } from '../importSource';
import { cleanText, parseNumber, removeExtension } from '../importText';
import { findChild, listChildren, type XmlElement } from '../reading/parseXml';
import {
  type Articulation,
  DEFAULT_SWITCH_VELOCITY,
  getFamilyKey,
  type SwitchMessage,
} from './articulation';
import { createBankSource } from './createBankSource';

const TYPES_BY_STATUS = new Map<string, SwitchMessage['type']>([
  ['note on', 'note'],
  ['controller', 'cc'],
  ['program', 'programChange'],
]);

/** A plist dictionary alternates `key` elements and values. */
function findValue(dictionary: XmlElement | undefined, key: string): XmlElement | undefined {
  const children = dictionary?.children ?? [];
  const index = children.findIndex(({ name, text }) => name === 'key' && text.trim() === key);
  return index === -1 ? undefined : children[index + 1];
}

function getText(dictionary: XmlElement | undefined, key: string): string {
  return cleanText(findValue(dictionary, key)?.text ?? '');
}

/** Undefined when the key is absent, and NaN when its value is not a number. */
function getNumber(dictionary: XmlElement, key: string): number | undefined {
  const value = findValue(dictionary, key);
  return value && (parseNumber(value.text) ?? Number.NaN);
}

function readOutput(output: XmlElement, entry: XmlElement, adjustments: string[]): SwitchMessage {
  const type = TYPES_BY_STATUS.get(getText(output, 'Status').toLowerCase());
  const number = getNumber(output, 'MB1');
  const value = getNumber(output, 'ValueLow');
  const channelIndex = getNumber(output, 'MidiChannel') ?? getNumber(entry, 'MidiChannel') ?? -1;
  const channel = channelIndex < 0 ? undefined : channelIndex + 1;
  if (channel !== undefined) {
    adjustments.push('It has its own MIDI channel. Check that channel in the Editor.');
  }
  if (type === 'programChange') return { type, channel, number: 0, value: number ?? value ?? 0 };
  if (number === undefined) adjustments.push('The file gives no note or CC number, so 0 is sent.');
  if (value === undefined) {
    adjustments.push(`The file gives no velocity or value, so ${DEFAULT_SWITCH_VELOCITY} is sent.`);
  }
  return { type, channel, number: number ?? 0, value: value ?? DEFAULT_SWITCH_VELOCITY };
}

function readArticulation(entry: XmlElement, index: number): Articulation {
  const name = getText(entry, 'Name') || `Articulation ${index + 1}`;
  const output = findValue(entry, 'Output');
  const outputs = output?.name === 'dict' ? [output] : listChildren(output, 'dict');
  const adjustments: string[] = [];
  const messages = outputs
    .filter(({ children }) => children.length > 0)
    .map((dictionary) => readOutput(dictionary, entry, adjustments));
  return { name, colorKey: getFamilyKey(name), messages, adjustments };
}

export function readArticulationSet(root: XmlElement): ImportSource {
  const set = findChild(root, 'dict');
  const entries = findValue(set, 'Articulations');
  if (!entries) {
    throw new FileProblemError(
      'This property list is not a Logic articulation set: it has no Articulations.'
    );
  }
  const switches = listChildren(findValue(set, 'Switches'), 'dict');
  const name = removeExtension(getText(set, 'Name'));
  const articulations = listChildren(entries, 'dict').map(readArticulation);
  const unusedSettings = switches.map((_, index): ReportEntry => ({
    category: 'setting',
    name: `Switch ${index + 1}`,
    reason: 'Logic’s own switches are not read. The keys send each articulation’s output.',
  }));
  return createBankSource({
    formatName: 'Logic articulation set',
    name,
    banks: [{ name, articulations, unusedSettings }],
  });
}
