import type { ButtonLayer, ButtonRow, DawTemplate } from './DawTemplate';
import { getDawTemplate } from './dawTemplates';
import type { LedState } from '@/core/protocols/mackie/decoder';
import { NOTES, STRIP_COUNT, VPOT_PUSH_BASE_NOTE } from '@/core/protocols/mackie/protocol';

/** In note order, eight notes each. */
const STRIP_BUTTON_NAMES = ['Record', 'Solo', 'Mute', 'Select', 'V-pot push'];

export interface HostContext {
  isButtonHeld: (note: number) => boolean;
  getLed: (note: number) => LedState;
  getAssignmentText: () => string;
}

export function isRowNote(row: ButtonRow, note: number): boolean {
  return note >= row.note && note < row.note + row.labels.length;
}

function findRow(template: DawTemplate, note: number): ButtonRow | undefined {
  return template.rows.find((row) => isRowNote(row, note));
}

export function isStripButton(note: number): boolean {
  return note < VPOT_PUSH_BASE_NOTE + STRIP_COUNT;
}

/** The name of button `note` without any layer, such as "Mute 3" or "Undo". */
export function getButtonName(template: DawTemplate, note: number): string {
  if (isStripButton(note)) {
    return `${STRIP_BUTTON_NAMES[Math.floor(note / STRIP_COUNT)]} ${(note % STRIP_COUNT) + 1}`;
  }
  const row = findRow(template, note) ?? findRow(getDawTemplate('generic'), note);
  const label = row?.labels[note - row.note];
  if (label === undefined) throw new Error(`note must be in 0..${NOTES.scrub}, received ${note}`);
  return label;
}

/** The function, view, modifier, automation and utility groups need the DAW expansion. */
export function isExtendedButton(note: number): boolean {
  return note >= NOTES.firstFunction && note < NOTES.marker;
}

/** True when the host reads how long `note` is held, so a long press cannot open its assignment. */
export function isTimedButton(template: DawTemplate, note: number): boolean {
  const isTransportOrCursor = note >= NOTES.rewind && note < NOTES.zoom;
  return (
    isStripButton(note) ||
    isTransportOrCursor ||
    template.modifierNotes.includes(note) ||
    findRow(template, note)?.isHeld === true
  );
}

function isLayerActive({ condition }: ButtonLayer, context: HostContext): boolean {
  if ('heldNote' in condition) return context.isButtonHeld(condition.heldNote);
  if ('assignment' in condition) return condition.assignment.test(context.getAssignmentText());
  return context.getLed(condition.ledNote) === (condition.isBlinking ? 'blinking' : 'on');
}

export function listActiveLayers(template: DawTemplate, context: HostContext): ButtonLayer[] {
  return template.layers.filter((layer) => isLayerActive(layer, context));
}
