import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import type { CustomButton, DawState } from '../dawStateSchema';
import type { ControllerDocument, ControllerPage } from '../documentSchema';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { SetList } from '../setListSchema';

export type EventTransform = (event: ControlEvent) => ControlEvent;

/** Returns `items` itself when `transform` changes no item. */
function mapItems<TItem>(items: TItem[], transform: (item: TItem) => TItem): TItem[] {
  const mapped = items.map((item) => transform(item));
  return mapped.every((item, index) => item === items[index]) ? items : mapped;
}

function mapOwnEvents<TOwner extends { events: ControlEvent[] }>(
  owner: TOwner,
  transform: EventTransform
): TOwner {
  const events = mapItems(owner.events, transform);
  return events === owner.events ? owner : { ...owner, events };
}

/** Includes the events of keyswitch entries. Returns `module` itself when no event changes. */
export function mapModuleEvents(module: ControlModule, transform: EventTransform): ControlModule {
  const mapped = mapOwnEvents(module, transform);
  const { keyswitch } = mapped;
  if (!keyswitch) return mapped;
  const entries = mapItems(keyswitch.entries, (entry) => mapOwnEvents(entry, transform));
  return entries === keyswitch.entries
    ? mapped
    : { ...mapped, keyswitch: { ...keyswitch, entries } };
}

function mapCustomButtonEvents(daw: DawState, transform: EventTransform): DawState {
  const buttons = Object.entries(daw.customButtons);
  const mapped = mapItems(buttons, (entry): [string, CustomButton] => {
    const button = mapOwnEvents(entry[1], transform);
    return button === entry[1] ? entry : [entry[0], button];
  });
  return mapped === buttons ? daw : { ...daw, customButtons: Object.fromEntries(mapped) };
}

/**
 * Returns a function that applies `transform` to every event of a document. A page, module or DAW
 * state that it has seen before maps to the same object again.
 */
export function createEventMapper(
  transform: EventTransform
): (document: ControllerDocument) => ControllerDocument {
  const mapModule = memoizeByIdentity((module: ControlModule) =>
    mapModuleEvents(module, transform)
  );
  const mapPage = memoizeByIdentity((page: ControllerPage) => {
    const modules = mapItems(page.modules, mapModule);
    const events = page.events && mapItems(page.events, transform);
    if (modules === page.modules && events === page.events) return page;
    return { ...page, modules, ...(events && { events }) };
  });
  const mapPages = memoizeByIdentity((pages: ControllerPage[]) => mapItems(pages, mapPage));
  const mapSetList = memoizeByIdentity((setList: SetList) => {
    const songs = mapItems(setList.songs, (song) => mapOwnEvents(song, transform));
    return songs === setList.songs ? setList : { ...setList, songs };
  });
  const mapDaw = memoizeByIdentity((daw: DawState) => mapCustomButtonEvents(daw, transform));
  return (document) => {
    const pages = mapPages(document.pages);
    const setLists = document.setLists && mapItems(document.setLists, mapSetList);
    const daw = document.daw && mapDaw(document.daw);
    return pages === document.pages && setLists === document.setLists && daw === document.daw
      ? document
      : { ...document, pages, setLists, daw };
  };
}
