import { type ReactElement, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SpringPressable } from '@/components/common/SpringPressable';
import type { SetListSong } from '@/core/document/setListSchema';
import { palette, radii, spacing } from '@/theme/tokens';

const ROW_HEIGHT = 48;

interface StageSongListProps {
  songs: readonly SetListSong[];
  /** -1 before the first song. */
  currentIndex: number;
  hasProblem: (song: SetListSong) => boolean;
  onSelect: (song: SetListSong) => void;
}

/** The whole set, scrolled so that the current song is second. A tap jumps to a song. */
export function StageSongList(props: StageSongListProps): ReactElement {
  const { songs, currentIndex, hasProblem, onSelect } = props;
  const listRef = useRef<FlatList<SetListSong>>(null);
  const topIndex = Math.max(0, currentIndex - 1);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: topIndex * ROW_HEIGHT, animated: false });
  }, [topIndex]);

  function renderRow(song: SetListSong, index: number): ReactElement {
    const isCurrent = index === currentIndex;
    const detailColor = isCurrent ? palette.accentText : palette.textTertiary;
    const nameColor = index > currentIndex ? palette.textPrimary : detailColor;
    return (
      <SpringPressable
        aria-label={`Play song ${index + 1}: ${song.name}`}
        aria-selected={isCurrent}
        pressedScale={1}
        style={[styles.row, isCurrent && styles.current]}
        onPress={() => onSelect(song)}
      >
        <AppText variant="valueSmall" color={detailColor}>
          {String(index + 1).padStart(2, '0')}
        </AppText>
        <AppText variant="heading" color={nameColor} numberOfLines={1} style={styles.name}>
          {song.name}
        </AppText>
        {hasProblem(song) && <Icon name="alert" size={18} color={palette.textError} />}
        <AppText variant="valueSmall" color={detailColor} numberOfLines={1} style={styles.details}>
          {[song.key, song.tempoBpm].filter(Boolean).join(' ')}
        </AppText>
      </SpringPressable>
    );
  }

  return (
    <View style={styles.card}>
      <FlatList
        ref={listRef}
        data={songs}
        keyExtractor={({ id }) => id}
        getItemLayout={(_songs, index) => ({
          index,
          length: ROW_HEIGHT,
          offset: index * ROW_HEIGHT,
        })}
        windowSize={3}
        renderItem={({ item, index }) => renderRow(item, index)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 2,
    padding: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.borderDefault,
    backgroundColor: palette.surfaceCard,
  },
  row: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 10,
    borderRadius: radii.button,
  },
  current: { backgroundColor: palette.accentSurface },
  name: { flex: 1, marginLeft: spacing.xs, fontSize: 16 },
  details: { maxWidth: '36%', fontSize: 12 },
});
