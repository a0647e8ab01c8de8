import { createKeyboardFields } from '@/content/starters/starterBuilder';
import type { ControllerPage } from '@/core/document/documentSchema';
import { DEFAULT_MPE } from '@/core/moduleKinds/keyboardFields';
import { DEFAULT_CHORD } from '@/core/moduleKinds/padChord';
import { createModuleRow, createWidePage } from '../../modularHarness';

/** Two MPE keyboards with fewer channels than fingers, aftertouch, and strums that share notes. */
export function createExpressionPage(): ControllerPage {
  const keys = createKeyboardFields(48, 13, true);
  const mpe = { ...DEFAULT_MPE, memberCount: 3 };
  const strum = { ...DEFAULT_CHORD, strumMs: 40 };
  return createWidePage(
    createModuleRow([
      ['keyboard', 'MPE', { ...keys, mpe }],
      [
        'keyboard',
        'Scale',
        { ...keys, mpe: { ...mpe, bendRange: 12 }, scale: { root: 2, scaleIndex: 1 } },
      ],
      ['keyboard', 'Pressure', { ...keys, slidePressure: 'polyphonic' }],
      ['pad', 'C', { chord: strum, events: [{ type: 'note', number: 48 }] }],
      [
        'pad',
        'G',
        { chord: { ...strum, strumDirection: 'down' }, events: [{ type: 'note', number: 55 }] },
      ],
    ])
  );
}
