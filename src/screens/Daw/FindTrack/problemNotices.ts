import { MAX_TRACK_COUNT } from '@/core/common/limits';
import type { TrackProblem } from '@/core/controllers/daw/tracks/trackProblem';

export const PROBLEM_NOTICES: Record<TrackProblem, { title: string; message: string }> = {
  offline: { title: 'Your DAW is not connected', message: 'Connect it, then try again.' },
  recording: {
    title: 'Record is on',
    message: 'Find track leaves the banks alone until you turn Record off.',
  },
  controlHeld: {
    title: 'A control is held',
    message: 'Let go of the faders and buttons, turn off any modifier, and try again.',
  },
  noNames: {
    title: 'The strips show no track names',
    message: 'Press Pan to bring the names back, then try again.',
  },
  singleBank: {
    title: 'Your DAW did not change banks',
    message:
      'Only the tracks on the strips are listed. If there are more, check the connection and rescan.',
  },
  noAnswer: {
    title: 'Your DAW stopped answering',
    message: 'It may be on another bank now. Close any dialog in it, then try again.',
  },
  tooManyTracks: {
    title: 'Too many tracks',
    message: `Find track works with up to ${MAX_TRACK_COUNT.toLocaleString('en-US')}. Hide some in your DAW, then try again.`,
  },
  sessionChanged: {
    title: 'The session has changed',
    message:
      'The names on the strips no longer match, so nothing was selected. Rescan to update the list.',
  },
  notSelected: {
    title: 'Your DAW did not confirm the selection',
    message: 'The track is on the strips. Press its Sel button.',
  },
  interrupted: { title: 'Stopped early', message: 'Your DAW may be on another bank now.' },
};
