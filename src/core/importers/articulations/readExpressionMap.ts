import { CONTROL_CHANGE, MAX_7_BIT, NOTE_ON, PROGRAM_CHANGE } from '@/core/protocols/midi/messages';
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

const TYPES_BY_STATUS: Record<number, SwitchMessage['type']> = {
  [NOTE_ON]: 'note',
  [CONTROL_CHANGE]: 'cc',
  [PROGRAM_CHANGE]: 'programChange',
};

/** The values at which a slot leaves played notes as they are. */
const NEUTRAL_NOTE_SETTINGS = {
  transpose: 0,
  velocityFact: 1,
  lengthFact: 1,
  minVelocity: 0,
  maxVelocity: MAX_7_BIT,
  minPitch: 0,
  maxPitch: MAX_7_BIT,
};

function findField(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.attributes.name === name);
}

function getText(element: XmlElement | undefined, name: string): string {
  return cleanText(findField(element, name)?.attributes.value ?? '');
}

function getNumber(element: XmlElement | undefined, name: string): number | undefined {
  return parseNumber(findField(element, name)?.attributes.value);
}

function listMembers(element: XmlElement | undefined, name: string): XmlElement[] {
  return listChildren(findChild(findField(element, name), 'list'), 'obj');
}

function findObject(slot: XmlElement, className: string): XmlElement | undefined {
  return slot.children.find((child) => child.attributes.class === className);
}

function getVisualName(visual: XmlElement): string {
  // Cubase describes a symbol that has no name as "?".
  return getText(visual, 'text') || getText(visual, 'description').replace(/^\?$/, '');
}

function getVisualKey(visual: XmlElement): string {
  return getVisualName(visual) || `Symbol ${getText(visual, 'symbol')}`;
}

function readMessage(event: XmlElement, channel?: number): SwitchMessage {
  const type = TYPES_BY_STATUS[getNumber(event, 'status') ?? 0];
  const data1 = getNumber(event, 'data1') ?? Number.NaN;
  if (type === 'programChange') return { type, channel, number: 0, value: data1 };
  return { type, channel, number: data1, value: getNumber(event, 'data2') ?? Number.NaN };
}

function readRemoteKey(slot: XmlElement): SwitchMessage | undefined {
  const trigger = findObject(slot, 'PSlotThruTrigger');
  if (!trigger || (getNumber(trigger, 'data1') ?? -1) < 0) return undefined;
  const key = readMessage(trigger);
  return key.type === 'programChange' ? key : { ...key, value: DEFAULT_SWITCH_VELOCITY };
}

function getSlotName(slot: XmlElement, index: number): string {
  const name = getText(findField(slot, 'name'), 's');
  if (!/^(slot ?\d*)?$/i.test(name)) return name;
  const visualNames = listMembers(slot, 'sv').map(getVisualName);
  return cleanText(visualNames.join(' ')) || name || `Slot ${index + 1}`;
}

function readSlot(slot: XmlElement, index: number, hasOwnColors: boolean): Articulation {
  const action = findObject(slot, 'PSlotMidiAction');
  const channelIndex = getNumber(action, 'channel') ?? -1;
  const channel = channelIndex < 0 ? undefined : channelIndex + 1;
  const changesNotes = Object.entries(NEUTRAL_NOTE_SETTINGS).some(
    ([field, neutralValue]) => (getNumber(action, field) ?? neutralValue) !== neutralValue
  );
  const name = getSlotName(slot, index);
  return {
    name,
    colorKey: hasOwnColors ? getText(slot, 'color') : getFamilyKey(name),
    messages: listMembers(action, 'midiMessages').map((event) => readMessage(event, channel)),
    remoteKey: readRemoteKey(slot),
    adjustments: [
      channel !== undefined &&
        'The keyswitch goes to the slot’s channel, but only Cubase can move the notes you play there.',
      changesNotes &&
        'Only Cubase can apply this slot’s transposition, length, velocity and range to the notes you play.',
    ].filter((adjustment) => adjustment !== false),
  };
}

function listUnusedVisuals(root: XmlElement, slots: readonly XmlElement[]): ReportEntry[] {
  const usedKeys = new Set(slots.flatMap((slot) => listMembers(slot, 'sv').map(getVisualKey)));
  return listMembers(root, 'slotvisuals')
    .map(getVisualKey)
    .filter((key) => !usedKeys.has(key))
    .map((name) => ({ category: 'setting', name, reason: 'No sound slot uses this marking.' }));
}

export function readExpressionMap(root: XmlElement): ImportSource {
  const slots = listMembers(root, 'slots');
  const hasOwnColors = new Set(slots.map((slot) => getText(slot, 'color'))).size > 1;
  const articulations = slots.map((slot, index) => readSlot(slot, index, hasOwnColors));
  const name = removeExtension(getText(root, 'name'));
  const unusedSettings = listUnusedVisuals(root, slots);
  return createBankSource({
    formatName: 'Cubase expression map',
    name,
    banks: [{ name, host: 'Cubase', articulations, unusedSettings }],
  });
}
