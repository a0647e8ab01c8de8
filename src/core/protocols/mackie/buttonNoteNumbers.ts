import {
  BUTTON_GROUPS,
  type ButtonId,
  getStripButtonId,
  type LedId,
} from '../dawSurface/buttonIds';
import { INDICATOR_NOTES, listConsecutive, STRIP_COUNT } from './protocol';

/** In note order, from note 0. */
export const MACKIE_BUTTON_IDS: readonly ButtonId[] = [
  ...(['record', 'solo', 'mute', 'select', 'vpot'] as const).flatMap((kind) =>
    listConsecutive(0, STRIP_COUNT).map((stripIndex) => getStripButtonId(kind, stripIndex))
  ),
  ...BUTTON_GROUPS.assignment,
  ...BUTTON_GROUPS.bank,
  ...BUTTON_GROUPS.display,
  ...BUTTON_GROUPS.function,
  ...BUTTON_GROUPS.view,
  ...BUTTON_GROUPS.modifier,
  ...BUTTON_GROUPS.automation,
  ...BUTTON_GROUPS.utility,
  ...BUTTON_GROUPS.mode,
  ...BUTTON_GROUPS.transport,
  ...BUTTON_GROUPS.cursor,
  ...BUTTON_GROUPS.wheel,
];

export const LED_IDS_BY_NOTE: ReadonlyMap<number, LedId> = new Map<number, LedId>([
  ...MACKIE_BUTTON_IDS.entries(),
  [INDICATOR_NOTES.smpteLed, 'smpteLed'],
  [INDICATOR_NOTES.beatsLed, 'beatsLed'],
  [INDICATOR_NOTES.soloLed, 'soloLed'],
]);

const NOTES_BY_ID = new Map([...LED_IDS_BY_NOTE].map(([note, id]) => [id, note]));

export function findNote(id: LedId): number | undefined {
  return NOTES_BY_ID.get(id);
}
