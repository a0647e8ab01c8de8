import { createKeyboardFields, type StarterEvent } from '@/content/starters/starterBuilder';
import type { ControllerPage } from '@/core/document/documentSchema';
import { createModuleRow, createWidePage } from '../../modularHarness';

/** Addresses of the page below, and patterns that match several of them. */
export const OSC_FEEDBACK_ADDRESSES = ['/level', '/solo', '/held/talk', '/held/*', '/{level,xy}'];

function createOscEvent(oscAddress: string, fields: Partial<StarterEvent> = {}): StarterEvent {
  return { type: 'osc', oscAddress, ...fields };
}

/** The controls whose address starts with `/held/` must return to 0 when nothing touches them. */
export function createOscPage(): ControllerPage {
  const oscArguments = [{ oscArgType: 'f' as const }, { oscArgType: 'f' as const }];
  const touchEvents = (['press', 'release'] as const).map((trigger) =>
    createOscEvent('/held/touch', { trigger })
  );
  const keyEvent = createOscEvent('/held/key', { oscArguments });
  return createWidePage(
    createModuleRow([
      ['button', 'Talk', { events: [createOscEvent('/held/talk')] }],
      ['button', 'Solo', { buttonMode: 'toggle', events: [createOscEvent('/solo')] }],
      ['pad', 'Late pad', { events: [createOscEvent('/held/pad', { delayMs: 300 })] }],
      ['fader', 'Level', { cc: 7, events: [createOscEvent('/level'), ...touchEvents] }],
      ['fader', 'Throw', { hasSpringReturn: true, events: [createOscEvent('/held/throw')] }],
      ['xy', 'Space', { events: [createOscEvent('/xy', { oscArguments })] }],
      ['keyboard', 'Keys', { ...createKeyboardFields(48, 13, true), events: [keyEvent] }],
    ])
  );
}
