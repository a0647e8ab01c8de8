import {
  describeMissingTarget,
  type SongActionKind,
} from '@/core/eventTypes/actions/actionDefinitions';
import type { ActionFiring, ActionHandlers } from '../../actions/actionRunner';
import type { SongPlayer } from './songPlayer';

export function createSongActionHandlers(
  songs: SongPlayer,
  reportProblem: (message: string) => void
): ActionHandlers<SongActionKind> {
  function stepSong(direction: 1 | -1, { cause }: ActionFiring): void {
    if (songs.getSetList()?.songs.length) songs.stepSong(direction, cause.causeRouteId);
    else reportProblem('There are no songs yet. Add them under Set lists.');
  }

  return {
    nextSong: (_action, firing) => stepSong(1, firing),
    previousSong: (_action, firing) => stepSong(-1, firing),
    resendSong: (_action, { cause }) => songs.resendSong(cause.causeRouteId),
    recallSong({ targetId = '' }, { cause }) {
      if (songs.selectSong(targetId, cause.causeRouteId)) return;
      reportProblem(describeMissingTarget('recallSong'));
    },
  };
}
