import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { formatCount } from '@/core/common/formatCount';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { findSongPreset, listSongs, listSongsUsingDestination } from '@/core/document/songs';
import { useAppStore } from '@/hooks/useAppContext';
import { palette, spacing } from '@/theme/tokens';

const COLLAPSED_ROW_COUNT = 6;

interface SongRow {
  id: string;
  /** In its set list, from 1. */
  number: number;
  name: string;
  /** Its set list where there are several, and otherwise its preset. */
  detail: string | undefined;
}

function listSongRows(document: ControllerDocument, destinationId: string): SongRow[] {
  const { setLists = [] } = document;
  const affectedSongs = new Set(listSongsUsingDestination(document, destinationId));
  return setLists.flatMap((setList) =>
    setList.songs.flatMap((song, index) => {
      if (!affectedSongs.has(song)) return [];
      const detail = setLists.length > 1 ? setList.name : findSongPreset(document, song)?.name;
      const { id, name } = song;
      return { id, number: index + 1, name, detail: detail === name ? undefined : detail };
    })
  );
}

interface AffectedSongsProps {
  controllerId: string;
  destinationId: string;
}

export function AffectedSongs({
  controllerId,
  destinationId,
}: AffectedSongsProps): ReactElement | null {
  const document = useAppStore('library', ({ documents }) => documents.get(controllerId));
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = useMemo(
    () => (document ? listSongRows(document, destinationId) : []),
    [document, destinationId]
  );
  const songCount = document ? listSongs(document).length : 0;
  if (songCount === 0) return null;
  const shownRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View>
      <SectionHeader title={`Affects ${rows.length} of ${formatCount(songCount, 'song')}`} />
      {shownRows.map(({ id, number, name, detail }) => (
        <View key={id} style={styles.row}>
          <AppText variant="valueSmall" color={palette.accentText}>
            {String(number).padStart(2, '0')}
          </AppText>
          <AppText variant="button" style={styles.name}>
            {name}
          </AppText>
          <AppText
            variant="label"
            color={palette.textSecondary}
            numberOfLines={1}
            style={styles.detail}
          >
            {detail}
          </AppText>
        </View>
      ))}
      {shownRows.length < rows.length && (
        <ActionButton
          label={`Show all ${rows.length}`}
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: palette.errorSurface,
  },
  name: { flex: 1 },
  detail: { maxWidth: '40%' },
});
