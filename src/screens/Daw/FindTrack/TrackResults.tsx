import { type ReactElement, useCallback, useMemo, useState, useSyncExternalStore } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SearchField } from '@/components/fields/SearchField';
import type { DawModel } from '@/core/controllers/daw/dawModel';
import { searchTracks } from '@/core/controllers/daw/tracks/searchTracks';
import type { TrackList } from '@/core/controllers/daw/tracks/trackList';
import { palette, spacing } from '@/theme/tokens';
import { TrackRow } from './TrackRow';

interface TrackResultsProps {
  model: DawModel;
  list: TrackList;
  stripCount: number;
  isBusy: boolean;
  /** Shown between the field and the tracks. */
  notice: ReactElement | undefined;
  onSelect: (trackIndex: number) => void;
}

/** The search field and the tracks that match it. */
export function TrackResults({
  model,
  list,
  stripCount,
  isBusy,
  notice,
  onSelect,
}: TrackResultsProps): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchTracks(list.names, query), [list, query]);
  const subscribe = useCallback(
    (onChange: () => void) =>
      model.subscribe((part) => {
        if (part === 'trackNumbers') onChange();
      }),
    [model]
  );
  const offset = useSyncExternalStore(subscribe, model.trackFinder.getOffset);
  return (
    <>
      <SearchField
        label="Track name or number"
        value={query}
        autoFocus
        onChange={setQuery}
        onSubmit={() => query.trim() !== '' && matches[0] && onSelect(matches[0].trackIndex)}
      />
      {notice}
      <FlatList
        data={matches}
        extraData={`${offset} ${isBusy}`}
        keyExtractor={({ trackIndex }) => String(trackIndex)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        keyboardDismissMode="on-drag"
        style={styles.list}
        ListEmptyComponent={
          <AppText color={palette.textSecondary} style={styles.empty}>
            No track matches “{query.trim()}”. Try the first letters of its name, or rescan if it is
            new.
          </AppText>
        }
        renderItem={({ item }) => (
          <TrackRow
            match={item}
            {...{ stripCount, offset }}
            hasNumber={list.isComplete}
            isDisabled={isBusy}
            onPress={() => onSelect(item.trackIndex)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  empty: { padding: spacing.md, textAlign: 'center' },
});
