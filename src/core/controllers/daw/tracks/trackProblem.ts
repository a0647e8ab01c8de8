export type TrackProblem =
  | 'offline'
  | 'recording'
  | 'controlHeld'
  | 'noNames'
  | 'singleBank'
  | 'noAnswer'
  | 'tooManyTracks'
  | 'sessionChanged'
  | 'notSelected'
  | 'interrupted';

/** Ends a scan or a move to a track. */
export class TrackProblemError extends Error {
  constructor(readonly problem: TrackProblem) {
    super(`track operation ended with problem "${problem}"`);
  }
}
