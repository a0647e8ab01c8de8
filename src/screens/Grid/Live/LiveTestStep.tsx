import { type ReactElement, useEffect, useSyncExternalStore } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import { describeSetSize } from './liveProblemTexts';
import { useLiveNotice } from './useLiveNotice';

const NAMED_TRACK_COUNT = 3;

function listTrackNames(session: LiveSession): string {
  const tracks = session.getView().tracks.slice(0, NAMED_TRACK_COUNT);
  return tracks
    .flatMap(({ state, isConfirmed }) => (isConfirmed && state ? state.name : []))
    .join(', ');
}

/** Shows what Live answers now. */
export function LiveTestStep({ session }: { session: LiveSession }): ReactElement {
  const { connection, trackCount, sceneCount } = useSyncExternalStore(
    session.onSnapshot,
    session.getSnapshot
  );
  const trackNames = useSyncExternalStore(session.onViewChange, () => listTrackNames(session));
  const notice = useLiveNotice(session);
  useEffect(
    () =>
      session.requestView({
        page: 'session',
        columnCount: NAMED_TRACK_COUNT,
        rowCount: 1,
        knobCount: 0,
      }),
    [session]
  );

  if (notice)
    return (
      <NoticeBanner isAnnounced tone="warning" title={notice.title} message={notice.message} />
    );
  if (connection !== 'connected' || trackNames === '') {
    return <NoticeBanner icon="timer-sand" title="Asking Live…" message="This takes a moment." />;
  }
  return (
    <>
      <NoticeBanner
        isAnnounced
        tone="success"
        title="Live is answering"
        message={`Your set has ${describeSetSize(trackCount, sceneCount)}.`}
      />
      <ListRow
        icon="view-column-outline"
        title={trackNames}
        subtitle="Rename one of these tracks in Live, and it changes here."
      />
    </>
  );
}
