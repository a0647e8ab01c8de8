import {
  type ReactElement,
  useDeferredValue,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { FlatList } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { PercentProgressBar } from '@/components/common/PercentProgressBar';
import { SearchField } from '@/components/fields/SearchField';
import { EmptyState } from '@/components/notices/EmptyState';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getShades } from '@/components/surface/drawing/shades';
import { MAX_LIVE_SCENE_COUNT } from '@/core/common/limits';
import type { LiveSession } from '@/core/controllers/grid/live/liveSession';
import type { ViewRequest } from '@/core/controllers/grid/live/readView';
import { searchCatalog, type SearchResult } from '@/core/controllers/grid/live/setCatalog';
import { palette } from '@/theme/tokens';
import { describeSetSize } from './liveProblemTexts';
import { OverviewMap } from './OverviewMap';

const MAX_MATCH_COUNT = 100;

interface OverviewSheetProps {
  session: LiveSession;
  request: ViewRequest;
  startsWithSearch: boolean;
  onClose: () => void;
}

/** The map of the set and its scenes, or the matches of a search. Nothing here launches. */
export function OverviewSheet(props: OverviewSheetProps): ReactElement {
  const { session, request, startsWithSearch, onClose } = props;
  const [query, setQuery] = useState('');
  const snapshot = useSyncExternalStore(session.onSnapshot, session.getSnapshot);
  useEffect(() => session.requestCatalog(), [session]);

  const { trackCount = 0, sceneCount = 0, catalogItemCount } = snapshot;
  const isReading = catalogItemCount < trackCount + sceneCount;
  const percent = Math.floor((100 * catalogItemCount) / (trackCount + sceneCount));
  // A large set takes longer to search than a key press may.
  const searchedText = useDeferredValue(query).trim();
  const isSearching = searchedText !== '';
  const maxCount = isSearching ? MAX_MATCH_COUNT : MAX_LIVE_SCENE_COUNT;
  const results = searchCatalog(session.getCatalog(), searchedText, maxCount);

  function showResult({ sceneIndex, clip }: SearchResult): void {
    session.moveView({
      firstSceneIndex: sceneIndex,
      ...(clip && { firstTrackIndex: clip.trackIndex }),
      highlight: { sceneIndex, trackIndex: clip?.trackIndex },
    });
    onClose();
  }

  function renderResult(result: SearchResult): ReactElement {
    const { name, sceneIndex, clip } = result;
    const hue = getShades(clip?.color ?? 'neutral').active;
    return (
      <ListRow
        title={name}
        subtitle={clip ? `${clip.trackName} · scene ${sceneIndex + 1}` : `Scene ${sceneIndex + 1}`}
        leading={<IconTile icon={clip ? 'rectangle' : 'view-sequential'} hue={hue} size={32} />}
        onPress={() => showResult(result)}
      />
    );
  }

  return (
    <ModalSheet
      isVisible
      title="Overview"
      subtitle={describeSetSize(trackCount, sceneCount)}
      placement="side"
      isScrollable={false}
      onClose={onClose}
    >
      <SearchField
        label="Search clips and scenes"
        value={query}
        autoFocus={startsWithSearch}
        onChange={setQuery}
      />
      {!isSearching && !startsWithSearch && <OverviewMap session={session} request={request} />}
      <FlatList
        data={results}
        keyExtractor={({ sceneIndex, clip }) => `${sceneIndex} ${clip?.trackIndex}`}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => renderResult(item)}
        ListEmptyComponent={
          isSearching && !isReading ? (
            <EmptyState
              icon="magnify"
              title="No matches"
              message={`No clip or scene in this set is named “${searchedText}”.`}
              action={{ label: 'Show all scenes', onPress: () => setQuery('') }}
            />
          ) : null
        }
        ListFooterComponent={
          isSearching && results.length === maxCount ? (
            <AppText color={palette.textSecondary}>
              These are the first {maxCount} matches. Type more to narrow them.
            </AppText>
          ) : null
        }
      />
      {isReading && (
        <>
          <AppText variant="label" color={palette.textSecondary}>
            {snapshot.connection === 'connected'
              ? 'Reading the set…'
              : 'Waiting for Live to reply…'}
          </AppText>
          <PercentProgressBar label="Reading the set" percent={percent} />
        </>
      )}
    </ModalSheet>
  );
}
