import type { ControllerDocument } from '@/core/document/documentSchema';
import type { RemoteMapping, RemoteSource } from '@/core/document/remote/remoteSchema';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { createEvent } from '@/core/eventTypes/createEvent';
import type { EventTrigger } from '@/core/eventTypes/eventSchema';
import { createFixtureId, createFixtureModule, createFixturePage } from './modularFixtures';

export const PEDAL: RemoteSource = { type: 'cc', destinationId: 'keys', number: 80 };

export function createMapping(
  source: RemoteSource,
  action: Action = { kind: 'nextPreset' },
  trigger: EventTrigger = 'press'
): RemoteMapping {
  const events = [createActionEvent(createFixtureId(), action, { trigger })];
  return { id: createFixtureId(), source, events };
}

function createControl(kind, id: string, type, fields) {
  const events = [createEvent(createFixtureId(), type, fields)];
  return { ...createFixtureModule(kind, id, [0, 0, 10, 10], { events }), id };
}

/**
 * For the destinations "keys" and "module". The preset in slot n sends program n to both, and the
 * level 10 n to "module". The pad "drone" plays a note on "module".
 */
export function addStageLayout(
  document: ControllerDocument,
  remoteMappings: RemoteMapping[]
): ControllerDocument {
  const modules = [
    createControl('stepper', 'keys-program', 'programChange', {}),
    createControl('stepper', 'module-program', 'programChange', { destinationId: 'module' }),
    createControl('fader', 'level', 'cc', { number: 7, destinationId: 'module' }),
    createControl('pad', 'drone', 'note', { number: 36, destinationId: 'module' }),
  ];
  const presets = [1, 2, 3, 4, 5, 6].map((slot) => ({
    id: `preset-${slot}`,
    slot,
    name: `Sound ${slot}`,
    values: { 'keys-program': [slot], 'module-program': [slot], level: [10 * slot] },
  }));
  return {
    ...document,
    controller: { ...document.controller, remoteMappings },
    pages: [createFixturePage('Main', modules)],
    presets,
  };
}
