import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createModuleFactory, getCellFrame, HUES, type StarterFields } from './starterBuilder';

/** General MIDI puts drums on this channel, at the note numbers below. */
const DRUM_CHANNEL = 10;

const PAD_ROWS: { color: string; notesByLabel: Record<string, number> }[] = [
  { color: HUES.cyan, notesByLabel: { Crash: 49, Splash: 55, Ride: 51, 'Ride bell': 53 } },
  {
    color: HUES.purple,
    notesByLabel: { 'Floor tom': 43, 'Low tom': 45, 'Mid tom': 47, 'High tom': 50 },
  },
  {
    color: HUES.pink,
    notesByLabel: { 'Closed hat': 42, 'Pedal hat': 44, 'Open hat': 46, Cowbell: 56 },
  },
  { color: HUES.orange, notesByLabel: { Kick: 36, Rim: 37, Snare: 38, Clap: 39 } },
];

const KNOBS: { label: string; number: number; fields: StarterFields }[] = [
  { label: 'Volume', number: 7, fields: { defaultValues: [100] } },
  { label: 'Pan', number: 10, fields: { defaultValues: [64], isBipolar: true } },
  { label: 'Tone', number: 74, fields: { defaultValues: [84] } },
  { label: 'Decay', number: 75, fields: { defaultValues: [52] } },
  { label: 'Reverb', number: 91, fields: { defaultValues: [36] } },
  { label: 'Chorus', number: 93, fields: { defaultValues: [12] } },
];

export function createDrumKitPages(createId: CreateId): ControllerPage[] {
  const create = createModuleFactory(createId, HUES.yellow);
  const createClock = createModuleFactory(createId, HUES.green);
  const pads = PAD_ROWS.flatMap(({ color, notesByLabel }) =>
    Object.entries(notesByLabel).map(([label, number]) => ({ color, label, number }))
  );
  const modules = [
    create('panel', 'Pads', [0, 0, 66, 62], {
      color: HUES.gray,
      caption: 'General MIDI · channel 10',
    }),
    ...pads.map(({ color, label, number }, index) =>
      create('pad', label, getCellFrame([1, 4, 16, 14], 4, index), {
        color,
        events: [{ type: 'note', number, channel: DRUM_CHANNEL }],
      })
    ),
    create('panel', 'Kit', [66, 0, 30, 50]),
    ...KNOBS.map(({ label, number, fields }, index) =>
      create('knob', label, getCellFrame([67, 4, 14, 15], 2, index), {
        ...fields,
        events: [{ type: 'cc', number, channel: DRUM_CHANNEL }],
      })
    ),
    createClock('panel', 'Sequencer', [66, 50, 30, 12]),
    createClock('button', 'Start', [67, 54, 14, 7], {
      events: [{ type: 'realtime', realtimeCommand: 'start' }],
    }),
    createClock('button', 'Stop', [81, 54, 14, 7], {
      events: [{ type: 'realtime', realtimeCommand: 'stop' }],
    }),
  ];
  return [{ ...createPage(createId(), 'Kit'), modules }];
}
