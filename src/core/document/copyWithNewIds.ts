import type { CreateId } from './createDocument';
import type { ControllerDocument } from './documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from './moduleSchema';

function copyEvents(events: readonly ControlEvent[], createId: CreateId): ControlEvent[] {
  return events.map((event) => ({ ...event, id: createId() }));
}

function copyModule(
  module: ControlModule,
  newIds: ReadonlyMap<string, string>,
  createId: CreateId
): ControlModule {
  const { keyswitch, sourceModuleId } = module;
  // An entry keeps its id, which presets hold and which is unique only within its bank.
  const entries = keyswitch?.entries.map((entry) => ({
    ...entry,
    events: copyEvents(entry.events, createId),
  }));
  return {
    ...module,
    id: newIds.get(module.id) ?? createId(),
    events: copyEvents(module.events, createId),
    ...(keyswitch && entries && { keyswitch: { ...keyswitch, entries } }),
    ...(sourceModuleId && { sourceModuleId: newIds.get(sourceModuleId) ?? sourceModuleId }),
  };
}

function assignNewIds(modules: readonly ControlModule[], createId: CreateId): Map<string, string> {
  return new Map(modules.map((module) => [module.id, createId()]));
}

/** Copies `modules` with new ids. A display whose source is among them follows the copy. */
export function copyModules(
  modules: readonly ControlModule[],
  createId: CreateId
): ControlModule[] {
  const newIds = assignNewIds(modules, createId);
  return modules.map((module) => copyModule(module, newIds, createId));
}

/** Copies `document` as a new, unordered controller with new ids for its pages and modules. */
export function copyDocument(
  document: ControllerDocument,
  createId: CreateId,
  timestamp: string
): ControllerDocument {
  const modules = document.pages.flatMap((page) => page.modules);
  const newIds = assignNewIds(modules, createId);
  return {
    ...document,
    controller: {
      ...document.controller,
      id: createId(),
      createdAt: timestamp,
      updatedAt: timestamp,
      order: 0,
    },
    pages: document.pages.map((page) => ({
      ...page,
      id: createId(),
      modules: page.modules.map((module) => copyModule(module, newIds, createId)),
    })),
    presets: document.presets.map((preset) => ({
      ...preset,
      id: createId(),
      values: Object.fromEntries(
        Object.entries(preset.values).map(([id, values]) => [newIds.get(id) ?? id, values])
      ),
    })),
  };
}
