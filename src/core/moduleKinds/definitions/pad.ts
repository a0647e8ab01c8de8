import { z } from 'zod';

import { createEvent } from '@/core/eventTypes/createEvent';
import { formatChordSymbol } from '@/core/protocols/midi/chords';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import type { PadVisual } from '@/core/surface/visuals';
import { iconSchema } from '../appearanceFields';
import { commonFieldsSchema } from '../commonFields';
import type { ModuleKindDefinition } from '../ModuleKindDefinition';
import { getPosition, getValueColor, type ModuleState } from '../moduleState';
import { chordSchema, findChordRoot } from '../padChord';
import { createPressControl } from '../pressControl';
import { getCellSide, TOUCH_TRIGGERS, VALUELESS_MEMBERS } from '../sharedMembers';

const FIRST_PAD_NOTE = 36;

export const padSchema = commonFieldsSchema.extend({
  kind: z.literal('pad'),
  icon: iconSchema.optional(),
  chord: chordSchema.optional(),
});

type PadModule = z.infer<typeof padSchema>;

function describeNotes({ chord, events }: PadModule, middleC: MiddleC): string | undefined {
  const root = chord && findChordRoot(events);
  if (chord && root !== undefined) {
    return (
      formatChordSymbol(root, chord) ??
      `${formatNoteName(root, middleC)} +${chord.intervals.length - 1}`
    );
  }
  const note = events.find((event) => event.type === 'note');
  return note && formatNoteName(note.number, middleC);
}

function createVisual(state: ModuleState<PadModule>, middleC: MiddleC): PadVisual {
  const { label, icon, caption } = state.module;
  const detail = caption ?? describeNotes(state.module, middleC);
  const color = getValueColor(state);
  return { kind: 'pad', color, label, icon, detail, intensity: getPosition(state) };
}

export const padDefinition: ModuleKindDefinition<PadModule> = {
  ...VALUELESS_MEMBERS,
  name: 'Pad',
  defaults: { w: 10, h: 10, isVelocitySensitive: true },
  styles: ['standard'],
  triggers: ['change', ...TOUCH_TRIGGERS],
  createPlayableFields: (createId) => ({
    events: [createEvent(createId(), 'note', { number: FIRST_PAD_NOTE })],
  }),
  isMomentary: () => true,
  getTargetSide: getCellSide,
  createVisual,
  createControl: (context) =>
    createPressControl(context, {
      retriggers: true,
      velocityHeight: context.state.module.isVelocitySensitive ? context.frame.height : undefined,
    }),
};
