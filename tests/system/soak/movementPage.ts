import { PITCH_WHEEL } from '@/content/starters/starterBuilder';
import type { ControllerPage } from '@/core/document/documentSchema';
import { DEFAULT_LFO } from '@/core/moduleKinds/lfoSchema';
import { createModuleRow, createWidePage } from '../../modularHarness';
import { getSoakPresetId } from './randomPlayer';

/** The clock, LFOs and a morph, beside notes that they must leave alone. */
export function createMovementPage(): ControllerPage {
  const beatLfo = { ...DEFAULT_LFO, shape: 'random', rateMode: 'beats', beatCount: 0.5 } as const;
  return createWidePage(
    createModuleRow([
      ['tempo', 'Clock'],
      ['fader', 'Cutoff', { cc: 74, lfo: DEFAULT_LFO }],
      ['xy', 'Vector', { cc: [16, 17], lfo: beatLfo }],
      ['fader', 'Vibrato', { ...PITCH_WHEEL, lfo: { ...DEFAULT_LFO, depth: 10, rateHz: 6 } }],
      ['fader', 'Morph', { morphPresetIds: [1, 2].map(getSoakPresetId) }],
      ['knob', 'Reverb', { cc: 91 }],
      ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: 64 }] }],
      ['pad', 'Flam', { events: [{ type: 'note' }, { type: 'note', number: 62, delayMs: 60 }] }],
    ])
  );
}
