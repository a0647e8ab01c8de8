import type { OscArgument } from '@/core/eventTypes/eventSchema';
import { parseNumber } from '../../importText';
import type { Binding } from '../bindingEvents';
import type { EventTemplate } from '../layoutModel';
import type { NodeIndex } from './mk2NodeIndex';
import type { Mk2Message, Mk2Node, TextFields } from './mk2Nodes';

/** A node with what its messages can refer to. */
export interface NodeScope {
  node: Mk2Node;
  index: number;
  parent?: NodeScope;
  nodes: NodeIndex;
}

export type BindingSource = Omit<Binding, 'sendsOnRise' | 'sendsOnFall' | 'isTriggeredByTouch'>;

/** `valueIndex` is the position among the message's sources of the one that carries the value. */
const MIDI_TYPES = new Map<string, { event: EventTemplate; valueIndex: 1 | 2 }>([
  ['CONTROLCHANGE', { event: { type: 'cc' }, valueIndex: 2 }],
  ['NOTE_ON', { event: { type: 'note' }, valueIndex: 2 }],
  ['POLYPRESSURE', { event: { type: 'aftertouch', isPolyphonic: true }, valueIndex: 2 }],
  ['PROGRAMCHANGE', { event: { type: 'programChange' }, valueIndex: 1 }],
  ['CHANNELPRESSURE', { event: { type: 'aftertouch' }, valueIndex: 1 }],
  ['PITCHBEND', { event: { type: 'pitchBend' }, valueIndex: 1 }],
]);
const OSC_ARGUMENT_TYPES = new Map<string | undefined, OscArgument['oscArgType']>([
  ['STRING', 's'],
  ['FLOAT', 'f'],
  ['BOOLEAN', 'T'],
]);
const MIDI_FIELDS = ['channel', 'data1', 'data2'];
const VARIABLES = ['x', 'y', 'touch', 'text'] as const;
const UNRESOLVED_SOURCE = 'Part of it comes from a property or value that changes while playing.';

function getScale({ scaleMin, scaleMax }: TextFields): { min: number; max: number } {
  return { min: parseNumber(scaleMin) ?? 0, max: parseNumber(scaleMax) ?? 1 };
}

function applyScale(source: TextFields, input: number): number {
  const { min, max } = getScale(source);
  return min + input * (max - min);
}

/** Resolves a key such as `name` or `parent.parent.tag`. */
function findProperty(scope: NodeScope | undefined, key: string): string | undefined {
  if (!scope) return undefined;
  if (key.startsWith('parent.')) return findProperty(scope.parent, key.slice('parent.'.length));
  if (key === 'index') return String(scope.index);
  return key === 'name' || key === 'tag' ? (scope.node.properties.get(key) ?? '') : undefined;
}

/** The number that a source always yields. Undefined when it follows the control. */
function resolveNumber(
  source: TextFields,
  constant: string | undefined,
  scope: NodeScope
): number | undefined {
  if (source.type === 'INDEX') return applyScale(source, scope.index);
  if (source.type === 'VALUE') return undefined;
  if (source.type !== 'PROPERTY') return parseNumber(constant) ?? 0;
  const input = parseNumber(findProperty(scope, source.key ?? source.value ?? ''));
  return input === undefined ? undefined : applyScale(source, input);
}

function resolveText(partial: TextFields, scope: NodeScope): string | undefined {
  if (partial.type === 'CONSTANT') return partial.value ?? '';
  if (partial.type === 'PROPERTY' && partial.conversion === 'STRING')
    return findProperty(scope, partial.value ?? '');
  return resolveNumber(partial, partial.value, scope)?.toString();
}

function findVariable(key: string | undefined): Binding['variable'] | undefined {
  return VARIABLES.find((variable) => variable === key);
}

export function isDefaultMidi({
  protocol,
  constants,
  sources: [, number, value],
}: Mk2Message): boolean {
  const describeSource = (source: TextFields = {}): string => {
    const { min, max } = getScale(source);
    return `${source.type} ${min} ${max}`;
  };
  return (
    protocol === 'midi' &&
    constants.type === 'CONTROLCHANGE' &&
    parseNumber(constants.channel) === 0 &&
    describeSource(number) === 'INDEX 0 1' &&
    describeSource(value) === 'VALUE 0 127'
  );
}

/** The binding, or for the user the reason why there is none. */
export function readMidiBinding(
  { constants, sources }: Mk2Message,
  scope: NodeScope
): BindingSource | string {
  if (constants.type === 'NOTE_OFF')
    return 'A separate Note Off is not needed: every note gets its own.';
  const { event, valueIndex } = MIDI_TYPES.get(constants.type ?? '') ?? {};
  if (!event || !valueIndex) return 'This kind of MIDI message cannot be read from a layout.';
  const numbers = MIDI_FIELDS.map((field, index) => {
    const number = resolveNumber(sources[index] ?? {}, constants[field], scope);
    return number === undefined ? undefined : Math.round(number);
  });
  const channelIndex = numbers[0];
  const number = valueIndex === 2 ? numbers[1] : 0;
  if (channelIndex === undefined || number === undefined) return UNRESOLVED_SOURCE;

  const address = { ...event, channel: channelIndex + 1, number };
  const constant = numbers[valueIndex];
  if (constant !== undefined)
    return { event: address, variable: 'none', min: constant, max: constant };
  const source = sources[valueIndex] ?? {};
  const variable = source.type === 'VALUE' ? findVariable(source.key) : undefined;
  const { min, max } = getScale(source);
  return variable
    ? { event: address, variable, min: Math.round(min), max: Math.round(max) }
    : UNRESOLVED_SOURCE;
}

/** What a local message carries, or for the user the reason why that is not known. */
export function readLocalBinding({ flags }: Mk2Message, scope: NodeScope): BindingSource | string {
  const event: EventTemplate = { type: 'action' };
  if (flags.type === 'VALUE') {
    const variable = findVariable(flags.value);
    return variable ? { event, variable, ...getScale(flags) } : UNRESOLVED_SOURCE;
  }
  const constant = resolveNumber(flags, flags.value === 'true' ? '1' : flags.value, scope);
  return constant === undefined
    ? UNRESOLVED_SOURCE
    : { event, variable: 'none', min: constant, max: constant };
}

function readOscArgument(partial: TextFields, scope: NodeScope): OscArgument | undefined {
  const oscArgType = OSC_ARGUMENT_TYPES.get(partial.conversion) ?? 'i';
  if (partial.type === 'VALUE') return { oscArgType };
  if (oscArgType === 's') {
    const constant = resolveText(partial, scope);
    return constant === undefined ? undefined : { oscArgType, constant };
  }
  const number = resolveNumber(partial, partial.value === 'true' ? '1' : partial.value, scope);
  if (number === undefined) return undefined;
  if (oscArgType === 'T') return { oscArgType, constant: number !== 0 };
  return { oscArgType, constant: oscArgType === 'i' ? Math.trunc(number) : number };
}

export function resolveOscAddress({ path }: Mk2Message, scope: NodeScope): string | undefined {
  const parts = path.map((partial) => resolveText(partial, scope));
  return parts.includes(undefined) ? undefined : parts.join('').trim();
}

/** The binding, or for the user the reason why there is none. */
export function readOscBinding(message: Mk2Message, scope: NodeScope): BindingSource | string {
  const oscAddress = resolveOscAddress(message, scope);
  const oscArguments = message.sources.flatMap((partial) => readOscArgument(partial, scope) ?? []);
  if (oscAddress === undefined || oscArguments.length < message.sources.length)
    return UNRESOLVED_SOURCE;

  const event: EventTemplate = { type: 'osc', oscAddress, oscArguments };
  const values = message.sources.filter(({ type }) => type === 'VALUE');
  const [first] = values;
  if (!first) return { event, variable: 'none', min: 1, max: 1 };
  const keys = values.map(({ value }) => value).join('');
  const variable = keys === 'xy' ? keys : findVariable(keys);
  const hasOneScale = values.every(
    ({ scaleMin, scaleMax }) => scaleMin === first.scaleMin && scaleMax === first.scaleMax
  );
  if (!variable || !hasOneScale)
    return 'Its arguments combine values in an order or with ranges that one event cannot send.';
  return { event, variable, ...getScale(first) };
}
