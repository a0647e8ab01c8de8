import type { ControllerDocument } from '@/core/document/documentSchema';
import { createSongPlayer, type ManagedSongPlayer } from './songPlayer';
import { createSongSender, type SongSenderDependencies } from './songSender';

/** The song player of a controller, which redraws its Set list modules. */
export function connectSongs(
  document: ControllerDocument,
  dependencies: SongSenderDependencies
): ManagedSongPlayer {
  const { registry } = dependencies;
  const songs = createSongPlayer(document, createSongSender(dependencies));
  songs.onChange(() => {
    for (const state of registry.listStates()) {
      if (state.module.kind === 'setList') registry.notifyChange(state);
    }
  });
  return songs;
}
