import { z } from 'zod';

import {
  channelSchema,
  colorSchema,
  createIntegerSchema,
  createTextSchema,
  idSchema,
} from '@/core/common/fieldSchemas';

export const MAX_BILLBOARD_LENGTH = 256;
export const MAX_BILLBOARD_MESSAGES = 50;
export const MIN_OCTAVE = -3;
export const MAX_OCTAVE = 6;
export const MAX_TRANSPOSITION = 12;

export const billboardContentSchema = z.object({
  text: createTextSchema(MAX_BILLBOARD_LENGTH).regex(/\S/, { error: 'Enter a message.' }),
  speed: createIntegerSchema('a speed', 1, 7),
  color: colorSchema,
  look: z.enum(['solid', 'gradient', 'rainbow', 'inverted']),
  loop: z.boolean(),
});

export const billboardMessageSchema = billboardContentSchema.extend({
  id: idSchema,
  look: billboardContentSchema.shape.look.default('solid'),
});

const rowIntervalSchema = createIntegerSchema('a row interval', 1, 8);

export const noteSettingsSchema = z.object({
  isScaleLayout: z.boolean(),
  /** An index of SCALES. */
  scaleIndex: createIntegerSchema('a scale', 0, 15),
  /** Set by a host: one flag for each semitone above the root. It overrides `scaleIndex`. */
  customScale: z.array(z.boolean()).length(11).optional(),
  octave: createIntegerSchema('an octave', MIN_OCTAVE, MAX_OCTAVE),
  /** Semitones from C to the root, which is the bottom-left pad. */
  transposition: createIntegerSchema('a transposition', -MAX_TRANSPOSITION, MAX_TRANSPOSITION),
  /** Steps from one row to the next, in each layout. */
  chromaticWidth: rowIntervalSchema,
  scaleWidth: rowIntervalSchema,
  channel: channelSchema,
  /** As in the protocol: 0 low, 1 medium, 2 high, 3 fixed. */
  velocityCurve: createIntegerSchema('a velocity curve', 0, 3),
  fixedVelocity: createIntegerSchema('a velocity', 1, 127),
});

export type NoteSettings = z.infer<typeof noteSettingsSchema>;

export function areNoteSettingsEqual(first: NoteSettings, second: NoteSettings): boolean {
  const fields = noteSettingsSchema.keyof().options;
  return fields.every((field) => String(first[field]) === String(second[field]));
}

export const DEFAULT_NOTE_SETTINGS: NoteSettings = {
  isScaleLayout: false,
  scaleIndex: 1,
  octave: 0,
  transposition: 0,
  chromaticWidth: 5,
  scaleWidth: 3,
  channel: 4,
  velocityCurve: 1,
  fixedVelocity: 127,
};

export const gridStateSchema = z.object({
  /** `live`: Ableton Live over the default OSC destination. Absent: the Launchpad emulation. */
  host: z.enum(['launchpad', 'live']).optional(),
  billboardMessages: z.array(billboardMessageSchema).max(MAX_BILLBOARD_MESSAGES, {
    error: `A controller can have at most ${MAX_BILLBOARD_MESSAGES} saved messages.`,
  }),
  /** Turns the pads on screen by 90 degrees. Note numbers do not change. */
  rotation: z.enum(['none', 'left', 'right']).default('none'),
  noteSettings: noteSettingsSchema.default(DEFAULT_NOTE_SETTINGS),
});

export type GridState = z.infer<typeof gridStateSchema>;
export type GridRotation = GridState['rotation'];
export type BillboardContent = z.infer<typeof billboardContentSchema>;
export type BillboardMessage = z.infer<typeof billboardMessageSchema>;
export type BillboardLook = BillboardContent['look'];

export function isLiveHost({ grid }: { grid?: GridState }): boolean {
  return grid?.host === 'live';
}

export function createGridState(): GridState {
  return { billboardMessages: [], rotation: 'none', noteSettings: DEFAULT_NOTE_SETTINGS };
}
