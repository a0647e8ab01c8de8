import { clamp, scalePosition } from '@/core/common/math';
import type { CreateId } from '@/core/document/createDocument';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import type { Rect } from '@/core/surface/geometry';
import { cleanText, parseNumber } from '../../importText';
import { cleanCaption } from '../captionText';
import {
  getCellRect,
  getTargetKey,
  isDescriptiveName,
  type LayoutPart,
  type PartKind,
} from '../layoutModel';
import type { Mk2Node } from './mk2Nodes';

const FALLBACK_COLOR = '#C9CBD3';
const ORIENTATIONS = ['north', 'east', 'south', 'west'] as const;

function getOrientation({ properties }: Mk2Node): (typeof ORIENTATIONS)[number] {
  return ORIENTATIONS[Number(properties.get('orientation'))] ?? 'north';
}

function getColor({ properties }: Mk2Node, key: string): string {
  const color = properties.get(key) ?? '';
  return /^#[0-9A-F]{6}$/.test(color) ? color : FALLBACK_COLOR;
}

function getDefaultValue({ values }: Mk2Node, key: string): number {
  return scalePosition(clamp(parseNumber(values.get(key)) ?? 0, 0, 1), 0, MAX_7_BIT);
}

/** Modules grow upward and to the right, so the messages of a reversed control are inverted. */
export function isReversed(node: Mk2Node): boolean {
  if (node.type === 'RADIAL') return node.properties.get('inverted') === '1';
  return node.type === 'FADER' && ['south', 'west'].includes(getOrientation(node));
}

export function isMomentaryButton({ type, properties }: Mk2Node): boolean {
  return type === 'BUTTON' && (properties.get('buttonType') ?? '0') === '0';
}

export function isHiddenNode({ properties }: Mk2Node): boolean {
  return properties.get('visible') === '0';
}

function hasBackground({ type, properties, opacity }: Mk2Node): boolean {
  return type === 'GROUP' && properties.get('background') === '1' && opacity !== 0;
}

/** The panel that shows and hides `node`. It is also the background of a group. */
export function createHideablePart(node: Mk2Node, frame: Rect): LayoutPart {
  return {
    kind: 'panel',
    frame,
    color: getColor(node, 'color'),
    text: '',
    fields: isHiddenNode(node) ? { startsHidden: true } : {},
    isHideable: true,
    isOpaqueGroup: hasBackground(node),
    targetKey: getTargetKey(node.id, 'panel'),
  };
}

function getValueFields(node: Mk2Node): Partial<ControlModule> {
  const value = getDefaultValue(node, 'x');
  return {
    defaultValues: [isReversed(node) ? MAX_7_BIT - value : value],
    ...(node.properties.get('centered') === '1' && { isBipolar: true }),
  };
}

/** Each becomes a module. */
const MAX_RADIO_BUTTON_COUNT = 128;

function createRadioParts(
  node: Mk2Node,
  whole: LayoutPart,
  createGroupName: CreateId
): LayoutPart[] {
  const count = clamp(
    Math.round(parseNumber(node.properties.get('steps')) ?? 2),
    1,
    MAX_RADIO_BUTTON_COUNT
  );
  const orientation = getOrientation(node);
  const exclusiveGroup = createGroupName();
  const selectedIndex = parseNumber(node.values.get('x')) ?? 0;
  return Array.from({ length: count }, (_, index) => {
    const position = orientation === 'north' || orientation === 'west' ? count - 1 - index : index;
    const isRow = orientation === 'east' || orientation === 'west';
    return {
      ...whole,
      frame: isRow
        ? getCellRect(whole.frame, position, 0, count, 1)
        : getCellRect(whole.frame, 0, position, 1, count),
      text: String(index + 1),
      fields: {
        buttonMode: 'toggle',
        exclusiveGroup,
        defaultValues: [index === selectedIndex ? MAX_7_BIT : 0],
      },
    };
  });
}

/** The parts of `node` at the absolute `frame`. Undefined for an unknown type. */
export function createMk2Parts(
  node: Mk2Node,
  frame: Rect,
  createGroupName: CreateId
): LayoutPart[] | undefined {
  const { properties } = node;
  const name = cleanText(properties.get('name') ?? '');
  const createPart = (kind: PartKind, fields: Partial<ControlModule> = {}): LayoutPart => ({
    ...{ kind, frame, fields, color: getColor(node, 'color') },
    text: isDescriptiveName(name) && kind !== 'panel' ? name : '',
  });
  switch (node.type) {
    case 'FADER': {
      const isHorizontal = ['east', 'west'].includes(getOrientation(node));
      const jumpsToTouch = properties.get('response') !== '1';
      return [createPart('fader', { ...getValueFields(node), isHorizontal, jumpsToTouch })];
    }
    case 'RADIAL':
      return [createPart('knob', getValueFields(node))];
    case 'ENCODER':
      return [createPart('knob', { isEndless: true })];
    case 'BUTTON': {
      const isToggle = !isMomentaryButton(node);
      return [
        createPart(
          'button',
          isToggle ? { buttonMode: 'toggle', defaultValues: [getDefaultValue(node, 'x')] } : {}
        ),
      ];
    }
    case 'RADIO':
      return createRadioParts(node, createPart('button'), createGroupName);
    case 'XY':
    case 'RADAR':
      return [
        createPart('xy', {
          defaultValues: [getDefaultValue(node, 'x'), getDefaultValue(node, 'y')],
        }),
      ];
    case 'LABEL':
    case 'TEXT':
      return [
        {
          ...createPart('display'),
          color: getColor(node, 'textColor'),
          text: cleanCaption(node.values.get('text') ?? ''),
        },
      ];
    case 'BOX':
      return [createPart('panel')];
    case 'GROUP':
      return hasBackground(node)
        ? [{ ...createPart('panel'), isOpaqueGroup: node.opacity === 1 }]
        : [];
    case 'PAGER':
    case 'GRID':
      return [];
    default:
      return undefined;
  }
}
