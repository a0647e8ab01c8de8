/** `dataPortBlocked`: the control port answered and the data port did not. */
export type SessionFailure = 'hostNotFound' | 'noReply' | 'dataPortBlocked' | 'refused' | 'dropped';

export interface SessionStatus {
  /** A `joining` session keeps trying, also when it has a `failure`. */
  state: 'joining' | 'connected' | 'ended';
  failure?: SessionFailure;
  roundTripMs?: number;
}

export function isRetrying(status: SessionStatus | undefined): boolean {
  return status?.state === 'joining' && status.failure !== undefined;
}
