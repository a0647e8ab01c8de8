/** Converts the messages that one TouchOSC control sends to another into actions. */

import { clamp } from '@/core/common/math';
import type { Action, PanelMode } from '@/core/eventTypes/actions/actionSchema';
import type { EventFields, EventTrigger } from '@/core/eventTypes/eventSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { parseNumber } from '../../importText';
import { type Binding, describeAdjustment } from '../bindingEvents';
import {
  createProblemMessage,
  type EventTemplate,
  getTargetKey,
  isTogglePart,
  type LayoutMessage,
  type LayoutPart,
} from '../layoutModel';
import { type BindingSource, type NodeScope, readLocalBinding } from './mk2Bindings';
import type { NodeIndex } from './mk2NodeIndex';
import type { Mk2Message, Mk2Node, TextFields } from './mk2Nodes';
import { isMomentaryButton, isReversed } from './mk2Parts';

/** What a part passes on at `trigger`, in TouchOSC's values. A constant has `min` equal to `max`. */
interface LocalOutput {
  trigger: EventTrigger;
  min: number;
  max: number;
}

/** The event for `output`, or for the user the reason why there is none. */
type OutputConverter = (output: LocalOutput) => EventTemplate | string;

const MESSAGE_NAME = 'local message';
const NO_ACTION_PROBLEM = 'No action changes its target in the same way.';
const CONTINUOUS_TYPES = ['FADER', 'RADIAL', 'XY'];

const createConstant = (trigger: EventTrigger, value: number): LocalOutput => ({
  trigger,
  min: value,
  max: value,
});

function createActionTemplate(action: Action, fields: EventFields): EventTemplate {
  return { ...fields, type: 'action', action, sends: true, receives: false };
}

function listButtonOutputs(binding: Binding, part: LayoutPart): LocalOutput[] {
  const { variable, min, max, sendsOnRise, sendsOnFall, isTriggeredByTouch } = binding;
  if (isTogglePart(part) && variable === 'touch') return [];
  // A finger lands and lifts both when a toggle turns on and when it turns off.
  const firesAtEveryTap = isTogglePart(part) && isTriggeredByTouch;
  if (firesAtEveryTap || (sendsOnRise && sendsOnFall)) {
    return min === max
      ? [createConstant('press', max), createConstant('release', max)]
      : [{ trigger: 'change', min, max }];
  }
  return [sendsOnRise ? createConstant('press', max) : createConstant('release', min)];
}

/** Empty when no trigger of the module stands for those of `binding`. */
function listOutputs(
  binding: Binding,
  source: Mk2Node,
  part: LayoutPart,
  partIndex: number
): LocalOutput[] {
  const { variable, min, max, sendsOnRise, sendsOnFall } = binding;
  if (source.type === 'RADIO' && variable !== 'touch')
    return [createConstant('press', min + partIndex * (max - min))];
  if (source.type === 'BUTTON') return listButtonOutputs(binding, part);
  const followsValue = (variable === 'x' || variable === 'y') && sendsOnRise && sendsOnFall;
  if (!CONTINUOUS_TYPES.includes(source.type) || !followsValue) return [];
  const axisTrigger = variable === 'x' ? 'axisX' : 'axisY';
  return [{ trigger: part.kind === 'xy' ? axisTrigger : 'change', min, max }];
}

function convertToLink(
  { trigger, min, max }: LocalOutput,
  source: Mk2Node,
  target: Mk2Node,
  axisIndex: number
): EventTemplate | string {
  const toModuleValue = (value: number): number =>
    Math.round(MAX_7_BIT * clamp(isReversed(target) ? 1 - value : value, 0, 1));
  const range = { min: toModuleValue(min), max: toModuleValue(max) };
  const isClipped = Math.min(min, max) < 0 || Math.max(min, max) > 1;
  const isContinuous = CONTINUOUS_TYPES.includes(source.type);
  if (isContinuous && (isClipped || target.type === 'BUTTON')) return NO_ACTION_PROBLEM;
  // A link presses a momentary button only for as long as its source is pressed.
  const staysPressed = Math.max(range.min, range.max) > 0 && !isMomentaryButton(source);
  if (isMomentaryButton(target) && staysPressed) return NO_ACTION_PROBLEM;
  return createActionTemplate(
    {
      kind: 'setModule',
      targetId: getTargetKey(target.id, 0),
      ...(axisIndex > 0 && { axisIndex }),
    },
    range.min === range.max
      ? { trigger, valueMode: 'fixed', fixedValue: range.max }
      : { trigger, ...range }
  );
}

function convertToRadioLink(
  { trigger, min, max }: LocalOutput,
  target: Mk2Node
): EventTemplate | string {
  if (min !== max) return NO_ACTION_PROBLEM;
  const cellCount = parseNumber(target.properties.get('steps')) ?? 2;
  const targetId = getTargetKey(target.id, clamp(Math.trunc(max), 0, cellCount - 1));
  return createActionTemplate(
    { kind: 'setModule', targetId },
    { trigger, valueMode: 'fixed', fixedValue: MAX_7_BIT }
  );
}

function convertToPageAction(
  { trigger, min, max }: LocalOutput,
  pager: Mk2Node
): EventTemplate | string {
  const tab = min === max ? pager.children[Math.trunc(max)] : undefined;
  if (!tab) return NO_ACTION_PROBLEM;
  return createActionTemplate(
    { kind: 'goToPage', targetId: getTargetKey(tab.id, 'page') },
    { trigger }
  );
}

function convertToPanelAction({ trigger, min, max }: LocalOutput, target: Mk2Node): EventTemplate {
  const [isShownAtMin, isShownAtMax] = [min !== 0, max !== 0];
  const constantMode: PanelMode = isShownAtMax ? 'show' : 'hide';
  const mode = isShownAtMin === isShownAtMax ? constantMode : 'follow';
  return createActionTemplate(
    { kind: 'showPanel', targetId: getTargetKey(target.id, 'panel'), mode },
    { trigger, ...(mode === 'follow' && isShownAtMin && { isInverted: true }) }
  );
}

/** The converter for what the message changes, or for the user the reason why there is none. */
function findConverter(
  { dstType, dstVar, dstID = '' }: TextFields,
  source: Mk2Node,
  nodes: NodeIndex
): OutputConverter | string {
  const target = nodes.nodesById.get(dstID);
  if (!target) return 'Its target is not in the layout.';
  if (target === source && dstType !== 'PROPERTY') return 'A link cannot set its own control.';
  if (dstType === 'PROPERTY') {
    const isHideable = nodes.hideableNodes.has(target);
    if (dstVar === 'visible' && isHideable) return (output) => convertToPanelAction(output, target);
    return dstVar === 'interactive' && isHideable
      ? 'It is not needed: a hidden panel takes no touches.'
      : 'No action changes this property.';
  }
  if (dstVar === 'text') return 'No action changes the text of a label.';
  if (target.type === 'PAGER' && dstVar === 'page')
    return (output) => convertToPageAction(output, target);
  if (target.type === 'RADIO' && dstVar === 'x')
    return (output) => convertToRadioLink(output, target);
  const axisIndex = (target.type === 'XY' ? ['x', 'y'] : ['x']).indexOf(dstVar ?? '');
  if (axisIndex < 0 || ![...CONTINUOUS_TYPES, 'BUTTON'].includes(target.type))
    return NO_ACTION_PROBLEM;
  return (output) => convertToLink(output, source, target, axisIndex);
}

/** `completeBinding` adds the message's triggers to what it carries. */
export function readLocalMessage(
  message: Mk2Message,
  scope: NodeScope,
  parts: readonly LayoutPart[],
  completeBinding: (source: BindingSource) => Binding
): LayoutMessage {
  const { node } = scope;
  const createProblem = (problem: string): LayoutMessage =>
    createProblemMessage(MESSAGE_NAME, problem);
  const convertOutput = findConverter(message.flags, node, scope.nodes);
  if (typeof convertOutput === 'string') return createProblem(convertOutput);
  const source = readLocalBinding(message, scope);
  if (typeof source === 'string') return createProblem(source);
  const binding = completeBinding(source);
  if (!binding.event.sends || !(binding.sendsOnRise || binding.sendsOnFall))
    return createProblem('No finger triggers it.');

  const results = parts.map((part, index) =>
    listOutputs(binding, node, part, index).map(convertOutput)
  );
  const problem = results.flat().find((result) => typeof result === 'string');
  if (problem || results.flat().length === 0) return createProblem(problem ?? NO_ACTION_PROBLEM);
  return {
    name: MESSAGE_NAME,
    eventsByPart: results.map((events) => events.filter((event) => typeof event !== 'string')),
    adjustment: node.type === 'RADIO' ? undefined : describeAdjustment(binding, parts[0]),
  };
}
