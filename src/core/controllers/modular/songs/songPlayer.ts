/** Steps through a set list, and keeps track of what each device has received. */

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList, SetListSong } from '@/core/document/setListSchema';
import { listSongDestinations } from '@/core/document/songs';
import type { SongInput } from '@/core/moduleKinds/SongInput';
import { getRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import { createReadout } from './setListReadout';
import { findCurrentSong, followEdit, locateCursor, type SongCursor } from './songCursor';
import type { SongSender } from './songSender';
import type { SetListReadout } from '@/core/surface/visuals';

export interface SongPlayer extends SongInput {
  /** The set list that is being played. */
  getSetList: () => SetList | undefined;
  /** Goes to before the first song of a set list. Sends nothing. */
  startSetList: (setListId: string) => void;
  /** `causeRouteId` is the route whose incoming message asked for the song. */
  stepSong: (direction: 1 | -1, causeRouteId?: RouteId) => void;
  /** Sends a song of any set list, which becomes the one being played. False: no song has the id. */
  selectSong: (songId: string, causeRouteId?: RouteId) => boolean;
  resendSong: (causeRouteId?: RouteId) => void;
  /** Whether a device missed the current song, or it was edited since it was sent. */
  needsResend: () => boolean;
  /** `getReadout` returns the same object until this is called. */
  onChange: (listener: () => void) => Unsubscribe;
}

/** What the model needs beyond `SongPlayer`. */
export interface ManagedSongPlayer extends SongPlayer {
  setDocument: (document: ControllerDocument) => void;
  /** Drops the song's delayed events for `routeId`, or for all. Call it before a recall is cancelled. */
  interrupt: (routeId?: RouteId) => void;
  flush: () => void;
  getCursor: () => SongCursor;
  restoreCursor: (cursor: SongCursor) => void;
}

export function createSongPlayer(
  initialDocument: ControllerDocument,
  sender: SongSender
): ManagedSongPlayer {
  const changes = createListeners();
  let document = initialDocument;
  let cursor: SongCursor = {};
  let readout: SetListReadout | undefined;
  let isSelecting = false;

  function setCursor(nextCursor: SongCursor): void {
    cursor = nextCursor;
    readout = undefined;
    changes.emit();
  }

  function listDestinationIds(
    song: SetListSong,
    isIncluded: (routeId: RouteId) => boolean
  ): string[] {
    const { controller } = document;
    const accepts = (destination: Destination): boolean =>
      isIncluded(getRouteId(controller, destination));
    // The usual case needs no pass over the modules.
    if (!controller.destinations.some(accepts)) return [];
    return listSongDestinations(document, song)
      .filter(accepts)
      .map(({ id }) => id);
  }

  function sendSong(setList: SetList | undefined, index: number, causeRouteId?: RouteId): void {
    const song = setList?.songs[index];
    // The actions of a song must not select another one while it is half sent.
    if (!setList || !song || isSelecting) return;
    isSelecting = true;
    try {
      sender.sendSong(document, song, causeRouteId);
    } finally {
      isSelecting = false;
    }
    const unsentDestinationIds = listDestinationIds(song, (routeId) => !sender.canSend(routeId));
    setCursor({ setListId: setList.id, songId: song.id, unsentDestinationIds });
  }

  return {
    getReadout: () => (readout ??= createReadout(document, cursor)),
    getSetList: () => locateCursor(document, cursor).setList,
    onChange: changes.subscribe,
    startSetList: (setListId) => setCursor({ setListId }),
    stepSong(direction, causeRouteId) {
      const { setList, previousIndex, nextIndex } = locateCursor(document, cursor);
      sendSong(setList, direction === 1 ? nextIndex : previousIndex, causeRouteId);
    },
    selectSong(songId, causeRouteId) {
      const hasId = ({ id }: SetListSong): boolean => id === songId;
      const setList = document.setLists?.find(({ songs }) => songs.some(hasId));
      sendSong(setList, setList?.songs.findIndex(hasId) ?? -1, causeRouteId);
      return setList !== undefined;
    },
    resendSong(causeRouteId) {
      const { setList, currentIndex } = locateCursor(document, cursor);
      sendSong(setList, currentIndex, causeRouteId);
    },
    needsResend: () => Boolean(cursor.isOutdated) || Boolean(cursor.unsentDestinationIds?.length),
    setDocument(nextDocument) {
      const previous = document;
      document = nextDocument;
      if (previous.setLists ?? document.setLists) setCursor(followEdit(cursor, previous, document));
    },
    interrupt(routeId) {
      const song = findCurrentSong(document, cursor);
      const pendingRouteIds = song ? sender.listPendingRouteIds() : [];
      sender.cancel(routeId);
      const isCut = (id: RouteId): boolean =>
        pendingRouteIds.includes(id) && id === (routeId ?? id);
      const cutIds = song ? listDestinationIds(song, isCut) : [];
      if (cutIds.length === 0) return;
      const unsentDestinationIds = [...new Set(cutIds.concat(cursor.unsentDestinationIds ?? []))];
      setCursor({ ...cursor, unsentDestinationIds });
    },
    flush: sender.flush,
    getCursor: () => cursor,
    restoreCursor: setCursor,
  };
}
