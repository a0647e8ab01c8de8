import { getModuleDefinition } from './moduleDefinitions';
import { getDefaultPositions } from './moduleProperties';
import type { ControlModule } from './moduleSchema';
import { findBank, type ModuleState } from './moduleState';

export function createModuleState(module: ControlModule): ModuleState {
  const positions = getDefaultPositions(module);
  const defaultIndex = module.defaultValues[0] ?? 0;
  const bank = findBank(module);
  const hasDefaultEntry = bank?.mode === 'tap' && bank.entries[defaultIndex];
  const definition = getModuleDefinition(module.kind);
  return {
    module,
    definition,
    hasStoredValue: definition.hasStoredValue(module),
    positions,
    defaultPositions: positions,
    userPositions: positions,
    isUnknown: module.startsUnknown === true,
    touchCount: 0,
    selectedIndex: hasDefaultEntry ? defaultIndex : undefined,
    text: module.kind === 'display' ? module.caption : undefined,
    octaveShift: 0,
    pressedNotes: [],
    channels: [],
    // Declared here, so that all states have one hidden class and their reads stay cached.
    isLfoRunning: undefined,
    morphNames: undefined,
    onMove: undefined,
    deferredValue: undefined,
    isEventQueued: undefined,
    latchHold: undefined,
  };
}
