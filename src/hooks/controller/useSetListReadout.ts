import { useSyncExternalStore } from 'react';

import type { SongPlayer } from '@/core/controllers/modular/songs/songPlayer';
import type { SetListReadout } from '@/core/surface/visuals';

/** Renders again whenever the current song, or the set list that is being played, changes. */
export function useSetListReadout(songs: SongPlayer): SetListReadout {
  return useSyncExternalStore(songs.onChange, songs.getReadout);
}
