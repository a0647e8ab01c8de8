import type { CreateId } from './createDocument';
import type { ControllerDocument, ControllerPage } from './documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { retargetEvent } from '@/core/eventTypes/actionEvents';
import { retargetSharedBytes } from '@/core/eventTypes/sysexEvents';
import { createEventMapper } from './events/mapEvents';
import type { SetList } from './setListSchema';

/** An action or a shared SysEx byte whose target is in `newIds` follows the copy. */
export function copyEvents(
  events: readonly ControlEvent[],
  newIds: ReadonlyMap<string, string>,
  createId: CreateId
): ControlEvent[] {
  return events.map((event) => ({
    ...retargetSharedBytes(retargetEvent(event, newIds), newIds),
    id: createId(),
  }));
}

function copyModule(
  module: ControlModule,
  newIds: ReadonlyMap<string, string>,
  createId: CreateId
): ControlModule {
  const { keyswitch, sourceModuleId, morphPresetIds } = module;
  // An entry keeps its id, which presets hold and which is unique only within its bank.
  const entries = keyswitch?.entries.map((entry) => ({
    ...entry,
    events: copyEvents(entry.events, newIds, createId),
  }));
  const retarget = (id: string | undefined): string | undefined => id && (newIds.get(id) ?? id);
  return {
    ...module,
    id: newIds.get(module.id) ?? createId(),
    events: copyEvents(module.events, newIds, createId),
    ...(keyswitch && entries && { keyswitch: { ...keyswitch, entries } }),
    ...(morphPresetIds && { morphPresetIds: morphPresetIds.map((id) => newIds.get(id) ?? id) }),
    ...(sourceModuleId && { sourceModuleId: retarget(sourceModuleId) }),
    ...(module.kind === 'rateLevel' && {
      stages: module.stages.map((stage) => ({
        ...stage,
        rateId: retarget(stage.rateId),
        levelId: retarget(stage.levelId),
      })),
    }),
  };
}

function assignNewIds(items: readonly { id: string }[], createId: CreateId): Map<string, string> {
  return new Map(items.map(({ id }) => [id, createId()]));
}

/** Copies `modules` with new ids. A display, graph or action whose target is among them follows the copy. */
export function copyModules(
  modules: readonly ControlModule[],
  createId: CreateId
): ControlModule[] {
  const newIds = assignNewIds(modules, createId);
  return modules.map((module) => copyModule(module, newIds, createId));
}

function copyPageWithIds(
  page: ControllerPage,
  newIds: ReadonlyMap<string, string>,
  createId: CreateId
): ControllerPage {
  return {
    ...page,
    id: newIds.get(page.id) ?? createId(),
    modules: page.modules.map((module) => copyModule(module, newIds, createId)),
    ...(page.events && { events: copyEvents(page.events, newIds, createId) }),
  };
}

/** Copies `page` with new ids. Actions that go to the page itself still go to the original. */
export function copyPage(page: ControllerPage, createId: CreateId): ControllerPage {
  return copyPageWithIds(page, assignNewIds(page.modules, createId), createId);
}

/** A song keeps its id, which actions hold and which is unique only within its controller. */
function retargetSetList(
  setList: SetList,
  newIds: ReadonlyMap<string, string>,
  createId: CreateId
): SetList {
  const songs = setList.songs.map((song) => ({
    ...song,
    ...(song.presetId && { presetId: newIds.get(song.presetId) ?? song.presetId }),
    ...(song.pageId && { pageId: newIds.get(song.pageId) ?? song.pageId }),
    events: copyEvents(song.events, newIds, createId),
  }));
  return { ...setList, songs };
}

/** Points each action of `document` that opens a controller in `copyIds` at that controller's copy. */
export function retargetControllers(
  document: ControllerDocument,
  copyIds: ReadonlyMap<string, string>
): ControllerDocument {
  if (copyIds.size === 0) return document;
  const retarget = (event: ControlEvent): ControlEvent =>
    event.action?.kind === 'openController' ? retargetEvent(event, copyIds) : event;
  const remoteMappings = document.controller.remoteMappings?.map((mapping) => ({
    ...mapping,
    events: mapping.events.map(retarget),
  }));
  return {
    ...createEventMapper(retarget)(document),
    controller: { ...document.controller, ...(remoteMappings && { remoteMappings }) },
  };
}

/** Copies `document` as a new, unordered controller with new ids for its pages and modules. */
export function copyDocument(
  document: ControllerDocument,
  createId: CreateId,
  timestamp: string,
  copyId: string = createId()
): ControllerDocument {
  const { remoteMappings } = document.controller;
  const modules = document.pages.flatMap((page) => page.modules);
  const newIds = assignNewIds([...modules, ...document.pages, ...document.presets], createId);
  return {
    ...document,
    controller: {
      ...document.controller,
      id: copyId,
      createdAt: timestamp,
      updatedAt: timestamp,
      order: 0,
      ...(remoteMappings && {
        remoteMappings: remoteMappings.map((mapping) => ({
          ...mapping,
          events: copyEvents(mapping.events, newIds, createId),
        })),
      }),
    },
    pages: document.pages.map((page) => copyPageWithIds(page, newIds, createId)),
    ...(document.setLists && {
      setLists: document.setLists.map((setList) => retargetSetList(setList, newIds, createId)),
    }),
    presets: document.presets.map((preset) => ({
      ...preset,
      id: newIds.get(preset.id) ?? createId(),
      values: Object.fromEntries(
        Object.entries(preset.values).map(([id, values]) => [newIds.get(id) ?? id, values])
      ),
    })),
  };
}
