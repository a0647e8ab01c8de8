import { PITCH_WHEEL } from '@/content/starters/starterBuilder';
import { createKeyswitchEntry } from '@/core/moduleKinds/keyswitchEntries';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createAction, createLink } from '../../actionFixtures';
import { createFixtureId } from '../../modularFixtures';
import { createModuleRow, createWidePage } from '../../modularHarness';

/** Controls whose notes outlast the finger, start after it or follow a link, which no starter layout has. */
export function createLatchingPage(): ControllerPage {
  const entries = [60, 61].map((note) =>
    createKeyswitchEntry(createFixtureId, `Note ${note}`, note)
  );
  return createWidePage(
    createModuleRow([
      [
        'button',
        'Drone',
        { id: 'drone', buttonMode: 'toggle', events: [{ type: 'note', number: 64 }] },
      ],
      [
        'button',
        'Late drone',
        { buttonMode: 'toggle', events: [{ type: 'note', number: 65, delayMs: 200 }] },
      ],
      [
        'pad',
        'Flam',
        { id: 'flam', events: [{ type: 'note' }, { type: 'note', number: 62, delayMs: 400 }] },
      ],
      [
        'pad',
        'Release noise',
        { events: [{ type: 'note', number: 63, trigger: 'release', delayMs: 100 }] },
      ],
      ['fader', 'Volume', { cc: 7, events: [{ type: 'note', number: 104, trigger: 'press' }] }],
      ['fader', 'Pitch', PITCH_WHEEL],
      ['button', 'Sustain', { cc: 64 }],
      ['keyswitch', 'Articulation', { id: 'bank', keyswitch: { mode: 'latch', entries } }],
      ['pad', 'Layer', { id: 'layer', events: [{ type: 'note', number: 66 }, createLink('flam')] }],
      ['button', 'Late layer', { events: [createLink('layer', { delayMs: 150 })] }],
      [
        'fader',
        'Macro',
        { id: 'macro', events: ['drone', 'bank', 'layer', 'mirror'].map((id) => createLink(id)) },
      ],
      [
        'fader',
        'Mirror',
        { id: 'mirror', cc: 11, events: [createLink('macro', { isInverted: true })] },
      ],
      [
        'button',
        'Hide',
        { events: [createAction({ kind: 'showPanel', targetId: 'layer', mode: 'toggle' })] },
      ],
      ['button', 'Panic', { events: [createAction({ kind: 'panic' }, { delayMs: 100 })] }],
    ])
  );
}
