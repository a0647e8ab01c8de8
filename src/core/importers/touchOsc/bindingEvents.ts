import { createEvent } from '@/core/eventTypes/createEvent';
import { eventFieldsSchema, type EventTrigger } from '@/core/eventTypes/eventSchema';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import {
  createProblemMessage,
  type EventTemplate,
  isTogglePart,
  type LayoutMessage,
  type LayoutPart,
} from './layoutModel';

/** One message of a control, in TouchOSC's terms. */
export interface Binding {
  /** The type, the address and the `sends` and `receives` switches. */
  event: EventTemplate;
  /** What the message carries. `direction` is an encoder's; `none` is a constant of `max`. */
  variable: 'x' | 'y' | 'xy' | 'touch' | 'text' | 'direction' | 'none';
  min: number;
  max: number;
  sendsOnRise: boolean;
  sendsOnFall: boolean;
  /** A finger's landing and lifting are its rise and fall, and not a change of the value. */
  isTriggeredByTouch: boolean;
}

/** By the values for one step counterclockwise and one step clockwise. */
const RELATIVE_MODES = new Map<string, EventTemplate['relativeMode']>([
  ['127,1', 'twosComplement'],
  ['65,1', 'signedBit'],
  ['63,65', 'binaryOffset'],
]);

export const CONTAINER_MESSAGE_PROBLEM = 'Groups, pagers and backgrounds have no messages here.';

const AXIS_TRIGGERS = { x: 'axisX', y: 'axisY', xy: 'change' } as const;

export function createFixedEvent(
  event: EventTemplate,
  trigger: EventTrigger,
  fixedValue: number
): EventTemplate {
  return { ...event, trigger, valueMode: 'fixed', fixedValue };
}

function createRangeEvent({ event, min, max }: Binding, trigger: EventTrigger): EventTemplate {
  return min === max ? createFixedEvent(event, trigger, max) : { trigger, min, max, ...event };
}

function createEdgeEvents(binding: Binding): EventTemplate[] {
  const { event, variable, min, max, sendsOnRise, sendsOnFall } = binding;
  // The player ends a note by itself.
  const hasFall = sendsOnFall && !(event.type === 'note' && sendsOnRise);
  return [
    ...(sendsOnRise ? [createFixedEvent(event, 'press', max)] : []),
    ...(hasFall ? [createFixedEvent(event, 'release', variable === 'none' ? max : min)] : []),
  ];
}

/** Whether `binding` sends the same with every tap of a button, whatever the button's state. */
export function followsTouch({ event, variable, isTriggeredByTouch }: Binding): boolean {
  return (
    event.sends === true && (variable === 'touch' || (variable === 'none' && isTriggeredByTouch))
  );
}

/** A toggle has no trigger for a lifted finger, so it sends a whole tap as it turns on and off. */
function createTapEvents(binding: Binding): EventTemplate[] {
  const { event, variable, min, max, sendsOnRise, sendsOnFall } = binding;
  const values = [
    ...(sendsOnRise ? [max] : []),
    ...(sendsOnFall ? [variable === 'none' ? max : min] : []),
  ];
  return (['press', 'release'] as const).flatMap((trigger) =>
    values.map((value) => createFixedEvent({ ...event, receives: false }, trigger, value))
  );
}

function createRelativeEvents({ event, min, max }: Binding): EventTemplate[] | string {
  if (event.type !== 'cc' && event.type !== 'osc') {
    return 'An encoder can send its direction only as a CC or by OSC.';
  }
  const [counterclockwise, clockwise] = event.isInverted ? [max, min] : [min, max];
  const relativeEvent = { ...event, receives: false, isInverted: false };
  const standardMode =
    event.type === 'cc' && RELATIVE_MODES.get(`${counterclockwise},${clockwise}`);
  return standardMode
    ? [{ ...relativeEvent, relativeMode: standardMode }]
    : [{ ...relativeEvent, relativeMode: 'minMax', min: counterclockwise, max: clockwise }];
}

/** For the user: how the events of `binding` on `part` differ from the layout's message. */
export function describeAdjustment(
  binding: Binding,
  part: LayoutPart | undefined
): string | undefined {
  if (!part || !binding.event.sends) return undefined;
  if (isTogglePart(part) && followsTouch(binding) && binding.sendsOnFall) {
    return 'What TouchOSC sends when the finger lifts is sent as it lands, because the button is a toggle.';
  }
  const carriesValue = !['touch', 'none', 'direction'].includes(binding.variable);
  const isMomentary = part.kind === 'button' && !isTogglePart(part);
  return binding.isTriggeredByTouch && carriesValue && !isMomentary
    ? 'TouchOSC sends its value when a finger lands or lifts. Here it is sent when it changes.'
    : undefined;
}

/** The events of `binding` on `part`, or for the user the reason why it has none. */
export function createBindingEvents(binding: Binding, part: LayoutPart): EventTemplate[] | string {
  const { event, variable, sendsOnRise, sendsOnFall } = binding;
  const { kind } = part;
  if (kind === 'panel') return CONTAINER_MESSAGE_PROBLEM;
  if (kind === 'display') {
    const receivesText = variable === 'text' && event.type === 'osc' && event.receives;
    return receivesText
      ? [{ ...event, sends: false }]
      : 'A label can only receive its text, by OSC.';
  }
  if (variable === 'text') return 'Only a label has text.';
  if (variable === 'direction') return createRelativeEvents(binding);
  if (isTogglePart(part) && followsTouch(binding)) return createTapEvents(binding);
  const followsBothEdges = !event.sends || (sendsOnRise && sendsOnFall);
  if (kind === 'button' && followsBothEdges && variable !== 'none') {
    return [createRangeEvent(binding, 'change')];
  }
  if (kind !== 'button' && variable === 'none' && event.sends && !binding.isTriggeredByTouch) {
    return [createFixedEvent(event, kind === 'xy' ? 'axisX' : 'change', binding.max)];
  }
  if (kind === 'button' || variable === 'touch' || variable === 'none') {
    return event.sends ? createEdgeEvents(binding) : 'It receives nothing that a control can show.';
  }
  if (kind === 'xy') return [createRangeEvent(binding, AXIS_TRIGGERS[variable])];
  return variable === 'x'
    ? [createRangeEvent(binding, 'change')]
    : 'Only an XY pad has two values.';
}

function describeEventProblem(template: EventTemplate): string | undefined {
  const event = createEvent('candidate', template.type, template);
  if (eventFieldsSchema.safeParse(event).success && listEventProblems(event).length === 0)
    return undefined;
  return template.type === 'osc'
    ? 'Its OSC address or arguments are not valid. An address starts with “/”.'
    : 'Its channel, number or value is outside the MIDI range.';
}

/** A message with the events of each part, unless one of them is a reason or is not valid. */
export function createLayoutMessage(
  name: string,
  results: (EventTemplate[] | string)[]
): LayoutMessage {
  const eventsByPart = results.map((result) => (typeof result === 'string' ? [] : result));
  const events = eventsByPart.flat();
  const problem =
    results.find((result) => typeof result === 'string') ??
    (events.length === 0 ? 'Nothing triggers it.' : events.map(describeEventProblem).find(Boolean));
  return problem ? createProblemMessage(name, problem) : { name, eventsByPart };
}
