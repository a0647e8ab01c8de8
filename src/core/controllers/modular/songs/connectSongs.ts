import type { ControllerDocument } from '@/core/document/documentSchema';
import { createStateSelector } from '../moduleRegistry';
import { createSongPlayer, type ManagedSongPlayer } from './songPlayer';
import { createSongSender, type SongSenderDependencies } from './songSender';

const selectSetListModules = createStateSelector(({ kind }) => kind === 'setList');

/** The song player of a controller, which redraws its Set list modules. */
export function connectSongs(
  document: ControllerDocument,
  dependencies: SongSenderDependencies
): ManagedSongPlayer {
  const { registry } = dependencies;
  const songs = createSongPlayer(document, createSongSender(dependencies));
  songs.onChange(() => selectSetListModules(registry).forEach(registry.notifyChange));
  return songs;
}
