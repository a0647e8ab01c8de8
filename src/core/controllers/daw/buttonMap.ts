import type { ButtonLayer, ButtonRow, DawTemplate } from './DawTemplate';
import { getDawTemplate } from './dawTemplates';
import {
  BUTTON_GROUPS,
  type ButtonId,
  findStripButton,
  type LedId,
  type StripButtonKind,
} from '@/core/protocols/dawSurface/buttonIds';
import type { LedState } from '@/core/protocols/dawSurface/UnitProtocol';

const STRIP_BUTTON_NAMES: Record<StripButtonKind, string> = {
  record: 'Record',
  solo: 'Solo',
  mute: 'Mute',
  select: 'Select',
  vpot: 'V-pot push',
  auto: 'Auto',
  insert: 'Insert',
};

/** What a strip's buttons show. */
export const STRIP_BUTTON_LABELS: Record<StripButtonKind, string> = {
  ...STRIP_BUTTON_NAMES,
  record: 'Rec',
  select: 'Sel',
};

const EXTENDED_IDS = new Set<ButtonId>([
  ...BUTTON_GROUPS.function,
  ...BUTTON_GROUPS.view,
  ...BUTTON_GROUPS.modifier,
  ...BUTTON_GROUPS.automation,
  ...BUTTON_GROUPS.utility,
]);
const TIMED_IDS = new Set<ButtonId>([...BUTTON_GROUPS.transport, ...BUTTON_GROUPS.cursor]);

export interface HostContext {
  isButtonHeld: (id: ButtonId) => boolean;
  getLed: (id: LedId) => LedState;
  getAssignmentText: () => string;
}

function findRow(template: DawTemplate, id: ButtonId): ButtonRow | undefined {
  return template.rows.find((row) => id in row.labels);
}

/** The name of button `id` without any layer, such as "Mute 3" or "Undo". */
export function getButtonName(template: DawTemplate, id: ButtonId): string {
  const stripButton = findStripButton(id);
  if (stripButton) return `${STRIP_BUTTON_NAMES[stripButton.kind]} ${stripButton.stripIndex + 1}`;
  // A custom button outlives a change of protocol, so both standard legends are searched.
  const row =
    findRow(template, id) ??
    findRow(getDawTemplate('generic'), id) ??
    findRow(getDawTemplate('proTools'), id);
  const label = row?.labels[id];
  if (label === undefined) throw new Error(`no template has a label for button id "${id}"`);
  return label;
}

/** The function, view, modifier, automation and utility groups need the DAW expansion. */
export function isExtendedButton(id: ButtonId): boolean {
  return EXTENDED_IDS.has(id);
}

export function isModifierButton(template: DawTemplate, id: ButtonId): boolean {
  return template.modifierIds.some((modifierId) => modifierId === id);
}

/** True when the host reads how long `id` is held, so a long press cannot open its assignment. */
export function isTimedButton(template: DawTemplate, id: ButtonId): boolean {
  return (
    findStripButton(id) !== undefined ||
    TIMED_IDS.has(id) ||
    isModifierButton(template, id) ||
    findRow(template, id)?.isHeld === true
  );
}

function isLayerActive({ condition }: ButtonLayer, context: HostContext): boolean {
  if ('heldId' in condition) return context.isButtonHeld(condition.heldId);
  if ('assignment' in condition) return condition.assignment.test(context.getAssignmentText());
  return context.getLed(condition.ledId) === (condition.isBlinking ? 'blinking' : 'on');
}

export function listActiveLayers(template: DawTemplate, context: HostContext): ButtonLayer[] {
  return template.layers.filter((layer) => isLayerActive(layer, context));
}
