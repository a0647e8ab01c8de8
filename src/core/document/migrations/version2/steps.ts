import type { MigrationStep } from '../MigrationStep';
import { completeEvents } from './completeEvents';
import { identifyCustomButtons } from './identifyCustomButtons';
import { identifyKeyswitchEntries } from './identifyKeyswitchEntries';
import { moveConnectionsToDestinations } from './moveConnectionsToDestinations';

/** From version 1 to version 2, in order. */
export const VERSION_2_STEPS: readonly MigrationStep[] = [
  moveConnectionsToDestinations,
  completeEvents,
  identifyKeyswitchEntries,
  identifyCustomButtons,
];
