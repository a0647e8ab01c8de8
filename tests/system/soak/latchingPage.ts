import { PITCH_WHEEL } from '@/content/starters/starterBuilder';
import { createKeyswitchEntry } from '@/core/document/createPlayableModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createFixtureId } from '../../modularFixtures';
import { createModuleRow, createWidePage } from '../../modularHarness';

/** Controls whose notes outlast the finger or start after it, which no starter layout has. */
export function createLatchingPage(): ControllerPage {
  const entries = [60, 61].map((note) =>
    createKeyswitchEntry(createFixtureId, `Note ${note}`, note)
  );
  return createWidePage(
    createModuleRow([
      ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: 64 }] }],
      [
        'button',
        'Late drone',
        { buttonMode: 'toggle', events: [{ type: 'note', number: 65, delayMs: 200 }] },
      ],
      ['pad', 'Flam', { events: [{ type: 'note' }, { type: 'note', number: 62, delayMs: 400 }] }],
      [
        'pad',
        'Release noise',
        { events: [{ type: 'note', number: 63, trigger: 'release', delayMs: 100 }] },
      ],
      ['fader', 'Volume', { cc: 7, events: [{ type: 'note', number: 104, trigger: 'press' }] }],
      ['fader', 'Pitch', PITCH_WHEEL],
      ['button', 'Sustain', { cc: 64 }],
      ['keyswitch', 'Articulation', { keyswitch: { mode: 'latch', entries } }],
    ])
  );
}
