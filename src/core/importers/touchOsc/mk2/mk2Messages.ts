import { hostAddressesSchema } from '@/core/moduleKinds/appearanceFields';
import { cleanText } from '../../importText';
import {
  type Binding,
  CONTAINER_MESSAGE_PROBLEM,
  createBindingEvents,
  createFixedEvent,
  createLayoutMessage,
  describeAdjustment,
  followsTouch,
} from '../bindingEvents';
import {
  createProblemMessage,
  type EventTemplate,
  isSendingMessage,
  isTogglePart,
  type LayoutItem,
  type LayoutMessage,
  type LayoutPart,
} from '../layoutModel';
import {
  type BindingSource,
  isDefaultMidi,
  type NodeScope,
  readMidiBinding,
  readOscBinding,
  resolveOscAddress,
} from './mk2Bindings';
import { readLocalMessage } from './mk2LocalMessages';
import { findReceivedProperty } from './mk2NodeIndex';
import type { Mk2Message, Mk2Node } from './mk2Nodes';
import { isMomentaryButton } from './mk2Parts';

const MAX_CONNECTION_COUNT = 10;

function getMessageName(message: Mk2Message, scope: NodeScope): string {
  if (message.protocol === 'osc')
    return cleanText(`OSC ${resolveOscAddress(message, scope) ?? ''}`);
  return message.protocol === 'midi' ? 'MIDI message' : `${message.protocol} message`;
}

function completeBinding(
  source: BindingSource,
  { flags, triggers }: Mk2Message,
  node: Mk2Node
): Binding {
  const { type, properties } = node;
  // A momentary button whose press or release is off does not change its value on that edge.
  const isMomentary = isMomentaryButton(node);
  const hasEdge = (condition: string, property: string): boolean =>
    triggers.some(
      (trigger) =>
        (trigger.condition === 'ANY' || trigger.condition === condition) &&
        !(isMomentary && trigger.var === 'x' && properties.get(property) === '0')
    );
  const sends = flags.send !== '0' && triggers.length > 0 && properties.get('interactive') !== '0';
  return {
    min: source.min,
    max: source.max,
    event: { sends, receives: flags.receive !== '0', ...source.event },
    variable: type === 'ENCODER' && source.variable === 'y' ? 'direction' : source.variable,
    sendsOnRise: hasEdge('RISE', 'press'),
    sendsOnFall: hasEdge('FALL', 'release'),
    isTriggeredByTouch: triggers.every((trigger) => trigger.var === 'touch'),
  };
}

/** A radio's value is the index of its selected cell. */
function createRadioEvents(
  { event, variable, min, max }: Binding,
  cellIndex: number
): EventTemplate[] {
  return [createFixedEvent(event, 'press', variable === 'x' ? min + cellIndex * (max - min) : max)];
}

/** The last character stands for connection 1. Undefined when every connection is chosen. */
function readConnectionNumbers({ flags: { connections = '' } }: Mk2Message): number[] | undefined {
  if (!connections.includes('0')) return undefined;
  return [...connections.slice(-MAX_CONNECTION_COUNT)]
    .reverse()
    .flatMap((digit, index) => (digit === '1' ? index + 1 : []));
}

/** Undefined unless a host sets the color or the visibility of `part` through `message`. */
function readHostMessage(
  message: Mk2Message,
  scope: NodeScope,
  part: LayoutPart
): LayoutMessage | undefined {
  const property = findReceivedProperty(message);
  const isColor = property === 'color' || (property === 'textColor' && part.kind === 'display');
  // Hiding any other panel would also hide the controls that only lie in front of it.
  const isVisibility = property === 'visible' && (part.kind !== 'panel' || part.isHideable);
  const address = isColor || isVisibility ? resolveOscAddress(message, scope) : undefined;
  if (address === undefined) return undefined;
  const { data } = hostAddressesSchema.safeParse({ [isColor ? 'color' : 'visible']: address });
  return data && { name: getMessageName(message, scope), eventsByPart: [], hostAddresses: data };
}

function readMk2Message(
  message: Mk2Message,
  scope: NodeScope,
  parts: readonly LayoutPart[]
): LayoutMessage {
  const { node } = scope;
  const name = getMessageName(message, scope);
  const createProblem = (problem: string): LayoutMessage => createProblemMessage(name, problem);
  if (message.flags.enabled === '0') return createProblem('It is turned off in the layout.');
  if (message.protocol === 'local')
    return readLocalMessage(message, scope, parts, (source) =>
      completeBinding(source, message, node)
    );
  if (message.protocol !== 'midi' && message.protocol !== 'osc')
    return createProblem('Only MIDI and OSC are converted.');
  if (node.type === 'GRID')
    return createProblem('A grid repeats the message of its cells, which have their own.');

  const [firstPart] = parts;
  if (!firstPart) return createProblem(CONTAINER_MESSAGE_PROBLEM);
  const connectionNumbers = readConnectionNumbers(message);
  if (connectionNumbers?.length === 0) return createProblem('It is on no connection.');
  const hostMessage = readHostMessage(message, scope, firstPart);
  if (hostMessage) return hostMessage;

  const source =
    message.protocol === 'midi' ? readMidiBinding(message, scope) : readOscBinding(message, scope);
  if (typeof source === 'string') return createProblem(source);
  const binding = completeBinding(source, message, node);
  if (!binding.event.sends && !binding.event.receives) return createProblem('Nothing triggers it.');

  const isRadio = node.type === 'RADIO';
  const results = parts.map((part, index) =>
    isRadio ? createRadioEvents(binding, index) : createBindingEvents(binding, part)
  );
  return {
    isDefaultMidi: isDefaultMidi(message),
    connectionNumbers,
    adjustment: describeAdjustment(binding, isRadio ? undefined : firstPart),
    followsTouch: !isRadio && followsTouch(binding),
    ...createLayoutMessage(name, results),
  };
}

/** The node's messages. A toggle whose state no message sends becomes a momentary button. */
export function readMk2Messages(
  scope: NodeScope,
  parts: LayoutPart[]
): Pick<LayoutItem, 'parts' | 'messages'> {
  const messages = scope.node.messages.map((message) => readMk2Message(message, scope, parts));
  const sentMessages = messages.filter(isSendingMessage);
  const isStateless =
    sentMessages.length > 0 && sentMessages.every((message) => message.followsTouch);
  if (!isStateless || !parts.some(isTogglePart)) return { parts, messages };
  return readMk2Messages(
    scope,
    parts.map((part) => ({
      ...part,
      fields: { ...part.fields, buttonMode: 'momentary', defaultValues: [0] },
    }))
  );
}
