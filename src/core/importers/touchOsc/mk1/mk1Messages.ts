import { toByteArray } from 'base64-js';

import { hostAddressesSchema } from '@/core/moduleKinds/appearanceFields';
import { cleanText, parseNumber } from '../../importText';
import { listChildren, type XmlElement } from '../../reading/parseXml';
import {
  type Binding,
  createBindingEvents,
  createFixedEvent,
  createLayoutMessage,
  describeAdjustment,
} from '../bindingEvents';
import {
  createProblemMessage,
  type EventTemplate,
  type LayoutMessage,
  type LayoutPart,
} from '../layoutModel';

/** By the `type` attribute of a `midi` element. */
const MIDI_EVENTS: readonly EventTemplate[] = [
  { type: 'cc' },
  { type: 'note' },
  { type: 'programChange' },
  { type: 'realtime', realtimeCommand: 'start' },
  { type: 'realtime', realtimeCommand: 'stop' },
  { type: 'realtime', realtimeCommand: 'continue' },
  { type: 'aftertouch', isPolyphonic: true },
  { type: 'aftertouch' },
  { type: 'pitchBend' },
  { type: 'sysex' },
];

/** A part, and what a multi-control appends to its OSC address for it. */
export interface Mk1Cell {
  part: LayoutPart;
  addressSuffix: string;
}

const textDecoder = new TextDecoder();

/** Names, captions and addresses are stored as base64. Text that is not base64 is used as it is. */
function decodeBase64(text: string): string {
  const isBase64 = text.length % 4 === 0 && /^[A-Za-z0-9+/]*={0,2}$/.test(text);
  if (!isBase64) return text;
  const byteText = atob(text);
  return /[^ -~]/.test(byteText) ? textDecoder.decode(toByteArray(text)) : byteText;
}

export function decodeAttribute(text = ''): string {
  return cleanText(decodeBase64(text), 512);
}

/** Keeps inner spaces and accents as written, because a receiver compares bytes. */
export function decodeAddress(text = ''): string {
  return decodeBase64(text).trim();
}

function createBinding(
  { attributes }: XmlElement,
  source: Pick<Binding, 'event' | 'variable' | 'min' | 'max' | 'isTriggeredByTouch'>
): Binding {
  const { event, variable, min, max, isTriggeredByTouch } = source;
  const isInverted =
    attributes[attributes.type === 'xy' ? `inverted_${variable}` : 'inverted'] === 'true';
  return {
    min,
    max,
    isTriggeredByTouch,
    event: {
      sends: attributes.type !== 'led',
      receives: true,
      ...event,
      ...(isInverted && { isInverted }),
    },
    variable: attributes.type === 'encoder' && variable === 'x' ? 'direction' : variable,
    sendsOnRise: attributes.sp !== 'false',
    sendsOnFall: attributes.sr !== 'false' && variable !== 'none',
  };
}

function isCommandEvent({ type }: EventTemplate): boolean {
  return type === 'realtime' || type === 'sysex';
}

/** The type and address of a MIDI message. Undefined for an unknown `type` attribute. */
function readMidiEvent(attributes: XmlElement['attributes']): EventTemplate | undefined {
  const template = MIDI_EVENTS[parseNumber(attributes.type) ?? -1];
  if (template?.type === 'sysex') {
    return {
      ...template,
      sysexHex: attributes.sysex?.replace(/\s/g, '').replace(/..(?!$)/g, '$& '),
    };
  }
  if (!template || isCommandEvent(template)) return template;
  return {
    channel: parseNumber(attributes.channel) ?? 1,
    number: parseNumber(attributes.data1) ?? 0,
    ...template,
  };
}

function readMidiMessage(
  { attributes }: XmlElement,
  control: XmlElement,
  cells: readonly Mk1Cell[]
): LayoutMessage {
  const name = `MIDI message ${cleanText(attributes.var ?? '')}`;
  const event = readMidiEvent(attributes);
  const [, key, cellNumber] = /^([xyz])(\d*)$/.exec(attributes.var ?? '') ?? [];
  if (!event || !key)
    return createProblemMessage(name, 'Only a control’s value and touch are converted.');
  const binding = createBinding(control, {
    event,
    isTriggeredByTouch: key === 'z',
    variable: isCommandEvent(event) ? 'none' : key === 'z' ? 'touch' : key === 'y' ? 'y' : 'x',
    min: parseNumber(attributes.data2f) ?? 0,
    max: parseNumber(attributes.data2t) ?? 127,
  });
  const isAddressed = (index: number): boolean => !cellNumber || Number(cellNumber) === index + 1;
  const results = cells.map(({ part }, index) =>
    isAddressed(index) ? createBindingEvents(binding, part) : []
  );
  return {
    adjustment: describeAdjustment(binding, cells[0]?.part),
    ...createLayoutMessage(name, results),
  };
}

function readOscMessage(
  control: XmlElement,
  cells: readonly Mk1Cell[],
  address: string
): LayoutMessage {
  const { scalef, scalet } = control.attributes;
  const results = cells.map(({ part, addressSuffix }) => {
    const { kind } = part;
    const variable = kind === 'display' ? 'text' : kind === 'xy' ? 'xy' : 'x';
    const argument = { oscArgType: kind === 'display' ? 's' : 'f' } as const;
    const oscArguments = kind === 'xy' ? [argument, argument] : [argument];
    const event: EventTemplate = { type: 'osc', oscAddress: address + addressSuffix, oscArguments };
    const range = { min: parseNumber(scalef) ?? 0, max: parseNumber(scalet) ?? 1 };
    const binding = createBinding(control, {
      event,
      variable,
      isTriggeredByTouch: false,
      ...range,
    });
    return createBindingEvents(binding, part);
  });
  const isXyPad = cells[0]?.part.kind === 'xy';
  return {
    // Every Mk1 control listens at these two addresses without declaring them.
    hostAddresses: hostAddressesSchema.safeParse({
      color: `${address}/color`,
      visible: `${address}/visible`,
    }).data,
    adjustment: isXyPad
      ? 'It sends the horizontal value first. Check the axes with your receiver.'
      : undefined,
    ...createLayoutMessage(`OSC ${address}`, results),
  };
}

function listKeystrokeMessages({ attributes }: XmlElement): LayoutMessage[] {
  return attributes.key
    ? [createProblemMessage('Keystroke', 'Only MIDI and OSC are converted.')]
    : [];
}

function createTabMessage(
  name: string,
  template: EventTemplate | undefined,
  value: number
): LayoutMessage {
  if (!template) return createProblemMessage(name, 'This kind of MIDI message is not known.');
  const event = createFixedEvent({ ...template, sends: true, receives: false }, 'press', value);
  return {
    ...createLayoutMessage(name, [[event]]),
    adjustment: 'TouchOSC sends this when the page opens. Here, tap “Announce page”.',
  };
}

/** What a page sends when it opens. Its MIDI message is in the attributes named `midi_…`. */
export function readMk1TabMessages(tab: XmlElement): LayoutMessage[] {
  const { osc_cs, midi_type, midi_channel, midi_data1, midi_data2, midi_data2t, midi_sysex } =
    tab.attributes;
  const messages = listKeystrokeMessages(tab);
  const oscAddress = decodeAddress(osc_cs);
  if (oscAddress !== '') {
    messages.push(
      createTabMessage(`OSC ${oscAddress}`, { type: 'osc', oscAddress, oscArguments: [] }, 1)
    );
  }
  if (midi_type !== undefined) {
    const event = readMidiEvent({
      type: midi_type,
      channel: midi_channel,
      data1: midi_data1,
      sysex: midi_sysex,
    });
    messages.push(
      createTabMessage('MIDI message', event, parseNumber(midi_data2 ?? midi_data2t) ?? 127)
    );
  }
  return messages;
}

/** The control's `midi` elements, and the OSC message that every control has without declaring it. */
export function readMk1Messages(
  control: XmlElement,
  cells: readonly Mk1Cell[],
  address: string
): LayoutMessage[] {
  const kind = cells[0]?.part.kind;
  // A label without an address of its own is a caption.
  const hasOsc =
    Boolean(control.attributes.osc_cs) ||
    (kind !== undefined && kind !== 'display' && kind !== 'panel');
  return listChildren(control, 'midi')
    .map((midi) => readMidiMessage(midi, control, cells))
    .concat(hasOsc ? readOscMessage(control, cells, address) : [], listKeystrokeMessages(control));
}
