import { cleanText } from '../importText';
import {
  type Binding,
  CONTAINER_MESSAGE_PROBLEM,
  createBindingEvents,
  createFixedEvent,
  createLayoutMessage,
  describeAdjustment,
  followsTouch,
} from './bindingEvents';
import {
  createProblemMessage,
  type EventTemplate,
  isSendingMessage,
  isTogglePart,
  type LayoutItem,
  type LayoutMessage,
  type LayoutPart,
} from './layoutModel';
import {
  type BindingSource,
  isDefaultMidi,
  type NodeScope,
  readMidiBinding,
  readOscBinding,
  resolveOscAddress,
} from './mk2Bindings';
import type { Mk2Message, Mk2Node } from './mk2Nodes';

function getMessageName(message: Mk2Message, scope: NodeScope): string {
  if (message.protocol === 'osc')
    return cleanText(`OSC ${resolveOscAddress(message, scope) ?? ''}`);
  return message.protocol === 'midi' ? 'MIDI message' : `${message.protocol} message`;
}

function completeBinding(
  source: BindingSource,
  { flags, triggers }: Mk2Message,
  { type, properties }: Mk2Node
): Binding {
  // A momentary button whose press or release is off does not change its value on that edge.
  const isMomentary = type === 'BUTTON' && (properties.get('buttonType') ?? '0') === '0';
  const hasEdge = (condition: string, property: string): boolean =>
    triggers.some(
      (trigger) =>
        (trigger.condition === 'ANY' || trigger.condition === condition) &&
        !(isMomentary && trigger.var === 'x' && properties.get(property) === '0')
    );
  const sends = flags.send !== '0' && triggers.length > 0 && properties.get('interactive') !== '0';
  return {
    ...source,
    event: { ...source.event, sends, receives: flags.receive !== '0' },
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
    return createProblem('Messages from one control to another have no equivalent.');
  if (message.protocol !== 'midi' && message.protocol !== 'osc')
    return createProblem('Only MIDI and OSC are converted.');
  if (node.type === 'GRID')
    return createProblem('A grid repeats the message of its cells, which have their own.');

  if (parts.length === 0) return createProblem(CONTAINER_MESSAGE_PROBLEM);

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
    ...createLayoutMessage(name, results),
    isDefaultMidi: isDefaultMidi(message),
    adjustment: describeAdjustment(binding, isRadio ? undefined : parts[0]),
    followsTouch: !isRadio && followsTouch(binding),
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
    parts.map((part) => ({ ...part, fields: {} }))
  );
}
