import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { SpringPressable } from '@/components/common/SpringPressable';
import { formatCount } from '@/core/common/formatCount';
import { formatSongTempo } from '@/core/controllers/modular/songs/setListReadout';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { findSongPreset, listSongProblems } from '@/core/document/songs';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { palette, spacing } from '@/theme/tokens';

function describeSong(document: ControllerDocument, song: SetListSong): string {
  const preset = findSongPreset(document, song);
  const page = document.pages.find(({ id }) => id === song.pageId);
  const parts = [
    song.key,
    formatSongTempo(document.controller, song),
    preset && `Preset ${preset.slot}`,
    page && `Page ${page.name}`,
    song.events.length > 0 && formatCount(song.events.length, 'event'),
  ];
  return parts.filter(Boolean).join(' · ') || 'Sends nothing yet';
}

interface SongRowProps {
  document: ControllerDocument;
  song: SetListSong;
  index: number;
  isCurrent: boolean;
  onEdit: () => void;
  onPlay: () => void;
}

/** The content of a song's row, between its drag handle and its arrows. */
export function SongRow(props: SongRowProps): ReactElement {
  const { document, song, index, isCurrent, onEdit, onPlay } = props;
  const isNarrow = useLayoutSize().sizeClass === 'compactPortrait';
  const problem = listSongProblems(document, song).join(' ');
  const subtitle = problem || describeSong(document, song);
  return (
    <>
      <SpringPressable
        aria-label={`Edit song ${index + 1}: ${song.name}`}
        accessibilityHint={subtitle}
        aria-selected={isCurrent}
        pressedScale={1}
        style={styles.button}
        onPress={onEdit}
      >
        <AppText variant="valueSmall" color={isCurrent ? palette.accent : palette.textTertiary}>
          {String(index + 1).padStart(2, '0')}
        </AppText>
        <View style={styles.texts}>
          <AppText
            variant="heading"
            color={isCurrent ? palette.accentText : palette.textPrimary}
            numberOfLines={2}
            style={styles.name}
          >
            {song.name}
          </AppText>
          <AppText variant="label" color={problem ? palette.textError : palette.textTertiary}>
            {subtitle}
          </AppText>
        </View>
      </SpringPressable>
      {!isNarrow && (
        <IconButton
          icon={isCurrent ? 'play' : 'play-outline'}
          label={`Play ${song.name}`}
          variant={isCurrent ? 'tonal' : 'plain'}
          onPress={onPlay}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 3 },
  name: { fontSize: 16 },
});
